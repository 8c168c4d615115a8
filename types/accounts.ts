import type { Instant, Language, PlainDate, Role, Side, Zone } from './basics';

export type AccountStatus = 'pending_verification' | 'pending_consent' | 'active' | 'suspended' | 'closing';

export interface Account {
  id: string;
  role: Role;
  status: AccountStatus;
  name: string;
  username: string;
  email: string;
  phone: string;
  birthDate: PlainDate;
  guardianEmail: string | null;
  consentAt: Instant | null;
  side: Side | null;
  photoUrl: string | null;
  language: Language;
  /** Governs schedules and mail. Screens use the device's zone. */
  zone: Zone;
  notifyEmail: boolean;
  notifyPush: boolean;
  /** The roster entries attached to this account. The rules check them for a player's reads. */
  playerIds: string[];
  /** The coaches who keep those entries. */
  coachIds: string[];
  createdAt: Instant;
}

/** Its id is the username in lower case. */
export interface UsernameClaim {
  id: string;
  userId: string;
}

export interface AccountsRecords {
  users: Account;
  usernames: UsernameClaim;
}

export const accountsCalls = {};
