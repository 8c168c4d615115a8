import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { DAY_MINUTES, type GridPlace, type Lane } from '../../domain/hourGrid';
import type { Palette, Tone } from '../../theme/tokens';

export const HOUR_HEIGHT = 56;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** One line of text. */
const LEAST_HEIGHT = 22;

export interface GridColumn {
  key: string;
  heading: ReactNode;
  /** The minute at which the now line crosses it. */
  now?: number;
}

/** How something on a calendar looks, and what it does. */
export interface BlockContent {
  id: string;
  title: string;
  detail?: string;
  /** Takes the place of `detail` in a narrow column. */
  shortDetail?: string;
  /** A state in a word, such as "Canceled". */
  flag?: { label: string; tone: Tone };
  /** A six-digit hex colour. It is grey without one. */
  colour?: string;
  look?: 'dashed' | 'struck';
  selected?: boolean;
  /** All that it shows and when it is, for screen readers. */
  spokenLabel: string;
  onPress?(): unknown;
}

export interface GridBlock extends BlockContent, GridPlace {
  /** Lets it be dragged and stretched. */
  onMove?(place: GridPlace): unknown;
}

export const ruleColour = ({ isDark, card, border }: Palette): string => (isDark ? card : border);

export const heightOf = ({ from, to }: GridPlace): number =>
  Math.max(LEAST_HEIGHT, (Math.min(to, DAY_MINUTES) - from) * MINUTE_HEIGHT);

export function frameOf({ lane = 0, lanes = 1, ...place }: GridPlace & Partial<Lane>, columnCount: number): ViewStyle {
  return {
    position: 'absolute',
    top: place.from * MINUTE_HEIGHT,
    height: heightOf(place),
    left: `${(100 * (place.column + lane / lanes)) / columnCount}%`,
    width: `${100 / lanes / columnCount}%`,
    padding: 1,
  };
}
