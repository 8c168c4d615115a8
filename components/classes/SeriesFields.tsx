import type { ReactNode } from 'react';
import { previewDraft } from '../../domain/classDraft';
import { addDays, timeOf } from '../../domain/time';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { editorWords as words } from '../../i18n/classEditor';
import { classRefusals } from '../../i18n/classRefusals';
import type { Instant, Zone } from '../../types/basics';
import type { RepeatDraft } from '../../types/classDraft';
import { PickMany } from '../ui/Choices';
import { Note } from '../ui/Note';
import { Column } from '../ui/Stack';
import { WhenBox } from '../ui/WhenBox';

interface SeriesFieldsProps {
  form: Form<RepeatDraft>;
  /** The zone that the series is kept in. */
  zone: Zone;
  /** One of its classes, once that is filled in. */
  start?: Instant;
}

/** The days and the end of a class that repeats, and what they come to. */
export function SeriesFields({ form, zone, start }: SeriesFieldsProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { repeats, date, endsBefore } = form.values;
  const preview = previewDraft(form.values);
  const isAway = start !== undefined && timeOf(start, zone) !== timeOf(start, format.zone);

  return (
    <>
      {repeats === 'weekdays' && (
        <PickMany
          label={t(words.days)}
          options={format.weekdays.map((value) => ({ value, label: format.weekday(value) }))}
          {...form.bind('weekdays')}
        />
      )}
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
        {isAway && <Note text={t(words.otherZone, { time: format.wallTime(timeOf(start, zone)), zone })} />}
      </Column>
    </>
  );
}
