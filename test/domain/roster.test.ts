import { joinTokenIn, shortCodeOf } from '../../domain/joinCodes';
import { levelChange, newPlayer, playerFinder } from '../../domain/players';

const player = (name, phone = '') => newPlayer({ id: name, coachId: 'coach', name, phone, joinedAt: 1 });

test.each([
  ['', ['Álvaro Peña', 'Inês Muñoz', 'João Muñoz']],
  ['munoz', ['Inês Muñoz', 'João Muñoz']],
  [' MUÑOZ  joao', ['João Muñoz']],
  ['600 111', ['Álvaro Peña']],
  ['.*', []],
])('searching players for "%s"', (search, found) => {
  const find = playerFinder([player('João Muñoz'), player('Inês Muñoz'), player('Álvaro Peña', '+34 600 11 12 22')]);
  expect(find(search).map(({ name }) => name)).toEqual(found);
});

test('a change of level is dated, and staying at a level is not', () => {
  const level = { id: 'top', name: 'Competition' };
  const promoted = { ...player('Ana'), ...levelChange(player('Ana'), level, 5) };
  expect(levelChange(promoted, level, 9)).toEqual({ levelId: 'top', levelHistory: [{ name: 'Competition', at: 5 }] });
});

test.each([
  shortCodeOf('K7MPQ2XD'),
  ' k7mp q2xd\n',
  'https://canasto.example/join/K7MPQ2XD?from=chat',
  'canasto://join/K7MPQ2XD',
  'Carla invites you to Canasto: https://canasto.example/join/K7MPQ2XD.',
])('the token is found in %j', (text) => expect(joinTokenIn(text)).toBe('K7MPQ2XD'));

test.each(['', 'K7MP', 'https://example.com/menu', '/join/../users/ana'])('%j holds no token', (text) =>
  expect(joinTokenIn(text)).toBeNull(),
);
