import { readSheet } from 'read-excel-file/node';
import { newMark } from '../../domain/sessions';
import { USUAL_BILLING } from '../../types/billing';
import { addClub, onCourt } from '../support/clubs';
import { callAs } from '../support/server';
import {
  addCoach,
  addPlayer,
  addPlayerAccount,
  addSession,
  freshId,
  MADRID,
  madrid,
  patch,
  put,
  setClock,
} from '../support/world';

const FEBRUARY = { month: '2027-02-01', from: '2027-02-01', to: '2027-02-28', zone: MADRID };
const day = (date) => new Date(`2027-02-${date}`);

let coach, club, ines, formula;

async function addClass(when, marks, more = {}) {
  const session = await addSession(coach, { start: madrid(when), playerIds: [ines.id], ...more });
  for (const [player, status] of marks) await put('marks', newMark(session, player.id, status, session.end));
}

const addPayment = (date, amount, note = '') =>
  put('ledger', {
    id: freshId(),
    kind: 'payment',
    coachId: coach.id,
    playerId: ines.id,
    at: madrid(`${date} 00:00`),
    date,
    amount,
    note,
  });

async function rowsOf(name, input) {
  const { base64 } = await callAs(coach, name, input);
  return readSheet(Buffer.from(base64, 'base64'));
}

beforeAll(async () => {
  await setClock(madrid('2027-02-24 10:00'));
  coach = await addCoach();
  club = await addClub(coach);
  [ines, formula] = await Promise.all(['Inês Muñoz', '=1+1'].map((name) => addPlayer(coach, { name })));
  const archived = await addPlayer(coach, { archived: true });
  await Promise.all([
    addClass('2027-01-31 23:30', [[archived, 'present']], { playerIds: [archived.id] }),
    addClass(
      '2027-02-01 00:30',
      [
        [ines, 'present'],
        [formula, 'late'],
      ],
      { playerIds: [ines.id, formula.id], durationMin: 90, place: onCourt(club, 2) },
    ),
    addClass('2027-02-08 18:00', [
      [ines, 'present'],
      [formula, 'excused'],
    ]),
    addClass('2027-02-09 18:00', [[ines, 'absent']], { status: 'canceled' }),
    addClass('2027-02-15 18:00', [[ines, 'present']]),
    addClass('2027-02-22 18:00', [[ines, 'present']]),
    addClass('2027-02-23 18:00', []),
    addClass('2027-02-28 18:00', []),
    addPayment('2027-02-01', 4550, '+34 600 111 222'),
    addPayment('2027-02-28', 1000),
    addPayment('2027-03-01', 9900),
  ]);
});
afterAll(() => setClock());

test('a month adds up hours, seats and attendance, and names who has stopped coming', async () => {
  const { minutesByDay, ...figures } = await callAs(coach, 'monthGlance', FEBRUARY);
  expect(figures).toEqual({
    minutes: 390,
    minutesTaught: 330,
    classes: 6,
    canceled: 1,
    seats: { part: 7, whole: 24 },
    attendance: { part: 5, whole: 6 },
    marks: { present: 4, late: 1, absent: 0, excused: 1 },
    money: null,
    lapsed: [{ playerId: formula.id, name: '=1+1', lastCame: madrid('2027-02-01 00:30') }],
  });
  expect([minutesByDay.length, minutesByDay[0], minutesByDay[8], minutesByDay[27]]).toEqual([28, 90, 0, 60]);
});

test('money shows once packs and payments are on, and exports as numbers', async () => {
  await put('billingSettings', { ...USUAL_BILLING, id: coach.id, enabled: true });
  expect((await callAs(coach, 'monthGlance', FEBRUARY)).money).toEqual({ amount: 5550, currency: 'EUR', payments: 2 });
  expect(await rowsOf('exportPayments', FEBRUARY)).toEqual([
    ['Date', 'Player', 'Amount', 'Currency', 'Note'],
    [day('01'), 'Inês Muñoz', 45.5, 'EUR', '+34 600 111 222'],
    [day('28'), 'Inês Muñoz', 10, 'EUR', null],
  ]);
});

test('the attendance file keeps accents, and a name like a formula stays text', async () => {
  expect(await rowsOf('exportAttendance', FEBRUARY)).toEqual([
    ['Date', 'Time', 'Class', 'Place', 'Player', 'Attendance'],
    [day('01'), '00:30', 'Net play', 'Club Norte, Court 2', 'Inês Muñoz', 'Present'],
    [day('01'), '00:30', 'Net play', 'Club Norte, Court 2', '=1+1', 'Late'],
    [day('08'), '18:00', 'Net play', null, 'Inês Muñoz', 'Present'],
    [day('08'), '18:00', 'Net play', null, '=1+1', 'Excused'],
    [day('09'), '18:00', 'Net play', null, 'Inês Muñoz', 'Canceled'],
    [day('15'), '18:00', 'Net play', null, 'Inês Muñoz', 'Present'],
    [day('22'), '18:00', 'Net play', null, 'Inês Muñoz', 'Present'],
    [day('23'), '18:00', 'Net play', null, 'Inês Muñoz', 'Not marked'],
  ]);
});

test('an empty or overlong period is refused, and others get nothing of this coach’s', async () => {
  await expect(callAs(coach, 'exportAttendance', { ...FEBRUARY, to: '2028-02-02' })).rejects.toMatchObject({
    code: 'badPeriod',
  });
  await expect(callAs(coach, 'exportPayments', { ...FEBRUARY, to: '2027-01-31' })).rejects.toMatchObject({
    code: 'badPeriod',
  });
  const [other, player] = await Promise.all([addCoach(), addPlayerAccount()]);
  const input = { ...FEBRUARY, coachId: coach.id };
  expect(await callAs(other, 'monthGlance', input)).toMatchObject({ classes: 0, lapsed: [] });
  for (const name of ['exportAttendance', 'exportPayments']) {
    await expect(callAs(other, name, input)).rejects.toMatchObject({ code: 'nothingToExport' });
    await expect(callAs(player, name, input)).rejects.toMatchObject({ code: 'notAllowed' });
  }
});

test('a club’s hours export by coach and by court, in the owner’s language', async () => {
  await patch('users', coach.id, { language: 'es' });
  const rows = await rowsOf('exportClubHours', { ...FEBRUARY, clubId: club.id });
  await patch('users', coach.id, { language: 'en' });
  expect(rows).toEqual([
    ['Club', 'Entrenador', 'Pista', 'Clases', 'Horas'],
    ['Club Norte', 'Carla Ruiz', null, 1, 1.5],
    ['Club Norte', 'Total', null, 1, 1.5],
    ['Club Norte', null, 'Court 1', 0, 0],
    ['Club Norte', null, 'Court 2', 1, 1.5],
    ['Club Norte', null, 'Total', 1, 1.5],
  ]);
});
