import type { ReactNode } from 'react';
import { CalendarFrame } from '../../components/calendar/CalendarFrame';
import { CalendarViews } from '../../components/calendar/CalendarViews';
import { usePlayerEntries } from '../../components/calendar/usePlayerEntries';
import { useCalendarPage } from '../../hooks/useCalendarPage';

export function PlayerCalendarScreen(): ReactNode {
  const page = useCalendarPage('month');
  const entries = usePlayerEntries(page);
  return (
    <CalendarFrame page={page} entries={entries.data}>
      <CalendarViews page={page} entries={entries} />
    </CalendarFrame>
  );
}
