import type { Instant } from '../types/basics';
import type { Level, Player } from '../types/roster';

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
