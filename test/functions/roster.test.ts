import { coachLinksOf, levelsOf } from '../../domain/queries/roster';
import { roster } from '../../functions/src/roster';
import { callHere, contextHere } from '../support/inProcess';
import { addCoach, addLevel, addPlayer, addSession, addStudent, db, inDays } from '../support/world';

let coach;
beforeEach(async () => {
  coach = await addCoach();
});

const emit = async (event, account) => (await contextHere()).transact((tx) => tx.emit(event, { account }));
const codeOf = (attempt) =>
  attempt.then(
    () => 'done',
    ({ code }) => code,
  );

test('a new coach gets a starter ladder in their language', async () => {
  await emit('accountActivated', { ...coach, language: 'es' });
  expect((await db.find(levelsOf(coach.id))).map(({ name }) => name)).toEqual([
    'Iniciación',
    'Intermedio',
    'Avanzado',
    'Competición',
  ]);
});

test('a level is deleted only as its players and classes move to another of the same coach', async () => {
  const rival = await addCoach();
  const [doomed, kept, foreign] = await Promise.all([
    addLevel(coach),
    addLevel(coach, { name: 'Advanced' }),
    addLevel(rival),
  ]);
  const player = await addPlayer(coach, { levelId: doomed.id, archived: true });
  const session = await addSession(coach, { levelId: doomed.id });
  const remove = (replacementId, by = coach) =>
    codeOf(callHere(by, 'deleteLevel', { levelId: doomed.id, replacementId }));

  expect([await remove(null), await remove(doomed.id)]).toEqual(['levelHasPlayers', 'levelHasPlayers']);
  expect([await remove(foreign.id), await remove(foreign.id, rival)]).toEqual(['notFound', 'notFound']);
  expect(await remove(kept.id)).toBe('done');
  expect(await db.find(levelsOf(coach.id))).toEqual([kept]);
  expect(await db.get('players', player.id)).toMatchObject({ levelId: kept.id, levelHistory: [{ name: 'Advanced' }] });
  expect(await db.get('sessions', session.id)).toMatchObject({ levelId: kept.id });
});

async function bookAroundToday({ id }) {
  const sessions = await Promise.all(
    [-3, 3].map((days) => addSession(coach, { start: inDays(days), playerIds: [id] })),
  );
  return async () =>
    (
      await db.getAll(
        'sessions',
        sessions.map((session) => session.id),
      )
    ).map(({ playerIds }) => playerIds);
}

test('archiving frees future seats only, and only an entry with no history can be deleted', async () => {
  const [regular, mistake, rival] = await Promise.all([addPlayer(coach), addPlayer(coach), addCoach()]);
  const seats = await bookAroundToday(regular);
  const archive = (by) => codeOf(callHere(by, 'archivePlayer', { playerId: regular.id, archived: true }));
  const remove = ({ id }, by = coach) => codeOf(callHere(by, 'deletePlayer', { playerId: id }));

  expect([await archive(rival), await archive(coach)]).toEqual(['notFound', 'done']);
  expect(await seats()).toEqual([[regular.id], []]);
  expect([await remove(regular), await remove((await addStudent(coach)).player)]).toEqual(['hasHistory', 'hasAccount']);
  expect([await remove(mistake, rival), await remove(mistake)]).toEqual(['notFound', 'done']);
  expect(await db.getAll('players', [regular.id, mistake.id])).toMatchObject([{ id: regular.id, archived: true }]);
});

test("an account's edits reach its entries, without wiping what only the coach knew", async () => {
  const { account, player } = await addStudent(coach, {}, { phone: '+34600111222', side: 'left' });
  const edited = async (changes) => {
    await emit('accountEdited', { ...account, ...changes });
    return db.get('players', player.id);
  };
  expect(await edited({ name: 'Ana Rey' })).toMatchObject({ name: 'Ana Rey', phone: '+34600111222', side: 'left' });
  expect(await edited({ phone: '+34699000111', side: 'right' })).toMatchObject({
    phone: '+34699000111',
    side: 'right',
  });
  expect(await edited({ phone: '' })).toMatchObject({ phone: '' });

  await emit('accountEdited', { ...coach, name: 'Carla Soler' });
  expect(await db.find(coachLinksOf(account.id))).toMatchObject([{ coachName: 'Carla Soler' }]);
});

describe('before an account is erased, however often that starts', () => {
  async function prepareTwice({ id }) {
    for (let run = 0; run < 2; run++) await roster.privacy.beforeErase(await db.get('users', id), await contextHere());
  }

  test('a player becomes anonymous to their coaches, past ones too', async () => {
    const { account, player } = await addStudent(coach, {}, { phone: '+34600111222', strengths: "Ana's lob" });
    const former = await addPlayer(await addCoach({ language: 'es' }), { account });
    await callHere(account, 'leaveCoach', { playerId: former.id });
    const seats = await bookAroundToday(player);

    await prepareTwice(account);
    const entries = await db.getAll('players', [player.id, former.id]);
    expect(entries).toMatchObject([{ name: 'Deleted player', archived: true }, { name: 'Jugador eliminado' }]);
    expect(JSON.stringify(entries)).not.toMatch(new RegExp(`Ana|600111222|${account.id}`));
    expect(await seats()).toEqual([[player.id], []]);
  });

  test("a coach comes off their players' accounts", async () => {
    const { account } = await addStudent(coach);
    const other = await addPlayer(await addCoach(), { account });
    await prepareTwice(coach);
    expect(await db.get('users', account.id)).toMatchObject({ playerIds: [other.id], coachIds: [other.coachId] });
    expect(await db.find(coachLinksOf(account.id))).toMatchObject([{ id: other.id }]);
  });
});
