import type { Span, WallTime, Weekday, Zone } from './basics';

/** Part of one weekday. `to` may be `24:00`. */
export interface WeeklyRange {
  weekday: Weekday;
  from: WallTime;
  to: WallTime;
}

/** A coach's working hours, or when a player is usually free. Its id is that account's. */
export interface WeeklyHours {
  id: string;
  zone: Zone;
  /** Such as `1 09:00-13:00`. Rules cannot loop over a list of maps, but they can match a list of texts. */
  ranges: string[];
}

/** A time in which a player cannot come, whatever their usual week says. */
export interface UnavailableBlock extends Span {
  id: string;
  userId: string;
}

export interface AvailabilityRecords {
  workingHours: WeeklyHours;
  availability: WeeklyHours;
  unavailable: UnavailableBlock;
}

export const availabilityCalls = {};
