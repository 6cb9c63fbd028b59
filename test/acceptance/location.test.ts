import { screen } from '@testing-library/react-native';

import { FIX } from '@/test/fakes/location';
import { getPinX, MAP_CENTER, openMapTab } from '@/test/map-actions';
import { openNewStumpForm } from '@/test/render-app';
import { BOTH_TABLES } from '@/test/tables';
import { enterDiameters, pressButton, pressTab } from '@/test/user-actions';

describe.each(BOTH_TABLES)('with the $tableName', ({ table }) => {
  test('acceptance check 7: the map shows pin 1 at the captured coordinates', async () => {
    const { device, inventory } = await openNewStumpForm({ table });

    await enterDiameters('40', '44');
    await pressButton('Capture');
    await pressButton('Save');
    await openMapTab();

    expect(await device.stumpRepo.listStumps(inventory.id)).toMatchObject([
      { location: { ...FIX, source: 'gps' } },
    ]);
    expect(getPinX(1)).toBeCloseTo(MAP_CENTER.x);
    expect(screen.getByText(/about 5 km SW of Pojorâta/)).toBeOnTheScreen();
  });

  test('acceptance check 8: with location denied, the stump saves as not located', async () => {
    const { device } = await openNewStumpForm({ table });
    device.location.requestAccess.mockResolvedValue('denied');

    await enterDiameters('40', '44');
    await pressButton('Capture');
    expect(
      screen.getByText('Location access off. Open settings or place on map.'),
    ).toBeOnTheScreen();
    await pressButton('Save');
    await pressTab('Map');
    await pressButton('Not located (1)');

    expect(screen.getByRole('button', { name: /40 \/ 44/ })).toBeOnTheScreen();
    expect(device.database.selectRows('select location_source from stumps')).toEqual([['none']]);
  });
});
