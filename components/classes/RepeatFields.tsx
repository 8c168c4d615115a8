import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { weekdayOf } from '../../domain/time';
import type { Form } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { editorWords as words, repeatNames } from '../../i18n/classEditor';
import type { Span } from '../../types/basics';
import { REPEATS, type ClassDraft } from '../../types/classDraft';
import { PickOne } from '../ui/Choices';
import { SeriesFields } from './SeriesFields';

/** Whether a new class repeats, and how. `span` is its first date, once that is filled in. */
export function RepeatFields({ form, span }: { form: Form<ClassDraft>; span?: Span }): ReactNode {
  const t = useT();
  const { zone } = useMe();
  const { repeats, date, weekdays } = form.values;

  return (
    <>
      <PickOne
        label={t(words.repeat)}
        options={REPEATS.map((value) => ({ value, label: t(repeatNames[value]) }))}
        value={repeats}
        onChange={(chosen) => {
          const beginsChoosing = chosen === 'weekdays' && weekdays.length === 0 && span;
          form.change({ repeats: chosen, weekdays: beginsChoosing ? [weekdayOf(date)] : weekdays });
        }}
      />
      {repeats !== 'none' && <SeriesFields form={form} zone={zone} start={span?.start} />}
    </>
  );
}
