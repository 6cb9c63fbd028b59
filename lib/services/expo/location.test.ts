import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { LOCATION_TIMEOUT_MS } from '@/constants/limits';
import { captureFix } from '@/lib/services/location-service';

import { expoLocationService } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4, Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function buildPosition({ latitude = 47, accuracy = 4, ageMs = 0 } = {}) {
  return { coords: { latitude, longitude: 25, accuracy }, timestamp: Date.now() - ageMs };
}

async function runCapture() {
  const result = captureFix(expoLocationService);
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockImplementation(async () => buildPosition());
  Location.watchPositionAsync.mockReset();
});

test('requests the highest accuracy without a settings dialog', async () => {
  expect(await runCapture()).toEqual({
    ok: true,
    fix: { latitude: 47, longitude: 25, accuracyM: 4 },
  });
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: 5,
    mayShowUserSettingsDialog: false,
  });
});

test.each([null, 0, -1])('treats accuracy %s as unknown', async (accuracy) => {
  Location.getCurrentPositionAsync.mockResolvedValue(buildPosition({ accuracy }));
  expect((await runCapture()).fix.accuracyM).toBeNull();
});

test('skips an old position on iOS, and leaves the age check to the module on Android', async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(
    buildPosition({ latitude: 10, ageMs: 60_000 }),
  );
  expect((await runCapture()).fix.latitude).toBe(Platform.OS === 'ios' ? 47 : 10);
});

test('requests a position again after a transient error', async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('kCLErrorLocationUnknown'));
  expect((await runCapture()).ok).toBe(true);
});

test('gives noFix when no position arrives', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  expect(await runCapture()).toEqual({ ok: false, reason: 'noFix' });
});

test.each([
  [true, 'denied'],
  [false, 'servicesOff'],
])(
  'without the permission and with services enabled %s gives %s',
  async (areServicesEnabled, reason) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await runCapture()).toEqual({ ok: false, reason });
  },
);

test('findRecentFix resolves with null without the permission', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
  expect(await expoLocationService.findRecentFix()).toBeNull();
});

describe('watchFixes', () => {
  test('reports fixes without waiting for movement', async () => {
    const onFix = jest.fn();
    expoLocationService.watchFixes(onFix);
    await jest.runAllTimersAsync();
    const [options, emitPosition] = Location.watchPositionAsync.mock.lastCall;
    emitPosition(buildPosition());
    expect(options.distanceInterval).toBe(0);
    expect(onFix).toHaveBeenCalledWith({ latitude: 47, longitude: 25, accuracyM: 4 });
  });

  test('neither prompts nor subscribes without the permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expoLocationService.watchFixes(jest.fn());
    await jest.runAllTimersAsync();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });

  test('removes a subscription that arrives after it was stopped', async () => {
    const subscription = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValue(subscription);
    const stopWatching = expoLocationService.watchFixes(jest.fn());
    stopWatching();
    await jest.runAllTimersAsync();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
