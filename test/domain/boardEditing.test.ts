import { between, distance, heading } from '../../domain/board/court';
import { gripOn, handlesOf, landing, targetAt, withGrip } from '../../domain/board/grips';
import { openingStep, withNewItem, withType } from '../../domain/board/items';
import { snapped } from '../../domain/board/magnet';
import { withFeed, withLob, withOrder, withoutItem, withoutPath, withStroke } from '../../domain/board/paths';
import { courtDirection, projectionInto, toCourt, toScreen } from '../../domain/board/projection';
import { stepAfter, withStep } from '../../domain/board/steps';
import { timesOf } from '../../domain/board/timeline';
import { trailsOf } from '../../domain/board/trails';
import { sceneAt } from '../support/boards';

const at = (x, y) => ({ x, y });
const game = openingStep('game');
const boardOf = (...steps) => ({ steps, magnetic: false });
const orders = ({ paths }) => paths.map(({ order }) => order);
const kinds = ({ items }) => items.map(({ kind }) => kind);

/** A shaky finger going through some corners. */
const traced = (...corners) => [
  corners[0],
  ...corners.slice(1).flatMap((corner, index) =>
    Array.from({ length: 20 }, (_, sample) => {
      const { x, y } = between(corners[index], corner, (sample + 1) / 20);
      return at(x + (sample % 2 ? 0 : 0.06), y);
    }),
  ),
];
const draw = (step, id, ...corners) => withStroke(step, id, traced(...corners), false);

/** The sharpest turn of a line, in degrees. */
const sharpestTurn = (line) =>
  Math.max(
    ...line.slice(2).map((point, index) => {
      const [into, out] = [heading(line[index], line[index + 1]), heading(line[index + 1], point)];
      return (Math.acos(Math.min(1, into.x * out.x + into.y * out.y)) * 180) / Math.PI;
    }),
  );

test('a game starts with two pairs, and a basket drill with the coach, a basket and a queue', () => {
  expect(kinds(game)).toEqual(['home', 'home', 'away', 'away', 'ball']);
  expect(kinds(withType(game, 'basket'))).toEqual(['coach', 'basket', 'home', 'home', 'home', 'home']);
  expect(kinds(withType(withNewItem(game, 'cone'), 'basket'))).toEqual([...kinds(game), 'cone', 'coach', 'basket']);
});

test('a run is rounded, and a ball keeps its turn off the glass', () => {
  const [run] = trailsOf(draw(game, 'A', at(2.5, 13), at(2.5, 18), at(7, 18)));
  expect(run.points).toEqual([at(2.5, 18), at(7, 18)]);
  expect(sharpestTurn(run.line)).toBeLessThan(25);

  const [shot] = trailsOf(draw(game, 'ball1', at(2.5, 2.75), at(0, 16), at(1, 19.5)));
  expect(shot.line).toEqual([at(2.5, 2.75), at(0, 16), at(1, 19.5)]);
});

test('a slip of the finger draws nothing', () =>
  expect(withStroke(game, 'A', [at(2.5, 13), at(2.6, 13.2)], true)).toBe(game));

test('the magnet finds the grid, a line, a usual position, a player and a wall', () => {
  expect([at(4.1, 14.7), at(4.1, 17.1), at(2.85, 12.8)].map(snapped)).toEqual([at(4, 14.5), at(4, 16.95), at(2.5, 13)]);
  const pointsOf = (id, ...corners) => withStroke(game, id, traced(...corners), true).paths[0].points;
  expect(pointsOf('ball1', at(2.5, 2.75), at(8.1, 13.4))).toEqual([at(7.5, 12.25)]);
  expect(pointsOf('ball1', at(2.5, 2.75), at(5.2, 19.6), at(9.6, 15.2))).toEqual([at(5.2, 20), at(10, 15.2)]);
  expect(pointsOf('A', at(2.5, 13), at(7, 13.4))).toEqual([at(7.5, 13)]);
  expect(pointsOf('A', at(2.5, 13), at(0.1, 19.8))).toEqual([at(0.5, 19.5)]);
  expect(landing(game, gripOn(game, { itemId: 'A' }), at(4.123, 25), false)).toEqual(at(4.12, 20));
});

