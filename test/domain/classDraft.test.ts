import {
  changesBetween,
  datesAskedFor,
  draftFromAddress,
  draftOf,
  draftSpan,
  newClassOf,
  previewDraft,
  suggestedPlayers,
} from '../../domain/classDraft';
import { newPlayer } from '../../domain/players';
import { newSession } from '../../domain/sessions';
import { classDraftSchema } from '../../types/classDraft';

const MADRID = 'Europe/Madrid';
const NOW = Date.parse('2027-02-01T08:20Z');
const draft = (given) => ({ ...draftFromAddress({}, NOW, MADRID), title: 'Lobs', ...given });

test.each([undefined, '', 'soon', '-5', '1e99'])('an address whose start is %p proposes the next hour', (start) => {
  expect(draftFromAddress({ start }, NOW, MADRID)).toMatchObject({ date: '2027-02-01', time: '10:00' });
});

test('a series planned abroad falls on the right days at home', () => {
  const sundays = draft({ date: '2027-02-07', time: '20:00', repeats: 'weekly', endsBefore: '2027-02-21' });
  expect(newClassOf(sundays, 'America/New_York', MADRID).repeat).toEqual({ weekdays: [1], endsBefore: '2027-02-22' });
  const mondays = draft({ time: '02:00', repeats: 'weekly' });
  expect(newClassOf(mondays, MADRID, 'America/New_York').repeat).toEqual({ weekdays: [7], endsBefore: null });
});

test('a series asks for its dates up to its end or the horizon', () => {
  expect(datesAskedFor(draft({ endsBefore: '2027-03-01' }))).toEqual(['2027-02-01']);
  expect(datesAskedFor(draft({ repeats: 'weekly', endsBefore: '2027-03-01' }))).toHaveLength(4);
  expect(datesAskedFor(draft({ repeats: 'weekdays', weekdays: [1, 3, 5], endsBefore: '2030-01-01' }))).toHaveLength(78);
});

test.each([
  { date: '' },
  { date: '0002-02-01' },
  { time: '' },
  { repeats: 'weekdays', weekdays: [] },
  { repeats: 'weekly', endsBefore: '0202-03-01' },
])('a draft with %j is not valid, and previews nothing', (given) => {
  expect(classDraftSchema.isValidSync(draft(given))).toBe(false);
  expect(previewDraft(draft(given))).toBeUndefined();
  expect(draftSpan(draft(given), MADRID) === undefined).toBe(!given.repeats);
});

test('an edit carries only what was changed', () => {
  const place = { clubId: 'club', clubName: 'Norte', courtId: 'two', courtName: 'Court 2' };
  const session = newSession({ id: 's', coachId: 'c', title: 'Lobs', start: NOW, playerIds: ['a', 'b'], place });
  const before = draftOf(session, MADRID);
  expect(changesBetween(before, draftOf(session, MADRID), MADRID)).toEqual({});
  expect(changesBetween(before, { ...before, time: '18:00', place: null, playerIds: ['b', 'c'] }, MADRID)).toEqual({
    start: Date.parse('2027-02-01T17:00Z'),
    place: null,
    addPlayerIds: ['c'],
    removePlayerIds: ['a'],
  });
});

test('players are suggested by how near their level is, and never when archived', () => {
  const levels = ['low', 'middle', 'high'].map((id) => ({ id }));
  const roster = [
    ['Abel', null],
    ['Bea', 'low'],
    ['Caio', 'middle'],
    ['Zoe', 'high'],
    ['Óscar', 'high'],
    ['Gone', 'high', true],
  ].map(([name, levelId, archived = false]) => newPlayer({ id: name, name, levelId, archived }));
  const names = (levelId) => suggestedPlayers(roster, levels, levelId).map(({ name }) => name);
  expect(names('high')).toEqual(['Óscar', 'Zoe', 'Caio', 'Bea', 'Abel']);
  expect(names(null)).toEqual(['Abel', 'Bea', 'Caio', 'Óscar', 'Zoe']);
});
