import { object } from 'yup';
import { field, NOTE_MAX } from './fields';

export const BOARD_LIMITS = {
  steps: 30,
  /** In one step. */
  items: 40,
  /** In one step. */
  paths: 20,
  /** In one path. */
  points: 12,
  caption: 100,
  /** Of the stored text. The fullest board stays under it, and the rules refuse more. */
  characters: 250_000,
};

export const LIBRARY_LIMITS = { exercises: 500, levels: 30 };

export const DIFFICULTIES = [1, 2, 3, 4, 5];

/** Metres from the left wall and from the far back wall, to the centimetre. */
export interface Point {
  x: number;
  y: number;
}

/** `home` and `away` are the players of the two teams. */
export const ITEM_KINDS = ['home', 'away', 'coach', 'ball', 'cone', 'basket'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export interface BoardItem extends Point {
  /** A player's letter, or a kind and a number such as `cone2`. An item keeps it from step to step. */
  id: string;
  kind: ItemKind;
}

export interface BoardPath {
  itemId: string;
  /** Without the start, which is where the item stands or where its previous path ends. */
  points: Point[];
  /** Equal numbers move together. Those of one item rise in the order of the list. */
  order: number;
  /** A high, slow ball. */
  lob?: boolean;
}

export const STEP_TYPES = ['game', 'basket'] as const;
export type StepType = (typeof STEP_TYPES)[number];

export interface BoardStep {
  type: StepType;
  caption: string;
  items: BoardItem[];
  paths: BoardPath[];
}

export interface Board {
  /** Never empty. */
  steps: BoardStep[];
  magnetic: boolean;
}

export interface Exercise {
  id: string;
  coachId: string;
  name: string;
  description: string;
  difficulty: number;
  levelIds: string[];
  /** A `Board` as JSON. Rules can bound a text, and it travels at a fraction of the size of nested maps. */
  board: string;
}

export interface LibraryRecords {
  exercises: Exercise;
}

export const exerciseSchema = object({
  name: field.name(),
  description: field.text(NOTE_MAX),
  difficulty: field.whole(1, DIFFICULTIES.length),
  levelIds: field.list(field.id(), LIBRARY_LIMITS.levels),
});

export const libraryCalls = {};
