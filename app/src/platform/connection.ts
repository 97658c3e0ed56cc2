import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const isConnected = async (): Promise<boolean> => (await getNetworkStateAsync()).isInternetReachable === true;

/** Calls back when the device gains or loses its network. Returns the way to stop. */
export function onConnectionChange(listener: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
  return () => subscription.remove();
}
