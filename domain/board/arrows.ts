import type { BoardItem, BoardStep, Point } from '../../types/library';
import { heading, nearest, onCourt, shifted } from './court';
import { along, firstMetres, lastOf, lengthOf, spacedAlong } from './curves';
import { carriedBy, withGrip, type Grip } from './grips';
import { isPerson, trailsOf } from './trails';

/** SVG path data, in metres. */
export interface Arrows {
  shafts: string;
  heads: string;
}

const HEAD_LENGTH = 0.5;
const HEAD_WIDTH = 0.44;

function outline(points: Point[]): string {
  'worklet';
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

/** Lines that end in arrowheads. */
export function arrowsAlong(lines: Point[][], shrink: number): Arrows {
  'worklet';
  const arrows = { shafts: '', heads: '' };
  for (const line of lines) {
    const shaft = firstMetres(line, lengthOf(line) - HEAD_LENGTH * shrink);
    const neck = lastOf(shaft);
    const { x, y } = heading(neck, lastOf(line));
    const barb = (HEAD_WIDTH * shrink) / 2;
    arrows.shafts += outline(shaft);
    arrows.heads += `${outline([lastOf(line), shifted(neck, { x: y, y: -x }, barb), shifted(neck, { x: -y, y: x }, barb)])}Z`;
  }
  return arrows;
}

/** The lines of the paths that a drag changes, as they are with the grip where it is now. */
export function linesMovedBy(step: BoardStep, grip: Grip): Point[][] {
  'worklet';
  const ids = carriedBy(step, grip);
  const { items, paths } = withGrip(step, grip);
  return trailsOf({ items, paths: paths.filter(({ itemId }) => ids.includes(itemId)) }).map(({ line }) => line);
}

const BODY_RADIUS = 0.55;

/** A line that ends under someone stops short of them, so that its arrowhead shows. */
export function shortOfPeople(line: Point[], items: BoardItem[]): Point[] {
  const isCovered = nearest(items.filter(isPerson), lastOf(line), BODY_RADIUS / 2);
  return isCovered ? firstMetres(line, lengthOf(line) - BODY_RADIUS) : line;
}

const SHORTEST_TO_CARRY_NUMBER = 5.2;
const NUMBER_GAP = 0.55;
const SHARES_FOR_NUMBER = [0.36, 0.64, 0.24, 0.76];

/** On a long line or beside a short one, best first. */
function placesForNumber(line: Point[]): Point[] {
  const { x, y } = heading(along(line, 0), lastOf(line));
  const beside = [1, -1, 1.7, -1.7].map((side) =>
    onCourt(shifted(along(line, 0.65), { x: y, y: -x }, side * NUMBER_GAP)),
  );
  const shares = lengthOf(line) >= SHORTEST_TO_CARRY_NUMBER ? SHARES_FOR_NUMBER : [];
  return [...shares.map((share) => along(line, share)), ...beside];
}

/** Where each line's number goes: clear of the items and the other numbers, and of the other lines if it can be. */
export function numberPlaces(lines: Point[][], items: Point[]): Point[] {
  const taken = [...items];
  const dotted = lines.map((line) => spacedAlong(line, NUMBER_GAP));
  return lines.map((line, index) => {
    const places = placesForNumber(line);
    const free = places.filter((point) => !nearest(taken, point, 1.6 * NUMBER_GAP));
    const offLines = free.find((point) =>
      dotted.every((dots, at) => at === index || !nearest(dots, point, NUMBER_GAP)),
    );
    const place = offLines ?? free[0] ?? lastOf(places);
    taken.push(place);
    return place;
  });
}
