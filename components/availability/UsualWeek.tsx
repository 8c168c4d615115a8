import { useState, type ReactNode } from 'react';
import { hoursFrom } from '../../domain/weekGrid';
import { useMyWeek } from '../../hooks/useAvailability';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { availabilityWords as words } from '../../i18n/availability';
import type { WeeklyHours } from '../../types/availability';
import { dotted } from '../../utils/labels';
import { Segments } from '../ui/Choices';
import { Section } from '../ui/Panel';
import { Line } from '../ui/Stack';
import { PaintGrid } from './PaintGrid';

/** A phone shows half a day at a time, so that cells stay thumb-sized and painting never fights scrolling. */
const HOURS = { morning: hoursFrom(6, 15), evening: hoursFrom(15, 24) };
const HALVES = ['morning', 'evening'] as const;

export function UsualWeek({ weekly }: { weekly: WeeklyHours | null }): ReactNode {
  const t = useT();
  const format = useFormat();
  const wide = useWide();
  const week = useMyWeek(weekly);
  const [shown, setShown] = useState<keyof typeof HOURS>('evening');
  const options = HALVES.map((half) => {
    const count = week.value.filter((cell) => HOURS[half].includes(cell % 24)).length;
    return { value: half, label: dotted(t(words[half]), count > 0 && format.duration(count * 60)) };
  });

  return (
    <Section title={t(words.usuallyFree)} hint={t(words.gridHint)}>
      {!wide && <Segments label={t(words.partOfDay)} options={options} value={shown} onChange={setShown} />}
      <Line top gap="xl">
        {(wide ? HALVES : [shown]).map((half) => (
          <PaintGrid key={half} hours={HOURS[half]} {...week} />
        ))}
      </Line>
    </Section>
  );
}
