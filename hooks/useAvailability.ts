import { useState } from 'react';
import { useMe } from '../context/account';
import type { PlayerTimes } from '../domain/availability';
import { unavailableAfter } from '../domain/queries/availability';
import { cellsOf, rangesOfCells, type Cell } from '../domain/weekGrid';
import { rangesOf, rangeText } from '../domain/weeklyHours';
import { randomId } from '../services/ids';
import { write } from '../services/store';
import type { UnavailableBlock, WeeklyHours } from '../types/availability';
import { DAY } from '../types/basics';
import { useAction } from './useAction';
import type { Binding } from './useForm';
import { allLive, mapLive, useLiveList, useLiveRecord, type Live } from './useLive';
import { useNow } from './useNow';

/** An account's usual week and the blocks that have not ended, for that player or one of their coaches. */
export function usePlayerTimes(userId: string): Live<{ blocks: UnavailableBlock[] } & Pick<PlayerTimes, 'weekly'>> {
  const now = useNow();
  const live = allLive(
    useLiveRecord('availability', userId, { persist: true }),
    useLiveList(unavailableAfter([userId], now - (now % DAY)), { persist: true }),
  );
  return mapLive(live, ([weekly, blocks]) => ({ weekly, blocks: blocks.filter(({ end }) => end > now) }));
}

/** The player's usual week as cells. Each change shows at once, saves by itself, and is taken back if that fails. */
export function useMyWeek(stored: WeeklyHours | null): Binding<Cell[]> {
  const { id, zone } = useMe();
  const [unsaved, setUnsaved] = useState<Cell[]>();
  // The stroke's id keeps a quick on, off, on from counting as one double tap.
  const saving = useAction((cells: Cell[], _strokeId: string) =>
    write((batch) => batch.set('availability', { id, zone, ranges: rangesOfCells(cells).map(rangeText) })),
  );

  async function onChange(cells: Cell[]): Promise<void> {
    setUnsaved(cells);
    await saving.run(cells, randomId());
    setUnsaved((latest) => (latest === cells ? undefined : latest));
  }

  return { value: unsaved ?? cellsOf(rangesOf(stored)), onChange };
}
