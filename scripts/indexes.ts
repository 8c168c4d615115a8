import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { subjects } from '../functions/src/subjects';
import type { Ownership } from '../functions/src/core/privacy';
import type { RecordQuery } from '../types/records';
import { inRoot } from './bundles';

type IndexField =
  { fieldPath: string; order: 'ASCENDING' | 'DESCENDING' } | { fieldPath: string; arrayConfig: 'CONTAINS' };

interface Index {
  collectionGroup: string;
  queryScope: 'COLLECTION';
  fields: IndexField[];
}

/** Large values that no query filters on. Indexing them would cost storage, and a full board would pass the entry limit. */
const UNINDEXED = [
  'exercises.board',
  'outbox.draft',
  'receipts.json',
  'parcels.content',
  'messages.text',
  'threads.members',
  'threads.unread',
  'unreadTallies.threads',
  'evaluations.stars',
  'evaluations.notes',
  'sharedEvaluations.ratings',
  'sharedEvaluations.trends',
  'balances.checkpoint',
  'players.levelHistory',
];

/** Every query of `domain/queries`, by name. A query's shape does not depend on its arguments, so any will do. */
export function allQueries(): [string, RecordQuery][] {
  const load = createRequire(__filename);
  const folder = inRoot('domain/queries');
  return readdirSync(folder)
    .flatMap((file) => Object.entries(load(`${folder}/${file}`) as Record<string, (...args: unknown[]) => RecordQuery>))
    .map(([name, query]) => [name, query(...Array<string>(query.length).fill('1'))]);
}

/** The composite index that a query needs, if single-field indexes cannot answer it. */
export function indexFor({ collection, where = [], orderBy }: RecordQuery): Index | undefined {
  const ranges = where.filter(([, operator]) => /[<>]/.test(operator)).map(([path]) => path);
  const sorted = [...new Set([...(orderBy ? [orderBy[0]] : []), ...ranges.sort()])];
  const fields = [
    ...where
      .filter(([path]) => !sorted.includes(path))
      .map(([fieldPath, operator]): IndexField =>
        operator.startsWith('array') ? { fieldPath, arrayConfig: 'CONTAINS' } : { fieldPath, order: 'ASCENDING' },
      ),
    ...sorted.map((fieldPath): IndexField => ({
      fieldPath,
      order: orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING',
    })),
  ];
  return sorted.length > 0 && fields.length > 1
    ? { collectionGroup: collection, queryScope: 'COLLECTION', fields }
    : undefined;
}

/** What `firestore.indexes.json` must hold. */
export function neededIndexes(): { indexes: Index[]; fieldOverrides: object[] } {
  const indexes = allQueries().flatMap(([, query]) => indexFor(query) ?? []);
  const expiring = subjects
    .flatMap(({ privacy }) => Object.entries<Ownership>(privacy.collections))
    .filter(([, { expires }]) => expires);
  return {
    indexes: [...new Set(indexes.map((index) => JSON.stringify(index)))]
      .sort()
      .map((json) => JSON.parse(json) as Index),
    fieldOverrides: [
      ...expiring.map(([collectionGroup]) => ({ collectionGroup, fieldPath: 'purgeAt', ttl: true, indexes: [] })),
      ...UNINDEXED.map((name) => name.split('.')).map(([collectionGroup, fieldPath]) => ({
        collectionGroup,
        fieldPath,
        indexes: [],
      })),
    ],
  };
}
