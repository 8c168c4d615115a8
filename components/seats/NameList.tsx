import { useState, type ReactNode } from 'react';
import { fold, searchFor } from '../../domain/text';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { invitationWords } from '../../i18n/invitations';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { SearchBox } from '../ui/SearchBox';

interface NameListProps<T> {
  people: T[];
  /** How many show at first. A longer list gets a search box. */
  shownAtFirst?: number;
  /** A row with its key. */
  children(person: T): ReactNode;
}

const PAGE = 30;

/** A card with a row a person, which stays short however long the roster is. */
export function NameList<T extends { name: string }>({
  people,
  shownAtFirst = 8,
  children,
}: NameListProps<T>): ReactNode {
  const t = useT();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(shownAtFirst);
  const matches = searchFor(search);
  const found = search ? people.filter(({ name }) => matches(fold(name))) : people;
  return (
    <>
      {(people.length > shownAtFirst || search !== '') && (
        <SearchBox label={t(invitationWords.search)} value={search} onChange={setSearch} />
      )}
      {found.length > 0 ? (
        <RowPanel>{found.slice(0, shown).map(children)}</RowPanel>
      ) : (
        <Note text={t(invitationWords.noMatch)} />
      )}
      {found.length > shown && <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + PAGE)} />}
    </>
  );
}
