import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchNetwork(onChange: (isOnline: boolean) => void): () => void {
  // An unknown state counts as online. isInternetReachable is not used: Android derives it from a probe
  // of Google's servers, which fails on networks where the backend is reachable.
  const reportState = (state: NetworkState): void => onChange(state.isConnected !== false);
  getNetworkStateAsync().then(reportState, () => onChange(true));
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
}
