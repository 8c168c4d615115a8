import { HOUR, MINUTE, type Instant, type Side, type Zone } from '../../types/basics';
import type { Session } from '../../types/classes';
import type { Level, Player } from '../../types/roster';
import type {
  Candidate,
  InvitationPlan,
  InviteRules,
  RankReason,
  SeatInvitation,
  SeatRecord,
  SkipReason,
} from '../../types/seats';
import { fitOf, type PlayerTimes } from '../availability';
import { byId, grouped } from '../lists';
import { releaseTime } from '../quietHours';
import { freeSeats, isUpcoming } from '../sessions';
import { sortedByName } from '../text';
import { dateOf } from '../time';
import { awaitsAnswer, isReachable, suitsLevel } from './rules';

/** All that decides who is invited to a class. */
export interface SeatFacts {
  now: Instant;
  session: Session;
  rules: InviteRules;
  /** The coach's. */
  zone: Zone;
  levels: Level[];
  players: Player[];
  waiting: SeatRecord[];
  /** All that this class has sent. */
  sent: SeatInvitation[];
  /** What the coach sent lately, for any class. */
  recent: SeatInvitation[];
  /** By account id. */
  times: Map<string, PlayerTimes>;
  /** Players whom no notice would reach, for a cause that only the server knows. */
  unreachableIds: Set<string>;
  /** Players who are owed a make-up that is good for this class. */
  makeUpIds: Set<string>;
}

interface Assessment extends Candidate {
  skip?: SkipReason;
  /** Compared in turn; lower is better. */
  order: number[];
}

const holding = <K extends string>(tests: Record<K, boolean>): K[] =>
  (Object.keys(tests) as K[]).filter((key) => tests[key]);

function lackingSide({ session, players }: SeatFacts): Side | null {
  const sides = players.filter(({ id }) => session.playerIds.includes(id)).map(({ side }) => side);
  const moreLeft = sides.filter((side) => side === 'left').length - sides.filter((side) => side === 'right').length;
  return moreLeft === 0 ? null : moreLeft > 0 ? 'right' : 'left';
}

function assessor(facts: SeatFacts, arrivesAt: Instant): (player: Player) => Assessment {
  const { now, session, rules, zone } = facts;
  const levels = byId(facts.levels);
  const recentOf = grouped(facts.recent, ({ playerId }) => playerId);
  const side = lackingSide(facts);
  const day = dateOf(arrivesAt, zone);

  function levelGap(player: Player): number {
    if (suitsLevel(session, player)) return 0;
    const [own, wanted] = [levels.get(player.levelId ?? ''), levels.get(session.levelId ?? '')];
    return own && wanted ? Math.max(1, Math.abs(own.rank - wanted.rank)) : levels.size + 1;
  }

  return (player) => {
    const place = facts.waiting.find(({ playerId }) => playerId === player.id);
    const sent = facts.sent.filter(({ playerId }) => playerId === player.id);
    const askedAt = (recentOf.get(player.id) ?? []).map((invitation) => invitation.arrivesAt);
    const fit = fitOf(facts.times.get(player.userId ?? ''), session);
    const gap = levelGap(player);
    const [skip] = holding<SkipReason>({
      droppedOut: session.droppedIds.includes(player.id) && !place,
      invited: sent.some((invitation) => awaitsAnswer(invitation, now)),
      declined: sent.some(({ status }) => status === 'declined') && !place,
      excluded: rules.excludedPlayerIds.includes(player.id),
      unreachable: !isReachable(player) || facts.unreachableIds.has(player.id),
      unavailable: fit === 'unavailable',
      dayLimit: askedAt.filter((at) => dateOf(at, zone) === day).length >= rules.maxPerPlayerDay,
    });
    const merits = {
      waiting: place !== undefined,
      sameLevel: gap === 0 && session.levelId !== null,
      otherLevel: gap > 0,
      makeUp: facts.makeUpIds.has(player.id),
      side: side !== null && (player.side === side || player.side === 'both'),
      free: fit === 'free',
      askedLately: askedAt.length > 0,
      silent: sent.some(({ status }) => status === 'open'),
      withdrawn: sent.some(({ status }) => status === 'withdrawn'),
    };
    const lacks = [merits.makeUp, merits.side, merits.free].map((merit) => Number(!merit));
    const order = [place?.createdAt ?? Number.MAX_SAFE_INTEGER, gap, ...lacks, Math.max(0, ...askedAt)];
    return { playerId: player.id, name: player.name, reasons: holding<RankReason>(merits), skip, order };
  };
}

const bestFirst = (a: Assessment, b: Assessment): number =>
  a.order.map((value, index) => value - (b.order[index] ?? 0)).find(Boolean) ?? 0;

export function planFrom(facts: SeatFacts): InvitationPlan {
  const { now, session, rules } = facts;
  const arrivesAt = releaseTime(now, rules, facts.zone);
  const left = rules.maxPerClass - facts.sent.length;
  const [obstacle = null] = holding({
    notUpcoming: !isUpcoming(session, now),
    classFull: freeSeats(session) <= 0,
    tooLate: arrivesAt >= session.start || session.start - arrivesAt < rules.leastNoticeHours * HOUR,
    classLimit: left <= 0,
  });
  const outsiders = facts.players.filter(({ id, archived }) => !archived && !session.playerIds.includes(id));
  const assessed = sortedByName(outsiders).map(assessor(facts, arrivesAt)).sort(bestFirst);
  return {
    obstacle,
    room: obstacle ? 0 : Math.min(rules.maxAtOnce, left),
    arrivesAt,
    expiresAt: Math.min(session.start, arrivesAt + rules.answerMinutes * MINUTE),
    isHeld: arrivesAt > now,
    candidates: assessed.flatMap(({ playerId, name, reasons, skip }) => (skip ? [] : { playerId, name, reasons })),
    skipped: assessed.flatMap(({ name, skip }) => (skip ? { name, reason: skip } : [])),
  };
}

/**
 * Whom to ask unless the coach chooses otherwise. The waiting list gets a turn of its own, since the first to
 * accept wins. It never leaves the class's level, or repeats an unanswered or withdrawn invitation.
 */
export function nextBatch({ candidates, room }: InvitationPlan): string[] {
  const fresh = candidates.filter(({ reasons }) => !reasons.includes('silent') && !reasons.includes('withdrawn'));
  const waiting = fresh.filter(({ reasons }) => reasons.includes('waiting'));
  const batch = waiting.length > 0 ? waiting : fresh.filter(({ reasons }) => !reasons.includes('otherLevel'));
  return batch.slice(0, room).map(({ playerId }) => playerId);
}
