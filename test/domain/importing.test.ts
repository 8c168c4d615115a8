import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { buildPreview } from '../../functions/src/transfer/preview';

const fixture = (name) => readFileSync(join(__dirname, '../fixtures/rosters', name));

const preview = (input, choices = {}, importer = {}) =>
  buildPreview(
    typeof input === 'string'
      ? { text: input, base64: '' }
      : { text: '', base64: Buffer.from(input).toString('base64') },
    choices,
    {
      coach: { id: 'coach', zone: 'Europe/Madrid', phone: '' },
      roster: [],
      levels: [],
      now: Date.UTC(2027, 1, 1),
      ...importer,
    },
  );
const players = async (...given) => (await preview(...given)).rows.map(({ player }) => player);
const names = async (...given) => (await players(...given)).map(({ name }) => name);
const cell = async (header, value, importer) => (await players(`Name\t${header}\nAna\t${value}`, {}, importer))[0];

const EXPECTED = [
  ['Begoña Ibáñez', 'bego@example.com', '+34611222333', '1984-06-09', 'Avanzado', 'right'],
  ['Conceição Simões', 'sao.simoes@example.com', '+351934567890', '1991-12-27', 'Competición', 'left'],
  ['José Ramón Núñez', 'casa.nunez@example.com', '+34622333444', '1976-10-19', 'Iniciación', 'both'],
  ['Íñigo Núñez', 'casa.nunez@example.com', '+34622333444', '2013-05-02', 'Iniciación', null],
  ["Chloé D'Arcy", '', '+34633444555', null, 'Avanzado', 'left'],
].map(([name, email, phone, birthDate, level, side]) => ({ name, email, phone, birthDate, level, side }));

describe('one roster gives the same players', () => {
  const plain = fixture('plain.csv').toString();

  test.each([
    ['as a plain CSV file', fixture('plain.csv')],
    ['as a Spanish Excel saves it', fixture('spanish-excel.csv')],
    ['pasted from a Portuguese sheet', fixture('portuguese-cells.txt').toString()],
    ['as Unicode text', iconv.encode(plain.replaceAll(',', '\t'), 'utf16le', { addBOM: true })],
    ['with a byte-order mark and a separator line', Buffer.from(`\ufeffsep=,\n${plain}`)],
    ['with decomposed accents', plain.normalize('NFD')],
    ['with no headers', plain.slice(plain.indexOf('\n'))],
  ])('%s', async (_, input) => {
    const { rows, problems, newLevels, unclearDate } = await preview(input);
    expect(rows.map(({ player }) => player)).toMatchObject(EXPECTED);
    expect(rows.filter(({ duplicate }) => duplicate)).toEqual([]);
    expect({ problems, unclearDate }).toEqual({ problems: [], unclearDate: null });
    expect(newLevels).toEqual(['Avanzado', 'Competición', 'Iniciación']);
  });

  test('from an address book, which has no level or side', async () => {
    const { rows, problems } = await preview(fixture('address-book.csv'));
    expect(rows.map(({ player }) => player)).toMatchObject(
      EXPECTED.map((player) => ({ ...player, level: '', side: null })),
    );
    expect(problems).toEqual([{ row: 6, field: 'birthDate', value: '--08-14', cause: 'noYear' }]);
  });

  test('from the second sheet of a workbook, with real dates and phones stored as numbers', async () => {
    const data = EXPECTED.map(({ name, email, phone, birthDate, level, side }) => [
      name,
      email,
      Number(phone),
      birthDate && { value: new Date(birthDate), format: 'mm/dd/yyyy' },
      level,
      side,
    ]);
    const workbook = await writeExcelFile([
      { sheet: 'Precios', data: [['Bono de diez', 180]] },
      { sheet: 'Alumnos', data: [[], ['Jugador/a', 'E-mail', 'Tlf.', 'DOB', 'Nivel', 'Lado'], ...data] },
    ]).toArrayBuffer();
    expect(await players(workbook)).toMatchObject(EXPECTED);
    expect(await preview(workbook)).toMatchObject({
      sheet: 1,
      sheetNames: ['Precios', 'Alumnos'],
      rows: { 0: { row: 3 } },
    });
    expect(await names(workbook, { sheet: 0 })).toEqual(['Bono de diez']);
  });
});

