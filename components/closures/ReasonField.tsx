import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { closureWords as words } from '../../i18n/closures';
import { common } from '../../i18n/common';
import { Chip, ChipStrip } from '../ui/Chip';
import { Column } from '../ui/Stack';
import { TextBox } from '../ui/TextBox';

const USUAL_REASONS = [
  { icon: 'rainy-outline', reason: words.rain },
  { icon: 'airplane-outline', reason: words.holiday },
  { icon: 'trophy-outline', reason: words.tournament },
] as const;

export function ReasonField(field: Binding<string>): ReactNode {
  const t = useT();
  return (
    <Column gap="xs">
      <TextBox label={t(common.reason)} placeholder={t(words.reasonHint)} {...field} />
      <ChipStrip>
        {USUAL_REASONS.map(({ icon, reason }) => (
          <Chip key={icon} icon={icon} label={t(reason)} onPress={() => field.onChange(t(reason))} />
        ))}
      </ChipStrip>
    </Column>
  );
}
