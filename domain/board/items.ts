import type { BoardItem, BoardStep, ItemKind, Point, StepType } from '../../types/library';
import { COURT, nearest, onCourt } from './court';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const isPlayer = ({ kind }: { kind: ItemKind }): boolean => kind === 'home' || kind === 'away';

/** What tells an item from others of its kind: a player's letter, or a number. */
export const tagOf = ({ id, kind }: Pick<BoardItem, 'id' | 'kind'>): string => id.replace(kind, '');

function idAt(kind: ItemKind, index: number): string {
  if (!isPlayer({ kind })) return `${kind}${index + 1}`;
  const round = Math.floor(index / LETTERS.length);
  return `${LETTERS[index % LETTERS.length]}${round > 0 ? round + 1 : ''}`;
}

/** An item with the first letter or number that the others leave free. */
export function newItem(others: BoardItem[], kind: ItemKind, point: Point): BoardItem {
  const taken = new Set(others.map(({ id }) => id));
  let index = 0;
  while (taken.has(idAt(kind, index))) index++;
  return { id: idAt(kind, index), kind, ...onCourt(point) };
}

export type Placing = [kind: ItemKind, x: number, y: number];

export const placed = (placings: Placing[], others: BoardItem[] = []): BoardItem[] =>
  placings.reduce((items, [kind, x, y]) => [...items, newItem(items, kind, { x, y })], others);

const FEEDER: Placing[] = [
  ['coach', 4, 5],
  ['basket', 5.5, 5],
];

const OPENINGS: Record<StepType, Placing[]> = {
  game: [
    ['home', 2.5, 13],
    ['home', 7.5, 13],
    ['away', 2.5, 2],
    ['away', 7.5, 2],
    ['ball', 2.5, 2.75],
  ],
  basket: [...FEEDER, ['home', 7.5, 13], ['home', 5, 16], ['home', 5, 17.5], ['home', 5, 19]],
};

export const openingStep = (type: StepType): BoardStep => ({
  type,
  caption: '',
  items: placed(OPENINGS[type]),
  paths: [],
});

export function isUntouched({ type, items, paths }: BoardStep): boolean {
  const placings = items.map(({ kind, x, y }) => [kind, x, y]);
  return paths.length === 0 && placings.join() === OPENINGS[type].join();
}

/** An untouched step is laid out afresh. A drawn one keeps its drawing, and gains a coach and a basket if it needs them. */
export function withType(step: BoardStep, type: StepType): BoardStep {
  if (isUntouched(step)) return { ...openingStep(type), caption: step.caption };
  const lacking = FEEDER.filter(([kind]) => type === 'basket' && !step.items.some((item) => item.kind === kind));
  return { ...step, type, items: placed(lacking, step.items) };
}

const ELBOW_ROOM = 1.2;
const NEAR_HALF_FIRST = [15, 16.5, 18, 13.5, 12, 5, 3.5, 2, 6.5, 8];
const CENTRE_FIRST = [5, 3.5, 6.5, 2, 8];

/** Adds an item where there is room: rivals, the coach and the basket in the far half, the rest in the near one. */
export function withNewItem(step: BoardStep, kind: ItemKind): BoardStep {
  const isFar = kind === 'away' || kind === 'coach' || kind === 'basket';
  const spots = NEAR_HALF_FIRST.flatMap((y) => CENTRE_FIRST.map((x) => ({ x, y: isFar ? COURT.length - y : y })));
  const spot = spots.find((point) => !nearest(step.items, point, ELBOW_ROOM)) ?? (spots[0] as Point);
  return { ...step, items: [...step.items, newItem(step.items, kind, spot)] };
}
