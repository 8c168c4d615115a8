import type { ReactNode } from 'react';
import isEqual from 'react-fast-compare';
import { closableSpan, MIDNIGHT, type RangeDraft } from '../../domain/closures';
import { addDays, weekStartOf } from '../../domain/time';
import type { ClosureDraft } from '../../hooks/useClosures';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { classRefusals } from '../../i18n/classRefusals';
import { closureWords as words } from '../../i18n/closures';
import { common } from '../../i18n/common';
import { exportWords } from '../../i18n/reports';
import type { PlainDate } from '../../types/basics';
import { CLASS_LIMITS } from '../../types/classes';
import { Chip, ChipStrip } from '../ui/Chip';
import { SwitchRow } from '../ui/ChoiceRows';
import { Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { WhenBox } from '../ui/WhenBox';

const wholeDays = (firstDay: PlainDate, count: number): Partial<RangeDraft> => ({
  firstDay,
  lastDay: addDays(firstDay, count - 1),
  wholeDays: true,
});

export function RangeFields({ form }: { form: Form<ClosureDraft> }): ReactNode {
  const t = useT();
  const { zone, firstWeekday } = useFormat();
  const { values, initial } = form;
  const span = closableSpan(values, zone);
  const today = initial.firstDay;
  const usual = [
    {
      label: t(words.restOfToday),
      range: { ...wholeDays(today, 1), wholeDays: false, from: initial.from, until: MIDNIGHT },
    },
    { label: t(common.tomorrow), range: wholeDays(addDays(today, 1), 1) },
    { label: t(words.nextWeek), range: wholeDays(addDays(weekStartOf(today, firstWeekday), 7), 7) },
  ];

  function moveFirstDay(firstDay: PlainDate): void {
    // The time at which the form was opened means nothing on another day.
    const hasOwnTimes = values.from !== initial.from || values.until !== initial.until;
    const lastDay = firstDay > values.lastDay ? firstDay : values.lastDay;
    form.change({ firstDay, lastDay, wholeDays: values.wholeDays || !hasOwnTimes });
  }

  return (
    <Column>
      <ChipStrip>
        {usual.map(({ label, range }) => (
          <Chip
            key={label}
            single
            label={label}
            selected={isEqual(closableSpan({ ...values, ...range }, zone), span)}
            onPress={() => form.change(range)}
          />
        ))}
      </ChipStrip>
      <Line top>
        <WhenBox grow mode="date" label={t(exportWords.firstDay)} value={values.firstDay} onChange={moveFirstDay} />
        <WhenBox
          grow
          mode="date"
          label={t(exportWords.lastDay)}
          min={values.firstDay}
          value={values.lastDay}
          onChange={(lastDay) => form.change({ lastDay })}
        />
      </Line>
      {!values.wholeDays && (
        <Line top>
          <WhenBox grow mode="time" label={t(words.from)} {...form.bind('from')} />
          <WhenBox grow mode="time" label={t(words.until)} {...form.bind('until')} />
        </Line>
      )}
      {!span && <Note tone="danger" text={t(classRefusals.badRange, { days: CLASS_LIMITS.rangeDays })} />}
      <RowPanel>
        <SwitchRow title={t(words.wholeDays)} {...form.bind('wholeDays')} />
      </RowPanel>
    </Column>
  );
}
