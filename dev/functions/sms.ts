import { getFirestore } from 'firebase-admin/firestore';
import { info } from 'firebase-functions/logger';
import type { SmsSender } from '../../types/adapters';

export const lastSmsPath = (phone: string): string => `devSms/${phone}`;

/** Keeps the last text for each number, and prints it in the emulators' log. */
export const recordingSms: SmsSender = {
  async send(phone, text) {
    info(`SMS to ${phone}: ${text}`);
    await getFirestore().doc(lastSmsPath(phone)).set({ text });
  },
};
