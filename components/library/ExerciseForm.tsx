import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useExerciseForm } from '../../hooks/useExerciseEditing';
import { useLevels } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import { common } from '../../i18n/common';
import { libraryWords as words } from '../../i18n/library';
import { DIFFICULTIES, type Exercise } from '../../types/library';
import { BoardEditor } from '../board/BoardEditor';
import { PickMany, PickOne } from '../ui/Choices';
import { FormScreen } from '../ui/Forms';
import { IconButton } from '../ui/IconButton';
import { TextBox } from '../ui/TextBox';
import { DiagramField } from './DiagramField';

/** The exercise editor. The board takes its place while the diagram is drawn, and one Save stores both. */
export function ExerciseForm({ exercise, onSaved }: { exercise?: Exercise; onSaved(id: string): void }): ReactNode {
  const t = useT();
  const levels = useLevels().data ?? [];
  const form = useExerciseForm(exercise, onSaved);
  const [drawing, setDrawing] = useState(false);
  const closeBoard = (): void => setDrawing(false);

  useEffect(() => {
    if (!drawing || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setDrawing(false);
      return true;
    });
    return () => back.remove();
  }, [drawing]);

  if (drawing) {
    return (
      <BoardEditor
        {...form.bind('board')}
        title={form.values.name.trim() || t(boardWords.title)}
        dirty={form.dirty}
        onBack={closeBoard}
        finish={<IconButton icon="checkmark" label={t(common.done)} onPress={closeBoard} />}
      />
    );
  }
  return (
    <FormScreen title={t(exercise ? words.edit : words.create)} form={form}>
      <TextBox label={t(common.name)} {...form.bind('name')} />
      <DiagramField {...form.bind('board')} onOpen={() => setDrawing(true)} />
      <PickOne
        label={t(words.difficulty)}
        hint={t(words.difficultyHint)}
        options={DIFFICULTIES.map((value) => ({ value, label: String(value) }))}
        {...form.bind('difficulty')}
      />
      {levels.length > 0 && (
        <PickMany
          label={t(words.levels)}
          options={levels.map(({ id, name, colour }) => ({ value: id, label: name, dot: colour }))}
          {...form.bind('levelIds')}
        />
      )}
      <TextBox label={t(words.description)} multiline {...form.bind('description')} />
    </FormScreen>
  );
}
