import { markId } from '../../domain/sessions';
import { callHere } from '../support/inProcess';
import { noticesOf, noticeTo, sendReminders } from '../support/notices';
import { addMailedPlayer, pageLinkTo, restrict } from '../support/seats';
import { addCoach, addLevel, addPlayer, addSession, addStudent, db, madrid, setClock } from '../support/world';

let coach, ana;
beforeEach(async () => {
  await setClock(madrid('2027-02-08 10:00'));
  coach = await addCoach();
  ana = await addStudent(coach);
});
afterAll(() => setClock());

const anasClass = (start, more = {}) =>
  addSession(coach, { start: madrid(start), playerIds: [ana.player.id], ...more });
const idIn = (session, player = ana.player) => markId(session.id, player.id);
const dropOut = (caller, sessions, more = {}) =>
  callHere(caller, 'dropOut', { sessionIds: sessions.map(({ id }) => id), ...more });
const edit = (session, changes) =>
  callHere(coach, 'updateClass', { sessionId: session.id, scope: 'one', changes, skipClashes: false });
const refusedAs = (attempt, code) => expect(attempt).rejects.toMatchObject({ code });

test("a drop-out is excused or absent by each coach's cut-off, and each coach is told once", async () => {
  const marcos = await addCoach({ name: 'Marcos Teixeira' });
  await restrict(marcos, { cutOffHours: 6 });
  const withMarcos = await addPlayer(marcos, { account: ana.account });
  const sessions = [
    await anasClass('2027-02-08 18:00'),
    await anasClass('2027-02-10 18:00'),
    await addSession(marcos, { start: madrid('2027-02-08 20:00'), playerIds: [withMarcos.id] }),
  ];
  expect(await callHere(ana.account, 'previewDropOut', { sessionIds: sessions.map(({ id }) => id) })).toEqual({
    late: [{ start: sessions[0].start, cutOffHours: 24 }],
  });
  await refusedAs(dropOut(ana.account, sessions, { lateCount: 0 }), 'cutOffPassed');

  await dropOut(ana.account, sessions, { lateCount: 1, excuse: true });
  const marks = await db.getAll('marks', [idIn(sessions[0]), idIn(sessions[1]), idIn(sessions[2], withMarcos)]);
  expect(marks.map(({ status }) => status)).toEqual(['absent', 'excused', 'excused']);
  expect(await db.get('sessions', sessions[0].id)).toMatchObject({ playerIds: [], droppedIds: [ana.player.id] });
  await noticeTo(marcos, /Ana García can’t come\n.*excused/);
  await noticeTo(coach, /2 classes/);
  expect(await noticesOf(coach)).toHaveLength(1);
});

test('it can be undone only while the seat is free, whoever takes it', async () => {
  const session = await anasClass('2027-02-08 18:00', { capacity: 1 });
  const bruno = await addPlayer(coach);
  const undo = () => callHere(ana.account, 'undoDropOut', { dropOutId: idIn(session) });
  await dropOut(coach, [session], { playerId: ana.player.id, excuse: true });
  await noticeTo(ana.account, /Your coach freed your seat\n.*excused/);

  await edit(session, { addPlayerIds: [bruno.id], title: 'Lobs' });
  expect(await db.get('dropOuts', idIn(session))).toMatchObject({ seat: 'taken', title: 'Lobs', status: 'excused' });
  await refusedAs(undo(), 'seatTaken');

  await edit(session, { removePlayerIds: [bruno.id] });
  await undo();
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: [ana.player.id] });
  expect(await db.get('dropOuts', idIn(session))).toBeNull();
  expect(await db.get('marks', idIn(session))).toMatchObject({ status: 'unmarked' });
});

test("nobody frees or restores another's seat, or one in a class that has started", async () => {
  const [session, started] = [await anasClass('2027-02-10 18:00'), await anasClass('2027-02-08 09:30')];
  const outsiders = [(await addStudent(coach)).account, await addCoach()];
  for (const outsider of outsiders) {
    await refusedAs(dropOut(outsider, [session], { playerId: ana.player.id }), 'notFound');
    await refusedAs(
      callHere(outsider, 'previewDropOut', { sessionIds: [session.id], playerId: ana.player.id }),
      'notFound',
    );
  }
  await refusedAs(dropOut(ana.account, [session, started]), 'notUpcoming');
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: [ana.player.id] });

  await dropOut(ana.account, [session]);
  for (const outsider of outsiders)
    await refusedAs(callHere(outsider, 'undoDropOut', { dropOutId: idIn(session) }), 'notFound');
});

test("a reminder's link says how it will count, and frees the seat only when its button is pressed", async () => {
  const bruno = await addMailedPlayer(coach);
  const session = await addSession(coach, {
    title: '<b>Lobs</b>',
    start: madrid('2027-02-08 18:00'),
    playerIds: [bruno.id],
  });
  await sendReminders();
  const link = await pageLinkTo(bruno, /Lobs/);
  const pressing = async (action) =>
    (await fetch(link, { method: 'POST', body: new URLSearchParams({ action }) })).text();

  expect(await (await fetch(link)).text()).toMatch(/&lt;b&gt;Lobs.*counts as absent/s);
  expect(await pressing('excused')).toContain('Nothing was changed');
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: [bruno.id] });

  for (let time = 0; time < 2; time++) expect(await pressing('absent')).toContain('Seat freed');
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: [], revision: 1 });
  await setClock(session.start);
  expect((await fetch(link)).status).toBe(410);
});

test("a waiting list is for a full class at the player's level, and a place goes with its class", async () => {
  const full = { capacity: 2, playerIds: ['one', 'two'], start: madrid('2027-02-10 18:00') };
  const session = await addSession(coach, full);
  const advanced = await addSession(coach, { ...full, start: full.start + 1e7, levelId: (await addLevel(coach)).id });
  const stranger = (await addStudent(await addCoach())).account;
  const join = (caller, { id }) => callHere(caller, 'joinWaitingList', { sessionId: id });

  expect(await callHere(ana.account, 'fullClasses')).toEqual([
    { sessionId: session.id, coachId: coach.id, title: 'Net play', start: session.start, end: session.end, place: '' },
  ]);
  await refusedAs(join(ana.account, advanced), 'noWaitingList');
  await refusedAs(join(stranger, session), 'noWaitingList');

  await join(ana.account, session);
  const { createdAt } = await db.get('waitingPlaces', idIn(session));
  await join(ana.account, session);
  await refusedAs(callHere(stranger, 'leaveWaitingList', { placeId: idIn(session) }), 'notFound');
  expect(await db.get('waitingPlaces', idIn(session))).toMatchObject({ createdAt });

  await callHere(coach, 'cancelClass', { sessionId: session.id, scope: 'one' });
  expect(await db.get('waitingPlaces', idIn(session))).toBeNull();
});
