import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { database } from '../firebase/database';
import { recordPath } from '../types/records';
import { connectionStore } from './connection';
import { onWaking } from './waking';

/** Firestore reconnects by itself now and then, which is no reason for a banner. */
const GRACE_MS = 1500;
const FIRST_ANSWER_MS = 8000;

/** Judges the connection by whether the account's own record is in step with the server, so nothing is probed. */
export function watchServer(userId: string): () => void {
  const report = (serverSilent: boolean): void => connectionStore.setState({ serverSilent });
  let timer = setTimeout(report, FIRST_ANSWER_MS, true);
  const settle = (): void => {
    clearTimeout(timer);
    report(false);
  };
  const stop = onSnapshot(
    doc(database(), recordPath('users', userId)),
    { includeMetadataChanges: true },
    ({ metadata }) => {
      if (!metadata.fromCache) return settle();
      clearTimeout(timer);
      timer = setTimeout(report, GRACE_MS, true);
    },
    settle,
  );
  // Left alone, Firestore waits up to a minute between tries.
  const reconnect = (): void => void disableNetwork(database()).then(() => enableNetwork(database()));
  const stopNudging = connectionStore.subscribe(({ hasNetwork }, before) => {
    if (hasNetwork && !before.hasNetwork) reconnect();
  });
  const stopWaking = onWaking(() => connectionStore.getState().serverSilent && reconnect());
  return () => {
    stopWaking();
    stopNudging();
    stop();
    settle();
  };
}
