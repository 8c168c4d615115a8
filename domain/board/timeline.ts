import type { Board, BoardItem, BoardStep, Point } from '../../types/library';
import { byId } from '../lists';
import { distance, within } from './court';
import { along, lengthOf } from './curves';
import { withGrip, type Grip } from './grips';
import { stepOf } from './steps';
import { ordersOf, placeAfter, trailsOf, type Trail } from './trails';

// Times are milliseconds from the start of the board, at normal speed.

/** Metres a second: slower than life, so that the eye can follow. */
const PACE = { shot: 11, lob: 7, run: 4 };
const SHORTEST_ACTION = 500;
/** A step with no path still shows for long enough to read. */
const STILL_STEP = 1200;
/** After a step's last action. Players who start the next step elsewhere walk there meanwhile. */
const BREATH = 500;
const LIFT = 0.2;

/** One path in time. */
interface Leg {
  from: number;
  to: number;
  line: Point[];
  lob?: boolean;
}

/** All that an item does in a step. */
export interface Track {
  item: BoardItem;
  legs: Leg[];
}

export interface StepTimes {
  start: number;
  /** When its last action ends. */
  settled: number;
  end: number;
}

export interface Pose extends Point {
  /** 0 on the way along the ground, and 1 at the top of a lob. */
  height: number;
}

function timeFor({ kind, lob, line }: Trail): number {
  const pace = kind === 'ball' ? PACE[lob ? 'lob' : 'shot'] : PACE.run;
  return Math.max(SHORTEST_ACTION, Math.round((1000 * lengthOf(line)) / pace));
}

/** Paths of one order start and end together, at the pace of the slowest. */
function legsOf(step: BoardStep, start: number): (Leg & { itemId: string })[] {
  const trails = trailsOf(step);
  let to = start;
  return ordersOf(step.paths).flatMap((order) => {
    const together = trails.filter((trail) => trail.order === order);
    const from = to;
    to += Math.max(...together.map(timeFor));
    return together.map(({ itemId, line, lob }) => ({ itemId, from, to, line, lob }));
  });
}

export function timesOf({ steps }: Board): StepTimes[] {
  let end = 0;
  return steps.map((step) => {
    const start = end;
    const settled = legsOf(step, start).at(-1)?.to ?? start + STILL_STEP;
    end = settled + BREATH;
    return { start, settled, end };
  });
}

export function stepIndexAt(times: StepTimes[], time: number): number {
  'worklet';
  const index = times.findIndex(({ end }) => time < end);
  return index < 0 ? times.length - 1 : index;
}

export function tracksOf(board: Board, index: number, { start, settled, end }: StepTimes): Track[] {
  const step = stepOf(board, index);
  const legs = legsOf(step, start);
  const nextPlaces = byId(board.steps[index + 1]?.items ?? []);
  return step.items.map((item) => {
    const own: Leg[] = legs.filter(({ itemId }) => itemId === item.id);
    const [last, next] = [placeAfter(item, step.paths), nextPlaces.get(item.id)];
    // A ball that slid to its next place would look like a shot.
    const walks = next && item.kind !== 'ball' && distance(last, next) > 0;
    return { item, legs: walks ? [...own, { from: settled, to: end, line: [last, next] }] : own };
  });
}

/** A ball keeps its speed, and people speed up and slow down. */
function poseAt({ item, legs }: Track, time: number): Pose {
  'worklet';
  const leg = legs.filter(({ from }) => from < time).pop();
  if (!leg) return { x: item.x, y: item.y, height: 0 };
  const share = within((time - leg.from) / (leg.to - leg.from), 0, 1);
  const { x, y } = along(leg.line, item.kind === 'ball' ? share : share * share * (3 - 2 * share));
  return { x, y, height: leg.lob ? 4 * share * (1 - share) : 0 };
}

/** Where everything in a step is at a time, by id. */
export function posesAt(tracks: Track[], time: number): Record<string, Pose> {
  'worklet';
  return Object.fromEntries(tracks.map((track) => [track.item.id, poseAt(track, time)]));
}

/** Where everything is during a drag. A dragged item rises a little off the court. */
export function posesWhileDragging(step: BoardStep, grip: Grip): Record<string, Pose> {
  'worklet';
  const liftedId = grip.pathIndex === undefined ? grip.itemId : null;
  return Object.fromEntries(
    withGrip(step, grip).items.map(({ id, x, y }) => [id, { x, y, height: id === liftedId ? LIFT : 0 }]),
  );
}
