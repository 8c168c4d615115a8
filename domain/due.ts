import type { Instant, PlainDate, Zone } from '../types/basics';
import type { Player } from '../types/roster';
import { addDays, instantAt } from './time';

export const USUAL_FREQUENCY_DAYS = 30;

/** A test for who is due today. It counts calendar days, and works out each frequency's cut-off only once. */
export function dueTest(today: PlainDate, zone: Zone, usualDays: number): (player: Player) => boolean {
  const cutOffs: Record<number, Instant> = {};
  const cutOff = (days: number): Instant => (cutOffs[days] ??= instantAt(addDays(today, 1 - days), '00:00', zone));
  return ({ archived, lastEvaluatedAt, evalFrequencyDays }) =>
    !archived && (lastEvaluatedAt === null || lastEvaluatedAt < cutOff(evalFrequencyDays ?? usualDays));
}
