import { useQuery } from '@tanstack/react-query';

import { openRepositories, type Repositories } from '@/lib/db/repositories';
import type { AppServices } from '@/lib/services/app-services';
import { useServices } from '@/lib/services/services-context';

import { loadLanguage } from './language';
import { deleteOrphanedFiles } from './photo-files';
import { queryKeys } from './query-keys';

/** Runs the launch tasks once. After a failure, `refetch` runs them again. */
export function useStartup() {
  const services = useServices();
  return useQuery({ queryKey: queryKeys.startup, queryFn: () => runStartupTasks(services) });
}

async function runStartupTasks(services: AppServices): Promise<Repositories> {
  // The language comes first, so that a database error is shown in it.
  await loadLanguage();
  const connection = await services.openSqlConnection();
  const repositories = await openRepositories(connection, services.bundledTables);
  // Cleanup ends before any screen can create a file. A failed one is repeated at the next launch.
  await deleteOrphanedFiles(repositories.photoRepo, services.photoStorage)
    .finally(services.exporter.deleteOldExports)
    .catch(() => undefined);
  return repositories;
}
