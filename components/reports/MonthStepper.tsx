import type { ReactNode } from 'react';
import { addMonths } from '../../domain/time';
import type { Binding } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { reportWords } from '../../i18n/reports';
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
      <IconButton
        icon="chevron-back"
        label={t(reportWords.previousMonth)}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t(reportWords.nextMonth)}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </Line>
  );
}
