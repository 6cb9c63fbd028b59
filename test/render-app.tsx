import { render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { App } from '@/app/app';

import { createDeviceWithInventory } from './builders';
import { flushUpdates, pressButton } from './user-actions';

/** Launches the app on a fake clock, so that no test depends on the speed of the machine. */
export async function renderApp(device, { deviceLanguage = 'en' } = {}) {
  jest.useFakeTimers({ now: Date.now() });
  getLocales.mockReturnValue([{ languageCode: deviceLanguage }]);
  render(<App services={device.services} />);
  await screen.findAllByRole('button');
  await flushUpdates();
}

export async function relaunchApp(device, options = {}) {
  screen.unmount();
  await renderApp(device, options);
}

export async function openInventory(options = {}) {
  const seeded = await createDeviceWithInventory(options);
  await renderApp(seeded.device);
  await pressButton(/^Parcel 12A/);
  return seeded;
}

export async function openNewStumpForm(options = {}) {
  const seeded = await openInventory(options);
  await pressButton('Add stump');
  return seeded;
}