test('paths play in their order, and equal numbers move together', () => {
  const step = draw(draw(game, 'A', at(2.5, 13), at(2.5, 17)), 'B', at(7.5, 13), at(7.5, 15));
  expect(sceneAt(boardOf(step), 500)).toMatchObject({ A: at(2.5, 15), B: at(7.5, 13) });
  expect(sceneAt(boardOf(step), 1250)).toMatchObject({ A: at(2.5, 17), B: at(7.5, 14) });
  expect(sceneAt(boardOf(withOrder(step, 1, 1)), 500)).toMatchObject({ A: at(2.5, 15), B: at(7.5, 14) });
});

test('a lob is slower than a shot, and is highest halfway', () => {
  const flat = draw(game, 'ball1', at(2.5, 2.75), at(2.5, 16.75));
  const lob = boardOf(withLob(flat, 0, true));
  expect(timesOf(lob)[0].settled).toBeGreaterThan(timesOf(boardOf(flat))[0].settled);
  expect(sceneAt(lob, 1000).ball1).toEqual({ x: 2.5, y: 9.75, height: 1 });
});

test('the paths of one item stay joined and in sequence', () => {
  let step = draw(game, 'ball1', at(2.5, 2.75), at(3, 15));
  step = draw(draw(step, 'A', at(2.5, 13), at(2.5, 16)), 'ball1', at(3, 15), at(8, 1));
  expect(trailsOf(withGrip(step, { ...gripOn(step, { itemId: 'ball1', pathIndex: 0 }), x: 4 }))[2].start).toEqual(
    at(4, 15),
  );
  expect(orders(withOrder(step, 2, 1))).toEqual([1, 2, 2]);
  expect(orders(withOrder(step, 0, 3))).toEqual([3, 2, 4]);
  expect(orders(withoutPath(step, 1))).toEqual([1, 2]);
  expect(withoutItem(step, 'ball1').paths).toMatchObject([{ itemId: 'A', order: 1 }]);
});

test('a tap finds an item or a path, and a straight path bends by its spare handle', () => {
  const step = draw(game, 'A', at(2.5, 13), at(2.5, 19));
  expect([at(2.5, 13.4), at(2.8, 16), at(6, 16)].map((point) => targetAt(step, point, 0.8))).toEqual([
    { itemId: 'A' },
    { itemId: 'A', pathIndex: 0 },
    undefined,
  ]);
  expect(withGrip(step, { ...handlesOf(step, 0)[0], x: 4 }).paths[0].points).toEqual([at(4, 16), at(2.5, 19)]);
});

test('a basket feeds ball after ball, and carries them when it moves', () => {
  const step = draw(withFeed(openingStep('basket')), 'basket1', at(5.5, 5), at(2, 14));
  expect(step.paths).toEqual([
    { itemId: 'ball1', points: [at(7.5, 12.25)], order: 1 },
    { itemId: 'ball2', points: [at(2, 14)], order: 2 },
  ]);
  const carried = withGrip(step, { itemId: 'basket1', x: 8, y: 3 });
  expect(trailsOf(carried).map(({ start }) => start)).toEqual([at(8, 3), at(8, 3)]);
  expect(withFeed(game)).toBeUndefined();
});

test('later steps follow a change to an earlier one, except for what was placed apart', () => {
  const second = withGrip(stepAfter(game), { itemId: 'B', x: 9, y: 19 });
  const changed = draw(draw(game, 'A', at(2.5, 13), at(1, 17)), 'B', at(7.5, 13), at(6, 17));
  const board = withStep(boardOf(game, second, stepAfter(second)), 0, changed);
  for (const { items } of board.steps.slice(1)) expect(items.slice(0, 2)).toMatchObject([at(1, 17), at(9, 19)]);
  const [{ settled, end }] = timesOf(board);
  expect(sceneAt(board, (settled + end) / 2).B).toMatchObject(at(7.5, 18));
});

test.each([false, true])('the screen and the court agree, turned: %s', (turned) => {
  const projection = projectionInto({ width: 800, height: 600 }, turned);
  const pixel = toScreen(projection, at(2, 15));
  const { x, y } = courtDirection('right', turned);
  expect(distance(toCourt(projection, pixel), at(2, 15))).toBeCloseTo(0);
  expect(distance(toScreen(projection, at(2 + x, 15 + y)), at(pixel.x + projection.scale, pixel.y))).toBeCloseTo(0);
});
