import fc from 'fast-check';
import { classEntryOf, feesBetween, lineOn } from '../../domain/billing/entries';
import { parseMoney } from '../../domain/billing/money';
import { checkpointBefore, settle } from '../../domain/billing/replay';
import { classesLeft, makeUpsLeft, needsReminder } from '../../domain/billing/standing';
import { newMark, newSession } from '../../domain/sessions';
import { addDays, instantAt } from '../../domain/time';
import { LANGUAGES } from '../../types/basics';
import { BILLING_LIMITS, CURRENCIES, PLANS, USUAL_BILLING } from '../../types/billing';
import { ATTENDANCE } from '../../types/classes';
import { formatMoney, typedMoney } from '../../utils/money';

const payer = { coachId: 'coach', playerId: 'ana', zone: 'Europe/Madrid' };
const date = (day) => addDays('2027-01-01', day);
const evening = (day) => instantAt(date(day), '18:00', payer.zone);

const terms = (day, plan) => ({
  ...lineOn(payer, `terms-${day}`, date(day)),
  kind: 'terms',
  terms: { plan, monthPrice: 6000, classPrice: 2000 },
});
const pack = (day, classes, expiresOn) => ({
  ...lineOn(payer, `pack-${day}`, date(day), 10_000),
  ...{ kind: 'pack', classes, expiresAt: expiresOn ? evening(expiresOn) : null },
});

function seat(day, outcome, { guest = false, markedOn = day, policy = {} } = {}) {
  const session = newSession({
    ...{ id: `class-${day}`, coachId: 'coach', title: 'Lobs', start: evening(day), updatedAt: evening(markedOn) },
    playerIds: ['ana'],
    guestIds: guest ? ['ana'] : [],
    status: outcome === 'canceled' ? 'canceled' : 'scheduled',
  });
  const mark = newMark(session, 'ana', outcome === 'canceled' ? 'present' : outcome, evening(markedOn));
  return classEntryOf(payer, { ...USUAL_BILLING, ...policy }, session, mark);
}

const settled = (lines, day = 0) => settle(checkpointBefore(null, 0), lines.filter(Boolean), evening(day));
const effects = (...lines) => settled(lines).entries.flatMap(({ effect }) => effect ?? []);

describe('money', () => {
  test.each([
    ['45,50', 4550],
    ['45.50', 4550],
    ['45,5', 4550],
    [' 45 ', 4500],
    ['45,', 4500],
    [',5', 50],
    ['19.99', 1999],
    ['45,50 €', 4550],
    ['€45.50', 4550],
    ['EUR 45', 4500],
    ['1.234,50', 123_450],
    ['1,234.50', 123_450],
    ['1 234,50', 123_450],
    ['25.000', 2_500_000],
    ...['', 'abc', '-5', '4,5,0', '1.234.50', '0.505', '1234.567', '1e3', '45 50', '45 mil', '45€50'].map((typed) => [
      typed,
      null,
    ]),
  ])('"%s" is %s cents', (typed, cents) => {
    expect(parseMoney(typed, 'EUR')).toBe(cents);
  });

  test('a currency with no decimals takes none', () => {
    expect(['25.000', '25,50'].map((typed) => parseMoney(typed, 'CLP'))).toEqual([25_000, null]);
  });

  test("is written the reader's way", () => {
    expect([formatMoney(4550, 'EUR', 'en'), formatMoney(4550, 'EUR', 'es'), formatMoney(6000, 'EUR', 'en')]).toEqual([
      '€45.50',
      '45,50\u00a0€',
      '€60',
    ]);
  });

  test('whatever is shown reads back as the same amount', () => {
    const check = (amount, currency, language) => {
      expect(parseMoney(formatMoney(amount, currency, language), currency)).toBe(amount);
      expect(parseMoney(typedMoney(amount, currency, language), currency)).toBe(amount);
    };
    const amounts = fc.integer({ min: 1, max: BILLING_LIMITS.amount });
    fc.assert(fc.property(amounts, fc.constantFrom(...CURRENCIES), fc.constantFrom(...LANGUAGES), check), {
      seed: 10,
      numRuns: 500,
    });
  });
});

