import { areLikelySame, haveOtherContacts, traitsOf, type Traits } from '../../../domain/likeness';
import { grouped } from '../../../domain/lists';
import type { Player } from '../../../types/roster';
import type { ImportedPlayer, ImportRow } from '../../../types/transfer';
import { digest } from '../core/secrets';

/** The same row always makes the same roster entry, however that entry has been edited since. */
export function importedId(coachId: string, player: ImportedPlayer): string {
  const { words, email, phone, birthDate } = traitsOf(player);
  return digest(JSON.stringify([coachId, words, email, phone, birthDate])).slice(0, 24);
}

/** Two people who are alike share at least one of these. */
const keysOf = ({ name, email, phone }: Traits): string[] => [name, email, phone].filter(Boolean);

/** Marks each row that looks like someone on the roster, or like an earlier row. */
export function markDuplicates(rows: ImportRow[], coachId: string, roster: Player[]): ImportRow[] {
  const listed = rows.map((source) => {
    const { row, player } = source;
    return { id: importedId(coachId, player), name: player.name, row, traits: traitsOf(player), source };
  });
  const everyone = [
    ...roster.map((player) => ({ id: player.id, name: player.name, row: 0, traits: traitsOf(player) })),
    ...listed,
  ];
  const withId = grouped(everyone, ({ id }) => id);
  const withKey = grouped(
    everyone.flatMap((person) => keysOf(person.traits).map((key) => ({ key, ...person }))),
    ({ key }) => key,
  );

  return listed.map(({ id, row, traits, source }) => {
    const exact = withId.get(id)?.find((other) => other.row < row);
    // Within one list, a name that comes twice with other contact details is two people.
    const isAlike = (other: (typeof everyone)[number]): boolean =>
      other.row < row && areLikelySame(traits, other.traits) && !(other.row && haveOtherContacts(traits, other.traits));
    const match =
      exact ??
      keysOf(traits)
        .map((key) => withKey.get(key)?.find(isAlike))
        .find(Boolean);
    return match
      ? { ...source, duplicate: { name: match.name, row: match.row || null, exact: match === exact } }
      : source;
  });
}
