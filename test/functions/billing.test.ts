import fc from 'fast-check';
import { ledgerOf, paymentsIn } from '../../domain/queries/billing';
import { coachSessions } from '../../domain/queries/classes';
import { recordsNaming } from '../../domain/queries/core';
import { newMark } from '../../domain/sessions';
import { monthSpan } from '../../domain/time';
import { countMark } from '../../functions/src/billing/classes';
import { chargeDueFees } from '../../functions/src/billing/fees';
import { USUAL_BILLING } from '../../types/billing';
import { ATTENDANCE } from '../../types/classes';
import { addMondays, storedClasses } from '../support/calendar';
import { callHere, contextHere } from '../support/inProcess';
import { noticeTo } from '../support/notices';
import { callAs, eventually } from '../support/server';
import { addCoach, addPlayer, addSession, addStudent, db, MADRID, madrid, put, setClock } from '../support/world';

const ON = { ...USUAL_BILLING, enabled: true };
const MONTHLY = { plan: 'month', monthPrice: 6000, classPrice: 1500 };
const PACK = { classes: 10, amount: 15_000, lastDay: null, paid: false };

let coach, player;
beforeEach(async () => {
  await setClock(madrid('2027-02-10 10:00'));
  coach = await addCoach();
  player = await addPlayer(coach);
  await callHere(coach, 'saveBillingSettings', ON);
});
afterAll(() => setClock());

const book = (name, input, caller = coach) =>
  callHere(caller, name, { playerId: player.id, date: '2027-02-01', ...input });
const balance = () => db.get('balances', player.id);
const ledger = () => db.find(ledgerOf(coach.id, player.id, 0));
const classOn = (day, more = {}) =>
  addSession(coach, { start: madrid(`2027-02-${day} 18:00`), playerIds: [player.id], ...more });
const mark = (session, status) => put('marks', newMark(session, player.id, status, session.end));
const deliver = async (after) => countMark.run({ before: null, after, parentId: '' }, await contextHere());
const becomes = (expected) => eventually(async () => expect(await balance()).toMatchObject(expected));
const refusedAs = (attempt, code) => expect(attempt).rejects.toMatchObject({ code });

test('a pack covers the classes since its date, and then follows the marks', async () => {
  const [earlier, covered, later] = await Promise.all(['01', '03', '08'].map((day) => classOn(day)));
  await Promise.all([mark(earlier, 'present'), mark(covered, 'late')]);
  await book('sellPack', { ...PACK, date: '2027-02-03' });
  expect(await balance()).toMatchObject({ plan: 'pack', owed: 15_000, packs: [{ left: 9 }] });

  await mark(later, 'absent');
  await becomes({ packs: [{ left: 8 }] });
  await callHere(coach, 'cancelClass', { sessionId: later.id, scope: 'one' });
  await becomes({ packs: [{ left: 9 }] });
  await callHere(coach, 'restoreClass', { sessionId: later.id });
  await becomes({ packs: [{ left: 8 }] });
  const changes = { removePlayerIds: [player.id] };
  await callHere(coach, 'updateClass', { sessionId: later.id, scope: 'one', changes, skipClashes: false });
  await becomes({ packs: [{ left: 9 }] });
});

