import { applicantProblems, needsGuardian } from '../../../domain/applicants';
import { dateOf } from '../../../domain/time';
import { accountRefusals } from '../../../i18n/accountRefusals';
import { refusals } from '../../../i18n/problems';
import { applicantRefusals } from '../../../i18n/signUp';
import { WAITING_DAYS, type Account, type accountsCalls } from '../../../types/accounts';
import { DAY } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import { redeemProof } from './claims';
import { closeUnverified } from './deletion';
import { needLogin } from './logins';

/** Claims the username and stores the account. Once there is one, a repeat changes nothing. */
export const completeSignUp: Handler<typeof accountsCalls.completeSignUp> = async ({ proof, ...given }, call) => {
  const id = call.auth.userId;
  const applicant = { ...given, email: (await needLogin(id)).email };
  const today = dateOf(call.now, given.zone);
  const [problem] = applicantProblems(applicant, today);
  if (problem) throw refusal(applicantRefusals, problem.code);

  const account: Account = {
    ...applicant,
    id,
    status: 'pending_verification',
    guardianEmail: needsGuardian(applicant, today) ? applicant.guardianEmail : null,
    consentAt: null,
    phone: '',
    side: null,
    photoUrl: null,
    notifyEmail: true,
    notifyPush: true,
    playerIds: [],
    coachIds: [],
    createdAt: call.now,
    reviewAt: call.now + WAITING_DAYS.verification * DAY,
  };
  await call.transact(async (tx) => {
    const [existing, claim] = await Promise.all([tx.get('users', id), tx.get('usernames', account.username)]);
    if (existing) return;
    if (claim) throw refusal(accountRefusals, 'usernameTaken');
    tx.set('usernames', { id: account.username, userId: id });
    tx.set('users', account);
  });
  if (proof) await redeemProof(call, account, proof);
};

export const abandonSignUp: Handler<typeof accountsCalls.abandonSignUp> = async (_, call) => {
  if (!(await closeUnverified(call, call.auth.userId))) throw refusal(refusals, 'notAllowed');
};
