import { useState, type ReactNode } from 'react';
import { useFrequencyForm, useUsualFrequency } from '../../hooks/useFrequency';
import { useIsDue } from '../../hooks/useIsDue';
import { useT } from '../../hooks/useT';
import { frequencyWords as words } from '../../i18n/evaluations';
import { EVALUATION_LIMITS } from '../../types/evaluations';
import type { Player } from '../../types/roster';
import { PickOne } from '../ui/Choices';
import { FormSheet } from '../ui/Forms';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { StepperRow } from '../ui/Stepper';
import { Txt } from '../ui/Txt';

const COMMON_DAYS = [7, 14, 30, 60, 90];

/** Shows and sets the coach's evaluation frequency, or one player's own. */
export function FrequencyRow({ player }: { player?: Player }): ReactNode {
  const t = useT();
  const isDue = useIsDue();
  const usualDays = useUsualFrequency().data;
  const [open, setOpen] = useState(false);
  const count = player?.evalFrequencyDays ?? usualDays;
  return (
    <>
      <Row
        icon="repeat-outline"
        title={t(words.title)}
        subtitle={player && isDue(player) ? t(words.due) : undefined}
        value={count ? t(words.days, { count }) : undefined}
        disabled={!usualDays}
        onPress={() => setOpen(true)}
      />
      {open && usualDays ? (
        <FrequencySheet usualDays={usualDays} player={player} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
}

interface FrequencySheetProps {
  usualDays: number;
  player?: Player;
  onClose(): void;
}

function FrequencySheet({ usualDays, player, onClose }: FrequencySheetProps): ReactNode {
  const t = useT();
  const form = useFrequencyForm(usualDays, player, onClose);
  const days = form.bind('days');
  const options = COMMON_DAYS.map((count) => ({ value: count, label: t(words.days, { count }) }));
  return (
    <FormSheet title={t(words.title)} form={form} onClose={onClose}>
      <Txt tone="muted">{t(words.hint)}</Txt>
      <PickOne
        {...days}
        label={t(words.every)}
        options={player ? [...options, { value: null, label: t(words.usual) }] : options}
      />
      <RowPanel>
        <StepperRow
          {...days}
          title={t(words.exactDays)}
          value={days.value ?? usualDays}
          min={1}
          max={EVALUATION_LIMITS.frequencyDays}
        />
      </RowPanel>
    </FormSheet>
  );
}
