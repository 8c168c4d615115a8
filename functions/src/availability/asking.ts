import { isOpenRequest, newClassWish, newRequest, spotWish, type Wish } from '../../../domain/classRequests';
import { openRequestsFrom } from '../../../domain/queries/availability';
import { freeSeats, isUpcoming } from '../../../domain/sessions';
import { classRefusals } from '../../../i18n/classRefusals';
import { requestRefusals } from '../../../i18n/requests';
import type { Account } from '../../../types/accounts';
import { AVAILABILITY_LIMITS } from '../../../types/availability';
import { DAY } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import type { AccountCall } from '../core/callable';
import type { Tx } from '../core/context';
import { newId } from '../core/store';
import { spend } from '../core/throttle';
import { needMyEntry, type Calls } from './openings';
import { checkFree, recordStep } from './steps';

const { openRequests, requestsADay } = AVAILABILITY_LIMITS;

const isSameWish = (a: Wish, b: Wish): boolean =>
  a.sessionId === b.sessionId && a.start === b.start && a.durationMin === b.durationMin;

/** Asking again for what is still unanswered gives the same request. */
const ask = (
  { me, transact }: AccountCall,
  { playerId, note }: { playerId: string; note: string },
  checkedWish: (tx: Tx, coach: Account) => Promise<Wish>,
): Promise<{ requestId: string }> =>
  transact(async (tx) => {
    const { player, coach } = await needMyEntry(tx, me, playerId);
    const wish = await checkedWish(tx, coach);
    const open = (await tx.find(openRequestsFrom(playerId))).filter((request) => isOpenRequest(request, tx.now));
    const same = open.find((request) => isSameWish(request, wish));
    if (same) return { requestId: same.id };
    if (open.length >= openRequests) throw refusal(requestRefusals, 'tooManyOpen', { limit: openRequests });
    if (await spend(tx, `classRequests/${me.id}`, { most: requestsADay, per: DAY }))
      throw refusal(requestRefusals, 'tooManyToday', { limit: requestsADay });

    const request = newRequest(player, { ...wish, id: newId(), coachName: coach.name, note, updatedAt: tx.now });
    await recordStep(tx, 'asked', request);
    return { requestId: request.id };
  });

export const requestClass: Calls['requestClass'] = (input, call) =>
  ask(call, input, async (tx, coach) => {
    const wish = newClassWish(input.start, input.durationMin);
    await checkFree(tx, coach, wish);
    return wish;
  });

export const requestSpot: Calls['requestSpot'] = (input, call) =>
  ask(call, input, async (tx, coach) => {
    const session = await tx.needOwn('sessions', input.sessionId, coach.id);
    if (!isUpcoming(session, tx.now)) throw refusal(requestRefusals, 'classGone');
    if (session.playerIds.includes(input.playerId)) throw refusal(requestRefusals, 'alreadyIn');
    if (freeSeats(session) <= 0) throw refusal(classRefusals, 'classFull');
    return spotWish(session);
  });
