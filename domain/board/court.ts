import type { Point } from '../../types/library';

// Functions marked 'worklet' in this folder also run on a phone's UI thread, inside gestures and animations.
// A worklet may call only other worklets, and only those declared above it: they are not hoisted.

/** In metres. The two service lines are 6.95 m from the net. */
export const COURT = {
  width: 10,
  length: 20,
  net: 10,
  farServiceLine: 3.05,
  nearServiceLine: 16.95,
  centreLineOverrun: 0.2,
  sideGlass: 4,
};

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The point that is a share of the way from `a` to `b`. */
export function between(a: Point, b: Point, share: number): Point {
  'worklet';
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

/** The direction from `a` to `b`, one metre long. */
export function heading(a: Point, b: Point): Point {
  'worklet';
  const length = distance(a, b) || 1;
  return { x: (b.x - a.x) / length, y: (b.y - a.y) / length };
}

export function shifted(point: Point, direction: Point, metres: number): Point {
  'worklet';
  return { x: point.x + direction.x * metres, y: point.y + direction.y * metres };
}

export function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** The nearest point that can be stored: inside the walls, to the centimetre. */
export function onCourt({ x, y }: Point): Point {
  'worklet';
  return {
    x: Math.round(within(x, 0, COURT.width) * 100) / 100,
    y: Math.round(within(y, 0, COURT.length) * 100) / 100,
  };
}

export function wallGap({ x, y }: Point): number {
  'worklet';
  return Math.min(x, COURT.width - x, y, COURT.length - y);
}

/** The closest of some places within reach. Of two equally close, the first. */
export function nearest<T extends Point>(places: T[], point: Point, reach: number): T | undefined {
  'worklet';
  let best: T | undefined;
  for (const place of places) {
    if (distance(place, point) < (best ? distance(best, point) : reach)) best = place;
  }
  return best;
}
