import type { Player } from '../types/roster';

/** A test for whether a player is due for evaluation. It reads no evaluation. */
export function useIsDue(): (player: Player) => boolean {
  return (player) => player.lastEvaluatedAt === null;
}
