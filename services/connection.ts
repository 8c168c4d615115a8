import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand';
import { refusals } from '../i18n/problems';
import { refusal } from '../types/contract';
import { onWaking } from './waking';

interface Connection {
  hasNetwork: boolean;
  /** Firestore has stopped answering, whatever the device says of its network. */
  serverSilent: boolean;
  /** Attendance marks that are on the device only. */
  waitingMarks: number;
}

export const connectionStore = createStore<Connection>(() => ({
  hasNetwork: true,
  serverSilent: false,
  waitingMarks: 0,
}));

export const isOnline = ({ hasNetwork, serverSilent }: Connection = connectionStore.getState()): boolean =>
  hasNetwork && !serverSilent;

export function requireConnection(): void {
  if (!isOnline()) throw refusal(refusals, 'offline');
}

export function watchNetwork(): () => void {
  const record = ({ isConnected }: NetworkState): void =>
    connectionStore.setState({ hasNetwork: isConnected !== false });
  const check = (): void => void getNetworkStateAsync().then(record);
  check();
  const subscription = addNetworkStateListener(record);
  // Android withholds the network from a sleeping app, and does not say when it gives it back.
  const stopChecking = onWaking(check);
  return () => {
    subscription.remove();
    stopChecking();
  };
}
