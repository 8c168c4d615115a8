import { useState, type ReactNode } from 'react';
import { fold, searchFor } from '../../domain/text';
import { useT } from '../../hooks/useT';
import { invitationWords } from '../../i18n/invitations';
import { FirstRows } from '../roster/FirstRows';
import { Note } from '../ui/Note';
import { SearchBox } from '../ui/SearchBox';

interface NameListProps<T> {
  people: T[];
  /** How many show at first. A longer list gets a search box. */
  shownAtFirst?: number;
  /** A row with its key. */
  children(person: T): ReactNode;
}

/** A card with a row a person, which stays short however long the roster is. */
export function NameList<T extends { name: string }>({
  people,
  shownAtFirst = 8,
  children,
}: NameListProps<T>): ReactNode {
  const t = useT();
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  const found = search ? people.filter(({ name }) => matches(fold(name))) : people;
  return (
    <>
      {(people.length > shownAtFirst || search !== '') && (
        <SearchBox label={t(invitationWords.search)} value={search} onChange={setSearch} />
      )}
      {found.length > 0 ? (
        <FirstRows items={found} shownAtFirst={shownAtFirst}>
          {children}
        </FirstRows>
      ) : (
        <Note text={t(invitationWords.noMatch)} />
      )}
    </>
  );
}
