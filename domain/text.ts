/** Drops case, accents and spare spaces, so that "munoz" finds "Muñoz". */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** A test for folded texts that hold every word of the search, in any order. */
export function searchFor(search: string): (folded: string) => boolean {
  const words = fold(search).split(' ');
  return (folded) => words.every((word) => folded.includes(word));
}

/** Alphabetical, whatever the case and accents. Hermes's `localeCompare` is too slow for a long roster. */
export const sortedByName = <T extends { name: string }>(items: T[]): T[] =>
  items
    .map((item) => ({ item, key: fold(item.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
