import { useState, type ReactNode } from 'react';
import { useEvaluationForm } from '../../hooks/useEvaluationForm';
import { useIsDue } from '../../hooks/useIsDue';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common, tabNames } from '../../i18n/common';
import { evaluationWords as words } from '../../i18n/evaluations';
import { space } from '../../theme/tokens';
import type { Player } from '../../types/roster';
import { Chip } from '../ui/Chip';
import { FormScreen } from '../ui/Forms';
import { Line } from '../ui/Stack';
import { EvaluationFields, type Evaluating } from './EvaluationFields';

interface ClassEvaluationStepProps extends Evaluating {
  subtitle: string;
  players: Player[];
  evaluatedIds: string[];
  /** Called with nothing after the last player. */
  onStep(playerId?: string): void;
}

/** A first name, unless someone else in the class has it too. */
function shortName(player: Player, players: Player[]): string {
  const firstName = ({ name }: Player): string => name.split(' ')[0] ?? name;
  const isShared = players.some((other) => other.id !== player.id && firstName(other) === firstName(player));
  return isShared ? player.name : firstName(player);
}

/** One player of a class. Going to another saves this one first. */
export function ClassEvaluationStep({
  subtitle,
  players,
  evaluatedIds,
  onStep,
  ...evaluating
}: ClassEvaluationStepProps): ReactNode {
  const t = useT();
  const palette = usePalette();
  const isDue = useIsDue();
  const { evaluation, history, player } = evaluating;
  const [headingFor, setHeadingFor] = useState<string>();
  const form = useEvaluationForm(evaluation, history, () => onStep(headingFor));
  const next = players[players.findIndex(({ id }) => id === player.id) + 1];
  const [withEdits, untouched] = next ? [words.saveAndNext, words.next] : [common.save, common.done];

  function stepTo(playerId?: string): void {
    if (!form.dirty) return onStep(playerId);
    setHeadingFor(playerId);
    form.submit();
  }

  return (
    <FormScreen
      title={t(words.evaluate)}
      subtitle={subtitle}
      form={{ ...form, submit: () => stepTo(next?.id) }}
      submitLabel={t(form.dirty ? withEdits : untouched)}
    >
      {players.length > 1 && (
        <Line wrap gap="none" role="radiogroup" aria-label={t(tabNames.Players)} style={{ columnGap: space.s }}>
          {players.map((one) => (
            <Chip
              key={one.id}
              single
              label={shortName(one, players)}
              selected={one.id === player.id}
              icon={evaluatedIds.includes(one.id) ? 'checkmark' : undefined}
              dot={isDue(one) ? palette.warning : undefined}
              onPress={() => stepTo(one.id)}
            />
          ))}
        </Line>
      )}
      <EvaluationFields {...evaluating} form={form} />
    </FormScreen>
  );
}
