import { object } from 'yup';
import type { Instant, Role, Span } from './basics';
import type { Session } from './classes';
import { callable } from './contract';
import { field } from './fields';
import { oneToken } from './roster';

export const CLUB_LIMITS = {
  name: 60,
  courtName: 30,
  /** Retired ones included. */
  courts: 40,
  coaches: 50,
  players: 1000,
  /** Requests that wait for an answer. */
  requests: 100,
  /** The clubs that one account is in, or has asked to join. */
  perAccount: 20,
  /** How often one account may ask to join one club. */
  asksADay: 3,
};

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
  /** How many requests wait for the owner. */
  requestCount: number;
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

/** What the holder of a club's link may know of it. */
export interface ClubPreview {
  clubId: string;
  name: string;
  ownerName: string;
  courtCount: number;
  coachCount: number;
}

/** That a court is taken, and by whom. */
export interface CourtBooking extends Span {
  courtId: string;
  /** Empty for someone who has left the club. */
  coachName: string;
  /** Only on the caller's own classes. */
  own: Pick<Session, 'id' | 'title' | 'levelId'> | null;
}

/** One coach's or one court's part of a month. */
export interface HoursShare {
  /** Null for the classes that have no court. */
  id: string | null;
  name: string;
  classes: number;
  minutes: number;
}

export interface ClubHours {
  coaches: HoursShare[];
  courts: HoursShare[];
}

const oneClub = object({ clubId: field.id() });
const oneCourt = oneClub.shape({ courtId: field.id() });
const oneMember = oneClub.shape({ userId: field.id() });

export const clubNameSchema = object({ name: field.name(CLUB_LIMITS.name) });
export const newClubSchema = clubNameSchema.shape({ courtCount: field.whole(0, CLUB_LIMITS.courts) });
export const courtNameSchema = object({ name: field.name(CLUB_LIMITS.courtName) });

export const clubsCalls = {
  createClub: callable('coach', newClubSchema).returns<{ clubId: string }>(),
  renameClub: callable('coach', oneClub.concat(clubNameSchema)).returns(),
  handOverClub: callable('coach', oneMember).returns(),
  closeClub: callable('coach', oneClub).returns(),
  /** Renames a court, or adds one if `courtId` is null. */
  saveCourt: callable('coach', oneClub.concat(courtNameSchema).shape({ courtId: field.id().nullable() })).returns(),
  /** A court that has classes is retired, and any other is deleted. */
  removeCourt: callable('coach', oneCourt).returns(),
  reopenCourt: callable('coach', oneCourt).returns(),
  previewClub: callable('active', oneToken).returns<ClubPreview>(),
  askToJoinClub: callable('active', oneToken).returns(),
  answerClubRequest: callable('coach', oneMember.shape({ approve: field.flag() })).returns(),
  /** Also withdraws a request, and clears a rejected one. */
  leaveClub: callable('active', oneClub).returns(),
  removeClubMember: callable('coach', oneMember).returns(),
  /** The span is at most two days. */
  courtBookings: callable('coach', oneClub.shape({ start: field.instant(), end: field.instant() })).returns<
    CourtBooking[]
  >(),
  /** `month` is any of its days. */
  clubHours: callable('coach', oneClub.shape({ month: field.date(), zone: field.zone() })).returns<ClubHours>(),
};
