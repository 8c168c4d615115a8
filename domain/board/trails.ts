import type { BoardItem, BoardPath, BoardStep, ItemKind, Point } from '../../types/library';
import { unique } from '../lists';
import { curveThrough, lastOf } from './curves';

/** A path as it lies on the court. */
export interface Trail extends BoardPath {
  /** Its place among the step's paths. */
  index: number;
  kind: ItemKind;
  start: Point;
  /** Smoothed, from the start to the end. */
  line: Point[];
}

export function isPerson({ kind }: { kind: ItemKind }): boolean {
  'worklet';
  return kind === 'home' || kind === 'away' || kind === 'coach';
}

/** Where an item is once it has followed those of some paths that are its own. */
export function placeAfter(item: BoardItem, paths: BoardPath[]): Point {
  'worklet';
  const last = paths.filter(({ itemId }) => itemId === item.id).pop();
  return last ? lastOf(last.points) : { x: item.x, y: item.y };
}

export function trailsOf({ items, paths }: Pick<BoardStep, 'items' | 'paths'>): Trail[] {
  'worklet';
  return paths.flatMap((path, index) => {
    const item = items.find(({ id }) => id === path.itemId);
    if (!item) return [];
    const start = placeAfter(item, paths.slice(0, index));
    const line = curveThrough([start].concat(path.points), item.kind === 'ball');
    return [{ ...path, index, kind: item.kind, start, line }];
  });
}

export const itemsAtEnd = ({ items, paths }: BoardStep): BoardItem[] =>
  items.map((item) => ({ ...item, ...placeAfter(item, paths) }));

/** The action orders in use, lowest first. */
export const ordersOf = (paths: BoardPath[]): number[] => unique(paths.map(({ order }) => order)).sort((a, b) => a - b);
