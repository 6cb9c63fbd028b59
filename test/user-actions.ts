import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** A navigation, a query and its notification each take one timer tick. */
const FLUSH_TICK_COUNT = 6;

/** Advances the fake clock that `renderApp` installs. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the queries and renders that follow an action complete. */
export async function flushUpdates() {
  for (let tick = 0; tick < FLUSH_TICK_COUNT; tick += 1) await advanceTime(1);
}

/** Without `point` the press has no position, like one from a screen reader. */
function createPressEvent(point = {}) {
  return { timeStamp: Date.now(), nativeEvent: point };
}

/** Presses the last match, which is the one in a dialog or a sheet if there are two. */
export async function pressControl(role, name, point = {}) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1), createPressEvent(point));
  await flushUpdates();
}

export function pressButton(name, point = {}) {
  return pressControl('button', name, point);
}

/** Sends two presses before React renders again. */
export async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button, createPressEvent());
    fireEvent.press(button, createPressEvent());
  });
  await flushUpdates();
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await flushUpdates();
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export async function takePhotos(photoCount) {
  await pressButton('Take photo');
  for (let index = 0; index < photoCount; index += 1) await pressButton('Shutter');
  await pressButton('Done');
}

/** Expects the photo viewer to be open. */
export async function saveCaption(caption) {
  await pressButton('Caption');
  await enterText('Caption', caption);
  await pressButton('Save');
}

export async function changeAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await flushUpdates();
}

export async function enterDiameters(d1Text, d2Text) {
  await enterText('D1', d1Text);
  await enterText('D2', d2Text);
}
