import { timeOf } from '../../domain/time';
import type { Span } from '../../types/basics';
import type { Format } from '../../utils/format';

/** "Fri 12 Feb", "Fri 12 Feb – Sun 14 Feb" or "Fri 12 Feb, 16:00–21:00". */
export function blockLabel(format: Format, { start, end }: Span): string {
  const [firstDay, lastDay] = [format.day(start), format.day(end - 1)];
  const isWholeDays = [start, end].every((instant) => timeOf(instant, format.zone) === '00:00');
  if (firstDay === lastDay) return isWholeDays ? firstDay : `${firstDay}, ${format.timeRange({ start, end })}`;
  return isWholeDays ? `${firstDay} – ${lastDay}` : `${format.dayTime(start)} – ${format.dayTime(end)}`;
}
