import { isSameMailbox } from '../../../domain/applicants';
import { accountRefusals } from '../../../i18n/accountRefusals';
import { refusals } from '../../../i18n/problems';
import { applicantRefusals } from '../../../i18n/signUp';
import type { accountsCalls } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { AccountCall, Handler } from '../core/callable';
import { queueParcel } from '../notices/parcels';
import { redeemCode, sendCode, type Check, type CodeTarget } from './codes';
import { emailChangedMail, verificationMail } from './letters';
import { moveLogin, requireRecentSignIn } from './logins';

export function newEmailCheck(call: AccountCall): Check {
  const { me } = call;
  const email = me.newEmail;
  if (!email || me.status !== 'active') throw refusal(refusals, 'notAllowed');

  const target: CodeTarget = { purpose: 'newEmail', userId: me.id, to: email };
  return {
    target,
    send: () => sendCode(call, target, (code) => call.mail.send(verificationMail({ ...me, email }, code))),
    redeem: (code) =>
      redeemCode(call, target, code, async (tx) => {
        // Auth goes first, and may be told twice: whichever of the two fails, the code still works and finishes both.
        await moveLogin(me.id, email);
        tx.update('users', me.id, { email, newEmail: null });
        queueParcel(tx, { address: me.email, content: { mail: emailChangedMail(me, email) }, userId: me.id });
      }),
  };
}

/** Whether the address has an account is told only to someone who then enters its code. */
export const changeEmail: Handler<typeof accountsCalls.changeEmail> = async ({ email: newEmail }, call) => {
  const { me } = call;
  requireRecentSignIn(call);
  if (newEmail === me.email) throw refusal(accountRefusals, 'sameAddress');
  if (isSameMailbox(newEmail, me.guardianEmail ?? '')) throw refusal(applicantRefusals, 'guardianIsSelf');
  await call.transact((tx) => tx.update('users', me.id, { newEmail }));
  await newEmailCheck({ ...call, me: { ...me, newEmail } }).send();
};
