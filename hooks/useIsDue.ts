import { useMemo } from 'react';
import { useMe } from '../context/account';
import { dueTest, USUAL_FREQUENCY_DAYS } from '../domain/due';
import { dateOf } from '../domain/time';
import type { Player } from '../types/roster';
import { useUsualFrequency } from './useFrequency';
import { useNow } from './useNow';

/** A test for whether a player is due for evaluation. It reads no evaluation, and stays the same function all day. */
export function useIsDue(): (player: Player) => boolean {
  const { zone } = useMe();
  const today = dateOf(useNow(), zone);
  const usualDays = useUsualFrequency().data ?? USUAL_FREQUENCY_DAYS;
  return useMemo(() => dueTest(today, zone, usualDays), [today, zone, usualDays]);
}
