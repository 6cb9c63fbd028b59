import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services/services-context';

export function useIsConnected(): boolean {
  const { watchConnectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => watchConnectivity(setIsConnected), [watchConnectivity]);
  return isConnected;
}
