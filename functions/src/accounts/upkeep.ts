import { accountsToReview } from '../../../domain/queries/accounts';
import type { Account } from '../../../types/accounts';
import type { Context } from '../core/context';
import { drain } from '../core/drain';
import { trigger } from '../core/subject';
import { closeAccount, eraseAccount } from './deletion';
import { isUnderConsentAge, settleStatus } from './status';

const settleIfStill = (context: Context, { id, status }: Account): Promise<void> =>
  context.transact(async (tx) => {
    const current = await tx.get('users', id);
    if (current?.status === status) await settleStatus(tx, current);
  });

function review(context: Context, account: Account): Promise<unknown> {
  if (account.status === 'closing') return eraseAccount(account.id, context);
  if (account.status === 'pending_consent' && !isUnderConsentAge(account, context.now))
    return settleIfStill(context, account);
  if (account.status === 'active' || account.status === 'suspended')
    return context.transact((tx) => tx.update('users', account.id, { reviewAt: null }));
  return closeAccount(context, account.id, ({ reviewAt }) => reviewAt === account.reviewAt);
}

/** Removes accounts that have waited too long, opens those whose owner has turned 16, and resumes deletions. */
export const reviewAccounts = (context: Context): Promise<void> =>
  drain(
    (limit) => context.db.find(accountsToReview(context.now, limit)),
    (account) => review(context, account),
  );

const COPIED_ELSEWHERE = ['name', 'email', 'phone', 'side', 'photoUrl', 'zone'] as const;

export const accountChanged = trigger({
  collection: 'users',
  on: 'write',
  async run({ before, after }, context) {
    if (!before || !after) return;
    // Lifting a suspension must not reopen an account whose guardian has withdrawn meanwhile.
    if (before.status === 'suspended' && after.status === 'active' && after.guardianAnswer === 'withdrawn')
      await settleIfStill(context, after);
    if (COPIED_ELSEWHERE.every((name) => before[name] === after[name])) return;
    await context.transact(async (tx) => {
      // Changes arrive in any order, so listeners get the record as it is now.
      const account = await tx.get('users', after.id);
      if (account && account.status !== 'closing') await tx.emit('accountEdited', { account });
    });
  },
});
