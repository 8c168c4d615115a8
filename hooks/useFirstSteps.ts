import { useMe } from '../context/account';
import { anyPlayerOf, anySessionOf } from '../domain/queries/accounts';
import { explain } from '../services/failures';
import { changeAccount } from '../services/ownAccount';
import { DAY, HOUR } from '../types/basics';
import { useAction, type Action } from './useAction';
import { allLive, mapLive, useLiveList, useLiveRecord } from './useLive';
import { useNow } from './useNow';

const NEW_FOR = 30 * DAY;

export type FirstStep = 'levels' | 'players' | 'hours' | 'firstClass';

/** Judged from the account alone, so that the checklist costs an established coach no read. */
export function useIsNewCoach(): boolean {
  const { role, createdAt, firstStepsHidden } = useMe();
  return useNow(HOUR) - createdAt < NEW_FOR && role === 'coach' && !firstStepsHidden;
}

/** `done` is undefined until it is known. Levels come ready-made, so looking at them is that step. */
export function useFirstSteps(): { done?: Record<FirstStep, boolean>; reviewLevels(): void; hide: Action } {
  const { id, levelsReviewed = false } = useMe();
  const found = allLive(useLiveList(anyPlayerOf(id)), useLiveRecord('workingHours', id), useLiveList(anySessionOf(id)));
  const { data: done } = mapLive(found, ([players, hours, sessions]) => ({
    levels: levelsReviewed,
    players: players.length > 0,
    hours: hours !== null,
    firstClass: sessions.length > 0,
  }));
  return {
    done,
    reviewLevels: () => void changeAccount({ levelsReviewed: true }).catch(explain),
    hide: useAction(() => changeAccount({ firstStepsHidden: true })),
  };
}
