import { isUsername } from '../../../domain/applicants';
import { signInRefusals } from '../../../i18n/signIn';
import { ACCOUNT_ALLOWANCES, type Account, type accountsCalls } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Context } from '../core/context';
import { randomToken } from '../core/secrets';
import { forgive, throttle } from '../core/throttle';
import { limitSends, refuseUnsent } from './codes';
import { usernameMail } from './letters';
import { findLogin } from './logins';

const AUTH_TIMEOUT_MS = 10_000;
/** Auth's lock and its disabled logins count as a wrong password, since only a real account can have them. */
const REJECTED = /^(INVALID_LOGIN_CREDENTIALS|INVALID_PASSWORD|EMAIL_NOT_FOUND|USER_DISABLED|TOO_MANY_ATTEMPTS)/;

async function isPasswordOf({ settings }: Context, email: string, password: string): Promise<boolean> {
  const response = await fetch(`${settings.authApiOrigin}/v1/accounts:signInWithPassword?key=${settings.authApiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
    signal: AbortSignal.timeout(AUTH_TIMEOUT_MS),
  });
  const { error } = (await response.json()) as { error?: { message: string } };
  if (error && !REJECTED.test(error.message)) throw new Error(`Auth could not check a password: ${error.message}`);
  return response.ok;
}

/** An unknown name goes through the same steps with a made-up login, so that it takes as long. */
export const resolveUsername: Handler<typeof accountsCalls.resolveUsername> = async ({ username, password }, call) => {
  const tries = `signIn/${call.address}/${username}`;
  await throttle(call, tries, ACCOUNT_ALLOWANCES.usernameSignIns);
  const claim = isUsername(username) ? await call.db.get('usernames', username) : null;
  const login = await findLogin({ uid: claim?.userId ?? randomToken() });
  const email = login?.email ?? `${randomToken()}@canasto.invalid`;
  if (!(await isPasswordOf(call, email, password))) throw refusal(signInRefusals, 'wrongCredentials');
  await forgive(call, tries);
  return { email };
};

/** The account that signs in with an address. */
export async function accountAt({ db }: Context, email: string): Promise<Account | null> {
  const login = await findLogin({ email });
  const account = await db.get('users', login?.uid ?? randomToken());
  return account && { ...account, email };
}

/** An address with no account is written to as well, so that neither the answer nor its timing differs. */
export const remindUsername: Handler<typeof accountsCalls.remindUsername> = async (reader, call) => {
  await limitSends(call, 'username', reader.email);
  const account = await accountAt(call, reader.email);
  await call.mail.send(usernameMail(account ?? reader, call.settings.webOrigin)).catch(refuseUnsent);
};
