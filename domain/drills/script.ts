import type { Phrase } from '../../types/basics';
import type { Board, BoardItem, BoardPath, BoardStep, StepType } from '../../types/library';
import { newItem, placed, type Placing } from '../board/items';
import { itemsAtEnd } from '../board/trails';

type Spot = [x: number, y: number];

interface Move {
  /** A player's letter, the ball in play, or a new ball from the basket. */
  who: string;
  spots: Spot[];
  lob?: true;
}

/** A drill as it is written down. Everybody in it is right-handed, and the pupils have the near half. */
export interface Drill {
  key: string;
  type: StepType;
  difficulty: number;
  name: Phrase;
  description: Phrase;
  /** Players take their letters in this order. */
  setUp: Placing[];
  /** The moves of one action happen together. */
  steps: { caption: Phrase; actions: Move[][] }[];
}

export const run = (who: string, ...spots: Spot[]): Move => ({ who, spots });
export const shot = (...spots: Spot[]): Move => run('ball', ...spots);
export const feed = (...spots: Spot[]): Move => run('basket', ...spots);
export const high = (move: Move): Move => ({ ...move, lob: true });

function staged(start: BoardItem[], actions: Move[][]): Pick<BoardStep, 'items' | 'paths'> {
  const basket = start.find(({ kind }) => kind === 'basket');
  const feedsFirst = actions[0]?.some(({ who }) => who === 'basket');
  const items = start.filter(({ kind }) => !(feedsFirst && kind === 'ball'));
  const paths = actions.flatMap((moves, index) =>
    moves.map(({ who, spots, ...flight }): BoardPath => {
      if (who === 'basket' && basket) items.push(newItem(items, 'ball', basket));
      const mover = items.find(({ id }) => id === who) ?? items.filter(({ kind }) => kind === 'ball').at(-1);
      return { itemId: mover?.id ?? who, points: spots.map(([x, y]) => ({ x, y })), order: index + 1, ...flight };
    }),
  );
  return { items, paths };
}

export function boardOf({ type, setUp, steps }: Drill, say: (phrase: Phrase) => string): Board {
  let start = placed(setUp);
  return {
    steps: steps.map(({ caption, actions }) => {
      const step = { type, caption: say(caption), ...staged(start, actions) };
      start = itemsAtEnd(step);
      return step;
    }),
    magnetic: true,
  };
}
