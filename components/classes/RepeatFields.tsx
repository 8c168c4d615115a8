import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { previewDraft } from '../../domain/classDraft';
import { addDays, timeOf, weekdayOf } from '../../domain/time';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { editorWords as words, repeatNames } from '../../i18n/classEditor';
import { classRefusals } from '../../i18n/classRefusals';
import type { Span } from '../../types/basics';
import { REPEATS, type ClassDraft } from '../../types/classDraft';
import { PickMany, PickOne } from '../ui/Choices';
import { Note } from '../ui/Note';
import { Column } from '../ui/Stack';
import { WhenBox } from '../ui/WhenBox';

/** How a new class repeats, and what that comes to. `span` is its first date, once that is filled in. */
export function RepeatFields({ form, span }: { form: Form<ClassDraft>; span?: Span }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { zone } = useMe();
  const { repeats, date, time, weekdays, endsBefore } = form.values;
  const preview = previewDraft(form.values);
  const timeAtHome = span ? timeOf(span.start, zone) : time;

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
      {repeats === 'weekdays' && (
        <PickMany
          label={t(words.days)}
          options={format.weekdays.map((value) => ({ value, label: format.weekday(value) }))}
          {...form.bind('weekdays')}
        />
      )}
      {repeats !== 'none' && (
        <Column gap="s">
          <WhenBox
            mode="date"
            label={t(words.endsBefore)}
            hint={endsBefore ? undefined : t(words.noEndHint)}
            min={date}
            {...form.bind('endsBefore')}
          />
          {preview && (
            <Note
              tone={preview.lastDate ? 'muted' : 'warning'}
              icon="repeat"
              text={
                preview.lastDate
                  ? t(words.preview, { count: preview.count, last: format.day(preview.lastDate) })
                  : t(classRefusals.noDates)
              }
              action={{ label: t(words.noEnd), run: () => form.change({ endsBefore: '' }) }}
            />
          )}
          {preview?.endIsClassDay && (
            <Note
              text={t(words.endIsClassDay, { day: format.day(endsBefore) })}
              action={{ label: t(words.includeIt), run: () => form.change({ endsBefore: addDays(endsBefore, 1) }) }}
            />
          )}
          {timeAtHome !== time && <Note text={t(words.otherZone, { time: format.wallTime(timeAtHome), zone })} />}
        </Column>
      )}
    </>
  );
}
