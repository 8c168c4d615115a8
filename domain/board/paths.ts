import type { BoardItem, BoardPath, BoardStep, Point } from '../../types/library';
import { COURT, nearest, onCourt } from './court';
import { keyPoints, lengthOf, rebounds } from './curves';
import { isPlayer, newItem } from './items';
import { againstWall, racketOf, snappedEnd } from './magnet';
import { itemsAtEnd, ordersOf, placeAfter } from './trails';

const SHORT_PATH = 2;
/** A stroke of fewer metres is a slip of the finger. */
const SLIP = 0.5;

/** Adds a path that plays after all the others, and its item if the step lacks it. */
function withPath(step: BoardStep, item: BoardItem, points: Point[]): BoardStep {
  const order = Math.max(0, ...ordersOf(step.paths)) + 1;
  return {
    ...step,
    items: step.items.includes(item) ? step.items : [...step.items, item],
    paths: [...step.paths, { itemId: item.id, points, order }],
  };
}

/** Turns a stroke into the next path of the item that it began on. From a basket or the bare court, it plays a new ball. */
export function withStroke(step: BoardStep, sourceId: string | null, stroke: Point[], magnetic: boolean): BoardStep {
  const source = step.items.find(({ id }) => id === sourceId);
  const drawn = keyPoints(stroke);
  if (!stroke[0] || lengthOf(stroke) < SLIP) return step;
  const item = source && source.kind !== 'basket' ? source : newItem(step.items, 'ball', source ?? stroke[0]);
  const start = placeAfter(item, step.paths);

  function attracted(point: Point, index: number): Point {
    const next = drawn[index + 1];
    if (!next) return snappedEnd(point, step, item);
    const turnsSharply = item.kind === 'ball' && rebounds(drawn[index - 1] ?? start, point, next);
    return (turnsSharply && againstWall(point, 0)) || point;
  }
  return withPath(step, item, magnetic ? drawn.map(attracted) : drawn);
}

/** A short path towards the net, for someone who cannot draw one and will move its end by keys. */
export function withShortPath(step: BoardStep, itemId: string): BoardStep {
  const start = itemsAtEnd(step).find(({ id }) => id === itemId);
  if (!start) return step;
  const end = onCourt({ x: start.x, y: start.y + (start.y > COURT.net ? -SHORT_PATH : SHORT_PATH) });
  return withStroke(step, itemId, [start, end], false);
}

/** In a basket drill, feeds one more ball to the player at the head of the queue. Undefined where nobody can feed. */
export function withFeed(step: BoardStep): BoardStep | undefined {
  const basket = step.items.find(({ kind }) => kind === 'basket');
  if (step.type !== 'basket' || !basket) return undefined;
  const players = step.items.filter(isPlayer).map((player) => placeAfter(player, step.paths));
  const first = nearest(players, basket, Infinity);
  return first && withStroke(step, basket.id, [basket, racketOf(first)], false);
}

/** Keeps some of the paths, and closes the gaps in their numbers. */
function keepingPaths(step: BoardStep, keeps: (path: BoardPath, index: number) => boolean): BoardStep {
  const kept = step.paths.filter(keeps);
  const orders = ordersOf(kept);
  return { ...step, paths: kept.map((path) => ({ ...path, order: orders.indexOf(path.order) + 1 })) };
}

export const withoutPath = (step: BoardStep, pathIndex: number): BoardStep =>
  keepingPaths(step, (_, index) => index !== pathIndex);

export const withoutItem = (step: BoardStep, id: string): BoardStep => ({
  ...keepingPaths(step, ({ itemId }) => itemId !== id),
  items: step.items.filter((item) => item.id !== id),
});

/** An item follows one path at a time, so a path cannot play before the one that leads to it. */
export function orderRange({ paths }: BoardStep, pathIndex: number): { min: number; max: number } {
  const earlier = paths.slice(0, pathIndex).filter(({ itemId }) => itemId === paths[pathIndex]?.itemId);
  return { min: (earlier.at(-1)?.order ?? 0) + 1, max: paths.length };
}

/** Sets a path's action order, and pushes back the same item's later paths where they would clash. */
export function withOrder(step: BoardStep, pathIndex: number, wanted: number): BoardStep {
  let earliest = orderRange(step, pathIndex).min;
  const paths = step.paths.map((path, index) => {
    if (index < pathIndex || path.itemId !== step.paths[pathIndex]?.itemId) return path;
    const order = Math.max(earliest, index === pathIndex ? wanted : path.order);
    earliest = order + 1;
    return { ...path, order };
  });
  return { ...step, paths };
}

export const withLob = (step: BoardStep, pathIndex: number, lob: boolean): BoardStep => ({
  ...step,
  paths: step.paths.map((path, index) => (index === pathIndex ? { ...path, lob } : path)),
});
