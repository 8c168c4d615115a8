import { classEntryOf, feesBetween, lineOn, type Payer } from '../../domain/billing/entries';
import { checkpointBefore, settle } from '../../domain/billing/replay';
import { byId, chunked, grouped } from '../../domain/lists';
import { addDays, monthSpan } from '../../domain/time';
import type { PlainDate } from '../../types/basics';
import { PLANS, USUAL_BILLING, type ClassEntry, type LedgerEntry, type Plan } from '../../types/billing';
import type { Session } from '../../types/classes';
import { cycled, type Academy } from './academy';

const PRICES: Record<Plan, number> = { pack: 14_400, month: 6_500, class: 1_950 };
const PACK_SIZE = 8;
/** How long the coach has kept her books here, whatever the academy's age. */
const BOOKS_DAYS = 45;

/** What a plan charged for some classes. A class charges for itself, so those lines only say what there was to pay. */
function chargesOf(payer: Payer, plan: Plan, classes: ClassEntry[], first: PlainDate, today: PlainDate): LedgerEntry[] {
  if (plan === 'month') return feesBetween(payer, first, today, PRICES.month);
  const used = classes.filter(({ outcome }) => outcome !== 'excused');
  if (plan === 'class') return used.map((entry) => ({ ...entry, amount: PRICES.class }));
  return chunked(used, PACK_SIZE).map(([opener], index) => ({
    ...lineOn(payer, `${payer.playerId}-pack-${index}`, opener?.date ?? first, PRICES.pack),
    ...{ kind: 'pack', classes: PACK_SIZE, expiresAt: null },
  }));
}

/** Carla's players pay by pack, by month and by class in turn, and every fourth is behind with the last payment. */
export function addBilling(academy: Academy): void {
  const { zone, today, now } = academy;
  const coachId = academy.id('carla');
  const policy = academy.add('billingSettings', { ...USUAL_BILLING, id: coachId, enabled: true });
  const first = addDays(today, -BOOKS_DAYS);
  const sessions = byId(academy.all('sessions'));
  const marksOf = grouped(
    academy.all('marks').filter((mark) => mark.coachId === coachId),
    ({ playerId }) => playerId,
  );

  academy.all('players').forEach(({ id: playerId }, index) => {
    const payer = { coachId, playerId, zone };
    const classes = (marksOf.get(playerId) ?? [])
      .flatMap((mark) => classEntryOf(payer, policy, sessions.get(mark.sessionId) as Session, mark) ?? [])
      .filter(({ date }) => date >= first)
      .sort((a, b) => a.at - b.at);
    if (classes.length === 0) return;

    const plan = cycled(PLANS, index);
    const terms = {
      plan,
      monthPrice: plan === 'month' ? PRICES.month : 0,
      classPrice: plan === 'pack' ? 0 : PRICES.class,
    };
    const charges = chargesOf(payer, plan, classes, first, today);
    const lines: LedgerEntry[] = [
      { ...lineOn(payer, `${playerId}-terms`, first), kind: 'terms', terms },
      ...classes,
      ...(plan === 'class' ? [] : charges),
      ...(index % 4 === 0 ? charges.slice(0, -1) : charges).map(({ id, date, amount }): LedgerEntry => ({
        ...lineOn(payer, `${id}-paid`, date, amount),
        kind: 'payment',
      })),
    ];
    const { standing, checkpoint, entries } = settle(checkpointBefore(null, 0), lines, now);
    const nextFeeAt = plan === 'month' ? monthSpan(today, zone).end : null;
    academy.all('ledger').push(...entries);
    academy.add('balances', { ...standing, id: playerId, coachId, playerId, checkpoint, nextFeeAt });
  });
}
