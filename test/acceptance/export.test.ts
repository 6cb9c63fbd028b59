import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { openMapTab } from '@/test/map-actions';
import { openInventory } from '@/test/render-app';
import { BOTH_TABLES } from '@/test/tables';
import { enterDiameters, pressButton, pressControl } from '@/test/user-actions';

describe.each(BOTH_TABLES)('with the $tableName', ({ table }) => {
  test('acceptance check 10: the CSV has a header, 3 rows and their total', async () => {
    const stumps = [{}, { d1Cm: '52', d2Cm: '57' }, { speciesGroup: 'AF' }];
    const { device } = await openInventory({ table, stumps });

    await pressButton('Export');
    await pressControl('radio', 'CSV');
    await pressButton('Export CSV');

    const [{ fileName, text }] = device.exporter.sharedFiles;
    const rows = parse(text, { bom: true, columns: true });
    const [first, second, third, total] = rows.map((row) => Number(row.volume));
    expect(fileName).toBe('inventory-Parcel-12A-2027-01-07.csv');
    expect(rows.map((row) => row.number)).toEqual(['1', '2', '3', 'Total']);
    expect(total).toBeCloseTo(first + second + third, 9);
  });

  test('acceptance check 12: offline, a stump saves, a PDF exports and the map has its banner', async () => {
    onlineManager.setOnline(false);
    const { device } = await openInventory({ table });
    device.network.isConnected = false;

    await pressButton('Add stump');
    await enterDiameters('40', '44');
    await pressButton('Capture');
    await pressButton('Save');
    await pressButton('Export');
    await pressButton('Export PDF');
    await openMapTab();

    expect(device.exporter.sharedFiles).toEqual([
      {
        fileName: 'inventory-Parcel-12A-2027-01-07.pdf',
        text: expect.stringContaining('<td>42.0</td>'),
      },
    ]);
    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText('Showing your stumps on the built-in outline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stump 1' })).toBeOnTheScreen();
  });
});

afterEach(() => onlineManager.setOnline(true));
