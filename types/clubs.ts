import type { Instant, Role } from './basics';

export interface Court {
  id: string;
  name: string;
  /** It has had classes, so it is kept, and takes no new ones. */
  retired: boolean;
}

/** Every member reads it, so it names the coaches and no player. */
export interface Club {
  id: string;
  ownerId: string;
  name: string;
  courts: Court[];
  /** The owner too, longest-serving first. */
  coaches: { id: string; name: string }[];
  /** The same coaches, in the form that queries and rules need. */
  coachIds: string[];
  playerCount: number;
}

/** Its id is `membershipId(clubId, userId)`. */
export interface ClubMember {
  id: string;
  clubId: string;
  /** A copy, for someone who may not read the club yet. */
  clubName: string;
  userId: string;
  name: string;
  username: string;
  /** What they are in the club once the owner has approved them. */
  role: Role;
  status: 'requested' | 'member' | 'rejected';
  askedAt: Instant;
}

export interface ClubsRecords {
  clubs: Club;
  clubMembers: ClubMember;
}

export const clubsCalls = {};
