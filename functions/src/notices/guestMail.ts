import { mailCapNotice, noticeMailWords as words } from '../../../i18n/noticeMail';
import { translator } from '../../../i18n/translate';
import { DAY } from '../../../types/basics';
import { NOTICE_LIMITS } from '../../../types/notices';
import type { Context, Tx } from '../core/context';
import type { Letter } from '../core/letter';
import { createPageLink, type LinkPage, type PageView, type Visit } from '../core/linkPage';
import { notify } from '../core/notify';
import { digest } from '../core/secrets';
import { spend } from '../core/throttle';
import type { Addressee } from './addressees';

const STOP_LINK_LIFE = 365 * DAY;

export const addressId = (email: string): string => digest(email.toLowerCase());

export function stopLinkFor(tx: Tx, context: Context, { email, language }: Addressee): Letter['footer'] {
  const link = { purpose: 'stopMail', subject: addressId(email), language, expiresAt: tx.now + STOP_LINK_LIFE };
  return { label: translator(language)(words.stop), url: createPageLink(tx, context, link) };
}

/** Whether a coach may email an address that has no account. It counts the email, and tells the coach of the cap. */
export async function admitGuestMail(tx: Tx, coachId: string, email: string): Promise<boolean> {
  if (await tx.get('stoppedAddresses', addressId(email))) return false;
  const most = NOTICE_LIMITS.guestMailsADay;
  const wait = await spend(tx, `guestMail/${coachId}`, { most, per: DAY });
  if (wait === 0) return true;
  await notify(tx, {
    ...mailCapNotice,
    id: `mailCap-${digest(`${coachId}/${tx.now + wait}`)}`,
    to: [{ userId: coachId }],
    topic: 'player',
    values: { most, until: { dayTime: tx.now + wait } },
    link: '/players',
  });
  return false;
}

const stoppedView = ({ t }: Visit): PageView => ({ title: t(words.stopped), paragraphs: [t(words.stoppedBody)] });

export const stopMailPage: LinkPage = {
  async view(visit) {
    const { db, subject, t } = visit;
    if (await db.get('stoppedAddresses', subject)) return stoppedView(visit);
    const label = t(words.stop);
    return { title: label, paragraphs: [t(words.stopBody)], buttons: [{ action: 'stop', label }] };
  },
  async act(_, visit) {
    await visit.transact((tx) => tx.set('stoppedAddresses', { id: visit.subject, stoppedAt: tx.now }));
    return stoppedView(visit);
  },
};
