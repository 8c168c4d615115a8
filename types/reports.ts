import { object, type InferType } from 'yup';
import type { EncodedFile, Instant } from './basics';
import type { Currency } from './billing';
import type { ATTENDANCE } from './classes';
import { callable, noInput } from './contract';
import { field } from './fields';

export const REPORT_LIMITS = {
  exportDays: 366,
  /** A player has stopped coming once the coach has taught this many weeks without them. */
  lapsedWeeks: 3,
  /** How far back someone's last class may be for them to be listed as having stopped. */
  lapsedLookBackDays: 70,
  feedWeeksBack: 4,
  feedFetchesAnHour: 30,
};

export interface Lapse {
  playerId: string;
  lastCame: Instant;
}

export interface Ratio {
  part: number;
  whole: number;
}

export interface MonthFigures {
  minutes: number;
  /** The same minutes, for each day of the month. */
  minutesByDay: number[];
  /** Those of the classes that have ended. */
  minutesTaught: number;
  classes: number;
  canceled: number;
  /** Taken, out of those offered. */
  seats: Ratio;
  /** Those who came, out of those who were marked. */
  attendance: Ratio;
  marks: Record<(typeof ATTENDANCE)[number], number>;
}

export interface MonthGlance extends MonthFigures {
  /** Null while packs and payments are switched off. */
  money: { amount: number; currency: Currency; payments: number } | null;
  lapsed: (Lapse & { name: string })[];
}

/** Its id is its user's. The token is kept as it is, so that they can copy the address again. */
export interface CalendarFeed {
  id: string;
  token: string;
  url: string;
}

export interface ReportsRecords {
  calendarFeeds: CalendarFeed;
}

/** Both dates are included. */
const exportPeriodSchema = object({ from: field.date(), to: field.date(), zone: field.zone() });
export type ExportPeriod = InferType<typeof exportPeriodSchema>;

export const reportsCalls = {
  /** `month` is any of its days. */
  monthGlance: callable('coach', object({ month: field.date(), zone: field.zone() })).returns<MonthGlance>(),
  exportAttendance: callable('coach', exportPeriodSchema).returns<EncodedFile>(),
  exportPayments: callable('coach', exportPeriodSchema).returns<EncodedFile>(),
  exportClubHours: callable('coach', exportPeriodSchema.shape({ clubId: field.id() })).returns<EncodedFile>(),
  /** Any earlier address stops working. */
  issueCalendarFeed: callable('active', noInput).returns(),
  revokeCalendarFeed: callable('active', noInput).returns(),
};
