import { screen } from '@testing-library/react-native';

import { createDeviceWithInventory } from '@/test/builders';
import { createFakeDevice } from '@/test/fakes/device';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

test.each([
  ['ro', 'Nicio inventariere încă'],
  ['de', 'No inventories yet'],
])('the device language %s selects "%s"', async (deviceLanguage, expectedText) => {
  await renderApp(await createFakeDevice(), { deviceLanguage });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Retry opens the records after the database failed to open', async () => {
  const { device } = await createDeviceWithInventory();
  device.services.openSqlConnection.mockRejectedValueOnce(
    new Error('unable to open database file'),
  );
  await renderApp(device);
  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Parcel 12A')).toBeOnTheScreen();
});

test('a database from a newer release is reported and left intact', async () => {
  const { device } = await createDeviceWithInventory();
  device.database.selectRows('pragma user_version = 99');

  await renderApp(device);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(device.database.selectRows('select name from inventories')).toEqual([['Parcel 12A']]);
});

test('a render error shows the recovery screen, whose Retry returns to the inventories', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { device } = await createDeviceWithInventory();
  device.services.DatePicker = () => {
    throw new Error('Simulated render error');
  };
  await renderApp(device);
  await pressButton('Create inventory');
  await pressButton(/^Date/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Parcel 12A')).toBeOnTheScreen();
  consoleError.mockRestore();
});
