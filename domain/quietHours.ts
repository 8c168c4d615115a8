import type { Instant, WallTime, Zone } from '../types/basics';
import { addDays, dateOf, instantAt, timeOf } from './time';

export interface QuietHours {
  quietFrom: WallTime;
  quietTo: WallTime;
}

export const USUAL_QUIET_HOURS: QuietHours = { quietFrom: '22:00', quietTo: '08:00' };

/** When something sent at `now` may arrive: at once, or as the quiet hours end. Equal times mean none. */
export function releaseTime(now: Instant, { quietFrom, quietTo }: QuietHours, zone: Zone): Instant {
  const time = timeOf(now, zone);
  const isQuiet = quietFrom <= quietTo ? time >= quietFrom && time < quietTo : time >= quietFrom || time < quietTo;
  if (!isQuiet) return now;
  return Math.max(now, instantAt(addDays(dateOf(now, zone), time < quietTo ? 0 : 1), quietTo, zone));
}
