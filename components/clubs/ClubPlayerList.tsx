import { useState, type ReactNode } from 'react';
import { fold, searchFor } from '../../domain/text';
import { useRemoveMember } from '../../hooks/useClubs';
import { useT } from '../../hooks/useT';
import { memberWords as words } from '../../i18n/clubs';
import type { ClubMember } from '../../types/clubs';
import { Blank } from '../ui/Blank';
import { LongList } from '../ui/LongList';
import { IconButton } from '../ui/IconButton';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';

export function ClubPlayerList({ clubId, players }: { clubId: string; players: ClubMember[] }): ReactNode {
  const t = useT();
  const remove = useRemoveMember(clubId);
  const [search, setSearch] = useState('');
  const matches = searchFor(search);

  const renderPlayer = ({ item: player }: { item: ClubMember }) => (
    <Row
      leading={<Portrait name={player.name} />}
      title={player.name}
      subtitle={`@${player.username}`}
      controls={
        <IconButton
          kind="bare"
          icon="person-remove-outline"
          tone="muted"
          label={t(words.removeNamed, { name: player.name })}
          onPress={() => remove(player)}
        />
      }
    />
  );

  return (
    <>
      <SearchBox label={t(words.search)} value={search} onChange={setSearch} />
      <LongList
        data={players.filter(({ name, username }) => matches(fold(`${name} @${username}`)))}
        keyExtractor={({ id }) => id}
        renderItem={renderPlayer}
        ListEmptyComponent={<Blank icon="search-outline" title={t(words.noMatch)} />}
      />
    </>
  );
}
