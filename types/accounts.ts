import { object } from 'yup';
import {
  HOUR,
  LANGUAGES,
  MINUTE,
  SIDES,
  type EncodedFile,
  type Instant,
  type Language,
  type PlainDate,
  type Purged,
  type Role,
  type Side,
  type Zone,
} from './basics';
import { callable, noInput } from './contract';
import { field } from './fields';
import { applicantSchema, credential, type CodeTimes } from './signUp';

export const CODE_LIMITS = { lifeMinutes: 10, tries: 5, lockMinutes: 15 };

/** How long an account may wait at each step before it is removed. */
export const WAITING_DAYS = { verification: 2, consent: 30 };

/** Export, deletion and a change of address need the password to have been given this recently. */
export const RECENT_SIGN_IN = 5 * MINUTE;

export const ACCOUNT_ALLOWANCES = {
  codesByAccount: { most: 6, per: HOUR },
  sendsByAddress: { most: 10, per: HOUR },
  /** A whole academy may sign up on the club's Wi-Fi. */
  sendsByCaller: { most: 300, per: HOUR },
  usernameSignIns: { most: 10, per: 15 * MINUTE },
  exports: { most: 5, per: HOUR },
};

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
  activatedAt?: Instant;
  guardianAnswer?: 'consented' | 'declined' | 'withdrawn';
  /** The address that replaces `email` once the code sent to it is entered. */
  newEmail?: string | null;
  /** The number that a code has confirmed. It counts while `phone` is the same. */
  confirmedPhone?: string;
  /** When a job next looks at an account that is waiting or closing. */
  reviewAt?: Instant | null;
  /** Set when deletion begins: the roster entries that it had then, and those that it had left. */
  formerPlayerIds?: string[];
  levelsReviewed?: boolean;
  firstStepsHidden?: boolean;
}

/** Its id is the username in lower case. */
export interface UsernameClaim {
  id: string;
  userId: string;
}

/** The latest code for one purpose, with the tries that outlast it. */
export interface IssuedCode extends Purged {
  id: string;
  /** Null where someone who is signed out claims an address. */
  userId: string | null;
  /** The digest of the address that it went to. Empty if it could not be sent. */
  sentTo: string;
  salt: string;
  /** Null once it is used. */
  hash: string | null;
  expiresAt: Instant;
  wrongTries: number;
  lockedUntil: Instant;
}

export interface AccountsRecords {
  users: Account;
  usernames: UsernameClaim;
  codes: IssuedCode;
  /** One record: how far the look for logins without an account has come, and when it goes on. */
  loginScans: { id: string; pageToken: string | null; dueAt: Instant };
}

export const ownProfileSchema = object({
  name: field.name(),
  phone: field.phone(),
  side: field.choice(SIDES).nullable(),
});

const locale = { language: field.choice(LANGUAGES), zone: field.zone() };

export const ownSettingsSchema = object({ ...locale, notifyEmail: field.flag(), notifyPush: field.flag() });

const CODE_PURPOSES = ['email', 'newEmail', 'consent', 'phone'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

const purpose = field.choice(CODE_PURPOSES);
const mailbox = object({ email: credential.email(), language: locale.language });

export const accountsCalls = {
  /** `proof` is what `claimAddress` returned, or empty. */
  completeSignUp: callable('signedIn', applicantSchema.shape({ ...locale, proof: field.text(40) })).returns(),
  /** Removes an account whose address is not verified yet, so that its owner can start again. */
  abandonSignUp: callable('signedIn', noInput).returns(),
  /** Without `resend` it sends only the first code, so that a screen can call it whenever it opens. */
  requestCode: callable('anyStatus', object({ purpose, resend: field.flag() })).returns<CodeTimes>(),
  /** Only a code for an email address of the account's own gives a token. */
  verifyCode: callable('anyStatus', object({ purpose, code: credential.code() })).returns<{ token: string | null }>(),
  /** Sends a code to the address. Entering it, as `newEmail`, makes the change. */
  changeEmail: callable('active', object({ email: credential.email() })).returns(),
  changeGuardian: callable('anyStatus', object({ guardianEmail: credential.email() })).returns(),
  canConfirmPhone: callable('active', noInput).returns<boolean>(),
  resolveUsername: callable(
    'anyone',
    object({ username: credential.handle(), password: credential.password().max(4096) }),
  ).returns<{ email: string }>(),
  remindUsername: callable('anyone', mailbox).returns(),
  requestClaim: callable('anyone', mailbox).returns<CodeTimes>(),
  /** Frees an address that someone left unverified. The proof spares the new account a second code. */
  claimAddress: callable('anyone', object({ email: credential.email(), code: credential.code() })).returns<{
    proof: string;
  }>(),
  exportMyData: callable('anyStatus', noInput).returns<EncodedFile>(),
  deleteMyAccount: callable('anyStatus', noInput).returns(),
};
