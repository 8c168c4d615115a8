import { classPath } from '../../../domain/appPaths';
import { requestSpan, requestStatusOf, type Wish } from '../../../domain/classRequests';
import { bookingWindow, freeTime } from '../../../domain/freeTime';
import { overlaps } from '../../../domain/time';
import { hoursCover, isInside } from '../../../domain/weeklyHours';
import { requestNotices, requestRefusals, requestWords } from '../../../i18n/requests';
import type { Account } from '../../../types/accounts';
import { AVAILABILITY_LIMITS, type ClassRequest, type RequestStatus } from '../../../types/availability';
import { refusal } from '../../../types/contract';
import type { Tx } from '../core/context';
import { notify } from '../core/notify';
import { loadCommitments } from './openings';

export function checkStatus(tx: Tx, request: ClassRequest, ...allowed: RequestStatus[]): void {
  const status = requestStatusOf(request, tx.now);
  if (!allowed.includes(status)) throw refusal(requestRefusals, status === 'withdrawn' ? 'withdrawn' : 'answered');
}

/** Refuses a new class unless all of it lies in the coach's free time, and its club, if it has one, is open. */
export async function checkFree(tx: Tx, coach: Account, wish: Wish, clubId?: string): Promise<void> {
  const span = requestSpan(wish);
  if (span.start <= tx.now || span.start >= bookingWindow(tx.now, coach.zone).end)
    throw refusal(requestRefusals, 'outOfReach', { days: AVAILABILITY_LIMITS.daysAhead });
  const commitments = await loadCommitments(tx, coach.id, span);
  if (!hoursCover(commitments.hours, span)) throw refusal(requestRefusals, 'outsideHours');
  if (!isInside(span, freeTime(commitments, span))) throw refusal(requestRefusals, 'slotTaken');
  if (commitments.closures.some((closure) => closure.clubId === clubId && overlaps(closure, span)))
    throw refusal(requestRefusals, 'clubClosed');
}

type Step = keyof typeof requestNotices;

const PLAYERS_STEPS: Step[] = ['asked', 'withdrawn', 'suggestionAccepted', 'suggestionDeclined'];

/** Stores a request as a step leaves it, and tells the other side. */
export async function recordStep(tx: Tx, step: Step, request: ClassRequest): Promise<void> {
  const { coachId, coachName, playerId, playerName, status, sessionId, title, start } = request;
  const forCoach = PLAYERS_STEPS.includes(step);
  const listPath = forCoach ? '/requests' : '/home';
  tx.set('classRequests', { ...request, updatedAt: tx.now });
  await notify(tx, {
    to: [forCoach ? { userId: coachId } : { playerId }],
    topic: 'request',
    title: requestNotices[step],
    body: requestWords.noticeBody,
    values: {
      name: forCoach ? playerName : coachName,
      what: title || { phrase: requestWords.privateClass },
      when: { dayTime: start },
    },
    link: status === 'accepted' && sessionId ? classPath(sessionId) : listPath,
  });
}
