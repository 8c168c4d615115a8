import 'moment/locale/es';
import 'moment/locale/pt';
import { dateOf, daysBetween, moment } from '../domain/time';
import { common } from '../i18n/common';
import { translator } from '../i18n/translate';
import type { Instant, Language, PlainDate, Span, WallTime, Weekday, Zone } from '../types/basics';

// Loading a locale also makes it the default.
moment.locale('en');

export interface Conventions {
  language: Language;
  zone: Zone;
  twelveHour?: boolean;
  firstWeekday?: Weekday;
}

/** An instant is shown in the zone; a plain date is the same everywhere. */
type When = Instant | PlainDate;

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const NEAR_DAYS = [common.yesterday, common.today, common.tomorrow];

/** Dates and times as a reader expects them. Screens get theirs from `useFormat`. */
export function createFormat({ language, zone, twelveHour = false, firstWeekday = 1 }: Conventions) {
  const clock = twelveHour ? 'h:mm A' : 'HH:mm';
  const of = language === 'en' ? ' ' : ' [de] ';
  const show = (when: When, pattern: string): string => {
    const local = typeof when === 'string' ? moment.utc(when) : moment.tz(when, zone);
    return capitalised(local.locale(language).format(pattern).replaceAll('.', ''));
  };
  const time = (instant: Instant): string => show(instant, clock);
  const day = (when: When): string => show(when, 'ddd D MMM');
  const nearDay = (instant: Instant, now: Instant): string => {
    const phrase = NEAR_DAYS[daysBetween(dateOf(now, zone), dateOf(instant, zone)) + 1];
    return phrase ? translator(language)(phrase) : day(instant);
  };

  return {
    language,
    zone,
    twelveHour,
    firstWeekday,
    /** The seven weekdays, in the order of the reader's week. */
    weekdays: Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1),
    /** Any moment pattern. */
    show,
    /** 18:00 */
    time,
    wallTime: (value: WallTime): string => show(`2001-01-01T${value}`, clock),
    /** 18:00–19:30 */
    timeRange: ({ start, end }: Span): string => `${time(start)}–${time(end)}`,
    /** Wed 10 Feb */
    day,
    /** Wed 10 Feb, 18:00 */
    dayTime: (instant: Instant): string => `${day(instant)}, ${time(instant)}`,
    /** Today, or Wed 10 Feb */
    nearDay,
    nearDayTime: (instant: Instant, now: Instant): string => `${nearDay(instant, now)}, ${time(instant)}`,
    /** 15 June 2011 */
    date: (when: When): string => show(when, `D${of}MMMM${of}YYYY`),
    /** February 2027 */
    month: (when: When): string => show(when, `MMMM${of}YYYY`),
    // 1 January 2001 was a Monday.
    weekday: (weekday: Weekday, pattern: 'dd' | 'ddd' | 'dddd' = 'ddd'): string => show(`2001-01-0${weekday}`, pattern),
    /** 1 h 30 min */
    duration: (minutes: number): string =>
      [minutes >= 60 && `${Math.floor(minutes / 60)} h`, (minutes % 60 > 0 || !minutes) && `${minutes % 60} min`]
        .filter(Boolean)
        .join(' '),
  };
}

export type Format = ReturnType<typeof createFormat>;
