import { useState, type ReactNode } from 'react';
import { useCall } from '../../hooks/useCall';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { levelWords } from '../../i18n/levels';
import type { Level } from '../../types/roster';
import { Button } from '../ui/Button';
import { FailureNote } from '../ui/Note';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { LevelPicker } from './LevelPicker';

interface DeleteLevelSheetProps {
  level: Level;
  levels: Level[];
  playerCount: number;
  onClose(): void;
}

export function DeleteLevelSheet({ level, levels, playerCount, onClose }: DeleteLevelSheetProps): ReactNode {
  const t = useT();
  const [replacementId, setReplacementId] = useState<string | null>(null);
  const deletion = useCall('deleteLevel', { inline: true, onDone: onClose });
  const others = levels.filter(({ id }) => id !== level.id);
  const footer = (
    <>
      <FailureNote failure={deletion.failure} />
      <Button
        kind="danger"
        label={t(common.delete)}
        busy={deletion.busy}
        onPress={() => deletion.run({ levelId: level.id, replacementId })}
      />
    </>
  );
  return (
    <Sheet title={t(levelWords.deleteNamed, { name: level.name })} onClose={onClose} footer={footer}>
      <Txt tone="muted">{t(levelWords.players, { count: playerCount })}</Txt>
      {others.length > 0 && (
        <LevelPicker
          label={t(levelWords.moveTo)}
          levels={others}
          required={playerCount > 0}
          value={replacementId}
          onChange={setReplacementId}
        />
      )}
    </Sheet>
  );
}
