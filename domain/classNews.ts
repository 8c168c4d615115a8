import type { Instant } from '../types/basics';
import type { Session } from '../types/classes';
import { grouped, unique } from './lists';
import { placeLabel } from './sessions';

interface Change {
  before: Session | null;
  after: Session;
}

/** What one session's change means to a player. */
export interface ClassNews extends Change {
  kind: 'added' | 'removed' | 'moved' | 'canceled' | 'restored';
}

function kindFor({ before, after }: Change, playerId: string): ClassNews['kind'] | undefined {
  const isSeated = after.playerIds.includes(playerId);
  if (!before?.playerIds.includes(playerId)) return after.status === 'scheduled' ? 'added' : undefined;
  if (before.status === 'canceled') return isSeated && after.status === 'scheduled' ? 'restored' : undefined;
  if (!isSeated) return 'removed';
  if (after.status === 'canceled') return 'canceled';
  const hasMoved =
    before.start !== after.start || before.end !== after.end || placeLabel(before.place) !== placeLabel(after.place);
  return hasMoved ? 'moved' : undefined;
}

/** Who must hear what of one action, earliest class first. Each player is in one group, with all who hear the same. */
export function classNewsOf(changes: Change[], now: Instant): { playerIds: string[]; news: ClassNews[] }[] {
  const items = changes
    .filter(({ before, after }) => Math.max(before?.end ?? 0, after.end) > now)
    .sort((a, b) => a.after.start - b.after.start)
    .flatMap((change) =>
      unique([...(change.before?.playerIds ?? []), ...change.after.playerIds]).flatMap((playerId) => {
        const kind = kindFor(change, playerId);
        return kind ? { ...change, kind, playerId } : [];
      }),
    );
  const byPlayer = [...grouped(items, ({ playerId }) => playerId)];
  const alike = grouped(byPlayer, ([, news]) => news.map(({ kind, after }) => `${kind} ${after.id}`).join());
  return [...alike.values()].map((group) => ({
    playerIds: group.map(([playerId]) => playerId),
    news: group[0]?.[1] ?? [],
  }));
}
