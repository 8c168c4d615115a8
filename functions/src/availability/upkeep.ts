import { requestStatusOf, spotWish } from '../../../domain/classRequests';
import { byId, chunked, without } from '../../../domain/lists';
import { lapsedRequests, openRequestsFrom, pendingSpotRequests } from '../../../domain/queries/availability';
import { IN_LIMIT } from '../../../domain/select';
import type { Session } from '../../../types/classes';
import type { Context, Listeners } from '../core/context';
import { drain } from '../core/drain';
import type { SessionChange } from '../core/events';
import { recordStep } from './steps';

export const withdrawLapsedRequests = ({ db, now, transact }: Context): Promise<void> =>
  drain(
    (limit) => db.find(lapsedRequests(now, limit)),
    ({ id }) =>
      transact(async (tx) => {
        const request = await tx.need('classRequests', id);
        const status = requestStatusOf(request, tx.now);
        if (status !== request.status) await recordStep(tx, 'lapsed', { ...request, status });
      }),
  );

export const withdrawLeaversRequests: Listeners['playerLeft'] = async ({ player }, tx) => {
  for (const { id } of await tx.find(openRequestsFrom(player.id)))
    tx.update('classRequests', id, { status: 'withdrawn', updatedAt: tx.now });
};

const mattersToRequests = ({ before, after }: SessionChange): boolean =>
  before !== null &&
  ((['status', 'start', 'end', 'title'] as const).some((key) => before[key] !== after[key]) ||
    without(after.playerIds, before.playerIds).length > 0);

/** A spot request moves with its class, and closes if the class is canceled or the player gets a seat some other way. */
export const keepSpotRequestsInStep: Listeners['sessionsChanged'] = async ({ changes }, tx) => {
  const sessions = byId(changes.filter(mattersToRequests).map(({ after }) => after));
  const pages = chunked([...sessions.keys()], IN_LIMIT).map((ids) => tx.find(pendingSpotRequests(ids)));
  for (const request of (await Promise.all(pages)).flat()) {
    const session = sessions.get(request.sessionId ?? '') as Session;
    if (session.status === 'canceled') await recordStep(tx, 'classCanceled', { ...request, status: 'declined' });
    else if (session.playerIds.includes(request.playerId))
      tx.update('classRequests', request.id, { status: 'accepted', updatedAt: tx.now });
    else tx.update('classRequests', request.id, spotWish(session));
  }
};

/** Weekly hours are wall-clock times in the account's zone. */
export const followAccountZone: Listeners['accountEdited'] = async ({ account: { id, role, zone } }, tx) => {
  const collection = role === 'coach' ? 'workingHours' : 'availability';
  const hours = await tx.get(collection, id);
  if (hours && hours.zone !== zone) tx.update(collection, id, { zone });
};
