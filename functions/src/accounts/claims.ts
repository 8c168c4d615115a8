import { accountRefusals } from '../../../i18n/accountRefusals';
import type { Account, accountsCalls } from '../../../types/accounts';
import { Refusal, refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Context } from '../core/context';
import { issueCode, redeemCode, sendCode, type CodeTarget } from './codes';
import { closeUnverified } from './deletion';
import { claimMail, usernameMail } from './letters';
import { findLogin } from './logins';
import { accountAt } from './recovery';
import { proveEmail } from './verification';

const claimOn = (email: string): CodeTarget => ({ purpose: 'claim', userId: null, to: email });

/** Every address gets a stored code and one email, so the caller learns nothing. Only the email differs. */
export const requestClaim: Handler<typeof accountsCalls.requestClaim> = (reader, call) =>
  sendCode(call, claimOn(reader.email), async (code) => {
    const account = await accountAt(call, reader.email);
    const isOwned = account && account.status !== 'pending_verification';
    await call.mail.send(isOwned ? usernameMail(account, call.settings.webOrigin) : claimMail(reader, code));
  });

export const claimAddress: Handler<typeof accountsCalls.claimAddress> = async ({ email, code }, call) => {
  await redeemCode(call, claimOn(email), code);
  const holder = await findLogin({ email });
  if (holder && !(await closeUnverified(call, holder.uid))) throw refusal(accountRefusals, 'addressVerified');
  return { proof: await issueCode(call, claimOn(email)) };
};

/** With a proof that no longer works, the account is simply asked for a code like any other. */
export const redeemProof = (context: Context, { id, email }: Account, proof: string): Promise<void> =>
  proveEmail(context, id, claimOn(email), proof).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
