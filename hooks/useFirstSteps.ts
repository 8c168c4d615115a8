import { useMe } from '../context/account';
import { anyPlayerOf } from '../domain/queries/accounts';
import { explain } from '../services/failures';
import { changeAccount } from '../services/ownAccount';
import { useAction, type Action } from './useAction';
import { allLive, mapLive, useLiveList, useLiveRecord } from './useLive';
import { useNow } from './useNow';
import { useHasNoClasses } from './useUpcomingClasses';

export type FirstStep = 'levels' | 'players' | 'hours' | 'firstClass';

/** `done` is undefined until it is known. */
export function useFirstSteps(): { done?: Record<FirstStep, boolean>; reviewLevels(): void; hide: Action } {
  const { id, levelsReviewed = false } = useMe();
  const hasNoClasses = useHasNoClasses(useNow());
  const found = allLive(useLiveList(anyPlayerOf(id)), useLiveRecord('workingHours', id));
  const { data: done } = mapLive(found, ([players, hours]) => ({
    // Levels come ready-made, so looking at them is that step.
    levels: levelsReviewed,
    players: players.length > 0,
    hours: Boolean(hours?.ranges.length),
    firstClass: !hasNoClasses,
  }));
  return {
    done,
    reviewLevels: () => void changeAccount({ levelsReviewed: true }).catch(explain),
    hide: useAction(() => changeAccount({ firstStepsHidden: true })),
  };
}
