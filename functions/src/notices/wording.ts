import { translator } from '../../../i18n/translate';
import type { NoticeLine, NoticeValue } from '../../../types/notices';
import type { Format } from '../../../utils/format';

function wordValue(value: NoticeValue, format: Format): string | number {
  if (typeof value !== 'object') return value;
  if ('dayTime' in value) return format.dayTime(value.dayTime);
  if ('day' in value) return format.day(value.day);
  if ('span' in value) return `${format.day(value.span.start)}, ${format.timeRange(value.span)}`;
  if ('lines' in value) return value.lines.map((line) => wordLine(line, format)).join('\n');
  return translator(format.language)(value.phrase);
}

export function wordLine({ phrase, values }: NoticeLine, format: Format): string {
  const worded = Object.entries(values).map(([name, value]) => [name, wordValue(value, format)]);
  return translator(format.language)(phrase, Object.fromEntries(worded)).trim();
}
