import { useState } from 'react';
import { useMe } from '../context/account';
import { randomId } from '../services/ids';
import { write } from '../services/store';
import { levelColourAt, levelSchema, type Level } from '../types/roster';
import { useAction, type Action } from './useAction';
import { useForm, type Form } from './useForm';

/** Edits a level, or adds one above the others. */
export function useLevelForm(
  level: Level | undefined,
  levels: Level[],
  onSaved: () => void,
): Form<Pick<Level, 'name' | 'colour'>> {
  const coachId = useMe().id;
  // Fixed for the life of the form, so that a Retry cannot add a second level.
  const [fresh] = useState(() => ({ id: randomId(), coachId, rank: (levels.at(-1)?.rank ?? -1) + 1 }));
  return useForm({
    initialValues: { name: level?.name ?? '', colour: level?.colour ?? levelColourAt(fresh.rank) },
    schema: levelSchema,
    onSubmit: (values) =>
      write((batch) =>
        level ? batch.update('levels', level.id, values) : batch.set('levels', { ...fresh, ...values }),
      ),
    onSaved,
  });
}

export const useReorderLevels = (): Action<[Level[]]> =>
  useAction((levels: Level[]) =>
    write((batch) => levels.forEach(({ id }, rank) => batch.update('levels', id, { rank }))),
  );
