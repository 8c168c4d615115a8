import { getAuth } from 'firebase-admin/auth';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { isSameMailbox } from '../../../domain/applicants';
import { dialable } from '../../../domain/players';
import { accountMailWords } from '../../../i18n/accountMail';
import { accountRefusals } from '../../../i18n/accountRefusals';
import { refusals } from '../../../i18n/problems';
import { applicantRefusals } from '../../../i18n/signUp';
import { translator } from '../../../i18n/translate';
import { CODE_LIMITS, type accountsCalls, type CodePurpose } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { AccountCall, Handler } from '../core/callable';
import type { Context } from '../core/context';
import { redeemCode, sendCode, sentCodeTimes, type Check, type CodeTarget } from './codes';
import { askGuardian, consentTarget, giveConsent } from './consent';
import { closeUnverified } from './deletion';
import { verificationMail } from './letters';
import { needLogin } from './logins';
import { newEmailCheck } from './newEmail';
import { settleStatus } from './status';

/** Verifies an account's address with a code that went to it. */
export async function proveEmail(context: Context, userId: string, target: CodeTarget, code: string): Promise<void> {
  await redeemCode(context, target, code, async (tx) => {
    const account = await tx.need('users', userId);
    if (account.status !== 'pending_verification') throw refusal(refusals, 'notAllowed');
    // A client can move its login to another address, such as the one that it gave as its guardian's.
    if (isSameMailbox(target.to, account.guardianEmail ?? '')) throw refusal(applicantRefusals, 'guardianIsSelf');
    await settleStatus(tx, { ...account, email: target.to });
  });
  await getAuth().updateUser(userId, { emailVerified: true });
}

async function emailCheck(call: AccountCall): Promise<Check> {
  const { me } = call;
  if (me.status !== 'pending_verification') throw refusal(refusals, 'notAllowed');
  const { email, emailVerified } = await needLogin(me.id);
  // A password reset has let the mailbox's owner in, and the profile may be a stranger's.
  if (emailVerified && (await closeUnverified(call, me.id))) throw refusal(accountRefusals, 'signUpAgain');

  const target: CodeTarget = { purpose: 'email', userId: me.id, to: email };
  return {
    target,
    send: () => sendCode(call, target, (code) => call.mail.send(verificationMail({ ...me, email }, code))),
    redeem: (code) => proveEmail(call, me.id, target, code),
  };
}

const consentCheck = (call: AccountCall): Check => ({
  target: consentTarget(call.me),
  send: () => askGuardian(call, call.me),
  redeem: (code) => giveConsent(call, call.me, code),
});

function phoneCheck(call: AccountCall): Check {
  const { me, sms } = call;
  if (!sms || me.status !== 'active') throw refusal(refusals, 'notAllowed');
  const phone = parsePhoneNumberFromString(dialable(me.phone));
  if (!phone?.isValid()) throw refusal(accountRefusals, 'phoneIncomplete');

  const target: CodeTarget = { purpose: 'phone', userId: me.id, to: phone.number };
  const textOf = (code: string): string =>
    translator(me.language)(accountMailWords.sms, { code, minutes: CODE_LIMITS.lifeMinutes });
  return {
    target,
    send: () => sendCode(call, target, (code) => sms.send(target.to, textOf(code))),
    redeem: (code) =>
      redeemCode(call, target, code, async (tx) => tx.update('users', me.id, { confirmedPhone: me.phone })),
  };
}

const CHECKS: Record<CodePurpose, (call: AccountCall) => Check | Promise<Check>> = {
  email: emailCheck,
  newEmail: newEmailCheck,
  consent: consentCheck,
  phone: phoneCheck,
};

export const requestCode: Handler<typeof accountsCalls.requestCode> = async ({ purpose, resend }, call) => {
  const { target, send } = await CHECKS[purpose](call);
  return (resend ? undefined : await sentCodeTimes(call, target)) ?? send();
};

export const verifyCode: Handler<typeof accountsCalls.verifyCode> = async ({ purpose, code }, call) => {
  const { redeem } = await CHECKS[purpose](call);
  await redeem(code);
  // A token counts as a fresh sign-in, which a guardian's or a phone's code must not stand for.
  const isOwnMailbox = purpose === 'email' || purpose === 'newEmail';
  return { token: isOwnMailbox ? await getAuth().createCustomToken(call.me.id) : null };
};
