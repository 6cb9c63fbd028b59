import * as fastCheck from 'fast-check';

import { MAX_STUMPS_PER_INVENTORY } from '@/constants/limits';
import { calculateStump } from '@/lib/calculation/calculate-stump';
import { roundDecimal } from '@/lib/calculation/decimal';
import { measurementArbitrary } from '@/test/arbitraries';
import { createDeviceWithInventory, duplicateFirstStump, seedInventory } from '@/test/builders';
import { buildStump } from '@/test/records';
import { BOTH_TABLES } from '@/test/tables';

import { DuplicateStumpNumberError, StumpLimitError } from './errors';

test.each(BOTH_TABLES)(
  'reads a stored stump back unchanged with the $tableName',
  async ({ table }) => {
    const { device, inventory } = await createDeviceWithInventory({
      table,
      pricePerM3: '999999.99',
    });
    const location = {
      source: 'gps',
      latitude: -47.4721349,
      longitude: 25.4208612,
      accuracyM: 3.79,
    };
    const notes = `Făget "2"; '); drop table stumps; --\n🌲`;

    await fastCheck.assert(
      fastCheck.asyncProperty(measurementArbitrary, async (measurement) => {
        const fields = buildStump({ ...measurement, id: 'stump-1', location, notes });
        const { avgDiameterCm, volumeM3, valueAmount, legalDamage } = calculateStump(fields, {
          ...inventory,
          coefficientTable: table,
        });

        await device.stumpRepo.saveStump(inventory.id, fields);

        expect(await device.stumpRepo.getStump('stump-1')).toEqual({
          ...fields,
          avgDiameterCm,
          volumeM3: roundDecimal(volumeM3, 4),
          valueAmount,
          legalDamage,
        });
      }),
    );
  },
);

test('lists stumps in number order', async () => {
  const { device, inventory } = await createDeviceWithInventory({
    stumps: [{ number: 10 }, { number: 2 }, { number: 7 }],
  });
  const summaries = await device.stumpRepo.listStumpSummaries(inventory.id);
  expect(summaries.map(({ number }) => number)).toEqual([2, 7, 10]);
});

test('rejects a number that another stump in the inventory has', async () => {
  const { device, inventory } = await createDeviceWithInventory({ stumps: [{}] });
  await expect(device.stumpRepo.saveStump(inventory.id, buildStump())).rejects.toThrow(
    DuplicateStumpNumberError,
  );
});

test('accepts the same number in another inventory', async () => {
  const { device } = await createDeviceWithInventory({ stumps: [{}] });
  await seedInventory(device, { stumps: [{}] });
  expect(device.database.selectRows('select number from stumps')).toEqual([[1], [1]]);
});

describe('in an inventory with MAX_STUMPS_PER_INVENTORY stumps', () => {
  async function createFullInventory() {
    const seeded = await createDeviceWithInventory({ stumps: [{}] });
    duplicateFirstStump(seeded.device, MAX_STUMPS_PER_INVENTORY);
    return seeded;
  }

  test('rejects another stump', async () => {
    const { device, inventory } = await createFullInventory();
    await expect(
      device.stumpRepo.saveStump(inventory.id, buildStump({ number: 20_000 })),
    ).rejects.toThrow(StumpLimitError);
    expect(device.database.selectRows('select count(*) from stumps')).toEqual([[10_000]]);
  });

  test('updates a saved stump', async () => {
    const { device, inventory, stumps } = await createFullInventory();
    await device.stumpRepo.saveStump(inventory.id, { ...stumps[0], notes: 'Hollow' });
    expect(await device.stumpRepo.getStump(stumps[0].id)).toMatchObject({ notes: 'Hollow' });
  });
});
