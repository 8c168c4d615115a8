import type { Point } from '../../types/library';
import { COURT } from './court';

/** How the court lies on a screen. */
export interface Projection {
  /** Pixels a metre. */
  scale: number;
  /** How much items and arrows shrink against the court: not at all on a phone, and by a quarter on a large board. */
  shrink: number;
  /** On its side, with the near half on the left. */
  turned: boolean;
  width: number;
  height: number;
}

/** Metres around the walls, for the net posts and for a ball against the glass. */
const MARGIN = 0.35;

/** The largest court that fits a box. */
export function projectionInto(box: { width: number; height: number }, turned: boolean): Projection {
  const across = (turned ? COURT.length : COURT.width) + 2 * MARGIN;
  const down = (turned ? COURT.width : COURT.length) + 2 * MARGIN;
  const scale = Math.min(box.width / across, box.height / down);
  return { scale, shrink: Math.min(1, 0.5 + 14 / scale), turned, width: across * scale, height: down * scale };
}

export function toScreen({ scale, turned }: Projection, { x, y }: Point): Point {
  'worklet';
  return { x: ((turned ? COURT.length - y : x) + MARGIN) * scale, y: ((turned ? x : y) + MARGIN) * scale };
}

export function toCourt({ scale, turned }: Projection, pixel: Point): Point {
  'worklet';
  const across = pixel.x / scale - MARGIN;
  const down = pixel.y / scale - MARGIN;
  return turned ? { x: down, y: COURT.length - across } : { x: across, y: down };
}

/** `toScreen` as an SVG transform, so that shapes can be given in metres. */
export function transformOf(projection: Projection): string {
  const origin = toScreen(projection, { x: 0, y: 0 });
  return `translate(${origin.x} ${origin.y}) scale(${projection.scale}) rotate(${projection.turned ? 90 : 0})`;
}

export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const ON_SCREEN: Record<Direction, Point> = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

/** A direction on the screen, as one on the court. */
export function courtDirection(direction: Direction, turned: boolean): Point {
  const { x, y } = ON_SCREEN[direction];
  return turned ? { x: y, y: -x } : { x, y };
}