test('any order of marks, corrections and repeated events gives the same balance', async () => {
  const days = ['02', '03', '04'];
  const tap = fc.record({ seat: fc.nat(days.length - 1), status: fc.constantFrom(...ATTENDANCE, 'unmarked') });
  const step = fc.record({ tap, lateEvents: fc.array(fc.nat(), { maxLength: 2 }) });

  async function check(steps, plan) {
    player = await addPlayer(coach);
    await book('setTerms', { ...MONTHLY, plan });
    if (plan === 'pack') await book('sellPack', { ...PACK, paid: true });
    const sessions = await Promise.all(days.map((day) => classOn(day)));
    const events = [];
    for (const { tap, lateEvents } of steps) {
      events.push(await mark(sessions[tap.seat], tap.status));
      for (const index of lateEvents) await deliver(events[index % events.length]);
    }
    for (const event of events.toReversed()) await deliver(event);

    const final = [...new Map(events.map(({ id, status }) => [id, status])).values()];
    const used = final.filter((status) => ['present', 'late', 'absent'].includes(status)).length;
    const { owed, packs, makeUps } = await balance();
    expect({ owed, left: packs[0]?.left, makeUps: makeUps.length }).toEqual(
      {
        pack: { owed: 0, left: 10 - used, makeUps: 0 },
        class: { owed: used * 1500, makeUps: 0 },
        month: { owed: 6000, makeUps: final.filter((status) => status === 'excused').length },
      }[plan],
    );
  }
  const steps = fc.array(step, { minLength: 4, maxLength: 6 });
  for (const plan of ['pack', 'class', 'month'])
    await fc.assert(
      fc.asyncProperty(steps, (some) => check(some, plan)),
      { seed: 10, numRuns: 2, endOnFailure: true },
    );
});

test('dates that a series gave up earn no make-up, also after its end has moved past them', async () => {
  const { sessionId } = await addMondays(coach, madrid('2027-02-15 18:00'), '2027-03-16', { playerIds: [player.id] });
  const repeat = (weekdays, endsBefore) =>
    callHere(coach, 'changeRepeat', { sessionId, repeat: { weekdays, endsBefore }, skipClashes: false });
  await callHere(coach, 'cancelClass', { sessionId: (await storedClasses(coach))[1].id, scope: 'future' });
  await setClock(madrid('2027-03-03 10:00'));
  expect(await repeat([1], '2027-03-16')).toEqual({ added: 2, canceled: 0 });
  expect(await repeat([2], '2027-03-16')).toEqual({ added: 1, canceled: 2 });
  await book('setTerms', MONTHLY);
  expect(await balance()).toMatchObject({ makeUps: [] });
});

test('a cancellation earns a make-up that a seat in another class spends, but ending a series earns none', async () => {
  await book('setTerms', MONTHLY);
  await callHere(coach, 'createClass', {
    ...{ title: 'Lobs', start: madrid('2027-02-11 18:00'), durationMin: 60, levelId: null, capacity: 4 },
    ...{ playerIds: [player.id], exerciseIds: [], skipClashes: false },
    repeat: { weekdays: [4], endsBefore: '2027-04-01' },
  });
  const [first, second] = await db.find(coachSessions(coach.id, { start: 0, end: 9e12 }));
  await callHere(coach, 'cancelClass', { sessionId: first.id, scope: 'one' });
  await callHere(coach, 'cancelClass', { sessionId: second.id, scope: 'future' });
  await eventually(async () => expect(await db.find(recordsNaming('recounts', 'coachId', coach.id))).toEqual([]));
  const earned = { makeUps: [{ expiresAt: madrid('2027-03-14 00:00') }], owed: 6000 };
  expect(await balance()).toMatchObject(earned);

  const other = await classOn('16', { playerIds: [] });
  await callHere(coach, 'updateClass', {
    sessionId: other.id,
    scope: 'one',
    changes: { addPlayerIds: [player.id] },
    skipClashes: false,
  });
  await becomes({ makeUps: [], owed: 6000 });
  await callHere(coach, 'dropOut', { sessionIds: [other.id], playerId: player.id });
  await becomes(earned);
});

test('a month is charged once, at the price of its day, until the player leaves', async () => {
  const fees = async () =>
    (await ledger()).filter(({ kind }) => kind === 'fee').map(({ date, amount }) => `${date} ${amount}`);
  async function night(date) {
    await setClock(madrid(`${date} 03:00`));
    await chargeDueFees(await contextHere());
  }
  await book('setTerms', { ...MONTHLY, monthPrice: 600, date: '2027-01-15' });
  await book('setTerms', { ...MONTHLY, date: '2027-01-15' });
  await book('setTerms', { ...MONTHLY, monthPrice: 7000, date: '2027-02-10' });
  for (const date of ['2027-02-28', '2027-03-01', '2027-03-01', '2027-03-02']) await night(date);
  await callHere(coach, 'archivePlayer', { playerId: player.id, archived: true });
  await night('2027-04-01');
  expect(await fees()).toEqual(['2027-03-01 7000', '2027-02-01 6000', '2027-01-15 6000']);
  expect(await balance()).toMatchObject({ owed: 19_000, plan: null, nextFeeAt: null });
});

