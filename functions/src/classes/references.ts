import { refusals } from '../../../i18n/problems';
import { refusal } from '../../../types/contract';
import type { Reader } from '../core/store';

/** Refuses a level or a player that is not this coach's. A deleted exercise is harmless, and only its coach can read one. */
export async function checkReferences(
  db: Reader,
  coachId: string,
  playerIds: string[],
  levelId?: string | null,
): Promise<void> {
  const [players] = await Promise.all([
    db.getAll('players', playerIds),
    levelId && db.needOwn('levels', levelId, coachId),
  ]);
  const own = players.filter((player) => player.coachId === coachId && !player.archived);
  if (own.length < playerIds.length) throw refusal(refusals, 'notFound');
}
