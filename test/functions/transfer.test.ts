import { strFromU8, unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { levelsOf, playersOf } from '../../domain/queries/roster';
import { sortedByName } from '../../domain/text';
import { callHere } from '../support/inProcess';
import { callAs } from '../support/server';
import { addCoach, addLevel, addPlayer, addPlayerAccount, db, patch } from '../support/world';

const LIST = { text: 'Name,Email,Level\nAna García,ana@example.com,intermediate\nBruno Sá,,Pro\nElena Vidal,,PRO' };

const previewOf = (coach, source) => callAs(coach, 'previewImport', { source, choices: {} });
const listed = async (coach, source) => ({
  players: (await previewOf(coach, source)).rows.map(({ player }) => player),
});

async function rosterOf({ id }) {
  const levels = await db.find(levelsOf(id));
  return sortedByName(await db.find(playersOf(id))).map(
    ({ id, coachId, joinedAt, levelHistory, levelId, ...player }) => ({
      ...player,
      level: levels.find((level) => level.id === levelId)?.name,
    }),
  );
}

test('nothing is written until the coach confirms, and importing twice adds nobody', async () => {
  const coach = await addCoach();
  await addLevel(coach);
  const input = await listed(coach, LIST);
  expect(await rosterOf(coach)).toEqual([]);
  expect(await db.find(levelsOf(coach.id))).toHaveLength(1);

  const results = await Promise.all([callHere(coach, 'importPlayers', input), callHere(coach, 'importPlayers', input)]);
  expect(results.map(({ added }) => added).sort()).toEqual([0, 3]);
  expect(await rosterOf(coach)).toMatchObject([
    { name: 'Ana García', email: 'ana@example.com', level: 'Intermediate', notifyEmail: false, userId: null },
    { name: 'Bruno Sá', level: 'Pro' },
    { name: 'Elena Vidal', level: 'Pro' },
  ]);
  expect(await db.find(levelsOf(coach.id))).toMatchObject([{ rank: 1 }, { name: 'Pro', rank: 2 }]);

  const [renamed] = await db.find(playersOf(coach.id));
  await patch('players', renamed.id, { name: 'Someone Else', email: '' });
  expect((await previewOf(coach, LIST)).rows.map(({ duplicate }) => duplicate.exact)).toEqual([true, true, true]);
});

test("only a coach imports, onto their own roster and with none of the server's fields", async () => {
  const [coach, rival, player] = await Promise.all([addCoach(), addCoach(), addPlayerAccount()]);
  const [row] = (await listed(coach, LIST)).players;
  await callAs(coach, 'importPlayers', { players: [{ ...row, id: 'chosen', coachId: rival.id, userId: player.id }] });
  expect(await rosterOf(coach)).toMatchObject([{ userId: null }]);
  expect(await rosterOf(rival)).toEqual([]);
  await expect(callAs(coach, 'importPlayers', { players: Array(501).fill(row) })).rejects.toMatchObject({
    code: 'invalidInput',
  });
  for (const name of ['previewImport', 'importPlayers', 'exportPlayers'])
    await expect(callAs(player, name)).rejects.toMatchObject({ code: 'notAllowed' });
});

describe.each(['en', 'es', 'pt'])('an export in %s', (language) => {
  let coach;
  let bytes;
  beforeAll(async () => {
    coach = await addCoach({ language });
    const level = await addLevel(coach, { name: 'Iniciación' });
    await addPlayer(coach, {
      name: 'Inês Muñoz',
      email: 'ines@example.com',
      phone: '+351912345678',
      birthDate: '1995-03-04',
      side: 'left',
      levelId: level.id,
      strengths: 'Víbora; "deep" lob,\nand patience',
    });
    await addPlayer(coach, { name: '=1+1', side: 'both', weaknesses: '@SUM(A1)', archived: true });
    await addPlayer(coach, { name: '<b>Ana</b> & co', side: 'right' });
    await addPlayer(await addCoach(), { name: "Another coach's player" });
    bytes = Buffer.from((await callAs(coach, 'exportPlayers')).base64, 'base64');
  });

  async function expectSameRosterFrom(file) {
    const successor = await addCoach();
    await callAs(successor, 'importPlayers', await listed(successor, { base64: file.toString('base64') }));
    expect(await rosterOf(successor)).toEqual(await rosterOf(coach));
  }

  test('holds no formula, and imports again unchanged', async () => {
    expect(strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
    await expectSameRosterFrom(bytes);
    const again = await previewOf(coach, { base64: bytes.toString('base64') });
    expect(again.rows.filter(({ duplicate }) => !duplicate)).toEqual([]);
  });

  test("keeps its accents when it is saved again in Excel's Western CSV", async () => {
    const csv = Papa.unparse(await readSheet(bytes), { delimiter: ';' });
    await expectSameRosterFrom(iconv.encode(csv, 'windows-1252'));
  });
});
