import { createContext } from 'react';

import type { Repositories } from '@/lib/db/repositories';
import { useRequiredContext } from '@/lib/hooks/use-required-context';

export const RepositoriesContext = createContext<Repositories | null>(null);

export function useRepositories(): Repositories {
  return useRequiredContext(RepositoriesContext);
}
