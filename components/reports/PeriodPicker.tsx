import type { ReactNode } from 'react';
import { isExportable, wholeMonth, wholeYear, type DateRange } from '../../domain/reports';
import { addMonths } from '../../domain/time';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { exportWords as words } from '../../i18n/reports';
import type { PlainDate } from '../../types/basics';
import { REPORT_LIMITS } from '../../types/reports';
import { Chip, ChipStrip } from '../ui/Chip';
import { Note } from '../ui/Note';
import { Line } from '../ui/Stack';
import { WhenBox } from '../ui/WhenBox';

export function PeriodPicker({ thisMonth, value, onChange }: Binding<DateRange> & { thisMonth: PlainDate }): ReactNode {
  const t = useT();
  const usual = [
    { name: words.thisMonth, range: wholeMonth(thisMonth) },
    { name: words.lastMonth, range: wholeMonth(addMonths(thisMonth, -1)) },
    { name: words.thisYear, range: wholeYear(thisMonth) },
    { name: words.lastYear, range: wholeYear(addMonths(thisMonth, -12)) },
  ];
  return (
    <>
      <ChipStrip>
        {usual.map(({ name, range }) => (
          <Chip
            key={t(name)}
            single
            label={t(name)}
            selected={range.from === value.from && range.to === value.to}
            onPress={() => onChange(range)}
          />
        ))}
      </ChipStrip>
      <Line top>
        <WhenBox
          grow
          mode="date"
          label={t(words.firstDay)}
          value={value.from}
          onChange={(from) => onChange({ ...value, from })}
        />
        <WhenBox
          grow
          mode="date"
          label={t(words.lastDay)}
          value={value.to}
          onChange={(to) => onChange({ ...value, to })}
        />
      </Line>
      {!isExportable(value) && <Note tone="danger" text={t(words.badPeriod, { days: REPORT_LIMITS.exportDays })} />}
    </>
  );
}
