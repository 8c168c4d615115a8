import { makeUpsLeft } from '../../../domain/billing/standing';
import { byId, chunked, unique } from '../../../domain/lists';
import { balancesOf } from '../../../domain/queries/billing';
import { levelsOf, playersOf } from '../../../domain/queries/roster';
import { invitationsSince, seatRecordsIn, stoppedAmong } from '../../../domain/queries/seats';
import type { SeatFacts } from '../../../domain/seats/plan';
import { isReachable } from '../../../domain/seats/rules';
import { IN_LIMIT } from '../../../domain/select';
import { DAY, type Instant } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import type { Player } from '../../../types/roster';
import { SEAT_LIMITS } from '../../../types/seats';
import { loadPlayerTimes } from '../availability/playerTimes';
import { billingSettingsOf } from '../billing/settings';
import type { Reader } from '../core/store';
import { addressId } from '../notices/guestMail';
import { inviteRulesOf } from './rules';

/** Long enough to cover the calendar day on which an invitation arrives. */
const DAY_LIMIT_DAYS = 2;

const accountIdsOf = (players: Player[]): string[] => players.flatMap(({ userId }) => userId ?? []);

/** Those whose account is not active, or who have no account and have stopped their mail. */
async function unreachableAmong(db: Reader, players: Player[]): Promise<Set<string>> {
  const mailed = players.filter((player) => !player.userId && isReachable(player));
  const addressIds = unique(mailed.map(({ email }) => addressId(email)));
  const [accounts, ...pages] = await Promise.all([
    db.getAll('users', accountIdsOf(players)),
    ...chunked(addressIds, IN_LIMIT).map((ids) => db.find(stoppedAmong(ids))),
  ]);
  const stopped = byId(pages.flat());
  return new Set([
    ...accounts.flatMap(({ status, playerIds }) => (status === 'active' ? [] : playerIds)),
    ...mailed.filter(({ email }) => stopped.has(addressId(email))).map(({ id }) => id),
  ]);
}

/** What decides whether some players may be invited. */
export async function loadFacts(
  db: Reader,
  session: Session,
  players: Player[],
  now: Instant,
  recentDays = DAY_LIMIT_DAYS,
): Promise<SeatFacts & { coachName: string }> {
  const { id, coachId } = session;
  const current = players.filter(({ archived }) => !archived);
  const [coach, rules, levels, waiting, sent, recent, times, unreachableIds] = await Promise.all([
    db.need('users', coachId),
    inviteRulesOf(db, coachId),
    db.find(levelsOf(coachId)),
    db.find(seatRecordsIn('waitingPlaces', coachId, [id])),
    db.find(seatRecordsIn('seatInvitations', coachId, [id])),
    db.find(invitationsSince(coachId, now - recentDays * DAY)),
    loadPlayerTimes(db, accountIdsOf(current), session.start),
    unreachableAmong(db, current),
  ]);
  return {
    ...{ now, session, players, rules, levels, waiting, sent, recent, times, unreachableIds },
    zone: coach.zone,
    coachName: coach.name,
    makeUpIds: new Set(),
  };
}

async function owedMakeUps(db: Reader, { coachId, start }: Session): Promise<Set<string>> {
  const balances = (await billingSettingsOf(db, coachId)).enabled ? await db.find(balancesOf(coachId)) : [];
  return new Set(balances.filter((balance) => makeUpsLeft(balance, start).length > 0).map(({ id }) => id));
}

/** What ranks the whole roster. It is read outside any transaction, and only the chosen are checked again inside one. */
export async function loadRosterFacts(db: Reader, session: Session, now: Instant): Promise<SeatFacts> {
  const [facts, makeUpIds] = await Promise.all([
    db.find(playersOf(session.coachId)).then((players) => loadFacts(db, session, players, now, SEAT_LIMITS.askedDays)),
    owedMakeUps(db, session),
  ]);
  return { ...facts, makeUpIds };
}
