import { object } from 'yup';
import type { Instant, PlainDate, Side } from './basics';
import { callable } from './contract';
import { field } from './fields';

export const LEVEL_COLOURS = ['#5AC8FA', '#B39DFF', '#FF9F5A', '#4ADE9B', '#FF7EB6', '#FFD60A', '#2DD4D4'];

export const levelColourAt = (rank: number): string => LEVEL_COLOURS[rank % LEVEL_COLOURS.length] as string;

export interface Level {
  id: string;
  coachId: string;
  name: string;
  rank: number;
  colour: string;
}

/** A roster entry. It need not have an account; classes, marks and evaluations refer to its id. */
export interface Player {
  id: string;
  coachId: string;
  userId: string | null;
  name: string;
  email: string;
  phone: string;
  birthDate: PlainDate | null;
  photoUrl: string | null;
  side: Side | null;
  levelId: string | null;
  /** The latest changes of level, oldest first, by name so that they outlive a deleted level. */
  levelHistory: { name: string; at: Instant }[];
  strengths: string;
  weaknesses: string;
  notifyEmail: boolean;
  notifyPush: boolean;
  evalFrequencyDays: number | null;
  lastEvaluatedAt: Instant | null;
  archived: boolean;
  joinedAt: Instant;
}

/** What a player may know of one of their roster entries. Its id is that entry's. */
export interface CoachLink {
  id: string;
  userId: string;
  coachId: string;
  coachName: string;
  joinedAt: Instant;
}

/** Its id is the token in `/join/<token>`. */
export interface JoinLink {
  id: string;
  /** The issuer. */
  coachId: string;
  /** Set on a club's link. */
  clubId: string | null;
  /** Set on a personal link. */
  playerId: string | null;
  expiresAt: Instant;
}

export interface RosterRecords {
  levels: Level;
  players: Player;
  coachLinks: CoachLink;
  joinLinks: JoinLink;
}

export const levelSchema = object({ name: field.name(40), colour: field.choice(LEVEL_COLOURS) });

export const rosterCalls = {
  /** Its players and classes move to the replacement, which is required if it has players. */
  deleteLevel: callable('coach', object({ levelId: field.id(), replacementId: field.id().nullable() })).returns(),
};
