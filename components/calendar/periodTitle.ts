import type { CalendarView, Period } from '../../domain/calendar';
import { addDays, monthStartOf } from '../../domain/time';
import type { Format } from '../../utils/format';

/** "Wed 10 Feb", "8–14 February", "27 Dec – 2 Jan" or "February". A phone names a week by its month. */
export function periodTitle(view: CalendarView, { first, days }: Period, format: Format, roomy: boolean): string {
  if (view === 'day') return format.day(first);
  const last = addDays(first, days - 1);
  if (monthStartOf(first) !== monthStartOf(last))
    return `${format.show(first, 'D MMM')} – ${format.show(last, 'D MMM')}`;
  if (view === 'week' && roomy) return `${format.show(first, 'D')}–${format.show(last, 'D MMMM')}`;
  return format.show(first, 'MMMM');
}