test.each([
  ['on lines', 'Ana García\n\n  Bruno Sá \n'],
  ['numbered', '1. Ana García\n2) Bruno Sá'],
  ['with bullets, under a heading', 'Alumnos:\n• Ana García\n- Bruno Sá'],
  ['on one line', 'Ana García, Bruno Sá'],
  ['beside values that sound like headers', 'Ana García;Nivel 2;Lado derecho\nBruno Sá;Nivel 3;Lado izquierdo'],
  ['in two columns', 'Ana\tGarcía\nBruno\tSá'],
  ['beside one other column, under a title', 'Martes, pista 2\n\nNombre;Móvil\nAna García;600111222\nBruno Sá;'],
  ['beside its own parts', 'Name,Given Name,Family Name\nAna García,Ana,García\nBruno Sá,Bruno,Sá'],
])('a list of names %s', async (_, input) => {
  expect(await names(input)).toEqual(['Ana García', 'Bruno Sá']);
});

test('a list from a chat gives up the contact details after each name', async () => {
  expect(await players('Ana García - 600 111 222\nBruno Sá <Bruno@example.com>')).toMatchObject([
    { name: 'Ana García', phone: '+34600111222' },
    { name: 'Bruno Sá', email: 'bruno@example.com' },
  ]);
});

test('the coach can correct the columns, and say that an unknown first row is a header', async () => {
  const input = 'Joueur;Groupe\nAna García;Or';
  expect(await players(input, { hasHeader: true, fields: ['name', 'level'] })).toMatchObject([
    { name: 'Ana García', level: 'Or' },
  ]);
  expect(await players(input, { fields: [null, null] })).toEqual([]);
});

describe('a birth date', () => {
  const UNCLEAR = 'Name,Born\nAna,05/05/1990\nBruno,04/03/1988';

  test('that reads both ways is asked about, not guessed', async () => {
    const { unclearDate, rows } = await preview(UNCLEAR);
    expect(unclearDate).toEqual({ row: 3, value: '04/03/1988', dayFirst: '1988-03-04', monthFirst: '1988-04-03' });
    expect(rows.map(({ player }) => player.birthDate)).toEqual(['1990-05-05', null]);
    expect((await players(UNCLEAR, { dateOrder: 'monthFirst' }))[1].birthDate).toBe('1988-04-03');
  });

  test('follows the order that another row proves, unless rows disagree', async () => {
    expect((await players(`${UNCLEAR}\nCarla,11/23/1995`))[1].birthDate).toBe('1988-04-03');
    expect((await preview(`${UNCLEAR}\nCarla,11/23/1995\nDiego,23/11/1995`)).unclearDate).toMatchObject({ row: 3 });
  });

  test.each([
    '1988/3/4',
    '19880304',
    '1988-03-04T00:00:00Z',
    'March 4th, 1988',
    '4 de marzo de 1988',
    '04-Mar-88',
    '32206',
  ])('may be written %s', async (value) => expect((await cell('Birthday', value)).birthDate).toBe('1988-03-04'));

  test('is never misread, in either order', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.date({ min: new Date('1930-01-01'), max: new Date('2026-12-31'), noInvalidDate: true }), {
          minLength: 1,
        }),
        fc.constantFrom(['dayFirst', 'en-GB'], ['monthFirst', 'en-US']),
        async (dates, [dateOrder, locale]) => {
          const lines = dates.map((date) => `Ana,${date.toLocaleDateString(locale, { timeZone: 'UTC' })}`);
          const read = await players(`Name,Born\n${lines.join('\n')}`, { dateOrder });
          expect(read.map(({ birthDate }) => birthDate)).toEqual(dates.map((date) => date.toISOString().slice(0, 10)));
        },
      ),
      { seed: 7, numRuns: 50 },
    ));
});

test.each([
  '600.111.222',
  '(+34) 600 11 12 22',
  "'+34600111222",
  '="600111222"',
  '600111222.0',
  '600111222 / 910000000 (casa)',
])('a phone may be written %s', async (value) => expect((await cell('Phone', value)).phone).toBe('+34600111222'));

test("a local number takes the coach's country, and stays as typed if that is unknown", async () => {
  const phoneIn = async (zone) =>
    (await cell('Phone', '912 345 678', { coach: { id: 'coach', zone, phone: '' } })).phone;
  expect([await phoneIn('Europe/Lisbon'), await phoneIn('UTC')]).toEqual(['+351912345678', '912 345 678']);
});

