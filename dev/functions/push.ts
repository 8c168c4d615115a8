import { getFirestore } from 'firebase-admin/firestore';
import type { PushSender } from '../../types/adapters';
import { pushLogPath } from '../standIns/pushLog';

/** Records each push in Firestore, where the dev app's gateway and the tests find it. */
export const recordingPush: PushSender = {
  async send(token, message) {
    await getFirestore()
      .doc(`${pushLogPath(token)}/${Number.MAX_SAFE_INTEGER - Date.now()}-${message.id}`)
      .set({ json: JSON.stringify(message) });
  },
};
