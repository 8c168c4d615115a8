import { needsConsent } from '../../../domain/age';
import { sessionsWithPlayer } from '../../../domain/queries/classes';
import { blockId } from '../../../domain/threads';
import { dateOf } from '../../../domain/time';
import type { Account } from '../../../types/accounts';
import type { Instant } from '../../../types/basics';
import type { Thread } from '../../../types/messages';
import type { Reader } from '../core/store';

export type Tie = Pick<Thread, 'areStrangers' | 'viaCoachIds'>;

const isMinor = ({ birthDate, zone }: Account, now: Instant): boolean => needsConsent(birthDate, dateOf(now, zone));

const coachesOrSelf = ({ id, coachIds }: Account): string[] => [id, ...coachIds];

/** Those of `host`'s coaches who stand for `visitor`: by being them, or by having put them in a class. */
async function sponsors(db: Reader, visitor: Account, host: Account): Promise<string[]> {
  const shared = coachesOrSelf(host).filter((id) => coachesOrSelf(visitor).includes(id));
  if (shared.length === 0 || shared.includes(visitor.id) || shared.includes(host.id)) return shared;
  const links = (await db.getAll('coachLinks', visitor.playerIds)).filter(({ coachId }) => shared.includes(coachId));
  const classes = await Promise.all(links.map(({ id, coachId }) => db.find(sessionsWithPlayer(coachId, id, 0, 1))));
  return classes.flat().map(({ coachId }) => coachId);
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
  if (block || (isMinor(other, now) && mine.length === 0)) return 'unreachable';

  const [first, second = first] = [isMinor(other, now) && mine, isMinor(me, now) && theirs].filter(
    (ids) => ids !== false,
  );
  const viaCoachIds = first?.filter((id) => second?.includes(id)) ?? null;
  return viaCoachIds?.length === 0
    ? 'tooYoung'
    : { areStrangers: mine.length === 0 || theirs.length === 0, viaCoachIds };
}
