import { consentEndsOn, needsConsent } from '../../../domain/age';
import { dateOf, instantAt } from '../../../domain/time';
import { WAITING_DAYS, type Account } from '../../../types/accounts';
import { DAY, type Instant } from '../../../types/basics';
import type { Tx } from '../core/context';

export const isUnderConsentAge = ({ birthDate, zone }: Account, now: Instant): boolean =>
  needsConsent(birthDate, dateOf(now, zone));

export const consentEndsAt = ({ birthDate, zone }: Account): Instant =>
  instantAt(consentEndsOn(birthDate), '00:00', zone);

/** Stores a verified account with the status that its age and its guardian's answer give it. */
export async function settleStatus(tx: Tx, verified: Account): Promise<void> {
  if (isUnderConsentAge(verified, tx.now) && !verified.consentAt) {
    const reviewAt = Math.min(tx.now + WAITING_DAYS.consent * DAY, consentEndsAt(verified));
    return tx.set('users', { ...verified, status: 'pending_consent', reviewAt });
  }
  const account: Account = {
    ...verified,
    status: 'active',
    reviewAt: null,
    activatedAt: verified.activatedAt ?? tx.now,
  };
  tx.set('users', account);
  if (!verified.activatedAt) await tx.emit('accountActivated', { account });
}
