import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Calls back on return to the foreground and on reconnecting. Returns the way to stop. */
export function onWake(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