describe('a pack', () => {
  test('is used by present, late and absent, and not by excused, canceled or unmarked', () => {
    const seats = ['present', 'late', 'absent', 'excused', 'canceled', 'unmarked'].map((outcome, day) =>
      seat(day, outcome),
    );
    const { standing } = settled([pack(0, 10), ...seats]);
    expect(standing).toMatchObject({ plan: 'pack', owed: 10_000, packs: [{ left: 7 }], makeUps: [] });
  });

  test('that expires first is used first, and an expired one is not used', () => {
    const { standing } = settled([pack(0, 5), pack(1, 5, 10), seat(2, 'present'), seat(12, 'present')]);
    expect([5, 13].map((day) => classesLeft(standing, evening(day)))).toEqual([8, 4]);
  });

  test('covers the classes taken since the last one ran out', () => {
    const lines = [pack(0, 1), seat(1, 'present'), seat(2, 'present'), seat(3, 'present')];
    expect(settled(lines).standing).toMatchObject({ uncovered: 2, packs: [] });
    expect(settled([...lines, pack(4, 10)]).standing).toMatchObject({ uncovered: 0, packs: [{ left: 8 }] });
  });

  test.each([
    ['three classes', pack(0, 3), false],
    ['two classes', pack(0, 2), true],
    ['ten that expire this week', pack(0, 10, 6), true],
  ])('with %s left: running out', (_, line, isLow) => {
    expect(needsReminder(settled([line]).standing, 'pack', evening(0))).toBe(isLow);
  });
});

describe('a make-up', () => {
  const monthly = terms(0, 'month');
  const guest = { guest: true };

  test('is earned by month only, and only where the policy says so', () => {
    expect(effects(monthly, seat(1, 'excused'), seat(2, 'canceled'), seat(3, 'absent'))).toEqual([
      'makeUpEarned',
      'makeUpEarned',
      'month',
    ]);
    const policy = { makeUpWhenExcused: false, makeUpWhenCanceled: false };
    expect(effects(monthly, seat(1, 'excused', { policy }), seat(2, 'canceled', { policy }))).toEqual(['none', 'none']);
    expect(effects(terms(0, 'class'), seat(1, 'excused'), seat(2, 'late'))).toEqual(['none', 'charged']);
  });

  test("is spent once, on a seat in another class and not on the player's own", () => {
    expect(
      effects(monthly, seat(1, 'excused'), seat(2, 'present'), seat(3, 'unmarked', guest), seat(4, 'present', guest)),
    ).toEqual(['makeUpEarned', 'month', 'makeUpSpent', 'charged']);
  });

  test('lasts for 30 days after the missed class', () => {
    expect([31, 32].map((day) => effects(monthly, seat(1, 'excused'), seat(day, 'present', guest))[1])).toEqual([
      'makeUpSpent',
      'charged',
    ]);
  });

  test('can be spent before the class that will be missed', () => {
    expect(effects(monthly, seat(9, 'excused', { markedOn: 2 }), seat(5, 'present', guest))).toEqual([
      'makeUpEarned',
      'makeUpSpent',
    ]);
  });

  test('is kept, and not doubled, when the make-up class is canceled', () => {
    expect(settled([monthly, seat(1, 'excused'), seat(3, 'canceled', guest)]).standing.makeUps).toHaveLength(1);
  });
});

test('a fee falls on the first day and then on each 1st', () => {
  expect(feesBetween(payer, '2027-01-31', '2027-03-01', 6000).map((fee) => fee.date)).toEqual([
    '2027-01-31',
    '2027-02-01',
    '2027-03-01',
  ]);
});

test('changes in any order, replayed from checkpoints, give the balance of the whole ledger', () => {
  const day = fc.integer({ min: 0, max: 20 }).map((week) => week * 7);
  const line = fc.oneof(
    fc.tuple(day, fc.constantFrom(...PLANS)).map(([on, plan]) => terms(on, plan)),
    fc
      .tuple(day, fc.integer({ min: 1, max: 4 }), fc.boolean())
      .map(([on, size, ends]) => pack(on, size, ends && on + 40)),
    {
      weight: 6,
      arbitrary: fc
        .tuple(day, fc.constantFrom(...ATTENDANCE, 'canceled'), fc.boolean(), day)
        .map(([on, outcome, guest, markedOn]) => seat(on, outcome, { guest, markedOn })),
    },
  );
  const shown = (standing, now) => [
    standing.plan,
    standing.owed,
    standing.uncovered,
    classesLeft(standing, now),
    makeUpsLeft(standing, now),
  ];

  function check(changes) {
    const ledger = new Map();
    let balance = null;
    changes.forEach((change, step) => {
      const today = step * 5;
      const from = checkpointBefore(balance, Math.min(change.at, ledger.get(change.id)?.at ?? Infinity));
      ledger.set(change.id, change);
      const recent = [...ledger.values()].filter(({ at }) => at >= from.at);
      const { standing, checkpoint } = settle(from, recent, evening(today));
      balance = { ...standing, checkpoint };
      expect(shown(balance, evening(today))).toEqual(
        shown(settled([...ledger.values()].reverse()).standing, evening(today)),
      );
    });
  }
  fc.assert(fc.property(fc.array(line, { minLength: 20, maxLength: 40 }), check), { seed: 10 });
});
