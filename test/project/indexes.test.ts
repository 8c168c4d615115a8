import stored from '../../firestore.indexes.json';
import { allQueries, indexFor, neededIndexes } from '../../scripts/indexes';

test.each(allQueries().filter(([, query]) => indexFor(query)))('%s has its composite index', (_, query) => {
  expect(stored.indexes).toContainEqual(indexFor(query));
});

test('the file holds no unused index, and a TTL policy for every expiring record (npm run indexes)', () => {
  expect(stored).toEqual(neededIndexes());
});

test('equalities alone, or one field alone, need no composite index', () => {
  expect(
    indexFor({
      collection: 'marks',
      where: [
        ['a', '==', 1],
        ['b', 'in', [1]],
      ],
    }),
  ).toBeUndefined();
  expect(indexFor({ collection: 'marks', where: [['a', '>', 1]], orderBy: ['a', 'desc'] })).toBeUndefined();
});

test('equalities come before the range, in the direction of the order', () => {
  const index = indexFor({
    collection: 'marks',
    where: [
      ['at', '<', 1],
      ['ids', 'array-contains', 1],
    ],
    orderBy: ['at', 'desc'],
  });
  expect(index.fields).toEqual([
    { fieldPath: 'ids', arrayConfig: 'CONTAINS' },
    { fieldPath: 'at', order: 'DESCENDING' },
  ]);
});
