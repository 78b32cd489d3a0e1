import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/** Reports the state now, then each change. */
export function watchNetwork(onChange: (isOnline: boolean) => void): () => void {
  const report = (state: NetworkState) => onChange(state.isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
