import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/lib/services/services-context';

import { useRecordQuery } from './queries';
import { queryKeys } from './query-keys';
import { useRepositories } from './repositories-context';

export function useCoefficientTables() {
  const { coefficientTableRepo } = useRepositories();
  return useRecordQuery(queryKeys.coefficientTables, coefficientTableRepo.listTables);
}

export function useCoefficientTable(version: string) {
  const { coefficientTableRepo } = useRepositories();
  return useRecordQuery(queryKeys.coefficientTable(version), () =>
    coefficientTableRepo.getTable(version),
  );
}

export function useCheckForTableUpdate() {
  const { coefficientSource } = useServices();
  const { coefficientTableRepo } = useRepositories();
  return useMutation({
    mutationFn: async () => {
      const table = await coefficientSource.fetchLatest();
      return { table, outcome: await coefficientTableRepo.installTable(table) };
    },
  });
}
