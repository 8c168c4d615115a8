import seedrandom from 'seedrandom';
import { dateOf } from '../../domain/time';
import type { Instant, PlainDate } from '../../types/basics';
import { collectionPath, type CollectionName, type Records } from '../../types/records';

export const SIZES = {
  sample: { players: 36, classesAWeek: 14, historyWeeks: 10, evaluationsAPlayer: 4, exercises: 12, threadLength: 12 },
  small: { players: 30, classesAWeek: 10, historyWeeks: 13, evaluationsAPlayer: 3, exercises: 12, threadLength: 100 },
  typical: { players: 90, classesAWeek: 20, historyWeeks: 13, evaluationsAPlayer: 3, exercises: 12, threadLength: 100 },
  large: {
    players: 300,
    classesAWeek: 40,
    historyWeeks: 104,
    evaluationsAPlayer: 20,
    exercises: 300,
    threadLength: 10_000,
  },
  tenfold: { players: 3000, classesAWeek: 10, historyWeeks: 1, evaluationsAPlayer: 0, exercises: 12, threadLength: 12 },
};

export type SizeName = keyof typeof SIZES;

/** An academy's records in memory. Each file of this folder adds its subject's, and may change earlier ones in place. */
export class Academy {
  readonly zone = 'Europe/Madrid';
  /** Records by collection path. */
  readonly collections = new Map<string, { id: string }[]>();
  readonly size: (typeof SIZES)[SizeName];
  readonly today: PlainDate;
  readonly random: () => number;

  constructor(
    readonly sizeName: SizeName,
    readonly now: Instant,
    seed: string,
  ) {
    this.size = SIZES[sizeName];
    this.today = dateOf(now, this.zone);
    this.random = seedrandom(seed);
  }

  /** Every id goes through this, so that academies of several sizes can share a database. */
  id(name: string): string {
    return this.sizeName === 'sample' ? name : `${this.sizeName}${name}`;
  }

  all<C extends CollectionName>(collection: C, parent?: string): Records[C][] {
    const path = collectionPath({ collection, parent });
    if (!this.collections.has(path)) this.collections.set(path, []);
    return this.collections.get(path) as Records[C][];
  }

  add<C extends CollectionName>(collection: C, record: Records[C], parent?: string): Records[C] {
    this.all(collection, parent).push(record);
    return record;
  }

  /** Takes the name that was given to `id`. */
  get<C extends CollectionName>(collection: C, name: string): Records[C] {
    const record = this.all(collection).find(({ id }) => id === this.id(name));
    if (!record) throw new Error(`The sample has no ${collection}/${name}.`);
    return record;
  }

  pick<T>(items: readonly T[]): T {
    return cycled(items, Math.floor(this.random() * items.length));
  }
}

export const cycled = <T>(items: readonly T[], index: number): T => items[index % items.length] as T;
