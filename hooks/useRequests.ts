import { useMe } from '../context/account';
import { requestStatusOf } from '../domain/classRequests';
import { closedRequestsTo, openRequestsTo, requestsStartingAfter } from '../domain/queries/availability';
import { addDays, dateOf, instantAt } from '../domain/time';
import type { ClassRequest } from '../types/availability';
import { mapLive, useLiveList, type Live } from './useLive';
import { useNow } from './useNow';

const OPEN_AT_A_TIME = 100;
const RECENTLY_CLOSED = 15;

/** Shows a request whose start has passed as withdrawn, whether or not the server has got to it. */
function useAsOfNow(live: Live<ClassRequest[]>): Live<ClassRequest[]> {
  const now = useNow();
  return mapLive(live, (requests) =>
    requests.map((request) => ({ ...request, status: requestStatusOf(request, now) })),
  );
}

/** The coach's requests that are stored as open, soonest first. A player has none. */
export function useIncomingRequests(): Live<ClassRequest[]> {
  const { id, role } = useMe();
  return useAsOfNow(useLiveList(role === 'coach' ? openRequestsTo(id, OPEN_AT_A_TIME) : null, { persist: true }));
}

export const usePendingRequests = (): ClassRequest[] =>
  useIncomingRequests().data?.filter(({ status }) => status === 'pending') ?? [];

export const useClosedRequests = (): Live<ClassRequest[]> => useLiveList(closedRequestsTo(useMe().id, RECENTLY_CLOSED));

/** A player's requests for yesterday and later, soonest first. */
export function useMyRequests(): Live<ClassRequest[]> {
  const { playerIds, zone } = useMe();
  const from = instantAt(addDays(dateOf(useNow(), zone), -1), '00:00', zone);
  return useAsOfNow(useLiveList(requestsStartingAfter(playerIds, from), { persist: true }));
}