test("a level is matched to the coach's own, and a wrong column cannot make hundreds", async () => {
  const levels = [{ name: 'Iniciación' }];
  expect(await preview('Name,Level\nAna,INICIACION.', {}, { levels })).toMatchObject({
    newLevels: [],
    rows: [{ player: { level: 'Iniciación' } }],
  });
  const many = await preview(`Name,Level\n${Array.from({ length: 51 }, (_, index) => `Ana,${index}`).join('\n')}`);
  expect(many.problems).toEqual([{ row: 52, field: 'level', value: '50', cause: 'tooManyLevels' }]);
});

test('each problem has its row and cause, and costs only its cell unless it is the name', async () => {
  const { rows, problems } = await preview(
    [
      'Name;Email;Phone;Born;Side',
      'Ana;ana@;6,00111E+08;31/02/1990;R',
      '',
      ';x@example.com',
      'MuÃ±oz',
      'a'.repeat(81),
      'Bruno;;call me;2031-01-01',
      'Total;5',
    ].join('\n'),
  );
  expect(problems.map(({ row, cause }) => `${row} ${cause}`).join()).toBe(
    '2 email,2 roundedPhone,2 date,2 side,4 noName,5 garbled,6 tooLong,7 phone,7 date,8 total',
  );
  expect(rows).toMatchObject([
    { player: { name: 'Ana', email: '', phone: '', side: null } },
    { player: { name: 'Bruno' } },
  ]);
});

test('likely duplicates are told from families and namesakes', async () => {
  const roster = [{ id: 'a', name: 'João Muñoz', email: '', phone: '600 111 222', birthDate: '1988-03-04' }];
  const lines = [
    'Name;Phone;Born',
    'MUNOZ, Joao;;',
    'João Muñoz Rey;+34600111222;',
    'João Muñoz;600111222;2015-01-01',
    'Rita Muñoz;600111222;',
    'Rita Muñoz;600111222;',
    'Rita Muñoz;600999888;',
  ];
  const duplicateOf = async (...wanted) =>
    (await preview([lines[0], ...wanted.map((index) => lines[index])].join('\n'), {}, { roster })).rows.at(-1)
      .duplicate;
  expect(await duplicateOf(1)).toEqual({ name: 'João Muñoz', row: null, exact: false });
  expect(await duplicateOf(2)).toEqual({ name: 'João Muñoz', row: null, exact: false });
  expect(await duplicateOf(4, 5)).toEqual({ name: 'Rita Muñoz', row: 2, exact: true });
  expect([await duplicateOf(3), await duplicateOf(4), await duplicateOf(4, 6)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

describe('a list is refused', () => {
  const listOf = (count) => `Name\n${Array.from({ length: count }, (_, index) => `Ana ${index}`).join('\n')}`;

  test.each([
    ['fileTooBig', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
    ['tooManyRows', listOf(5001)],
    ['tooManyRows', '\n'.repeat(4_000_000)],
    ['tooManyColumns', 'a,'.repeat(300)],
    ['unpacksTooBig', zipSync({ 'xl/sharedStrings.xml': new Uint8Array(26 * 1024 * 1024) }, { level: 1 })],
    ['notASheet', zipSync({ 'photo.txt': strToU8('hello') })],
    ['notASheet', Buffer.from('d0cf11e0a1b11ae1000000000000000000000000000000003e000300feff0900', 'hex')],
    ['notASheet', '%PDF-1.7'],
    ['openQuote', 'Name\n"Ana\nBruno'],
    ['emptyList', 'Name,Email\n,\n'],
  ])('with %s', (code, input) => expect(preview(input)).rejects.toMatchObject({ code }));

  test('if one far cell would make a small workbook fill the memory', async () => {
    const files = unzipSync(new Uint8Array(await writeExcelFile([['Name'], ['Ana']]).toArrayBuffer()));
    const sheet = strFromU8(files['xl/worksheets/sheet1.xml'])
      .replace('r="2"', 'r="900000"')
      .replace('r="A2"', 'r="XFD900000"');
    await expect(preview(zipSync({ ...files, 'xl/worksheets/sheet1.xml': strToU8(sheet) }))).rejects.toMatchObject({
      code: 'unpacksTooBig',
    });
  });

  test('but not at exactly 5,000 rows', async () => expect(await names(listOf(5000))).toHaveLength(5000));
});
