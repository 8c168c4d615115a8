import { isDeepStrictEqual } from 'node:util';
import { chunked, grouped } from '../../../domain/lists';
import { dropOutsOf, invitationsOf, seatRecordsIn, waitingPlacesOf } from '../../../domain/queries/seats';
import { copiedFrom, glimpseOf } from '../../../domain/seats/records';
import { awaitsAnswer, invitationState } from '../../../domain/seats/rules';
import { IN_LIMIT } from '../../../domain/select';
import { freeSeats, isUpcoming, newMark } from '../../../domain/sessions';
import type { Instant } from '../../../types/basics';
import type { Session } from '../../../types/classes';
import type { Records } from '../../../types/records';
import type { DropOut, SeatCollection, SeatInvitation, SeatRecord } from '../../../types/seats';
import type { Listeners, Tx } from '../core/context';
import { inviteRulesOf } from './rules';

interface Edit {
  before: Session;
  after: Session;
}

const seatingOf = (session: Session): unknown => {
  const { status, capacity, playerIds, droppedIds } = session;
  return [glimpseOf(session), status, capacity, playerIds, droppedIds];
};

function followDropOut(tx: Tx, { id, playerId }: DropOut, { after }: Edit): void {
  if (after.playerIds.includes(playerId)) tx.set('marks', newMark(after, playerId, 'unmarked', tx.now));
  if (!after.droppedIds.includes(playerId)) return tx.delete('dropOuts', id);
  const seat = after.status === 'canceled' ? 'canceled' : freeSeats(after) > 0 ? 'free' : 'taken';
  tx.update('dropOuts', id, { ...copiedFrom(after), seat });
}

function statusAfter(invitation: SeatInvitation, { before, after }: Edit, now: Instant): SeatInvitation['status'] {
  const { status, playerId } = invitation;
  const hasSeat = after.status === 'scheduled' && after.playerIds.includes(playerId);
  if (status === 'accepted' || status === 'lapsed') return hasSeat ? 'accepted' : 'lapsed';
  if (!awaitsAnswer(invitation, now)) return status;
  if (hasSeat) return 'accepted';
  if (after.status === 'canceled' || after.start !== before.start) return 'lapsed';
  if (freeSeats(after) > 0) return 'open';
  // Someone whose invitation was still held never hears of the seat.
  return invitationState(invitation, now) === 'held' ? 'lapsed' : 'taken';
}

function followInvitation(tx: Tx, invitation: SeatInvitation, edit: Edit): void {
  const status = statusAfter(invitation, edit, tx.now);
  tx.update('seatInvitations', invitation.id, { ...copiedFrom(edit.after), status });
}

function followWaitingPlace(tx: Tx, { id, playerId }: SeatRecord, { after }: Edit): void {
  if (after.playerIds.includes(playerId) || after.status === 'canceled') tx.delete('waitingPlaces', id);
  else tx.update('waitingPlaces', id, copiedFrom(after));
}

async function followAll<C extends SeatCollection>(
  tx: Tx,
  collection: C,
  coachId: string,
  edits: Edit[],
  follow: (tx: Tx, record: Records[C], edit: Edit) => void,
): Promise<void> {
  const editOf = new Map(edits.map((edit) => [edit.after.id, edit]));
  const pages = chunked([...editOf.keys()], IN_LIMIT).map((ids) => tx.find(seatRecordsIn(collection, coachId, ids)));
  for (const record of (await Promise.all(pages)).flat()) follow(tx, record, editOf.get(record.sessionId) as Edit);
}

/** A seat that has just been freed starts a search, and any other change wakes the one that is under way. */
async function stirSearches(tx: Tx, coachId: string, edits: Edit[]): Promise<void> {
  if (!(await inviteRulesOf(tx, coachId)).autoFill) return;
  const ids = edits.map(({ after }) => after.id);
  const underWay = (await tx.getAll('seatSearches', ids)).map(({ id }) => id);
  for (const { before, after } of edits) {
    const hasRoom = isUpcoming(after, tx.now) && freeSeats(after) > 0;
    if (hasRoom && (underWay.includes(after.id) || freeSeats(after) > freeSeats(before)))
      tx.set('seatSearches', { id: after.id, coachId, dueAt: tx.now });
    else if (underWay.includes(after.id)) tx.delete('seatSearches', after.id);
  }
}

/** Keeps drop-outs, invitations and waiting lists true, whoever freed, filled, moved or canceled a seat. */
export const followSessions: Listeners['sessionsChanged'] = async ({ changes }, tx) => {
  const edits = changes.flatMap(({ before, after }) =>
    before && !isDeepStrictEqual(seatingOf(before), seatingOf(after)) ? { before, after } : [],
  );
  for (const [coachId, own] of grouped(edits, ({ after }) => after.coachId)) {
    await Promise.all([
      followAll(tx, 'dropOuts', coachId, own, followDropOut),
      followAll(tx, 'seatInvitations', coachId, own, followInvitation),
      followAll(tx, 'waitingPlaces', coachId, own, followWaitingPlace),
      stirSearches(tx, coachId, own),
    ]);
  }
};

export const forgetLeaver: Listeners['playerLeft'] = async ({ player }, tx) => {
  const [dropOuts, places, invitations] = await Promise.all([
    tx.find(dropOutsOf([player.id], tx.now)),
    tx.find(waitingPlacesOf([player.id], tx.now)),
    tx.find(invitationsOf([player.id], tx.now)),
  ]);
  for (const { id } of dropOuts) tx.delete('dropOuts', id);
  for (const { id } of places) tx.delete('waitingPlaces', id);
  for (const { id } of invitations.filter((invitation) => awaitsAnswer(invitation, tx.now)))
    tx.update('seatInvitations', id, { status: 'lapsed' });
};
