import { classPath } from '../../../domain/appPaths';
import { unique } from '../../../domain/lists';
import { planFrom } from '../../../domain/seats/plan';
import { invitationPath, newSeatRecord } from '../../../domain/seats/records';
import { awaitsAnswer, invitationState } from '../../../domain/seats/rules';
import { markId } from '../../../domain/sessions';
import { dropOutNotices } from '../../../i18n/dropOuts';
import { invitationNotices, invitationOutcomes, invitationRefusals } from '../../../i18n/invitations';
import type { Session } from '../../../types/classes';
import { refusal, type ResultOf } from '../../../types/contract';
import type { SeatInvitation, seatsCalls } from '../../../types/seats';
import { dotted } from '../../../utils/labels';
import { takeSeat } from '../classes/booking';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { needMine } from '../core/mine';
import { notify } from '../core/notify';
import { newId } from '../core/store';
import { loadFacts, loadRosterFacts } from './facts';

async function issue(tx: Tx, invitation: SeatInvitation): Promise<void> {
  const { id, playerId, coachId, coachName, title, levelName, place, start, arrivesAt, expiresAt } = invitation;
  tx.set('seatInvitations', invitation);
  await notify(tx, {
    to: [{ playerId }],
    topic: 'seat',
    title: invitationNotices.offerTitle,
    body: invitationNotices.offerBody,
    values: { coachName, what: dotted(title, levelName, place), when: { dayTime: start }, by: { dayTime: expiresAt } },
    link: invitationPath(id),
    senderId: coachId,
    notBefore: arrivesAt,
    onlyIf: { collection: 'seatInvitations', id, field: 'status', equals: 'open' },
    // The link outlives the time to answer, so that a late reader learns what happened.
    mailPage: { purpose: 'seatInvitation', subject: id, label: invitationNotices.answer, expiresAt: start },
  });
}

/** The one way in which invitations go out, so that every restriction holds for the coach and the server alike. */
export async function invite(
  tx: Tx,
  session: Session,
  playerIds: string[],
): Promise<ResultOf<typeof seatsCalls.sendInvitations>> {
  const players = await Promise.all(unique(playerIds).map((id) => tx.needOwn('players', id, session.coachId)));
  const facts = await loadFacts(tx, session, players, tx.now);
  const { obstacle, room, candidates, arrivesAt, expiresAt, isHeld } = planFrom(facts);
  if (obstacle) throw refusal(invitationRefusals, obstacle);
  if (candidates.length === 0) throw refusal(invitationRefusals, 'allSkipped');
  if (candidates.length > room) throw refusal(invitationRefusals, 'batchLimit', { count: room });

  const levelName = facts.levels.find(({ id }) => id === session.levelId)?.name ?? '';
  const terms = { coachName: facts.coachName, levelName, arrivesAt, expiresAt };
  for (const player of players.filter(({ id }) => candidates.some(({ playerId }) => playerId === id)))
    await issue(tx, { ...newSeatRecord(session, player, tx.now), ...terms, id: newId(), status: 'open' });
  return { count: candidates.length, heldUntil: isHeld ? arrivesAt : null };
}

/** Automatic filling need not wait out an invitation that is no longer open. */
async function close(tx: Tx, { id, sessionId }: SeatInvitation, status: 'declined' | 'withdrawn'): Promise<void> {
  tx.update('seatInvitations', id, { status });
  if (await tx.get('seatSearches', sessionId)) tx.update('seatSearches', sessionId, { dueAt: tx.now });
}

/** Seating the player is what settles this invitation and the others: see `followSessions`. */
export async function answer(tx: Tx, invitation: SeatInvitation, accept: boolean): Promise<void> {
  const { sessionId, playerId, playerName, coachId, title, start } = invitation;
  const state = invitationState(invitation, tx.now);
  if (state === (accept ? 'accepted' : 'declined')) return;
  if (state !== 'open') throw refusal(invitationOutcomes, state);
  if (!accept) {
    tx.delete('waitingPlaces', markId(sessionId, playerId));
    return close(tx, invitation, 'declined');
  }
  if ((await tx.get('users', coachId))?.status !== 'active') throw refusal(invitationOutcomes, 'lapsed');
  await takeSeat(tx, await tx.need('sessions', sessionId), playerId);
  await notify(tx, {
    to: [{ userId: coachId }],
    topic: 'seat',
    title: invitationNotices.filledTitle,
    body: dropOutNotices.classBody,
    values: { name: playerName, title, when: { dayTime: start } },
    link: classPath(sessionId),
  });
}

export const planInvitations: Handler<typeof seatsCalls.planInvitations> = async ({ sessionId }, { me, db, now }) =>
  planFrom(await loadRosterFacts(db, await db.needOwn('sessions', sessionId, me.id), now));

export const sendInvitations: Handler<typeof seatsCalls.sendInvitations> = (input, { me, transact }) =>
  transact(async (tx) => invite(tx, await tx.needOwn('sessions', input.sessionId, me.id), input.playerIds));

export const withdrawInvitation: Handler<typeof seatsCalls.withdrawInvitation> = ({ invitationId }, { me, transact }) =>
  transact(async (tx) => {
    const invitation = await tx.needOwn('seatInvitations', invitationId, me.id);
    if (awaitsAnswer(invitation, tx.now)) await close(tx, invitation, 'withdrawn');
  });

export const answerInvitation: Handler<typeof seatsCalls.answerInvitation> = (input, { me, transact }) =>
  transact(async (tx) => answer(tx, await needMine(tx, 'seatInvitations', input.invitationId, me), input.accept));
