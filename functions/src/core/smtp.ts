import { createTransport } from 'nodemailer';
import type { MailSender } from '../../../types/adapters';

const TIMEOUT_MS = 10_000;

/** `url` is such as `smtps://user:password@host`. */
export function createSmtpSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, ...mail }) {
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
  };
}
