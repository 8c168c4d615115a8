import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { inWholeWeeks, isInPeriod } from '../../domain/calendar';
import { chunked, grouped } from '../../domain/lists';
import { dateOf, datesFrom } from '../../domain/time';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import { space } from '../../theme/tokens';
import type { PlainDate } from '../../types/basics';
import { dotted } from '../../utils/labels';
import { Txt } from '../ui/Txt';
import { classCount, type CalendarEntry } from './entries';
import { useSwipe } from './useSwipe';

export interface MonthProps {
  page: CalendarPage;
  entries: CalendarEntry[];
}

export interface MonthDay {
  date: PlainDate;
  entries: CalendarEntry[];
  spokenLabel: string;
}

interface MonthWeeksProps extends MonthProps {
  /** The weeks share all the height that there is. */
  filling?: boolean;
  cellStyle?: StyleProp<ViewStyle>;
  renderDay(day: MonthDay): ReactNode;
}

/** A month's days in rows of seven, under the weekdays' names. */
export function MonthWeeks({ page, entries, filling, cellStyle, renderDay }: MonthWeeksProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const swipe = useSwipe(page.turn);
  const { first, days } = inWholeWeeks(page.period, format.firstWeekday);
  const byDate = grouped(entries, ({ start }) => dateOf(start, format.zone));

  function dayOf(date: PlainDate): MonthDay {
    const own = byDate.get(date) ?? [];
    const classes = t(calendarWords.classes, { count: classCount(own) });
    return { date, entries: own, spokenLabel: dotted(format.day(date), classes) };
  }

  return (
    <View {...swipe} style={filling && styles.wall}>
      <View aria-hidden style={[styles.week, styles.names]}>
        {format.weekdays.map((weekday) => (
          <Txt key={weekday} kind="caption" centred grow maxFontSizeMultiplier={1.2}>
            {format.weekday(weekday)}
          </Txt>
        ))}
      </View>
      {chunked(datesFrom(first, days), 7).map((week, row) => (
        <View key={row} style={[styles.week, filling && styles.filling]}>
          {week.map((date, column) => (
            <View key={column} style={[styles.filling, cellStyle]}>
              {isInPeriod(date, page.period) && renderDay(dayOf(date))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, marginBottom: space.l },
  filling: { flex: 1, minWidth: 0 },
  week: { flexDirection: 'row' },
  names: { paddingBottom: space.xs },
});
