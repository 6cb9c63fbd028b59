import { useQuery } from '@tanstack/react-query';

import { openRepositories, type Repositories } from '@/lib/db/repositories';
import type { AppServices } from '@/lib/services/app-services';
import { useServices } from '@/lib/services/services-context';

import { loadLanguage } from './language';
import { queryKeys } from './query-keys';

/** Runs the launch tasks once. After a failure, `refetch` runs them again. */
export function useStartup() {
  const services = useServices();
  return useQuery({ queryKey: queryKeys.startup, queryFn: () => runStartupTasks(services) });
}

async function runStartupTasks(services: AppServices): Promise<Repositories> {
  // The language comes first, so that a database error is shown in it.
  await loadLanguage();
  return openRepositories(await services.openSqlConnection(), services.bundledTables);
}
