import type { ReactNode } from 'react';
import { useAddStarterDrills } from '../../hooks/useExerciseEditing';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';

export function EmptyLibrary({ onCreate }: { onCreate?(): void }): ReactNode {
  const t = useT();
  const starters = useAddStarterDrills();
  return (
    <Blank icon="albums-outline" title={t(libraryWords.emptyTitle)} body={t(libraryWords.emptyBody)}>
      <Button kind="lime" label={t(libraryWords.addStarters)} busy={starters.busy} onPress={starters.run} />
      {onCreate && <Button kind="outline" icon="add" label={t(libraryWords.create)} onPress={onCreate} />}
    </Blank>
  );
}
