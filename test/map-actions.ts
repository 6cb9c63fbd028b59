import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { flushUpdates, pressButton, pressTab } from './user-actions';

const MAP_SIZE = { width: 390, height: 480 };
export const MAP_CENTER = { x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 };

async function measureMap() {
  fireEvent(screen.getByLabelText('Stump map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await flushUpdates();
}

export async function openMapTab() {
  await pressTab('Map');
  await measureMap();
}

export async function openLocationPicker() {
  await pressButton('Set on map');
  await measureMap();
}

export async function performMapGesture(gestureName, events) {
  act(() => fireGestureHandler(getByGestureTestId(`map-${gestureName}`), events));
  await flushUpdates();
}

export function tapMap(point) {
  return performMapGesture(
    'tap',
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point })),
  );
}

/** Returns the horizontal centre of a pin, in points. */
export function getPinX(stumpNumber) {
  const pin = screen.getByRole('button', { name: `Stump ${stumpNumber}` });
  const { left, width } = StyleSheet.flatten(pin.props.style);
  return left + width / 2;
}
