import { standInTable, updatedStandInTable } from '@/dev/stand-ins/coefficient-source';
import { createFakeDevice } from '@/test/fakes/device';

import { openRepositories } from './repositories';

async function getActiveVersion({ settingsRepo }) {
  return (await settingsRepo.getSettings()).activeTableVersion;
}

test('a first launch activates a bundled table that is not yet effective', async () => {
  const device = await createFakeDevice({ ...standInTable, effectiveFrom: '2999-01-01' });
  expect(await getActiveVersion(device)).toBe('stand-in-1');
});

test('a launch after an app update activates the new bundled table and keeps the old one', async () => {
  const device = await createFakeDevice();

  await openRepositories(device.database.connection, [updatedStandInTable]);

  expect(await device.coefficientTableRepo.listTables()).toEqual([
    { table: updatedStandInTable, inventoryCount: 0, isActive: true },
    { table: standInTable, inventoryCount: 0, isActive: false },
  ]);
});

test('a relaunch keeps the table that the user activated', async () => {
  const device = await createFakeDevice();
  await device.coefficientTableRepo.installTable(updatedStandInTable);
  await device.settingsRepo.updateSettings({ activeTableVersion: 'stand-in-1' });

  await openRepositories(device.database.connection, [updatedStandInTable]);

  expect(await getActiveVersion(device)).toBe('stand-in-1');
});

test('a stored version that differs only in a label is alreadyStored', async () => {
  const device = await createFakeDevice();
  const outcome = await device.coefficientTableRepo.installTable({
    ...standInTable,
    label: 'Renamed',
  });
  expect(outcome).toBe('alreadyStored');
});
