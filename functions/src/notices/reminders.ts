import { classPath } from '../../../domain/appPaths';
import { byId, unique } from '../../../domain/lists';
import { remindersDue, sessionsStartingBy } from '../../../domain/queries/notices';
import { releaseTime } from '../../../domain/quietHours';
import { isUpcoming, markId } from '../../../domain/sessions';
import { reminderNotice } from '../../../i18n/classNotices';
import type { Account } from '../../../types/accounts';
import { DAY, HOUR, type Cursor } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import { REMINDER_HOURS, USUAL_REMINDER_HOURS, type NoticeDraft } from '../../../types/notices';
import type { Context, Tx } from '../core/context';
import { drain } from '../core/drain';
import { quietHoursOf } from '../seats/quietHours';
import { sessionLine } from './classNotices';
import { deliver } from './deliver';
import { sendParcels } from './parcels';

const SCAN = 'latest';
const SESSIONS_A_TRANSACTION = 100;
/** Most classes start on the hour, so their reminders fall due together. Each of these holds a connection for mail. */
const CLASSES_AT_ONCE = 10;

/** A class that moves is reminded of again. */
const reminderId = ({ id, start }: Session): string => `${id}_${start}`;

async function planFor(tx: Tx, page: Session[]): Promise<void> {
  const sessions = page.filter((session) => isUpcoming(session, tx.now) && session.playerIds.length > 0);
  const settings = byId(await tx.getAll('reminderSettings', unique(sessions.map(({ coachId }) => coachId))));
  const planned = byId(await tx.getAll('reminders', sessions.map(reminderId)));
  for (const session of sessions) {
    const { coachId, start } = session;
    const id = reminderId(session);
    const lead = (settings.get(coachId)?.leadHours ?? USUAL_REMINDER_HOURS) * HOUR;
    if (planned.has(id) || start - tx.now > lead) continue;
    tx.set('reminders', { id, coachId, sessionId: session.id, start, dueAt: tx.now, purgeAt: new Date(start + DAY) });
  }
}

/**
 * Looks only at sessions that have passed one of the possible lead times since the last run.
 * So a class made at short notice, or a changed setting, is caught at the next of them.
 * Each full page stores its place, so a run that is cut short after an outage does not start again.
 */
export async function planReminders({ db, now, transact }: Context): Promise<void> {
  const reached = { ...(await db.get('reminderScans', SCAN))?.reached };
  const savePlace = (): Promise<void> => transact((tx) => tx.set('reminderScans', { id: SCAN, reached }));

  async function planFrom(cursor: Cursor, hours: number): Promise<void> {
    const latest = now + hours * HOUR;
    const page = await db.findAfter(sessionsStartingBy(latest, SESSIONS_A_TRANSACTION), cursor);
    if (page.length > 0) await transact((tx) => planFor(tx, page));
    const last = page[SESSIONS_A_TRANSACTION - 1];
    reached[hours] = last ? { value: last.start, id: last.id } : { value: latest };
    if (!last) return;
    await savePlace();
    await planFrom(reached[hours], hours);
  }

  for (const hours of REMINDER_HOURS) {
    const stored = reached[hours];
    const isAhead = stored && stored.value > now && stored.value <= now + hours * HOUR;
    await planFrom(isAhead ? stored : { value: now }, hours);
  }
  await savePlace();
}

function reminderOf(session: Session, coach: Account, playerId: string): NoticeDraft {
  const { phrase, values } = sessionLine(session);
  return {
    to: [{ playerId }],
    topic: 'reminder',
    title: reminderNotice.title,
    body: phrase,
    values: { ...values, coach: coach.name },
    link: classPath(session.id),
    sessionIds: [session.id],
    onlyIf: { collection: 'sessions', id: session.id, field: 'status', equals: 'scheduled' },
    mailPage: {
      purpose: 'dropOut',
      subject: markId(session.id, playerId),
      label: reminderNotice.cannotCome,
      expiresAt: session.start,
    },
  };
}

/** Quiet hours hold the whole reminder, so that it goes to whoever is in the class when they end. */
async function remind(tx: Tx, context: Context, id: string): Promise<string[]> {
  const reminder = await tx.get('reminders', id);
  if (!reminder?.dueAt) return [];
  const [session, coach] = await Promise.all([
    tx.get('sessions', reminder.sessionId),
    tx.get('users', reminder.coachId),
  ]);
  const stands = coach?.status === 'active' && session?.start === reminder.start && isUpcoming(session, tx.now);
  const releaseAt = stands ? releaseTime(tx.now, await quietHoursOf(tx, coach.id), coach.zone) : tx.now;
  const isHeld = releaseAt > tx.now;
  tx.update('reminders', id, { dueAt: isHeld ? releaseAt : null });
  if (!stands || isHeld) return [];
  const drafts = session.playerIds.map((playerId) => reminderOf(session, coach, playerId));
  return (await Promise.all(drafts.map((draft) => deliver(tx, context, draft)))).flat();
}

export async function sendReminders(context: Context): Promise<void> {
  await planReminders(context);
  await drain(
    (limit) => context.db.find(remindersDue(context.now, limit)),
    async ({ id }) => sendParcels(context, await context.transact((tx) => remind(tx, context, id))),
    { atOnce: CLASSES_AT_ONCE },
  );
}
