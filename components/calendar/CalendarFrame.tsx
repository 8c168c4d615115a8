import type { ReactNode } from 'react';
import { isInPeriod } from '../../domain/calendar';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { calendarWords, inThisPeriod } from '../../i18n/calendar';
import { dotted } from '../../utils/labels';
import { ClassDetail } from '../classes/ClassDetail';
import { TabScreen } from '../shell/TabScreen';
import { SplitView } from '../ui/SplitView';
import { classCount, type CalendarEntry } from './entries';
import { periodTitle } from './periodTitle';

interface CalendarFrameProps {
  page: CalendarPage;
  /** Undefined while they load. */
  entries?: CalendarEntry[];
  actions?: ReactNode;
  children: ReactNode;
}

/** A calendar tab's header, and on a computer the open class beside it. */
export function CalendarFrame({ page, entries, actions, children }: CalendarFrameProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { view, period, today, sessionId } = page;
  const classes = entries && t(calendarWords.classes, { count: classCount(entries) });
  const year = page.date.slice(0, 4);
  const subtitle =
    classes && isInPeriod(today, period)
      ? t(inThisPeriod[view], { classes })
      : dotted(!today.startsWith(year) && year, classes);
  return (
    <SplitView
      narrow="detail"
      detail={sessionId ? <ClassDetail key={sessionId} sessionId={sessionId} /> : null}
      onClose={() => page.show({ sessionId: undefined })}
    >
      <TabScreen
        title={periodTitle(view, period, format, page.roomy)}
        subtitle={subtitle || year}
        actions={actions}
        width="full"
        fixed
      >
        {children}
      </TabScreen>
    </SplitView>
  );
}
