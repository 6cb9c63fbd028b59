import { screen } from '@testing-library/react-native';

import { createDeviceWithInventory, seedInventory } from '@/test/builders';
import { createFakeDevice } from '@/test/fakes/device';
import { renderApp } from '@/test/render-app';
import { BOTH_TABLES } from '@/test/tables';
import { enterText, pressButton } from '@/test/user-actions';

describe.each(BOTH_TABLES)('with the $tableName', ({ table }) => {
  test('acceptance check 1: a fresh install shows the empty state', async () => {
    await renderApp(await createFakeDevice(table));

    expect(screen.getByText('No inventories yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Stumps:/)).toBeNull();
  });

  test('acceptance check 2: a new inventory has zero totals', async () => {
    await renderApp(await createFakeDevice(table));

    await pressButton('Create inventory');
    await enterText('Name', 'Parcel 12A');
    await enterText('Price per m³', '300');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Parcel 12A' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Stumps: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Volume: 0.000 m³')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value: 0.00 RON')).toBeOnTheScreen();
  });

  test('acceptance check 11: a price change scales the values of that inventory only', async () => {
    const stumps = [{}, { speciesGroup: 'AF', d1Cm: '52', d2Cm: '57' }];
    const { device, inventory } = await createDeviceWithInventory({ table, stumps });
    const { inventory: otherInventory } = await seedInventory(device, { name: 'Parcel 9', stumps });
    const listValues = async ({ id }) =>
      (await device.stumpRepo.listStumps(id)).map((stump) => Number(stump.valueAmount));
    const valuesBefore = await listValues(inventory);
    await renderApp(device);

    await pressButton(/^Parcel 12A/);
    await pressButton('Edit');
    await enterText('Price per m³', '400');
    await pressButton('Save');
    await pressButton('Recalculate');

    expect(await listValues(inventory)).toEqual(
      valuesBefore.map((value) => expect.closeTo((value * 4) / 3, 2)),
    );
    expect(await listValues(otherInventory)).toEqual(valuesBefore);
  });
});
