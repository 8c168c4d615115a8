import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefusedMarks } from '../../components/attendance/RefusedMarks';
import { RequestsButton } from '../../components/availability/RequestsButton';
import { CalendarFrame } from '../../components/calendar/CalendarFrame';
import { CalendarViews } from '../../components/calendar/CalendarViews';
import { FirstClassPrompt } from '../../components/calendar/FirstClassPrompt';
import { NowOrNextCard } from '../../components/calendar/NowOrNextCard';
import { useCoachEntries } from '../../components/calendar/useCoachEntries';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { proposedStart } from '../../domain/calendar';
import { useCalendarPage } from '../../hooks/useCalendarPage';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { useHasNoClasses, useNowOrNextClass } from '../../hooks/useUpcomingClasses';
import { calendarWords } from '../../i18n/calendar';
import type { Instant } from '../../types/basics';

export function CoachCalendarScreen(): ReactNode {
  const t = useT();
  const { zone } = useFormat();
  const navigation = useNavigation();
  const page = useCalendarPage('week');
  const entries = useCoachEntries(page);
  const next = useNowOrNextClass(page.now);
  const isBlank = useHasNoClasses(page.now) && !entries.data?.length;

  const createAt = (start: Instant): void => navigation.navigate('NewClass', { start: String(start) });
  const create = {
    icon: 'add',
    label: t(calendarWords.newClass),
    onPress: () => createAt(proposedStart(page.date, page.now, zone)),
  } as const;
  const actions = (
    <>
      {page.roomy && !isBlank && <Button kind="lime" small {...create} />}
      <RequestsButton />
    </>
  );

  return (
    <CalendarFrame page={page} entries={entries.data} actions={actions}>
      <RefusedMarks />
      {isBlank ? (
        <FirstClassPrompt>
          <Button kind="lime" {...create} />
        </FirstClassPrompt>
      ) : (
        <>
          <CalendarViews
            page={page}
            entries={entries}
            banner={next && <NowOrNextCard session={next} now={page.now} onOpen={page.openClass} />}
            onPressEmpty={createAt}
          />
          {!page.roomy && <IconButton kind="floating" {...create} />}
        </>
      )}
    </CalendarFrame>
  );
}
