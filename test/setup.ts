import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import * as fastCheck from 'fast-check';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

setUpTests();
// The first render of a test file loads every screen.
configure({ asyncUtilTimeout: 10_000 });
fastCheck.configureGlobal({ seed: 331, numRuns: 200 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());
