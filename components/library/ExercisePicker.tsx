import { useState, type ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { moved, toggled, without } from '../../domain/lists';
import { useClassExercises } from '../../hooks/useExercises';
import { useT } from '../../hooks/useT';
import { libraryWords as words } from '../../i18n/library';
import { fieldProblems } from '../../i18n/problems';
import { CLASS_LIMITS } from '../../types/classes';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Line } from '../ui/Stack';
import { ExerciseRow } from './ExerciseRow';
import { PickExercisesSheet } from './PickExercisesSheet';

interface ExercisePickerProps {
  value: string[];
  onChange(value: string[]): void;
  levelId: string | null;
}

/** The class editor's section that picks and orders exercises. */
export function ExercisePicker({ value, onChange, levelId }: ExercisePickerProps): ReactNode {
  const t = useT();
  const { exercises, deletedIds, rest } = useClassExercises(value);
  const [picking, setPicking] = useState(false);
  // Any change drops the deleted ones, which would otherwise count towards the limit unseen.
  const ids = without(value, deletedIds);

  function toggle(id: string): void {
    const picked = toggled(ids, id);
    if (picked.length <= CLASS_LIMITS.exercises) onChange(picked);
    else toast(t(fieldProblems.tooMany, { limit: CLASS_LIMITS.exercises }), { isError: true });
  }

  return (
    <Section title={t(words.exercises)}>
      {exercises.length > 0 && (
        <RowPanel>
          {exercises.map((exercise) => {
            const { id, name } = exercise;
            const index = ids.indexOf(id);
            const controls = (
              <Line gap="none">
                <IconButton
                  kind="bare"
                  icon="arrow-up"
                  tone="muted"
                  label={t(words.moveUpNamed, { name })}
                  disabled={index === 0}
                  onPress={() => onChange(moved(ids, index, index - 1))}
                />
                <IconButton
                  kind="bare"
                  icon="close"
                  tone="muted"
                  label={t(words.removeNamed, { name })}
                  onPress={() => toggle(id)}
                />
              </Line>
            );
            return <ExerciseRow key={id} exercise={exercise} controls={controls} />;
          })}
        </RowPanel>
      )}
      {rest && (
        <Loaded live={rest} compact>
          {() => null}
        </Loaded>
      )}
      <Button icon="add" label={t(words.addToClass)} onPress={() => setPicking(true)} />
      {picking && (
        <PickExercisesSheet pickedIds={ids} levelId={levelId} onToggle={toggle} onClose={() => setPicking(false)} />
      )}
    </Section>
  );
}
