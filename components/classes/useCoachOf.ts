import { useMyCoaches } from '../../hooks/useRoster';
import type { Session } from '../../types/classes';
import { levelColourAt } from '../../types/roster';

/** For a player: who gives a class, and the colour that tells that coach's classes from another's. */
export function useCoachOf(): (session: Session) => { name: string; colour: string } | undefined {
  const { data: links = [] } = useMyCoaches();
  const coaches = new Map(
    [...links]
      .sort((a, b) => a.joinedAt - b.joinedAt)
      .map(({ coachId, coachName }, index) => [coachId, { name: coachName, colour: levelColourAt(index) }]),
  );
  return ({ coachId }) => coaches.get(coachId);
}
