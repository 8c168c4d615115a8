import type { ReactNode } from 'react';
import { addMonths } from '../../domain/time';
import type { Binding } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { nextPeriod, previousPeriod } from '../../i18n/calendar';
import type { PlainDate } from '../../types/basics';
import { IconButton } from '../ui/IconButton';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

export function MonthStepper({ value, onChange }: Binding<PlainDate>): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Line>
      <Txt kind="title" aria-live="polite" grow>
        {format.month(value)}
      </Txt>
      <IconButton icon="chevron-back" label={t(previousPeriod.month)} onPress={() => onChange(addMonths(value, -1))} />
      <IconButton icon="chevron-forward" label={t(nextPeriod.month)} onPress={() => onChange(addMonths(value, 1))} />
    </Line>
  );
}
