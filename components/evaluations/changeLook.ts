import type { Tone } from '../../theme/tokens';

/** A change in stars with its sign, and its colour. No change has no text. */
export function changeLook(change: number): { text: string; tone: Tone } {
  if (change === 0) return { text: '', tone: 'muted' };
  return change > 0 ? { text: `+${change}`, tone: 'success' } : { text: `−${-change}`, tone: 'warning' };
}
