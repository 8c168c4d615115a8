import { refusals } from '../../../i18n/problems';
import { refusal } from '../../../types/contract';
import type { Reader } from '../core/store';

/** Those of some players who are on this coach's roster and take classes. */
export async function seatable(db: Reader, coachId: string, playerIds: string[]): Promise<string[]> {
  const players = await db.getAll('players', playerIds);
  return players.filter((player) => player.coachId === coachId && !player.archived).map(({ id }) => id);
}

/** Refuses a level or a player that is not this coach's. A deleted exercise is harmless, and only its coach can read one. */
export async function checkReferences(
  db: Reader,
  coachId: string,
  playerIds: string[],
  levelId?: string | null,
): Promise<void> {
  const [own] = await Promise.all([
    seatable(db, coachId, playerIds),
    levelId && db.needOwn('levels', levelId, coachId),
  ]);
  if (own.length < playerIds.length) throw refusal(refusals, 'notFound');
}
