import { DAY, type Instant } from '../../types/basics';
import type { Balance, ClassEntry, LedgerEntry, Standing } from '../../types/billing';
import { without } from '../lists';
import { CLEAN_SLATE, makeUpsLeft, packsLeft } from './standing';

type Checkpoint = Balance['checkpoint'];

const BEGINNING: Checkpoint = { at: 0, standing: CLEAN_SLATE };
/** Lines this old seldom change, so they are folded into the checkpoint. */
const SETTLED_AFTER = 45 * DAY;
/** Among lines of one instant, terms and packs come before the classes that they cover. */
const KIND_ORDER: LedgerEntry['kind'][] = ['terms', 'pack', 'fee', 'charge', 'payment', 'class'];

export const inLedgerOrder = (entries: LedgerEntry[]): LedgerEntry[] =>
  [...entries].sort(
    (a, b) => a.at - b.at || KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || (a.id < b.id ? -1 : 1),
  );

function countClass(standing: Standing, entry: ClassEntry): [ClassEntry['effect'], Partial<Standing>] {
  const { plan, packs, makeUps, uncovered, owed, classPrice } = standing;
  const { outcome, isGuest, makeUpUntil, start } = entry;
  if (outcome === 'excused' || outcome === 'canceled') {
    // A guest who misses a class keeps the make-up that would have paid for it, and earns no second one.
    const earns = plan === 'month' && !isGuest && makeUpUntil !== null;
    return earns ? ['makeUpEarned', { makeUps: [...makeUps, { expiresAt: makeUpUntil }] }] : ['none', {}];
  }

  const [makeUp] = makeUpsLeft(standing, start);
  if (isGuest && makeUp) return ['makeUpSpent', { makeUps: without(makeUps, [makeUp]) }];
  if (outcome === 'booked') return ['none', {}];
  if (plan === 'month' && !isGuest) return ['month', {}];

  const [pack] = packsLeft(standing, start);
  if (pack) {
    const rest = pack.left > 1 ? [{ ...pack, left: pack.left - 1 }] : [];
    return ['pack', { packs: [...rest, ...without(packs, [pack])] }];
  }
  if (plan === 'pack') return ['uncovered', { uncovered: uncovered + 1 }];
  return plan && classPrice > 0 ? ['charged', { owed: owed + classPrice }] : ['none', {}];
}

function changeBy(standing: Standing, entry: Exclude<LedgerEntry, ClassEntry>): Partial<Standing> {
  if (entry.kind === 'terms') return entry.terms;
  const owed = standing.owed + (entry.kind === 'payment' ? -entry.amount : entry.amount);
  if (entry.kind !== 'pack') return { owed };
  const left = entry.classes - standing.uncovered;
  return {
    owed,
    plan: standing.plan ?? 'pack',
    uncovered: Math.max(0, -left),
    packs: left > 0 ? [...standing.packs, { left, expiresAt: entry.expiresAt }] : standing.packs,
  };
}

/** The standing after some lines, and those lines with what each class cost. Only the lines matter, not how they came. */
function replay(opening: Standing, lines: LedgerEntry[]): { standing: Standing; entries: LedgerEntry[] } {
  let standing = opening;
  const entries = inLedgerOrder(lines).map((entry) => {
    const before = standing;
    if (entry.kind !== 'class') {
      standing = { ...before, ...changeBy(before, entry) };
      return entry;
    }
    const [effect, change] = countClass(before, entry);
    standing = { ...before, ...change };
    return { ...entry, effect, amount: standing.owed - before.owed };
  });
  return { standing, entries };
}

/** Where to replay from when a line at `earliest` changes. */
export const checkpointBefore = (balance: Balance | null, earliest: Instant): Checkpoint =>
  balance && balance.checkpoint.at <= earliest ? balance.checkpoint : BEGINNING;

/** Replays every line since a checkpoint, and moves the checkpoint on. */
export function settle(
  from: Checkpoint,
  lines: LedgerEntry[],
  now: Instant,
): { standing: Standing; checkpoint: Checkpoint; entries: LedgerEntry[] } {
  const at = Math.max(from.at, now - SETTLED_AFTER);
  const oldLines = lines.filter((entry) => entry.at < at);
  const old = replay(from.standing, oldLines);
  const opening = { ...old.standing, packs: packsLeft(old.standing, at), makeUps: makeUpsLeft(old.standing, at) };
  const { standing, entries } = replay(opening, without(lines, oldLines));
  return { standing, checkpoint: { at, standing: opening }, entries: [...old.entries, ...entries] };
}
