import { useMutation } from '@tanstack/react-query';

import type { CoefficientTable } from '@/lib/coefficients/coefficient-table';
import type { Repositories } from '@/lib/db/repositories';
import type { Settings } from '@/lib/model/settings';

import { useRecordQuery, useSnapshotQuery } from './queries';
import { queryKeys } from './query-keys';
import { useRepositories } from './repositories-context';

export interface SettingsWithTable {
  settings: Settings;
  table: CoefficientTable;
}

/** Reads the settings with the active table. */
export function useSettings() {
  const repositories = useRepositories();
  return useRecordQuery(queryKeys.settings, () => loadSettings(repositories));
}

/** Reads the settings once, with the table `tableVersion` or else the active table. */
export function useSettingsSnapshot(tableVersion?: string) {
  const repositories = useRepositories();
  return useSnapshotQuery(() => loadSettings(repositories, tableVersion));
}

export function useUpdateSettings() {
  return useMutation({ mutationFn: useRepositories().settingsRepo.updateSettings });
}

async function loadSettings(
  { settingsRepo, coefficientTableRepo }: Repositories,
  tableVersion?: string,
): Promise<SettingsWithTable> {
  const settings = await settingsRepo.getSettings();
  const { table } = await coefficientTableRepo.getTable(
    tableVersion ?? settings.activeTableVersion,
  );
  return { settings, table };
}
