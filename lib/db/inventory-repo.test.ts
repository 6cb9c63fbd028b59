import * as fastCheck from 'fast-check';

import { calculateStump } from '@/lib/calculation/calculate-stump';
import { roundAmount, roundDecimal, sumDecimals } from '@/lib/calculation/decimal';
import { bundledTable } from '@/lib/coefficients/bundled-table';
import { createParametersArbitrary, measurementArbitrary } from '@/test/arbitraries';
import { createDeviceWithInventory, seedInventory } from '@/test/builders';
import { createFakeDevice } from '@/test/fakes/device';
import { BOTH_TABLES } from '@/test/tables';

describe.each(BOTH_TABLES)('with the $tableName', ({ table }) => {
  test('totals equal the sum of the rows', async () => {
    const device = await createFakeDevice(table);
    await fastCheck.assert(
      fastCheck.asyncProperty(
        fastCheck.array(measurementArbitrary),
        createParametersArbitrary(table),
        async (stumps, parameters) => {
          const { inventory } = await seedInventory(device, { ...parameters, stumps });
          const rows = await device.stumpRepo.listStumps(inventory.id);

          const { totals } = await device.inventoryRepo.getInventoryDetail(inventory.id);

          expect(totals).toEqual({
            stumpCount: stumps.length,
            volumeM3: roundDecimal(sumDecimals(rows.map((row) => row.volumeM3)), 4),
            valueAmount: roundAmount(sumDecimals(rows.map((row) => row.valueAmount))),
          });
        },
      ),
      { numRuns: 30 },
    );
  });

  test('a valuation change stores the figures of calculateStump for every stump', async () => {
    const { device, inventory, stumps } = await createDeviceWithInventory({
      table,
      stumps: fastCheck.sample(measurementArbitrary, 20),
    });
    const fields = {
      ...inventory,
      pricePerM3: '999999.99',
      functionalType: table.functionalTypes[1].code,
      volumeDecimalPlaces: 4,
    };

    await device.inventoryRepo.updateInventory(inventory.id, fields);

    const expectedFigures = stumps
      .map((stump) => calculateStump(stump, { ...fields, coefficientTable: table }))
      .map(({ volumeM3, valueAmount, legalDamage }) => ({ volumeM3, valueAmount, legalDamage }));
    expect(await device.stumpRepo.listStumps(inventory.id)).toMatchObject(expectedFigures);
  });
});

test('sums both parts of the legal damage', async () => {
  const { device, inventory } = await createDeviceWithInventory({
    table: bundledTable,
    pricePerM3: '164',
    stumps: [{ d2Cm: '40' }, { d2Cm: '40.1' }],
  });
  const { legalDamage } = await device.inventoryRepo.getInventoryDetail(inventory.id);
  expect(legalDamage).toEqual({
    treeDamageAmount: '536.61',
    lostFunctionsAmount: '268.31',
    totalAmount: '804.92',
  });
});

test('keeps the old price when the recalculation fails', async () => {
  const { device, inventory } = await createDeviceWithInventory({ stumps: [{}] });
  device.database.shouldFailWrite = (statement) => statement.startsWith('update "stumps"');

  await expect(
    device.inventoryRepo.updateInventory(inventory.id, { ...inventory, pricePerM3: '400.00' }),
  ).rejects.toThrow();

  expect(await device.inventoryRepo.getInventory(inventory.id)).toMatchObject({
    pricePerM3: '300.00',
  });
});

test('lists the newest date first, each with its own totals', async () => {
  const { device } = await createDeviceWithInventory({
    name: 'Older',
    date: '2026-05-01',
    stumps: [{}, {}],
  });
  await seedInventory(device, { name: 'Newer' });

  expect(await device.inventoryRepo.listInventories()).toMatchObject([
    { inventory: { name: 'Newer' }, totals: { stumpCount: 0, valueAmount: '0.00' } },
    { inventory: { name: 'Older' }, totals: { stumpCount: 2, valueAmount: '152.40' } },
  ]);
});

test('deleting an inventory deletes only its own stumps', async () => {
  const { device, inventory } = await createDeviceWithInventory({ stumps: [{}, {}] });
  await seedInventory(device, { stumps: [{ number: 9 }] });

  await device.inventoryRepo.deleteInventory(inventory.id);

  expect(device.database.selectRows('select number from stumps')).toEqual([[9]]);
});
