import { unique } from '../../../domain/lists';
import { devicesOf } from '../../../domain/queries/notices';
import { noticeMailWords } from '../../../i18n/noticeMail';
import { translator } from '../../../i18n/translate';
import type { PushMessage } from '../../../types/adapters';
import { DAY } from '../../../types/basics';
import { NOTICE_LIMITS, type NoticeDraft } from '../../../types/notices';
import { createFormat } from '../../../utils/format';
import type { Context, Tx } from '../core/context';
import { composeMail, type Letter } from '../core/letter';
import { createPageLink } from '../core/linkPage';
import { newId } from '../core/store';
import { addresseesOf, type Addressee } from './addressees';
import { stillHolds } from './condition';
import { stopLinkFor } from './guestMail';
import { queueParcel } from './parcels';
import { wordLine } from './wording';

/** A notice as one person reads it. Their inbox entry and their push share the id. */
interface Copy extends Pick<PushMessage, 'id' | 'title' | 'body'> {
  draft: NoticeDraft;
  reader: Addressee;
}

function putInInbox(tx: Tx, { draft, reader: { userId }, ...words }: Copy): void {
  if (!userId || draft.chat) return;
  const { topic, link, sessionIds = [] } = draft;
  const purgeAt = new Date(tx.now + NOTICE_LIMITS.keptDays * DAY);
  tx.set('notices', { ...words, userId, topic, link, sessionIds, createdAt: tx.now, read: false, purgeAt });
}

async function queuePushes(tx: Tx, context: Context, { draft, reader, ...words }: Copy): Promise<string[]> {
  const { link, chat, onlyIf } = draft;
  const { userId } = reader;
  if (!context.push || !userId || !reader.byPush || chat?.by === 'email') return [];
  const push = { ...words, link, threadId: chat?.threadId, messageId: chat?.messageId };
  const tokens = unique((await context.db.find(devicesOf(userId))).map(({ token }) => token));
  return tokens.map((address) => queueParcel(tx, { address, content: { push }, userId, onlyIf }));
}

function mailButton(tx: Tx, context: Context, { draft, reader: { language, userId } }: Copy): Letter['button'] {
  const t = translator(language);
  if (draft.mailPage) {
    const { label, ...link } = draft.mailPage;
    return { label: t(label), url: createPageLink(tx, context, { ...link, language }) };
  }
  return userId ? { label: t(noticeMailWords.open), url: context.settings.webOrigin + draft.link } : undefined;
}

function queueMail(tx: Tx, context: Context, copy: Copy): string[] {
  const { draft, reader, title, body } = copy;
  const { email, language, userId, guestOf } = reader;
  if (!reader.byEmail || draft.chat?.by === 'push') return [];
  const mail = composeMail({
    to: email,
    language,
    subject: title,
    paragraphs: [body],
    button: mailButton(tx, context, copy),
    footer: guestOf ? stopLinkFor(tx, context, reader) : undefined,
  });
  return [queueParcel(tx, { address: email, content: { mail }, userId, chargeTo: guestOf, onlyIf: draft.onlyIf })];
}

/** Puts a notice in its recipients' inboxes and queues its pushes and emails. Returns the addresses to send to. */
export async function deliver(tx: Tx, context: Context, draft: NoticeDraft): Promise<string[]> {
  if (!(await stillHolds(tx, draft.onlyIf))) return [];
  // Read outside the transaction, so that telling people never holds a lock on their records.
  const readers = await addresseesOf(context.db, draft.to);
  const copies = readers.map((reader): Copy => {
    const format = createFormat(reader);
    const title = wordLine({ phrase: draft.title, values: draft.values }, format);
    return { id: newId(), title, body: wordLine({ phrase: draft.body, values: draft.values }, format), draft, reader };
  });
  for (const copy of copies) putInInbox(tx, copy);
  const tokens = await Promise.all(copies.map((copy) => queuePushes(tx, context, copy)));
  // Pushes come first, so that a slow mail server does not hold them up.
  return [...tokens.flat(), ...copies.flatMap((copy) => queueMail(tx, context, copy))];
}
