import { getCalendars } from 'expo-localization';
import type { Weekday, Zone } from '../types/basics';

export interface DeviceConventions {
  zone: Zone;
  twelveHour: boolean;
  firstWeekday: Weekday;
}

export function deviceConventions(): DeviceConventions {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  // expo-localization counts from Sunday as 1.
  return { zone: timeZone ?? 'UTC', twelveHour: uses24hourClock === false, firstWeekday: (firstWeekday ?? 2) - 1 || 7 };
}
