import { MIDNIGHT } from '../domain/closures';
import { timeOf } from '../domain/time';
import type { Span } from '../types/basics';
import type { Format } from './format';

/** "Wed 10 Feb", "Mon 8 Feb – Sun 14 Feb" or "Wed 10 Feb, 16:00–20:00". A day with no time is included whole. */
export function rangeLabel(span: Span, format: Format): string {
  const [firstDay, lastDay] = [format.day(span.start), format.day(span.end - 1)];
  const [startsWhole, endsWhole] = [span.start, span.end].map((time) => timeOf(time, format.zone) === MIDNIGHT);
  if (firstDay === lastDay) return startsWhole && endsWhole ? firstDay : `${firstDay}, ${format.timeRange(span)}`;
  return `${startsWhole ? firstDay : format.dayTime(span.start)} – ${endsWhole ? lastDay : format.dayTime(span.end)}`;
}
