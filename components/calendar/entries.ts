import { placeLabel } from '../../domain/sessions';
import type { CalendarPage } from '../../hooks/useCalendarPage';
import { common } from '../../i18n/common';
import type { Translate } from '../../i18n/translate';
import type { Span } from '../../types/basics';
import type { Session } from '../../types/classes';
import type { Format } from '../../utils/format';
import { dotted } from '../../utils/labels';
import type { BlockContent, GridBlock } from './gridModel';

/** A class or a request, as every view of the calendar takes it. */
export interface CalendarEntry extends Span, Omit<BlockContent, 'spokenLabel'>, Pick<GridBlock, 'onMove'> {
  /** All that is known of it, for where there is room. */
  summary?: string;
}

/** What a coach and a player see alike of a class. */
export const classEntry = (
  session: Session,
  { sessionId, openClass }: Pick<CalendarPage, 'sessionId' | 'openClass'>,
  t: Translate,
): CalendarEntry => ({
  id: session.id,
  start: session.start,
  end: session.end,
  title: session.title,
  selected: session.id === sessionId,
  onPress: () => openClass(session.id),
  ...(session.status === 'canceled' && { look: 'struck', flag: { label: t(common.canceled), tone: 'danger' } }),
});

/** The court, or else the club. */
export const shortPlace = ({ place }: Session): string => place?.courtName ?? placeLabel(place);

export const spokenEntry = (entry: CalendarEntry, format: Format): string =>
  dotted(entry.title, `${format.day(entry.start)}, ${format.timeRange(entry)}`, entry.flag?.label, entry.summary);

/** Requests and canceled classes have a look of their own, and do not count. */
export const classCount = (entries: CalendarEntry[]): number => entries.filter(({ look }) => !look).length;
