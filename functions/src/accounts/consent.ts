import { error as logError } from 'firebase-functions/logger';
import { isSameMailbox } from '../../../domain/applicants';
import { recordsNaming } from '../../../domain/queries/core';
import { accountRefusals } from '../../../i18n/accountRefusals';
import { refusals } from '../../../i18n/problems';
import { applicantRefusals } from '../../../i18n/signUp';
import type { Account, accountsCalls } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { CodeTimes } from '../../../types/signUp';
import type { Handler } from '../core/callable';
import type { Context } from '../core/context';
import { createPageLink } from '../core/linkPage';
import { redeemCode, sendCode, voidCode, type CodeTarget } from './codes';
import { consentReceiptMail, consentRequestMail } from './letters';
import { consentEndsAt, settleStatus } from './status';

export const GUARDIAN_PAGE = 'guardian';

export function consentTarget({ id, status, guardianEmail }: Account): CodeTarget {
  if (status !== 'pending_consent' || !guardianEmail) throw refusal(refusals, 'notAllowed');
  return { purpose: 'consent', userId: id, to: guardianEmail };
}

/** It works for as long as there is a consent to withdraw. */
const guardianLink = (context: Context, child: Account): Promise<string> =>
  context.transactAlways((tx) =>
    createPageLink(tx, context, {
      purpose: GUARDIAN_PAGE,
      subject: child.id,
      language: child.language,
      expiresAt: consentEndsAt(child),
    }),
  );

export async function askGuardian(context: Context, child: Account): Promise<CodeTimes> {
  const target = consentTarget(child);
  return sendCode(context, target, async (code) =>
    context.mail.send(consentRequestMail(child, target.to, await guardianLink(context, child), code)),
  );
}

/** The guardian gets a receipt, since the code may have been typed on the child's screen. */
export async function giveConsent(context: Context, child: Account, code: string): Promise<void> {
  const target = consentTarget(child);
  await redeemCode(context, target, code, async (tx) => {
    const current = await tx.need('users', child.id);
    if (consentTarget(current).to !== target.to) throw refusal(accountRefusals, 'codeExpired');
    await settleStatus(tx, { ...current, consentAt: tx.now, guardianAnswer: 'consented' });
  });
  await context.mail
    .send(consentReceiptMail(child, target.to, await guardianLink(context, child)))
    .catch((error: unknown) => logError('A consent receipt could not be sent', error));
}

/** Declines, or withdraws a consent that was given. */
export const refuseConsent = (context: Context, childId: string): Promise<void> =>
  context.transactAlways(async (tx) => {
    const child = await tx.need('users', childId);
    const withdrawal = { consentAt: null, guardianAnswer: 'withdrawn' } as const;
    if (child.status === 'active') return settleStatus(tx, { ...child, ...withdrawal });
    if (child.status === 'suspended') return tx.update('users', childId, withdrawal);
    await voidCode(tx, consentTarget(child));
    tx.update('users', childId, { guardianAnswer: child.guardianAnswer ?? 'declined' });
  });

export const changeGuardian: Handler<typeof accountsCalls.changeGuardian> = ({ guardianEmail }, { me, transact }) =>
  transact(async (tx) => {
    const child = await tx.need('users', me.id);
    if (consentTarget(child).to === guardianEmail) return;
    if (child.guardianAnswer) throw refusal(accountRefusals, 'guardianFixed');
    if (isSameMailbox(child.email, guardianEmail)) throw refusal(applicantRefusals, 'guardianIsSelf');
    // Whoever got the earlier emails has no more say.
    for (const { id } of await tx.find(recordsNaming('pageLinks', 'subject', me.id))) tx.delete('pageLinks', id);
    tx.update('users', me.id, { guardianEmail });
  });