test('a month in which the job never ran is charged when it runs again', async () => {
  await book('setTerms', MONTHLY);
  await setClock(madrid('2027-04-02 03:00'));
  await chargeDueFees(await contextHere());
  expect(await balance()).toMatchObject({ owed: 18_000, nextFeeAt: madrid('2027-05-01 00:00') });
});

test('a payment counts once however often it is sent, and deleting an old line corrects the balance', async () => {
  await book('recordMoney', { kind: 'charge', amount: 9000, date: '2026-10-01' });
  const payment = { playerId: player.id, kind: 'payment', amount: 4550, date: '2027-02-01', callId: 'once' };
  for (let time = 0; time < 2; time++) await callAs(coach, 'recordMoney', payment);
  expect(await balance()).toMatchObject({ owed: 4450 });
  expect(await db.find(paymentsIn(coach.id, monthSpan('2027-02-10', MADRID)))).toMatchObject([{ amount: 4550 }]);

  await callHere(coach, 'deleteLedgerEntry', { entryId: (await ledger()).at(-1).id });
  expect(await balance()).toMatchObject({ owed: -4550 });
  await refusedAs(callHere(coach, 'saveBillingSettings', { ...ON, currency: 'CLP' }), 'currencyInUse');
});

test("a reminder is in the player's language, and goes at most once a day", async () => {
  const remind = (topic) => book('remindOfBalance', { topic });
  await book('sellPack', { ...PACK, amount: 4550 });
  await refusedAs(remind('owed'), 'unreachable');

  const student = await addStudent(coach, { language: 'es' });
  player = student.player;
  await book('sellPack', { ...PACK, amount: 4550 });
  await refusedAs(remind('pack'), 'nothingToRemind');
  expect(await remind('owed')).toEqual({ heldUntil: null });
  await refusedAs(remind('owed'), 'remindedLately');
  expect(await noticeTo(student.account, /45,50\s€/)).toMatchObject({ title: 'Recordatorio de pago de Carla Ruiz' });
});

test('with the switch off nothing is recorded or counted', async () => {
  await book('sellPack', PACK);
  await callHere(coach, 'saveBillingSettings', USUAL_BILLING);
  await refusedAs(book('sellPack', PACK), 'switchedOff');
  await deliver(await mark(await classOn('08'), 'present'));
  expect(await balance()).toMatchObject({ packs: [{ left: 10 }] });
});

test("bad input and other people's ids are refused", async () => {
  const payment = { kind: 'payment', amount: 100 };
  await refusedAs(book('recordMoney', { ...payment, date: '2027-02-11' }), 'badDate');
  await refusedAs(book('recordMoney', { ...payment, date: '2025-02-11' }), 'badDate');
  for (const amount of [0, -5, 45.5]) await refusedAs(book('recordMoney', { ...payment, amount }), 'invalidInput');
  await refusedAs(book('sellPack', { ...PACK, lastDay: '2027-01-31' }), 'expiresBeforeStart');
  await book('setTerms', { ...MONTHLY, plan: 'class' });
  const [{ id: entryId }] = await ledger();
  await refusedAs(book('deleteLedgerEntry', { entryId }), 'notDeletable');

  const [rival, { account }] = await Promise.all([addCoach(), addStudent(coach)]);
  await callHere(rival, 'saveBillingSettings', ON);
  const calls = {
    setTerms: MONTHLY,
    sellPack: PACK,
    recordMoney: payment,
    deleteLedgerEntry: { entryId },
    remindOfBalance: { topic: 'owed' },
  };
  for (const [name, input] of Object.entries(calls)) {
    await refusedAs(book(name, input, rival), 'notFound');
    await refusedAs(book(name, input, account), 'notAllowed');
  }
  expect(await ledger()).toHaveLength(1);
});
