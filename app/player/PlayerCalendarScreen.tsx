import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CalendarFrame } from '../../components/calendar/CalendarFrame';
import { CalendarViews } from '../../components/calendar/CalendarViews';
import { usePlayerEntries } from '../../components/calendar/usePlayerEntries';
import { IconButton } from '../../components/ui/IconButton';
import { useCalendarPage } from '../../hooks/useCalendarPage';
import { useT } from '../../hooks/useT';
import { requestWords } from '../../i18n/requests';

export function PlayerCalendarScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const page = useCalendarPage('month');
  const entries = usePlayerEntries(page);
  const request = (
    <IconButton icon="add" label={t(requestWords.requestClass)} onPress={() => navigation.navigate('RequestClass')} />
  );
  return (
    <CalendarFrame page={page} entries={entries.data} actions={request}>
      <CalendarViews page={page} entries={entries} />
    </CalendarFrame>
  );
}
