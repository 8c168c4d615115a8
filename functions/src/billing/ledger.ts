import { feesBetween, isDeletable, lineOn, type Payer } from '../../../domain/billing/entries';
import { ledgerOf } from '../../../domain/queries/billing';
import { addDays, dateOf, daySpan, monthSpan } from '../../../domain/time';
import { billingRefusals } from '../../../i18n/billingNotices';
import type { Account } from '../../../types/accounts';
import type { PlainDate } from '../../../types/basics';
import { BILLING_LIMITS, type billingCalls, type BillingSettings, type LedgerEntry } from '../../../types/billing';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { newId } from '../core/store';
import { correctionsFrom } from './classes';
import { notYetCharged, termsEntry } from './fees';
import { post } from './post';
import { needBilling } from './settings';

async function openLedger(
  tx: Tx,
  me: Account,
  { playerId, date }: { playerId: string; date: PlainDate },
): Promise<{ payer: Payer; policy: BillingSettings; today: PlainDate }> {
  await tx.needOwn('players', playerId, me.id);
  const policy = await needBilling(tx, me.id);
  const today = dateOf(tx.now, me.zone);
  if (date > today || date < addDays(today, -BILLING_LIMITS.backDays)) throw refusal(billingRefusals, 'badDate');
  return { payer: { coachId: me.id, playerId, zone: me.zone }, policy, today };
}

export const setTerms: Handler<typeof billingCalls.setTerms> = ({ playerId, date, ...terms }, { me, transact }) =>
  transact(async (tx) => {
    const { payer, policy, today } = await openLedger(tx, me, { playerId, date });
    const entry = termsEntry(payer, date, terms);
    const [since, classes] = await Promise.all([
      tx.find(ledgerOf(me.id, playerId, entry.at)),
      correctionsFrom(tx, payer, policy, entry.at),
    ]);
    const replaced = since.filter(({ kind }) => kind === 'terms' || kind === 'fee');
    const isMonthly = terms.plan === 'month';
    const fees = isMonthly ? await notYetCharged(tx, feesBetween(payer, date, today, terms.monthPrice), replaced) : [];
    await post(tx, payer, {
      put: [entry, ...fees, ...classes.put],
      drop: [...replaced, ...classes.drop],
      nextFeeAt: isMonthly ? monthSpan(today, me.zone).end : null,
    });
  });

export const sellPack: Handler<typeof billingCalls.sellPack> = (input, { me, transact }) =>
  transact(async (tx) => {
    const { date, lastDay, amount, classes, paid } = input;
    const { payer, policy } = await openLedger(tx, me, input);
    if (lastDay && lastDay < date) throw refusal(billingRefusals, 'expiresBeforeStart');
    const expiresAt = lastDay ? daySpan(lastDay, 1, me.zone).end : null;
    const pack: LedgerEntry = { ...lineOn(payer, newId(), date, amount), kind: 'pack', classes, expiresAt };
    const payments: LedgerEntry[] =
      paid && amount > 0 ? [{ ...lineOn(payer, newId(), date, amount), kind: 'payment' }] : [];
    const { put, drop } = await correctionsFrom(tx, payer, policy, pack.at);
    await post(tx, payer, { put: [pack, ...payments, ...put], drop });
  });

export const recordMoney: Handler<typeof billingCalls.recordMoney> = (input, { me, transact }) =>
  transact(async (tx) => {
    const { date, amount, kind, note } = input;
    const { payer } = await openLedger(tx, me, input);
    await post(tx, payer, { put: [{ ...lineOn(payer, newId(), date, amount), kind, note }] });
  });

export const deleteLedgerEntry: Handler<typeof billingCalls.deleteLedgerEntry> = ({ entryId }, { me, transact }) =>
  transact(async (tx) => {
    const entry = await tx.needOwn('ledger', entryId, me.id);
    await needBilling(tx, me.id);
    if (!isDeletable(entry)) throw refusal(billingRefusals, 'notDeletable');
    await post(tx, { coachId: me.id, playerId: entry.playerId, zone: me.zone }, { drop: [entry] });
  });
