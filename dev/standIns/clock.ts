import type { AppAdapters } from '../../types/adapters';
import { listDevRecords } from './backend';

let offset = 0;

/** Takes over the functions' clock, once at launch. With no connection the system's time stands. */
export const syncClock = (): Promise<unknown> =>
  listDevRecords('dev').then(
    ([clock]) => (offset = Number(clock?.offset?.integerValue ?? 0)),
    () => undefined,
  );

export const devClock: AppAdapters['clock'] = { now: () => Date.now() + offset };
