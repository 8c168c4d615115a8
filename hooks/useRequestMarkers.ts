import { requestSpan } from '../domain/classRequests';
import type { Span } from '../types/basics';
import { usePendingRequests } from './useRequests';

/** A pending request, as the calendar draws it. */
export interface RequestMarker extends Span {
  id: string;
  playerName: string;
  /** Set when it asks for a spot in that class. */
  sessionId: string | null;
}

export function useRequestMarkers(): RequestMarker[] {
  return usePendingRequests().map((request) => {
    const { id, playerName, sessionId } = request;
    return { id, playerName, sessionId, ...requestSpan(request) };
  });
}
