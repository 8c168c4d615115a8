import { useState, type ReactNode } from 'react';
import { DeleteLevelSheet } from '../../components/levels/DeleteLevelSheet';
import { LevelSheet } from '../../components/levels/LevelSheet';
import { Dot } from '../../components/ui/Badge';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SortableList } from '../../components/ui/SortableList';
import { Txt } from '../../components/ui/Txt';
import { useReorderLevels } from '../../hooks/useLevelEditing';
import { allLive } from '../../hooks/useLive';
import { useLevels, usePlayers } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { levelWords as words } from '../../i18n/levels';
import type { Level } from '../../types/roster';

export function LevelsScreen(): ReactNode {
  const t = useT();
  const live = allLive(useLevels(), usePlayers());
  const [levels = [], players = []] = live.data ?? [];
  const reorder = useReorderLevels();
  const [editing, setEditing] = useState<{ level?: Level }>();
  const [deleting, setDeleting] = useState<Level>();
  const playerCount = (level: Level): number => players.filter(({ levelId }) => levelId === level.id).length;

  const renderLevel = (level: Level): ReactNode => (
    <Row
      leading={<Dot colour={level.colour} />}
      title={level.name}
      subtitle={t(words.players, { count: playerCount(level) })}
      onPress={() => setEditing({ level })}
      controls={
        <IconButton
          kind="bare"
          icon="trash-outline"
          tone="muted"
          label={t(words.deleteNamed, { name: level.name })}
          onPress={() => setDeleting(level)}
        />
      }
    />
  );

  return (
    <Screen
      title={t(words.title)}
      width="form"
      fixed
      footer={<Button kind="lime" icon="add" label={t(words.add)} onPress={() => setEditing({})} />}
    >
      <Loaded live={live}>
        {() =>
          levels.length > 0 ? (
            <SortableList
              items={levels}
              nameOf={({ name }) => name}
              renderItem={renderLevel}
              onReorder={reorder.run}
              header={<Txt kind="secondary">{t(words.hint)}</Txt>}
            />
          ) : (
            <Blank icon="podium-outline" title={t(words.emptyTitle)} body={t(words.emptyBody)} />
          )
        }
      </Loaded>
      {editing && <LevelSheet level={editing.level} levels={levels} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <DeleteLevelSheet
          level={deleting}
          levels={levels}
          playerCount={playerCount(deleting)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
}
