import { sessionsWithPlayer } from '../../../domain/queries/classes';
import { invitationsOf } from '../../../domain/queries/seats';
import { came, markId } from '../../../domain/sessions';
import { blockId } from '../../../domain/threads';
import type { Account } from '../../../types/accounts';
import type { Instant } from '../../../types/basics';
import type { Thread } from '../../../types/messages';
import type { Player } from '../../../types/roster';
import { isUnderConsentAge } from '../accounts/status';
import type { Reader } from '../core/store';

export type Tie = Pick<Thread, 'areStrangers' | 'viaCoachIds'>;

const SEATS_LOOKED_AT = 5;

const coachesOrSelf = ({ id, coachIds }: Account): string[] => [id, ...coachIds];

/** Invitations can go out by themselves, so a seat that came of one counts once the coach has seen the player there. */
async function wasPutInClass(db: Reader, { id, coachId }: Player): Promise<boolean> {
  const classes = await db.find(sessionsWithPlayer(coachId, id, 0, SEATS_LOOKED_AT));
  if (!classes[0]) return false;
  if (classes.some(({ guestIds }) => !guestIds.includes(id))) return true;
  const markIds = classes.map((session) => markId(session.id, id));
  const [marks, invitations] = await Promise.all([
    db.getAll('marks', markIds),
    db.find(invitationsOf([id], classes[0].start)),
  ]);
  const invitedTo = invitations.map(({ sessionId }) => sessionId);
  return marks.some(({ status }) => came(status)) || classes.some((session) => !invitedTo.includes(session.id));
}

/** Those of `host`'s coaches who stand for `visitor`: by being them, or by having put them in a class. */
async function sponsors(db: Reader, visitor: Account, host: Account): Promise<string[]> {
  const shared = coachesOrSelf(host).filter((id) => coachesOrSelf(visitor).includes(id));
  if (shared.length === 0 || shared.includes(visitor.id) || shared.includes(host.id)) return shared;
  const entries = (await db.getAll('players', visitor.playerIds)).filter(
    ({ coachId, archived }) => shared.includes(coachId) && !archived,
  );
  return (
    await Promise.all(entries.map(async (entry) => ((await wasPutInClass(db, entry)) ? [entry.coachId] : [])))
  ).flat();
}

/** How `me` stands to someone, or why they may not talk. Only `tooYoung` may be told apart from a missing account. */
export async function tieBetween(
  db: Reader,
  me: Account,
  other: Account,
  now: Instant,
): Promise<Tie | 'unreachable' | 'tooYoung'> {
  if (other.id === me.id || other.status !== 'active') return 'unreachable';
  const [block, mine, theirs] = await Promise.all([
    db.get('blocks', blockId(other.id, me.id)),
    sponsors(db, me, other),
    sponsors(db, other, me),
  ]);
  if (block || (isUnderConsentAge(other, now) && mine.length === 0)) return 'unreachable';

  const [first, second = first] = [isUnderConsentAge(other, now) && mine, isUnderConsentAge(me, now) && theirs].filter(
    (ids) => ids !== false,
  );
  const viaCoachIds = first?.filter((id) => second?.includes(id)) ?? null;
  return viaCoachIds?.length === 0
    ? 'tooYoung'
    : { areStrangers: mine.length === 0 || theirs.length === 0, viaCoachIds };
}
