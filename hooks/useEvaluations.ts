import { useMe } from '../context/account';
import {
  evaluationsBefore,
  evaluationsSharedWith,
  sessionEvaluations,
  sharedCopyOf,
} from '../domain/queries/evaluations';
import type { Session } from '../types/classes';
import { EVALUATION_LIMITS, type Evaluation, type SharedEvaluation } from '../types/evaluations';
import { mapLive, useLiveList, useLiveLists, type Live } from './useLive';

const { page } = EVALUATION_LIMITS;

/** A player's latest evaluations, newest first: one page, or as many pages as it takes to go past `shown`. */
export function useEvaluations(playerId: string, shown = 0): Live<Evaluation[]> {
  const { id } = useMe();
  const latest = (limit: number) => evaluationsBefore(id, playerId, Number.MAX_SAFE_INTEGER, limit);
  const first = useLiveList(latest(page), { persist: true });
  const longer = useLiveList(shown < page ? null : latest(page * (Math.floor(shown / page) + 1)));
  return longer.data ? longer : first;
}

/** Those that a shared chart of this evaluation would hold. */
export const useEarlierEvaluations = ({ coachId, playerId, date }: Evaluation): Live<Evaluation[]> =>
  useLiveList(evaluationsBefore(coachId, playerId, date, page));

export const useSessionEvaluations = ({ coachId, id }: Session): Live<Evaluation[]> =>
  useLiveList(sessionEvaluations(coachId, id));

/** What each of a player's coaches last shared, newest first. */
export function useSharedWithMe(limit: number, persist: boolean): Live<SharedEvaluation[]> {
  // One query a coach: one for all would be renamed on joining another, leaving a cached copy that nothing revokes.
  const queries = useMe().playerIds.map((playerId) => evaluationsSharedWith(playerId, limit));
  return mapLive(useLiveLists(queries, { persist }), (shared) => [...shared].sort((a, b) => b.sharedAt - a.sharedAt));
}

/** Empty unless it is shared with this player. */
export const useSharedCopy = (evaluationId: string): Live<SharedEvaluation[]> =>
  useLiveList(sharedCopyOf(useMe().playerIds, evaluationId));
