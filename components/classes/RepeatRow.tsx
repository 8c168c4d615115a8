import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { shiftedRepeat } from '../../domain/recurrence';
import { repeatDraftOf, seriesOfOne } from '../../domain/repeats';
import { currentTime } from '../../hooks/device';
import { useRepeatForm } from '../../hooks/useClassForms';
import { useFormat } from '../../hooks/useFormat';
import { useLiveRecord } from '../../hooks/useLive';
import { useT } from '../../hooks/useT';
import { editorWords as words, repeatNames } from '../../i18n/classEditor';
import type { Series, Session } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { FormSheet } from '../ui/Forms';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Txt } from '../ui/Txt';
import { SeriesFields } from './SeriesFields';

function RepeatSheet({ session, series, onClose }: { session: Session; series: Series; onClose(): void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [openedAt] = useState(currentTime);
  const form = useRepeatForm(session.id, repeatDraftOf(session, series, openedAt), onClose);
  return (
    <FormSheet title={t(words.repeat)} form={form} onClose={onClose}>
      <Txt tone="muted">
        {t(session.seriesId ? words.repeatFrom : words.repeatSingle, { day: format.date(form.values.date) })}
      </Txt>
      <SeriesFields form={form} zone={series.zone} start={session.start} />
    </FormSheet>
  );
}

/** Says how a class repeats, and opens the sheet that changes it. */
export function RepeatRow({ session }: { session: Session }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { zone } = useMe();
  // The sheet keeps what it opened with: saving a single class gives it a series, which takes a moment to load.
  const [opened, setOpened] = useState<Series>();
  const { data: stored } = useLiveRecord('series', session.seriesId);
  const series = session.seriesId ? stored : seriesOfOne(session, zone);

  function summaryOf(repeating: Series): string {
    const { weekdays, endsBefore } = shiftedRepeat(repeating, repeating.shiftDays);
    const days = format.weekdays.filter((day) => weekdays.includes(day)).map((day) => format.weekday(day));
    return dotted(days.join(', '), endsBefore ? `${t(words.endsBefore)} ${format.date(endsBefore)}` : t(words.noEnd));
  }

  return (
    <>
      <RowPanel>
        <Row
          icon="repeat"
          title={t(words.repeat)}
          subtitle={stored ? summaryOf(stored) : t(repeatNames[session.seriesId ? 'weekly' : 'none'])}
          onPress={series ? () => setOpened(series) : undefined}
        />
      </RowPanel>
      {opened && <RepeatSheet session={session} series={series ?? opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
