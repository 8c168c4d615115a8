import { newSeatRecord } from '../../domain/seats/records';
import { mayWaitFor, USUAL_INVITE_RULES } from '../../domain/seats/rules';
import { newMark } from '../../domain/sessions';
import { HOUR } from '../../types/basics';
import type { SeatInvitation } from '../../types/seats';
import type { Academy } from './academy';

/** The free seat of `class-next` has a story: one player dropped out, one declined it, and Inês is being asked. */
export function addSeats(academy: Academy): void {
  const { now } = academy;
  const coach = academy.get('users', 'carla');
  const session = academy.get('sessions', 'class-next');
  academy.add('inviteRules', { ...USUAL_INVITE_RULES, id: coach.id, excludedPlayerIds: [academy.id('player-8')] });

  // Most players have no account, so the coach reaches them by email.
  const roster = academy.all('players').filter(({ coachId }) => coachId === coach.id);
  roster.forEach((player, index) => (player.notifyEmail ||= index % 10 !== 9));

  const leaver = academy.get('players', 'player-3');
  session.droppedIds = [leaver.id];
  academy.add('marks', newMark(session, leaver.id, 'excused', now - 26 * HOUR));
  academy.add('dropOuts', { ...newSeatRecord(session, leaver, now - 26 * HOUR), status: 'excused', seat: 'free' });

  function invite(name: string, status: SeatInvitation['status'], hoursAgo: number): void {
    const arrivesAt = now - hoursAgo * HOUR;
    academy.add('seatInvitations', {
      ...newSeatRecord(session, academy.get('players', name), arrivesAt),
      id: academy.id(`invitation-${status}`),
      coachName: coach.name,
      levelName: academy.get('levels', 'level-1').name,
      status,
      arrivesAt,
      expiresAt: arrivesAt + 12 * HOUR,
    });
  }
  invite('player-4', 'declined', 20);
  invite('player-5', 'open', 1);

  const ana = academy.get('players', 'player-0');
  const wanted = academy.all('sessions').find((other) => mayWaitFor(other, ana, now + 48 * HOUR));
  if (wanted) academy.add('waitingPlaces', newSeatRecord(wanted, ana, now - 5 * HOUR));
}
