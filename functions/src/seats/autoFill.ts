import { classPath } from '../../../domain/appPaths';
import { searchesDue, seatRecordsIn } from '../../../domain/queries/seats';
import { releaseTime } from '../../../domain/quietHours';
import { nextBatch, planFrom } from '../../../domain/seats/plan';
import { awaitsAnswer } from '../../../domain/seats/rules';
import { freeSeats } from '../../../domain/sessions';
import { dateOf, daySpan } from '../../../domain/time';
import { invitationNotices } from '../../../i18n/invitations';
import { DAY, HOUR, type Instant } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import { SEAT_LIMITS, type SeatSearch } from '../../../types/seats';
import type { Context, Tx } from '../core/context';
import { drain } from '../core/drain';
import { notify } from '../core/notify';
import type { Reader } from '../core/store';
import { loadRosterFacts } from './facts';
import { invite } from './invitations';
import { inviteRulesOf } from './rules';

async function giveUp(tx: Tx, session: Session, asked: number): Promise<null> {
  await notify(tx, {
    to: [{ userId: session.coachId }],
    topic: 'seat',
    title: invitationNotices.unfilledTitle,
    body: invitationNotices.unfilledBody,
    values: { title: session.title, when: { dayTime: session.start }, count: asked },
    link: classPath(session.id),
  });
  return null;
}

/** Takes a search one step on. Resolves to when it is next due, or to null if it is over. */
async function step(tx: Tx, db: Reader, { id, coachId }: SeatSearch): Promise<Instant | null> {
  const [session, coach, rules, sent] = await Promise.all([
    tx.get('sessions', id),
    tx.get('users', coachId),
    inviteRulesOf(tx, coachId),
    tx.find(seatRecordsIn('seatInvitations', coachId, [id])),
  ]);
  const isWanted = rules.autoFill && coach?.status === 'active';
  if (!isWanted || session?.status !== 'scheduled' || freeSeats(session) <= 0) return null;

  const answersDue = sent.filter((invitation) => awaitsAnswer(invitation, tx.now)).map(({ expiresAt }) => expiresAt);
  const waitUntil = Math.max(session.start - SEAT_LIMITS.autoFillDays * DAY, ...answersDue);
  if (waitUntil > tx.now) return waitUntil;

  const plan = planFrom(await loadRosterFacts(db, session, tx.now));
  const batch = nextBatch(plan);
  if (batch.length > 0) {
    await invite(tx, session, batch);
    return plan.expiresAt;
  }
  const nextDay = daySpan(dateOf(plan.arrivesAt, coach.zone), 1, coach.zone).end;
  const mayAskThen =
    !plan.obstacle &&
    plan.skipped.some(({ reason }) => reason === 'dayLimit') &&
    releaseTime(nextDay, rules, coach.zone) < session.start - rules.leastNoticeHours * HOUR;
  return mayAskThen ? nextDay : giveUp(tx, session, sent.length);
}

export const fillDueSeats = ({ db, now, transact }: Context): Promise<void> =>
  drain(
    (limit) => db.find(searchesDue(now, limit)),
    ({ id }) =>
      transact(async (tx) => {
        const search = await tx.get('seatSearches', id);
        if (!search || search.dueAt > now) return;
        const dueAt = await step(tx, db, search);
        if (dueAt === null) tx.delete('seatSearches', id);
        else tx.update('seatSearches', id, { dueAt });
      }),
  );
