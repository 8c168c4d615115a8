import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { size } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Line } from './Stack';
import { Txt } from './Txt';

interface StepperRowProps extends Binding<number> {
  title: string;
  subtitle?: string;
  min: number;
  max: number;
  step?: number;
  /** The value with its unit, such as "14 days". */
  shown?: string;
}

export function StepperRow({
  title,
  subtitle,
  error,
  value,
  onChange,
  min,
  max,
  step = 1,
  shown,
}: StepperRowProps): ReactNode {
  const t = useT();
  const controls = (
    <Line gap="xs">
      <IconButton
        icon="remove"
        label={t(common.decrease, { label: title })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Txt kind="strong" centred aria-live="polite" style={{ minWidth: size.target }}>
        {shown ?? value}
      </Txt>
      <IconButton
        icon="add"
        label={t(common.increase, { label: title })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Line>
  );
  return <Row title={title} subtitle={error ?? subtitle} tone={error ? 'danger' : undefined} controls={controls} />;
}
