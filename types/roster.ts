import { object, type InferType } from 'yup';
import { SIDES, type Instant, type PlainDate, type Purged, type Side } from './basics';
import { callable } from './contract';
import { field, NOTE_MAX } from './fields';

export const ROSTER_LIMITS = {
  levelName: 40,
  /** A player's classes come from one query, which takes 30 roster entries. */
  coachesAPlayer: 30,
  linkDays: 30,
};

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
  /** The account that left this entry. It gets it back by joining again, and its deletion still reaches it. */
  formerUserId?: string | null;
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
  /** What the account last gave the entry. The coach may know these too, so only a change replaces theirs. */
  copied?: Pick<Player, 'phone' | 'side'>;
}

/** Its id is the token in `/join/<token>`, and is short enough to be the code that people type. */
export interface JoinLink extends Partial<Purged> {
  id: string;
  /** The issuer. */
  coachId: string;
  /** Set on a club's link. */
  clubId: string | null;
  /** Set on a personal link. */
  playerId: string | null;
  expiresAt: Instant;
}

/** Someone used a personal link, and waits for the coach to confirm who they are. Its id is the roster entry's. */
export interface EntryClaim {
  id: string;
  coachId: string;
  coachName: string;
  userId: string;
  name: string;
  username: string;
  email: string;
}

/** What a link would do for the person who opened it. */
export type JoinOffer =
  | { kind: 'club' }
  | { kind: 'coach' | 'personal' | 'joined'; coachName: string; username: string; photoUrl: string | null };

export interface RosterRecords {
  levels: Level;
  players: Player;
  coachLinks: CoachLink;
  joinLinks: JoinLink;
  entryClaims: EntryClaim;
}

export const levelSchema = object({ name: field.name(ROSTER_LIMITS.levelName), colour: field.choice(LEVEL_COLOURS) });

/** What a coach knows of a player, whether typed or imported. */
export const playerDetailsSchema = object({
  name: field.name(),
  email: field.email(),
  phone: field.phone(),
  birthDate: field.date().nullable(),
  side: field.choice(SIDES).nullable(),
  strengths: field.text(NOTE_MAX),
  weaknesses: field.text(NOTE_MAX),
});
export type PlayerDetails = InferType<typeof playerDetailsSchema>;

const onePlayer = object({ playerId: field.id() });
/** A token, a short code as it was typed, or a whole link. */
export const oneToken = object({ token: field.name(500) });

export const rosterCalls = {
  /** Its players and classes move to the replacement, which is required if it has players. */
  deleteLevel: callable('coach', object({ levelId: field.id(), replacementId: field.id().nullable() })).returns(),
  /** Archiving frees the player's future seats. Restoring does not take them again. */
  archivePlayer: callable('coach', onePlayer.shape({ archived: field.flag() })).returns(),
  /** Only for an entry with no history, such as one added by mistake. */
  deletePlayer: callable('coach', onePlayer).returns(),
  /** Moves the account of an entry with no history onto one with no account, and deletes the first. */
  moveAccount: callable('coach', onePlayer.shape({ ontoId: field.id() })).returns(),
  detachAccount: callable('coach', onePlayer).returns(),
  /** `userId` is the claimant whom the coach saw. */
  answerClaim: callable('coach', onePlayer.shape({ userId: field.id(), confirm: field.flag() })).returns(),
  /** Gives the live link if there is one already. */
  issueJoinLink: callable(
    'coach',
    object({ clubId: field.id().nullable().default(null), playerId: field.id().nullable().default(null) }),
  ).returns<JoinLink>(),
  revokeJoinLink: callable('coach', object({ token: field.id() })).returns(),
  readJoinLink: callable('active', oneToken).returns<JoinOffer>(),
  /** With a personal link the player is `waiting` for the coach to confirm. */
  joinCoach: callable('player', oneToken).returns<{ waiting: boolean }>(),
  /** Also withdraws a claim that still waits. */
  leaveCoach: callable('player', onePlayer).returns(),
};
