import type { ItemKind } from '../types/library';

/** The court looks the same in both themes, as a real one does. */
export const courtColours = {
  turf: '#17519E',
  line: '#FFFFFF',
  glass: '#9ADCFF',
  mesh: '#8E959F',
  ink: '#0A0A0A',
};

export const itemColours: Record<ItemKind, string> = {
  home: '#FFFFFF',
  away: '#FF9F5A',
  coach: '#5EEAD4',
  ball: '#D4FF44',
  cone: '#F59E0B',
  basket: '#D4FF44',
};

/** In metres on a phone: larger than life, so that a finger can take hold of them. */
export const itemRadius: Record<ItemKind, number> = {
  home: 0.56,
  away: 0.56,
  coach: 0.56,
  ball: 0.24,
  cone: 0.36,
  basket: 0.5,
};
