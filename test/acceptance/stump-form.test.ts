import { screen } from '@testing-library/react-native';

import { openNewStumpForm } from '@/test/render-app';
import { BOTH_TABLES } from '@/test/tables';
import { enterDiameters, enterText, pressButton } from '@/test/user-actions';

test('acceptance check 3: 40 by 44 gives 42.0 cm, 0.254 m³ and 76.20', async () => {
  await openNewStumpForm();

  await enterDiameters('40', '44');

  expect(screen.getByLabelText('Average: 42.0 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume: 0.254 m³')).toBeOnTheScreen();
  expect(screen.getByLabelText('Value: 76.20 RON')).toBeOnTheScreen();
});

describe.each(BOTH_TABLES)('with the $tableName', ({ table }) => {
  test('acceptance check 4: an out-of-range diameter disables Save and shows an error', async () => {
    await openNewStumpForm({ table });

    await enterText('D2', '44');
    await enterText('D1', '3');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(await screen.findByText('D1 must be a number between 5 and 250 cm')).toBeOnTheScreen();
  });

  test('acceptance check 5: the ratio warning does not block saving', async () => {
    await openNewStumpForm({ table });

    await enterDiameters('20', '50');
    expect(screen.getByText('Check perpendicular measurement')).toBeOnTheScreen();
    await pressButton('Save');

    expect(screen.getByLabelText('Stumps: 1')).toBeOnTheScreen();
  });

  test('acceptance check 6: a duplicate number blocks saving', async () => {
    const { device, inventory } = await openNewStumpForm({ table, stumps: [{}] });

    await enterText('Stump number', '1');
    await enterDiameters('30', '32');
    await pressButton('Save');

    expect(screen.getByText('Stump 1 already exists in this inventory')).toBeOnTheScreen();
    expect(await device.stumpRepo.listStumps(inventory.id)).toMatchObject([{ d1Cm: '40' }]);
  });
});
