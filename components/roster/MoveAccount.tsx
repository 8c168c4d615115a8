import { useMemo, useState, type ReactNode } from 'react';
import { areLikelySame, traitsOf } from '../../domain/likeness';
import { playerFinder } from '../../domain/players';
import { useMoveAccount } from '../../hooks/usePlayerEditing';
import { usePlayers } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { playerProfileWords as words, playerWords } from '../../i18n/players';
import type { Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { Note } from '../ui/Note';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';
import { FirstRows } from './FirstRows';

function usePlayersWithNoAccount(): Player[] {
  const players = usePlayers().data;
  return useMemo(() => players?.filter(({ userId }) => !userId) ?? [], [players]);
}

/** Points out an older entry that looks like the same person as a new joiner. */
export function MoveSuggestion({ player }: { player: Player }): ReactNode {
  const t = useT();
  const move = useMoveAccount(player);
  const traits = traitsOf(player);
  const older = usePlayersWithNoAccount().find((other) => areLikelySame(traits, traitsOf(other)));
  if (!older) return null;
  return (
    <Note
      icon="git-merge-outline"
      text={t(words.maybeSame, { name: older.name })}
      action={{ label: t(words.moveAction), run: () => move(older) }}
    />
  );
}

export function MoveAccountSheet({ player, onClose }: { player: Player; onClose(): void }): ReactNode {
  const t = useT();
  const move = useMoveAccount(player);
  const [search, setSearch] = useState('');
  const candidates = usePlayersWithNoAccount();
  const found = useMemo(() => playerFinder(candidates), [candidates])(search);
  return (
    <Sheet title={t(words.move)} onClose={onClose}>
      <SearchBox label={t(playerWords.search)} value={search} onChange={setSearch} />
      {found.length > 0 ? (
        <FirstRows items={found}>
          {(other) => (
            <Row
              key={other.id}
              leading={<Portrait name={other.name} />}
              title={other.name}
              subtitle={dotted(other.phone, other.email)}
              onPress={() => move(other)}
            />
          )}
        </FirstRows>
      ) : (
        <Note text={t(words.nobodyToMoveTo)} />
      )}
    </Sheet>
  );
}
