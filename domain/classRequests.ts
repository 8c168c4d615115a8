import type { ClassRequest, RequestStatus } from '../types/availability';
import type { Instant, Span } from '../types/basics';
import type { Session } from '../types/classes';
import type { Player } from '../types/roster';
import { spanFrom } from './freeTime';

/** What a player asks for. */
export type Wish = Pick<ClassRequest, 'kind' | 'sessionId' | 'title' | 'proposedStart' | 'start' | 'durationMin'>;

export const newClassWish = (start: Instant, durationMin: number): Wish => ({
  kind: 'new_class',
  sessionId: null,
  title: '',
  proposedStart: start,
  start,
  durationMin,
});

export const spotWish = ({ id, title, start, durationMin }: Session): Wish => ({
  ...newClassWish(start, durationMin),
  kind: 'spot',
  sessionId: id,
  title,
});

export const newRequest = (
  player: Player,
  given: Wish & Pick<ClassRequest, 'id' | 'coachName' | 'updatedAt'> & Partial<ClassRequest>,
): ClassRequest => ({
  coachId: player.coachId,
  playerId: player.id,
  playerName: player.name,
  note: '',
  status: 'pending',
  counterStart: null,
  counterPlace: null,
  ...given,
});

export const isUnanswered = (status: RequestStatus): boolean => status === 'pending' || status === 'countered';

export const requestStatusOf = ({ status, start }: ClassRequest, now: Instant): RequestStatus =>
  isUnanswered(status) && start <= now ? 'withdrawn' : status;

export const isOpenRequest = (request: ClassRequest, now: Instant): boolean =>
  isUnanswered(requestStatusOf(request, now));

/** The existing class that accepting would seat the player in. A counter-offer is always for a new one. */
export const wantedSessionId = ({ kind, counterStart, sessionId }: ClassRequest): string | null =>
  kind === 'spot' && counterStart === null ? sessionId : null;

export const requestSpan = ({ start, durationMin }: Wish): Span => spanFrom(start, durationMin);
