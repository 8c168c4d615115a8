import { feesBetween, lineOn, type Payer } from '../../../domain/billing/entries';
import { without } from '../../../domain/lists';
import { feesDue } from '../../../domain/queries/billing';
import { dateOf, monthSpan, monthStartOf } from '../../../domain/time';
import { DAY, type PlainDate } from '../../../types/basics';
import type { LedgerEntry, Terms } from '../../../types/billing';
import type { Context, Listeners, Tx } from '../core/context';
import { drain } from '../core/drain';
import { newId } from '../core/store';
import { post } from './post';
import { billingSettingsOf } from './settings';

export const termsEntry = (payer: Payer, date: PlainDate, terms: Terms): LedgerEntry => ({
  ...lineOn(payer, newId(), date),
  kind: 'terms',
  terms,
});

async function chargeMonth(tx: Tx, playerId: string): Promise<void> {
  const { coachId, nextFeeAt, monthPrice } = await tx.need('balances', playerId);
  if (nextFeeAt === null || nextFeeAt > tx.now) return;
  const [{ zone }, { enabled }] = await Promise.all([tx.need('users', coachId), billingSettingsOf(tx, coachId)]);
  const payer = { coachId, playerId, zone };
  const today = dateOf(tx.now, zone);
  // A day on, it is the same month even if the coach has changed zone since.
  const firstDue = monthStartOf(dateOf(nextFeeAt + DAY, zone));
  const fees = enabled ? feesBetween(payer, firstDue, today, monthPrice) : [];
  await post(tx, payer, { put: await notYetCharged(tx, fees), nextFeeAt: monthSpan(today, zone).end });
}

/** Leaves out the months that have a fee already, unless that one is among those being replaced. */
export async function notYetCharged(tx: Tx, fees: LedgerEntry[], replaced: LedgerEntry[] = []): Promise<LedgerEntry[]> {
  const idsOf = (entries: LedgerEntry[]): string[] => entries.map(({ id }) => id);
  const standing = without(idsOf(await tx.getAll('ledger', idsOf(fees))), idsOf(replaced));
  return fees.filter(({ id }) => !standing.includes(id));
}

export const chargeDueFees = ({ db, now, transact }: Context): Promise<void> =>
  drain(
    (limit) => db.find(feesDue(now, limit)),
    ({ id }) => transact((tx) => chargeMonth(tx, id)),
  );

/** What a leaver owes stays on record, but no more months are charged. */
export const stopFees: Listeners['playerLeft'] = async ({ player: { id: playerId, coachId } }, tx) => {
  if ((await tx.get('balances', playerId))?.plan !== 'month') return;
  const payer = { coachId, playerId, zone: (await tx.need('users', coachId)).zone };
  const end = termsEntry(payer, dateOf(tx.now, payer.zone), { plan: null, monthPrice: 0, classPrice: 0 });
  await post(tx, payer, { put: [{ ...end, at: tx.now }], nextFeeAt: null });
};
