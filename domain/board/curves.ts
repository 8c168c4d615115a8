import simplify from 'simplify-js';
import { BOARD_LIMITS, type Point } from '../../types/library';
import { between, distance, heading, onCourt, shifted, wallGap } from './court';

const SAMPLES_A_BEND = 10;
/** A hand wobbles by about this much, in metres of court. */
const WOBBLE = 0.25;
/** The cosine of the widest turn that a ball makes in the air, about 50°. */
const WIDEST_SWERVE = 0.64;
const TOUCHING_WALL = 0.3;

/** Whether a ball that goes through three points rebounds at the middle one. */
export function rebounds(before: Point, at: Point, after: Point): boolean {
  'worklet';
  const into = heading(before, at);
  const out = heading(at, after);
  return wallGap(at) <= TOUCHING_WALL || into.x * out.x + into.y * out.y < WIDEST_SWERVE;
}

function bend(from: Point, leaving: Point, arriving: Point, to: Point): Point[] {
  'worklet';
  const pull = distance(from, to) / 3;
  const first = shifted(from, leaving, pull);
  const second = shifted(to, arriving, -pull);
  const samples: Point[] = [];
  for (let sample = 1; sample < SAMPLES_A_BEND; sample++) {
    const share = sample / SAMPLES_A_BEND;
    const middle = between(first, second, share);
    const early = between(between(from, first, share), middle, share);
    const late = between(middle, between(second, to, share), share);
    samples.push(onCourt(between(early, late, share)));
  }
  return samples;
}

/** A smooth line through every point, as short straight pieces. A ball's rebounds stay sharp. */
export function curveThrough(points: Point[], isBall: boolean): Point[] {
  'worklet';
  const tangents = points.map((point, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    return before && after && !(isBall && rebounds(before, point, after)) ? heading(before, after) : undefined;
  });
  return points.flatMap((to, index) => {
    const from = points[index - 1];
    const leaving = tangents[index - 1];
    const arriving = tangents[index];
    if (!from || !(leaving || arriving)) return [to];
    const straight = heading(from, to);
    return bend(from, leaving ?? straight, arriving ?? straight, to).concat(to);
  });
}

export function lengthOf(line: Point[]): number {
  'worklet';
  return line.reduce((length, point, index) => length + distance(line[index - 1] ?? point, point), 0);
}

export function lastOf(line: Point[]): Point {
  'worklet';
  return line[line.length - 1] as Point;
}

/** The first so many metres of a line. */
export function firstMetres(line: Point[], metres: number): Point[] {
  'worklet';
  let left = Math.max(0, metres);
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1] as Point;
    const to = line[index] as Point;
    const piece = distance(from, to);
    if (left < piece) return line.slice(0, index).concat(between(from, to, left / piece));
    left -= piece;
  }
  return line;
}

/** The point that is a share of the way along a line. */
export function along(line: Point[], share: number): Point {
  'worklet';
  return lastOf(share >= 1 ? line : firstMetres(line, lengthOf(line) * share));
}

/** Points at most `spacing` metres apart, from just after a line's start to its end. */
export function spacedAlong(line: Point[], spacing: number): Point[] {
  const count = Math.ceil(lengthOf(line) / spacing);
  return Array.from({ length: count }, (_, index) => along(line, (index + 1) / count));
}

/** The few points that keep a hand-drawn stroke's shape and corners, without its start. */
export function keyPoints(stroke: Point[], tolerance = WOBBLE): Point[] {
  const points = simplify(stroke, tolerance, true).slice(1);
  return points.length <= BOARD_LIMITS.points ? points.map(onCourt) : keyPoints(stroke, tolerance * 1.3);
}
