import { useMe } from '../context/account';
import { byId } from '../domain/lists';
import { coachLinksOf, levelsOf, playersOf } from '../domain/queries/roster';
import { sortedByName } from '../domain/text';
import type { CoachLink, Level, Player } from '../types/roster';
import { mapLive, useLiveList, type Live } from './useLive';

/** The coach's levels, lowest first. */
export const useLevels = (): Live<Level[]> => useLiveList(levelsOf(useMe().id), { persist: true });

/** Looks a level up by id. */
export function useLevelOf(): (levelId: string | null) => Level | undefined {
  const levels = byId(useLevels().data ?? []);
  return (levelId) => (levelId ? levels.get(levelId) : undefined);
}

/** The coach's whole roster, archived players too, in no order. */
export const usePlayers = (): Live<Player[]> => useLiveList(playersOf(useMe().id), { persist: true });

/** A player's coaches. */
export const useMyCoaches = (): Live<CoachLink[]> => useLiveList(coachLinksOf(useMe().id), { persist: true });

/** Who is in a class, by name. */
export const useParticipants = ({ playerIds }: { playerIds: string[] }): Live<Player[]> =>
  mapLive(usePlayers(), (players) => sortedByName(players.filter(({ id }) => playerIds.includes(id))));
