import { addNetworkStateListener } from 'expo-network';

/**
 * Calls back when the device comes online, moves to another kind of network or gets past a Wi-Fi login page.
 * Android repeats the same state at every change of signal strength, which is left out. Returns how to stop.
 */
export function onNetworkReturn(listener: () => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = [type, isConnected, isInternetReachable].join();
    if (isConnected && state !== last) listener();
    last = state;
  });
  return () => subscription.remove();
}
