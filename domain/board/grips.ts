import { BOARD_LIMITS, type BoardStep, type Point } from '../../types/library';
import { between, distance, nearest, onCourt } from './court';
import { lastOf, spacedAlong } from './curves';
import { againstWall, snapped, snappedEnd } from './magnet';
import { itemsAtEnd, trailsOf } from './trails';

/** An item, or one of its paths. */
export interface Target {
  itemId: string;
  pathIndex?: number;
}

/** A place where an item, or a point of a path, can be taken hold of. */
export interface Grip extends Point, Target {
  pointIndex?: number;
  /** It lies between two points, and dragging it adds one. */
  isNew?: boolean;
}

const SHORTEST_BENDABLE = 2;
const TAP_SPACING = 0.25;

const itemGrips = ({ items }: Pick<BoardStep, 'items'>): Grip[] => items.map(({ id, x, y }) => ({ itemId: id, x, y }));

const endGrips = ({ paths }: BoardStep): Grip[] =>
  paths.map(({ itemId, points }, pathIndex) => ({
    ...lastOf(points),
    itemId,
    pathIndex,
    pointIndex: points.length - 1,
  }));

/** A path's points, and a spare one in each long stretch. */
export function handlesOf(step: BoardStep, pathIndex?: number): Grip[] {
  const trail = pathIndex === undefined ? undefined : trailsOf(step)[pathIndex];
  if (!trail) return [];
  const { itemId, start, points, line } = trail;
  return points.flatMap((point, pointIndex) => {
    const before = points[pointIndex - 1] ?? start;
    const grip = { ...point, itemId, pathIndex, pointIndex };
    const length = distance(before, point);
    if (points.length >= BOARD_LIMITS.points || length < SHORTEST_BENDABLE) return [grip];
    const middle = between(before, point, 0.5);
    return [{ ...grip, ...(nearest(line, middle, length / 3) ?? middle), isNew: true }, grip];
  });
}

/** What can be dragged: every item, the end of every path, and the handles of the selected one. */
export const gripsOf = (step: BoardStep, selectedPath?: number): Grip[] => [
  ...handlesOf(step, selectedPath),
  ...itemGrips(step),
  ...endGrips(step),
];

/** Where a stroke can begin: on anything but a cone, or where its last path ends. */
export function sourcesOf(step: BoardStep): Grip[] {
  const items = [...step.items, ...itemsAtEnd(step)].filter(({ kind }) => kind !== 'cone');
  return itemGrips({ items });
}

/** What keys move: the item itself, or the end of the path. */
export const gripOn = (step: BoardStep, { itemId, pathIndex }: Target): Grip | undefined =>
  gripsOf(step).find((grip) => grip.itemId === itemId && grip.pathIndex === pathIndex);

/** What a tap selects. Close to its middle, an item wins over the paths that leave it. */
export function targetAt(step: BoardStep, point: Point, reach: number): Target | undefined {
  const onPaths = trailsOf(step).flatMap(({ itemId, index, line }) =>
    spacedAlong(line, TAP_SPACING).map((place) => ({ ...place, itemId, pathIndex: index })),
  );
  const items = itemGrips(step);
  const found = nearest(items, point, 0.7 * reach) ?? nearest<Grip>([...items, ...onPaths], point, reach);
  return found && { itemId: found.itemId, pathIndex: found.pathIndex };
}

/** Where a grip lands when it is dragged to a point. */
export function landing(step: BoardStep, grip: Grip, point: Point, magnetic: boolean): Point {
  'worklet';
  const item = step.items.find(({ id }) => id === grip.itemId);
  const path = step.paths[grip.pathIndex ?? -1];
  const free = onCourt(point);
  if (!magnetic || !item) return free;
  if (!path) return snapped(free);
  if (!grip.isNew && grip.pointIndex === path.points.length - 1) return snappedEnd(free, step, item);
  return (item.kind === 'ball' && againstWall(free, 0)) || free;
}

/** The ids of what moves with a grip. A basket carries the balls that wait in it. */
export function carriedBy({ items }: BoardStep, { itemId, pathIndex }: Target): string[] {
  'worklet';
  const held = items.find(({ id }) => id === itemId);
  if (pathIndex !== undefined || held?.kind !== 'basket') return [itemId];
  const balls = items.filter((item) => item.kind === 'ball' && distance(item, held) === 0);
  return [itemId].concat(balls.map(({ id }) => id));
}

/** The step with a grip's item or point at the grip's place. */
export function withGrip(step: BoardStep, grip: Grip): BoardStep {
  'worklet';
  const place = onCourt(grip);
  if (grip.pathIndex === undefined) {
    const ids = carriedBy(step, grip);
    return { ...step, items: step.items.map((item) => (ids.includes(item.id) ? { ...item, ...place } : item)) };
  }
  const paths = step.paths.map((path, index) => {
    if (index !== grip.pathIndex) return path;
    const points = path.points.slice();
    points.splice(grip.pointIndex ?? 0, grip.isNew ? 0 : 1, place);
    return { ...path, points };
  });
  return { ...step, paths };
}
