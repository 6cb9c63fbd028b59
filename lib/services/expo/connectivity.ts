import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchConnectivity(onChange: (isConnected: boolean) => void): () => void {
  const reportState = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  // Android emits no event for the initial state.
  void getNetworkStateAsync().then(reportState, () => onChange(false));
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}
