import { wantedSessionId } from '../../../domain/classRequests';
import { newSession } from '../../../domain/sessions';
import { requestRefusals, requestWords } from '../../../i18n/requests';
import { translator } from '../../../i18n/translate';
import type { Account } from '../../../types/accounts';
import type { ClassRequest } from '../../../types/availability';
import type { PlaceChoice, Session } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import { created, saveSessions, takeSeat, withoutClashes } from '../classes/booking';
import { resolvePlace, standingChoice } from '../clubs/places';
import type { Tx } from '../core/context';
import { needMine } from '../core/mine';
import { newId } from '../core/store';
import { needMyEntry, type Calls } from './openings';
import { checkFree, checkStatus, recordStep } from './steps';

interface Booking {
  request: ClassRequest;
  coach: Account;
  place: PlaceChoice;
  /** Whose words a refusal is in. */
  caller: Account;
}

/** The class of one that a request would become, checked against the coach's time and the court. */
async function checkedClass(tx: Tx, { request, coach, place, caller }: Booking): Promise<Session> {
  await checkFree(tx, coach, request, place?.clubId);
  const { id: playerId, levelId } = await tx.need('players', request.playerId);
  const session = newSession({
    id: newId(),
    coachId: coach.id,
    title: translator(coach.language)(requestWords.privateClass),
    start: request.start,
    durationMin: request.durationMin,
    levelId,
    capacity: 1,
    playerIds: [playerId],
    place: await resolvePlace(tx, coach.id, place),
  });
  if (place?.courtId) await withoutClashes(tx, [created(session)], caller);
  return session;
}

/** Resolves to the id of the class that the player is now in. */
async function book(tx: Tx, booking: Booking): Promise<string> {
  const wantedId = wantedSessionId(booking.request);
  const session = await (wantedId ? tx.need('sessions', wantedId) : checkedClass(tx, booking));
  if (wantedId) await takeSeat(tx, session, booking.request.playerId);
  else await saveSessions(tx, [created(session)], { announce: false });
  return session.id;
}

/** Accepting twice gives the same class. */
async function accept(tx: Tx, from: 'pending' | 'countered', booking: Booking): Promise<{ sessionId: string }> {
  const { request } = booking;
  if (request.status === 'accepted' && request.sessionId) return { sessionId: request.sessionId };
  checkStatus(tx, request, from);
  const sessionId = await book(tx, booking);
  await recordStep(tx, from === 'pending' ? 'accepted' : 'suggestionAccepted', {
    ...request,
    status: 'accepted',
    sessionId,
  });
  return { sessionId };
}

export const acceptRequest: Calls['acceptRequest'] = ({ requestId, place }, { me, transact }) =>
  transact(async (tx) => {
    const request = await tx.needOwn('classRequests', requestId, me.id);
    return accept(tx, 'pending', { request, coach: me, place, caller: me });
  });

export const acceptSuggestion: Calls['acceptSuggestion'] = ({ requestId, start }, { me, transact }) =>
  transact(async (tx) => {
    const request = await needMine(tx, 'classRequests', requestId, me);
    const { coach } = await needMyEntry(tx, me, request.playerId);
    if (request.counterStart !== start) throw refusal(requestRefusals, 'suggestionChanged');
    const place = await standingChoice(tx, coach.id, request.counterPlace);
    return accept(tx, 'countered', { request, coach, place, caller: me });
  });

export const suggestTime: Calls['suggestTime'] = ({ requestId, start, place }, { me, transact }) =>
  transact(async (tx) => {
    const asked = await tx.needOwn('classRequests', requestId, me.id);
    checkStatus(tx, asked, 'pending', 'countered');
    const suggestion = { sessionId: null, title: '', start, counterStart: start, counterPlace: place };
    const request: ClassRequest = { ...asked, ...suggestion, status: 'countered' };
    await checkedClass(tx, { request, coach: me, place, caller: me });
    await recordStep(tx, 'suggested', request);
  });

export const declineRequest: Calls['declineRequest'] = ({ requestId }, { me, transact }) =>
  transact(async (tx) => {
    const request = await tx.needOwn('classRequests', requestId, me.id);
    checkStatus(tx, request, 'pending', 'countered');
    await recordStep(tx, 'declined', { ...request, status: 'declined' });
  });

export const declineSuggestion: Calls['declineSuggestion'] = ({ requestId }, { me, transact }) =>
  transact(async (tx) => {
    const request = await needMine(tx, 'classRequests', requestId, me);
    checkStatus(tx, request, 'countered');
    await recordStep(tx, 'suggestionDeclined', { ...request, status: 'declined' });
  });

export const withdrawRequest: Calls['withdrawRequest'] = ({ requestId }, { me, transact }) =>
  transact(async (tx) => {
    const request = await needMine(tx, 'classRequests', requestId, me);
    checkStatus(tx, request, 'pending', 'countered');
    await recordStep(tx, 'withdrawn', { ...request, status: 'withdrawn' });
  });
