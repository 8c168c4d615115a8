import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { CALENDAR_VIEWS, periodOf, turnedDate, type CalendarView, type Period } from '../domain/calendar';
import { dateOf } from '../domain/time';
import type { Instant, PlainDate } from '../types/basics';
import { calendarDate } from '../types/classDraft';
import { useFormat } from './useFormat';
import { useNow } from './useNow';
import { useParams } from './useParams';
import { useWide } from './useWide';

const ROOMY_BESIDE_CLASS = 1200;

export interface CalendarPage {
  view: CalendarView;
  /** The chosen day, which every view keeps in sight. */
  date: PlainDate;
  period: Period;
  now: Instant;
  today: PlainDate;
  /** The class that stands out, and that a computer shows beside the calendar. */
  sessionId?: string;
  /** Whether there is room for a computer's layout, which a small window lacks while a class is open. */
  roomy: boolean;
  show(changes: { view?: CalendarView; date?: PlainDate; sessionId?: string }): void;
  turn(direction: 1 | -1): void;
  openClass(sessionId: string): void;
}

/** Where the calendar is open. Its address holds that, so it survives a reload. */
export function useCalendarPage(usualView: CalendarView): CalendarPage {
  const navigation = useNavigation();
  const tab = useNavigation<NavigationProp<ReactNavigation.TabParamList, 'Calendar'>>();
  const params = useParams<'Calendar'>();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const { zone, firstWeekday } = useFormat();
  const now = useNow();
  const today = dateOf(now, zone);
  const view = CALENDAR_VIEWS.find((name) => name === params.view) ?? usualView;
  const date = calendarDate.isValidSync(params.date) ? params.date : today;
  return {
    view,
    date,
    period: periodOf(view, date, firstWeekday),
    now,
    today,
    sessionId: params.sessionId,
    roomy: wide && (!params.sessionId || width >= ROOMY_BESIDE_CLASS),
    show: (changes) => tab.setParams(changes),
    turn: (direction) => tab.setParams({ date: turnedDate(view, date, direction, today) }),
    openClass: (sessionId) => {
      if (wide) return tab.setParams({ sessionId });
      if (params.sessionId) tab.setParams({ sessionId: undefined });
      navigation.navigate('ClassDetail', { sessionId });
    },
  };
}
