import { useMe } from '../context/account';
import type { CalendarFeed } from '../types/reports';
import { useLiveRecord, type Live } from './useLive';

/** Null while it is off. */
export const useCalendarFeed = (): Live<CalendarFeed | null> => useLiveRecord('calendarFeeds', useMe().id);
