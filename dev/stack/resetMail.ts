import { composeMail } from '../../functions/src/core/letter';
import { DEV_PROJECT, LOOPBACK, type Ports } from '../addresses';
import { devAdapters } from '../functions/adapters';

const EVERY_MS = 1000;

interface AuthMail {
  email: string;
  requestType: string;
  oobLink: string;
}

/** Firebase sends password-reset mail itself, and its emulator only lists it. This carries it to the local inbox. */
export function relayResetMail(ports: Ports): void {
  const { mail } = devAdapters(LOOPBACK, ports);
  const relayed = new Set<string>();

  async function relay(): Promise<void> {
    const response = await fetch(`http://${LOOPBACK}:${ports.auth}/emulator/v1/projects/${DEV_PROJECT}/oobCodes`);
    const { oobCodes } = (await response.json()) as { oobCodes: AuthMail[] };
    for (const { email, requestType, oobLink } of oobCodes) {
      if (requestType !== 'PASSWORD_RESET' || relayed.has(oobLink)) continue;
      relayed.add(oobLink);
      const paragraphs = [
        'The emulator has no reset form. Add a new password to the end of this address, and open it:',
        `${oobLink}&newPassword=`,
      ];
      await mail.send(composeMail({ to: email, language: 'en', subject: 'Reset your password', paragraphs }));
    }
  }

  // A poll fails while the emulators stop, which is no news.
  setInterval(() => void relay().catch(() => undefined), EVERY_MS).unref();
}
