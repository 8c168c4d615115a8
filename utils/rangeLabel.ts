import { isWholeDays } from '../domain/closures';
import { unique } from '../domain/lists';
import type { Span } from '../types/basics';
import type { Format } from './format';

/** "Wed 10 Feb", "Mon 8 Feb – Sun 14 Feb" or "Wed 10 Feb, 16:00–20:00". */
export function rangeLabel(span: Span, format: Format): string {
  const days = unique([span.start, span.end - 1].map(format.day));
  if (isWholeDays(span, format.zone)) return days.join(' – ');
  return days.length === 1
    ? `${days[0]}, ${format.timeRange(span)}`
    : [span.start, span.end].map(format.dayTime).join(' – ');
}
