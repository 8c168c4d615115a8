import { buildAcademy } from '../../dev/sample';
import { selectFrom } from '../../domain/select';

/** Stands in for `services/store`, answering from the sample academy. */
export const academy = buildAcademy();

const answer = (watcher, data) => {
  const timer = setTimeout(() => watcher.next(data, true));
  return () => clearTimeout(timer);
};

const listed = (query) => selectFrom(academy.all(query.collection, query.parent), query);

export const watchList = (query, watcher) => answer(watcher, listed(query));

export const watchRecord = (collection, key, watcher) =>
  answer(watcher, academy.all(collection, key.parent).find(({ id }) => id === (key.id ?? key)) ?? null);

export const fetchList = async (query) => listed(query);

export const write = jest.fn(async () => {});
