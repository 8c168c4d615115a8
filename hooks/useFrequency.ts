import { object } from 'yup';
import { useMe } from '../context/account';
import { USUAL_FREQUENCY_DAYS } from '../domain/due';
import { write } from '../services/store';
import { EVALUATION_LIMITS } from '../types/evaluations';
import { field } from '../types/fields';
import type { Player } from '../types/roster';
import { useForm, type Form } from './useForm';
import { mapLive, useLiveRecord, type Live } from './useLive';

const schema = object({ days: field.whole(1, EVALUATION_LIMITS.frequencyDays).nullable() });

/** How many days the coach leaves between evaluations. */
export const useUsualFrequency = (): Live<number> =>
  mapLive(
    useLiveRecord('evaluationSettings', useMe().id, { persist: true }),
    (settings) => settings?.frequencyDays ?? USUAL_FREQUENCY_DAYS,
  );

/** Edits the coach's frequency or, given a player, that player's own; there null means the coach's. */
export function useFrequencyForm(
  usualDays: number,
  player: Player | undefined,
  onSaved: () => void,
): Form<{ days: number | null }> {
  const { id } = useMe();
  return useForm({
    initialValues: { days: player ? player.evalFrequencyDays : usualDays },
    schema,
    onSubmit: ({ days }) =>
      write((batch) =>
        player
          ? batch.update('players', player.id, { evalFrequencyDays: days })
          : batch.set('evaluationSettings', { id, frequencyDays: days ?? usualDays }),
      ),
    onSaved,
  });
}
