import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toggled } from '../../domain/lists';
import { playerFinder } from '../../domain/players';
import { useIsDue } from '../../hooks/useIsDue';
import { usePalette } from '../../hooks/usePalette';
import { useLevelOf, useLevels } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { sideNames } from '../../i18n/common';
import { levelWords } from '../../i18n/levels';
import { playerWords as words } from '../../i18n/players';
import { space } from '../../theme/tokens';
import type { Level, Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { Dot } from '../ui/Badge';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Chip, ChipStrip } from '../ui/Chip';
import { LongList } from '../ui/LongList';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface Filter {
  search: string;
  levelIds: (string | null)[];
  due: boolean;
  archived: boolean;
}

const EVERYONE: Filter = { search: '', levelIds: [], due: false, archived: false };

interface PlayerListProps {
  players: Player[];
  selectedId?: string;
  onOpen(playerId: string): void;
}

export function PlayerList({ players, selectedId, onOpen }: PlayerListProps): ReactNode {
  const t = useT();
  const isDue = useIsDue();
  const levelOf = useLevelOf();
  const [filter, setFilter] = useState(EVERYONE);
  const find = useMemo(() => playerFinder(players), [players]);
  const shown = find(filter.search).filter(
    (player) =>
      player.archived === filter.archived &&
      (filter.levelIds.length === 0 || filter.levelIds.includes(player.levelId)) &&
      (!filter.due || isDue(player)),
  );
  const narrow = (changes: Partial<Filter>): void => setFilter({ ...filter, ...changes });

  return (
    <>
      <SearchBox label={t(words.search)} value={filter.search} onChange={(search) => narrow({ search })} />
      <FilterChips players={players} filter={filter} onChange={narrow} />
      <LongList
        keyExtractor={({ id }) => id}
        data={shown}
        filterKey={JSON.stringify(filter)}
        renderItem={({ item }) => (
          <PlayerRow
            player={item}
            level={levelOf(item.levelId)}
            due={!item.archived && isDue(item)}
            selected={item.id === selectedId}
            onOpen={onOpen}
          />
        )}
        ListEmptyComponent={
          <Blank icon="search-outline" title={t(words.noMatchTitle)} body={t(words.noMatchBody)}>
            {players.some(({ archived }) => !archived) && (
              <Button label={t(words.showAll)} onPress={() => narrow(EVERYONE)} />
            )}
          </Blank>
        }
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
    </>
  );
}

interface FilterChipsProps {
  players: Player[];
  filter: Filter;
  onChange(changes: Partial<Filter>): void;
}

function FilterChips({ players, filter: { due, levelIds, archived }, onChange }: FilterChipsProps): ReactNode {
  const t = useT();
  const palette = usePalette();
  const levels = useLevels().data ?? [];
  const levelChip = (id: string | null, label: string, dot?: string): ReactNode => (
    <Chip
      key={id}
      label={label}
      dot={dot}
      selected={levelIds.includes(id)}
      onPress={() => onChange({ levelIds: toggled(levelIds, id) })}
    />
  );
  return (
    <ChipStrip>
      <Chip label={t(words.dueFilter)} dot={palette.warning} selected={due} onPress={() => onChange({ due: !due })} />
      {levels.map(({ id, name, colour }) => levelChip(id, name, colour))}
      {(levelIds.includes(null) || players.some(({ levelId }) => !levelId)) && levelChip(null, t(levelWords.noLevel))}
      {(archived || players.some((player) => player.archived)) && (
        <Chip
          icon="archive-outline"
          label={t(words.archivedFilter)}
          selected={archived}
          onPress={() => onChange({ archived: !archived })}
        />
      )}
    </ChipStrip>
  );
}

interface PlayerRowProps extends Pick<PlayerListProps, 'onOpen'> {
  player: Player;
  level?: Level;
  due: boolean;
  selected: boolean;
}

function PlayerRow({ player, level, due, selected, onOpen }: PlayerRowProps): ReactNode {
  const t = useT();
  const palette = usePalette();
  const dueMark = (
    <Line gap="xs">
      <Dot colour={palette.warning} />
      <Txt kind="secondary" tone="warning">
        {t(words.due)}
      </Txt>
    </Line>
  );
  return (
    <Row
      leading={<Portrait name={player.name} photoUrl={player.photoUrl} ring={level?.colour} />}
      title={player.name}
      subtitle={dotted(level?.name ?? t(levelWords.noLevel), player.side && t(sideNames[player.side]))}
      trailing={due && dueMark}
      selected={selected}
      onPress={() => onOpen(player.id)}
    />
  );
}

const styles = StyleSheet.create({
  // The scroll bar belongs at the screen's edge, clear of the rows.
  list: { marginHorizontal: -space.l },
  rows: { paddingHorizontal: space.l, paddingBottom: space.l },
});
