import { screen } from '@testing-library/react-native';

import { openInventory } from '@/test/render-app';
import { BOTH_TABLES } from '@/test/tables';
import { pressButton, pressTab, takePhotos } from '@/test/user-actions';

describe.each(BOTH_TABLES)('with the $tableName', ({ table }) => {
  test('acceptance check 9: the gallery shows 2 photos, and deleting one leaves 1', async () => {
    await openInventory({ table, stumps: [{}] });
    await pressButton(/40 \/ 44/);
    await takePhotos(2);
    await pressButton('Save');

    await pressTab('Gallery');
    expect(screen.getAllByRole('button', { name: /^Stump 1, photo/ })).toHaveLength(2);
    await pressButton('Stump 1, photo 1');
    await pressButton('Delete photo');
    await pressButton('Delete');
    await pressButton('Close');

    expect(screen.getAllByRole('button', { name: /^Stump 1, photo/ })).toHaveLength(1);
  });
});
