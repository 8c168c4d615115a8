import { getFirestore } from 'firebase-admin/firestore';
import { createSmtpSender } from '../../functions/src/core/smtp';
import type { ServerAdapters } from '../../types/adapters';
import { authApiOrigin, CLOCK_PATH, DEV_API_KEY, functionsOrigin, LOOPBACK, type Ports } from '../addresses';
import { recordingPush } from './push';
import { recordingSms } from './sms';

export const devAdapters = (host: string, ports: Ports): ServerAdapters => ({
  settings: {
    webOrigin: `http://${host}:${ports.app}`,
    functionsOrigin: functionsOrigin(host, ports),
    authApiOrigin: authApiOrigin(ports),
    authApiKey: DEV_API_KEY,
    moderatorEmail: 'moderator@example.com',
  },
  clock: { now: async () => Date.now() + Number((await getFirestore().doc(CLOCK_PATH).get()).get('offset') ?? 0) },
  mail: createSmtpSender(`smtp://${LOOPBACK}:${ports.smtp}?ignoreTLS=true`, 'Canasto <hello@example.com>'),
  push: recordingPush,
  sms: recordingSms,
});
