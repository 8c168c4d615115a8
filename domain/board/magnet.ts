import type { BoardItem, BoardStep, Point } from '../../types/library';
import { COURT, nearest, onCourt, wallGap } from './court';
import { lastOf } from './curves';
import { isPerson } from './trails';

export const GRID = 0.5;
/** From how many metres each thing attracts. */
const PULL = { position: 0.45, line: 0.1, player: 1.1, wall: 0.6 };
const RACKET_REACH = 0.75;

/** Where a pair stands to defend and to attack, at both ends. */
const USUAL_POSITIONS = [2, 7, 13, 18].flatMap((y) => [2.5, 7.5].map((x) => ({ x, y })));

/** Snaps to a usual position, a line or the half-metre grid. The net and the centre line are on the grid. */
export function snapped(point: Point): Point {
  'worklet';
  const x = Math.round(point.x / GRID) * GRID;
  const y = Math.round(point.y / GRID) * GRID;
  const line = [COURT.farServiceLine, COURT.nearServiceLine].find((lineY) => Math.abs(lineY - y) < PULL.line);
  return onCourt(nearest(USUAL_POSITIONS, point, PULL.position) ?? { x, y: line ?? y });
}

/** The place `gap` metres from the wall or corner that a point is near, if it is near one. */
export function againstWall(point: Point, gap: number): Point | undefined {
  'worklet';
  if (wallGap(point) > PULL.wall) return undefined;
  const pulled = (value: number, far: number): number => {
    if (value <= PULL.wall) return gap;
    return far - value <= PULL.wall ? far - gap : value;
  };
  return onCourt({ x: pulled(point.x, COURT.width), y: pulled(point.y, COURT.length) });
}

/** Where a player meets the ball: just in front, so that neither hides the other. */
export function racketOf({ x, y }: Point): Point {
  'worklet';
  return onCourt({ x, y: y + (y > COURT.net ? -RACKET_REACH : RACKET_REACH) });
}

/** Snaps the end of a path to another player, wherever they stop in the step, or else to a wall or the grid. */
export function snappedEnd(point: Point, step: BoardStep, mover: BoardItem): Point {
  'worklet';
  const isBall = mover.kind === 'ball';
  const others = step.items.filter((item) => isPerson(item) && item.id !== mover.id);
  const stops = step.paths
    .filter(({ itemId }) => others.some(({ id }) => id === itemId))
    .map(({ points }) => lastOf(points));
  const player = nearest(stops.concat(others), point, PULL.player);
  if (player) return isBall ? racketOf(player) : onCourt(player);
  return againstWall(point, isBall ? 0 : GRID) ?? snapped(point);
}
