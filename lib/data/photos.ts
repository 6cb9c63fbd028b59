import { useRepositories } from './repositories-context';

export function useCountInventoryPhotos() {
  return useRepositories().photoRepo.countInventoryPhotos;
}
