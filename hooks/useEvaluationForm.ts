import { lazy, mixed, object, type AnyObjectSchema } from 'yup';
import { filledOnly, isBlank, isSaved } from '../domain/evaluations';
import { dateOf, instantAt, timeOf } from '../domain/time';
import { evaluationWords } from '../i18n/evaluations';
import { currentTime } from '../services/adapters';
import { write } from '../services/store';
import type { PlainDate } from '../types/basics';
import { EVALUATION_LIMITS, type Evaluation, type Ratings } from '../types/evaluations';
import { field, NOTE_MAX } from '../types/fields';
import { useForm, type Form } from './useForm';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

export type EvaluationForm = Form<Ratings & { day: PlainDate }>;

const schemaFor = (isAllowedDay: (day: PlainDate) => boolean): AnyObjectSchema =>
  object({
    stars: mixed().test('filled', evaluationWords.blank, (_, { parent }) => !isBlank(parent as Ratings)),
    notes: lazy((notes: Ratings['notes']) =>
      object(Object.fromEntries(Object.keys(notes).map((id) => [id, field.text(EVALUATION_LIMITS.skillNote)]))),
    ),
    summary: field.text(NOTE_MAX),
    day: field.date().test('past', evaluationWords.notYet, isAllowedDay),
  });

/** Edits an evaluation, saved or new, and keeps its player's "last evaluated" in step with their `history`. */
export function useEvaluationForm(evaluation: Evaluation, history: Evaluation[], onSaved: () => void): EvaluationForm {
  const { zone } = useFormat();
  const { id, playerId, stars, notes, summary } = evaluation;
  const ownDay = dateOf(evaluation.date, zone);
  const today = dateOf(useNow(), zone);

  function save({ day, ...ratings }: EvaluationForm['values']): Promise<void> {
    const date = day === ownDay ? evaluation.date : instantAt(day, timeOf(evaluation.date, zone), zone);
    const changes = { ...ratings, notes: filledOnly(ratings.notes), date, updatedAt: currentTime() };
    const otherDates = history.filter((other) => other.id !== id).map((other) => other.date);
    return write((batch) => {
      if (isSaved(evaluation)) batch.update('evaluations', id, changes);
      else batch.set('evaluations', { ...evaluation, ...changes });
      batch.update('players', playerId, { lastEvaluatedAt: Math.max(date, ...otherDates) });
    });
  }

  return useForm({
    initialValues: { stars, notes, summary, day: ownDay },
    schema: schemaFor((day) => day === ownDay || day <= today),
    onSubmit: save,
    onSaved,
  });
}
