import { randomUUID } from 'node:crypto';

import { standInTable } from '@/dev/stand-ins/coefficient-source';
import { calculateStump } from '@/lib/calculation/calculate-stump';
import { resolveFunctionalType } from '@/lib/coefficients/table-lookup';

import { createFakeDevice } from './fakes/device';

export function buildStump(overrides = {}) {
  return {
    id: randomUUID(),
    number: 1,
    speciesGroup: 'RA',
    d1Cm: '40',
    d2Cm: '44',
    overBark: true,
    qualityClass: null,
    location: null,
    notes: null,
    ...overrides,
  };
}

/** Stores "Parcel 12A" at 300 RON. Each entry of `stumps` overrides a 40 by 44 conifer. */
export async function seedInventory(device, { stumps = [], ...overrides } = {}) {
  const inventory = {
    id: randomUUID(),
    name: 'Parcel 12A',
    locationLabel: null,
    parcelCode: null,
    date: '2027-01-07',
    notes: null,
    pricePerM3: '300.00',
    currency: 'RON',
    functionalType: resolveFunctionalType(device.table, null),
    volumeDecimalPlaces: 3,
    coefficientTableVersion: device.table.version,
    ...overrides,
  };
  await device.inventoryRepo.createInventory(inventory);
  const savedStumps = stumps.map((stump, index) => buildStump({ number: index + 1, ...stump }));
  for (const stump of savedStumps) await device.stumpRepo.saveStump(inventory.id, stump);
  return { inventory, stumps: savedStumps };
}

export async function createDeviceWithInventory({ table = undefined, ...inventoryOptions } = {}) {
  const device = await createFakeDevice(table);
  return { device, ...(await seedInventory(device, inventoryOptions)) };
}

/** Copies stump 1 under the numbers 2 to `stumpCount`, faster than saving each. */
export function duplicateFirstStump(device, stumpCount) {
  const copiedColumns = device.database
    .selectRows("select name from pragma_table_info('stumps') where name not in ('id', 'number')")
    .join();
  device.database.selectRows(
    `with recursive copies(n) as (select 2 union all select n + 1 from copies where n < ?)
     insert into stumps (id, number, ${copiedColumns})
     select id || '-' || n, n, ${copiedColumns} from stumps, copies where number = 1`,
    [stumpCount],
  );
}

/** Calculates a 40 by 44 conifer at 300 with the stand-in table. `inputs` overrides any of it. */
export function calculateTestStump(inputs = {}) {
  return calculateStump(buildStump(inputs), {
    coefficientTable: standInTable,
    pricePerM3: '300',
    functionalType: 'PRODUCTION',
    volumeDecimalPlaces: 3,
    ...inputs,
  });
}
