import { COURT, nearest, wallGap } from '../../domain/board/court';
import { isPlayer } from '../../domain/board/items';
import { boardFromText } from '../../domain/board/storage';
import { itemsAtEnd, trailsOf } from '../../domain/board/trails';
import { starterExercises } from '../../domain/drills';
import { EVERY_EXERCISE, exercisesMatching, nameOfCopy } from '../../domain/exercises';
import { translator } from '../../i18n/translate';
import { LANGUAGES } from '../../types/basics';
import { BOARD_LIMITS, exerciseSchema } from '../../types/library';

const starters = (language = 'en', ladder = ['low', 'middle', 'high']) =>
  starterExercises({ coachId: 'coach', ladder, idFor: (key) => key, say: translator(language) });
const half = ({ y }) => Math.sign(y - COURT.net);

test.each(LANGUAGES)('there are twelve valid starter drills in %s, with a caption on every step', (language) => {
  const exercises = starters(language);
  expect(new Set(exercises.map(({ name }) => name)).size).toBe(12);
  for (const exercise of exercises) {
    exerciseSchema.validateSync(exercise);
    for (const { caption } of boardFromText(exercise.board).steps)
      expect(caption).toMatch(new RegExp(`^.{10,${BOARD_LIMITS.caption}}$`));
  }
});

test.each(starters())(
  '$name: every shot leaves a racket or the basket and crosses the net, and no player does',
  ({ board }) => {
    for (const step of boardFromText(board).steps) {
      for (const { itemId, kind, start, line, order } of trailsOf(step)) {
        const followsLob = step.paths.some((path) => path.itemId === itemId && path.lob && path.order === order - 1);
        const onlyBounces = followsLob && half(line.at(-1)) === half(start) && wallGap(line[1]) === 0;
        if (onlyBounces) continue;
        expect(half(line.at(-1))).toBe(kind === 'ball' ? -half(start) : half(start));
        if (kind !== 'ball' || wallGap(start) === 0) continue;
        const then = itemsAtEnd({ ...step, paths: step.paths.filter((path) => path.order < order) });
        expect(
          nearest(
            then.filter((item) => isPlayer(item) || item.kind === 'basket'),
            start,
            1.2,
          ),
        ).toBeDefined();
      }
    }
  },
);

test('starter drills spread over whatever levels a coach has', () => {
  const levelsOf = (ladder) => Object.fromEntries(starters('en', ladder).map(({ id, levelIds }) => [id, levelIds]));
  expect(levelsOf(['low', 'middle', 'high'])).toMatchObject({
    volleys: ['low'],
    serve: ['low', 'middle'],
    smash: ['high'],
  });
  expect(levelsOf(['only'])).toMatchObject({ volleys: ['only'], smash: ['only'] });
  expect(Object.values(levelsOf([])).flat()).toEqual([]);
});

test('search ignores accents, reads descriptions and combines with the filters', () => {
  const found = (search) => exercisesMatching(starters(), { ...EVERY_EXERCISE, ...search }).map(({ id }) => id);
  expect(found({ text: ' VIBORA ' })).toEqual(['vibora']);
  expect(found({ text: 'backswing' })).toEqual(['volleys']);
  expect(found({ text: 'bandeja', levelIds: ['high'] })).toEqual(['smash']);
  expect(found({ difficulties: [1, 5], levelIds: ['low'] })).toEqual(['groundstrokes', 'volleys']);
});

test('the name of a copy stays within the limit, with no broken character', () => {
  expect(nameOfCopy('Lobs', '(copy)')).toBe('Lobs (copy)');
  expect(nameOfCopy('🎾'.repeat(40), '(copy)')).toBe(`${'🎾'.repeat(36)} (copy)`);
});
