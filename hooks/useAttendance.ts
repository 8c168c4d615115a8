import { useStore } from 'zustand';
import { useMe } from '../context/account';
import { isMarked, latestMarks, turnout } from '../domain/attendance';
import { marksBefore, sessionMarks } from '../domain/queries/classes';
import { newMark } from '../domain/sessions';
import { currentTime } from '../services/adapters';
import { hapticTick } from '../services/haptics';
import { dismissRefusedMarks, markQueueStore, queueMarks } from '../services/markQueue';
import type { Attendance, Mark, Session } from '../types/classes';
import type { Player } from '../types/roster';
import { useAction, type Action } from './useAction';
import { useLiveList, type Live } from './useLive';

const RECENT_CLASSES = 8;
export const HISTORY_PAGE = 25;

/** A session's marks by player, with this device's unsent ones on top. */
export function useSessionMarks({ id, coachId }: Session): Map<string, Mark> {
  const { data: stored = [] } = useLiveList(sessionMarks(coachId, id), { persist: true });
  const tapped = useStore(markQueueStore, (queue) => queue.tapped).filter(({ sessionId }) => sessionId === id);
  return new Map(latestMarks([...tapped, ...stored]).map((mark) => [mark.playerId, mark]));
}

/** Marks some participants. It works with no connection. */
export function useMarking(
  session: Session,
  marks: Map<string, Mark>,
): Action<[playerIds: string[], status: Attendance]> {
  return useAction((playerIds: string[], status: Attendance) => {
    hapticTick();
    // A correction must win over the mark it corrects, even if that came from a clock that runs ahead.
    const after = (playerId: string): number => Math.max(currentTime(), (marks.get(playerId)?.markedAt ?? 0) + 1);
    return queueMarks(
      session.coachId,
      playerIds.map((playerId) => newMark(session, playerId, status, after(playerId))),
    );
  });
}

export const useIsWaiting = (mark?: Mark): boolean =>
  useStore(markQueueStore, ({ waiting }) => waiting.some(({ id }) => id === mark?.id));

export function useRefusedMarks(): { refused: Mark[]; dismiss(): Promise<void> } {
  const { id } = useMe();
  return { refused: useStore(markQueueStore, (queue) => queue.refused), dismiss: () => dismissRefusedMarks(id) };
}

/** A participant's last marks before a session, newest first. One query serves all its participants. */
export function useRecentMarks({ coachId, playerIds, start }: Session, playerId: string): Mark[] {
  const { data = [] } = useLiveList(marksBefore(coachId, playerIds, start, RECENT_CLASSES * playerIds.length));
  return data.filter((mark) => mark.playerId === playerId && isMarked(mark)).slice(0, RECENT_CLASSES);
}

/** A player's latest marks, newest first. */
export const usePlayerMarks = ({ coachId, id }: Player, limit = HISTORY_PAGE): Live<Mark[]> =>
  useLiveList(marksBefore(coachId, [id], Number.MAX_SAFE_INTEGER, limit), { persist: limit === HISTORY_PAGE });

/** The percentage of their latest classes that a player came to, if they have been marked at all. */
export function useAttendanceRate(player: Player): number | undefined {
  const { count, percent } = turnout(usePlayerMarks(player).data ?? []);
  return count > 0 ? percent : undefined;
}
