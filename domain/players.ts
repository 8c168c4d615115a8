import type { Instant } from '../types/basics';
import type { Level, Player } from '../types/roster';
import { fold, searchFor, sortedByName } from './text';

/** A roster entry with nothing filled in but what is given. */
export const newPlayer = (given: Pick<Player, 'id' | 'coachId' | 'name' | 'joinedAt'> & Partial<Player>): Player => ({
  userId: null,
  email: '',
  phone: '',
  birthDate: null,
  photoUrl: null,
  side: null,
  levelId: null,
  levelHistory: [],
  strengths: '',
  weaknesses: '',
  notifyEmail: false,
  notifyPush: true,
  evalFrequencyDays: null,
  lastEvaluatedAt: null,
  archived: false,
  ...given,
});

export const LEVEL_CHANGES_KEPT = 30;

/** The fields that move a player to a level, dating the change. */
export const levelChange = (
  player: Player,
  level: Level | null,
  at: Instant,
): Pick<Player, 'levelId' | 'levelHistory'> => ({
  levelId: level?.id ?? null,
  levelHistory:
    level && level.id !== player.levelId
      ? [...player.levelHistory, { name: level.name, at }].slice(-LEVEL_CHANGES_KEPT)
      : player.levelHistory,
});

/** Sorts and folds once, and returns a search by name or phone number that is quick enough for every key press. */
export function playerFinder(players: Player[]): (search: string) => Player[] {
  const index = sortedByName(players).map((player) => ({
    player,
    folded: `${fold(player.name)} ${dialable(player.phone)}`,
  }));
  return (search) => {
    const matches = searchFor(search);
    return index.filter(({ folded }) => matches(folded)).map(({ player }) => player);
  };
}

/** Only the digits, after a plus if the number has its country code. */
export const dialable = (phone: string): string => phone.replace(/[^\d+]/g, '').replace(/^00/, '+');
