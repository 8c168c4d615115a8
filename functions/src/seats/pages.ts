import { invitationState } from '../../../domain/seats/rules';
import { placeLabel } from '../../../domain/sessions';
import { dropOutNotices, dropOutWords } from '../../../i18n/dropOuts';
import { invitationNotices, invitationOutcomes, invitationWords } from '../../../i18n/invitations';
import { refusals } from '../../../i18n/problems';
import { refusal } from '../../../types/contract';
import type { Player } from '../../../types/roster';
import { createFormat, type Format } from '../../../utils/format';
import { dotted } from '../../../utils/labels';
import type { LinkPage, Visit } from '../core/linkPage';
import type { Reader } from '../core/store';
import { giveUpSeats, heldSeats, type HeldSeat } from './dropOuts';
import { needLinkedEntry } from './entries';
import { answer } from './invitations';

/** Times are in the zone of the player's account, or else of their coach, as they were in the email. */
async function formatFor({ userId, coachId }: Player, { db, language }: Visit): Promise<Format> {
  const { zone } = await db.need('users', userId ?? coachId);
  return createFormat({ language, zone });
}

function chosen<T>(choices: Record<string, T>, action: string): T {
  if (!Object.hasOwn(choices, action)) throw refusal(refusals, 'invalidInput', { path: 'action' });
  return choices[action] as T;
}

export const invitationPage: LinkPage = {
  async view(visit) {
    const { db, t, now, subject } = visit;
    const invitation = await db.need('seatInvitations', subject);
    const format = await formatFor(await needLinkedEntry(db, invitation.playerId), visit);
    const { title, levelName, coachName, start, place, expiresAt } = invitation;
    const about = `${dotted(title, levelName, coachName)}\n${dotted(format.day(start), format.timeRange(invitation), place)}`;
    const state = invitationState(invitation, now);
    if (state !== 'open') return { title: t(invitationOutcomes[state]), paragraphs: [about] };
    return {
      title: t(invitationNotices.offerTitle),
      paragraphs: [about, t(invitationWords.firstWins, { by: format.dayTime(expiresAt) })],
      buttons: [
        { action: 'accept', label: t(invitationWords.accept) },
        { action: 'decline', label: t(invitationWords.decline) },
      ],
    };
  },
  async act({ action }, visit) {
    const accept = chosen({ accept: true, decline: false }, action);
    await visit.transact(async (tx) => {
      const invitation = await tx.need('seatInvitations', visit.subject);
      await needLinkedEntry(tx, invitation.playerId);
      await answer(tx, invitation, accept);
    });
    return invitationPage.view(visit);
  },
};

/** A reminder's subject is a mark's id: the session's id, an underscore, and the roster entry's. */
const entryIn = (db: Reader, { subject }: Visit): Promise<Player> =>
  needLinkedEntry(db, subject.slice(subject.indexOf('_') + 1));

async function seatIn(db: Reader, player: Player, { subject, now }: Visit): Promise<HeldSeat> {
  const [seat] = await heldSeats(db, [player], [subject.slice(0, subject.indexOf('_'))], now);
  return seat as HeldSeat;
}

export const dropOutPage: LinkPage = {
  async view(visit) {
    const { db, t, subject } = visit;
    const player = await entryIn(db, visit);
    const [format, done] = await Promise.all([formatFor(player, visit), db.get('dropOuts', subject)]);
    if (done) {
      const verdict = done.status === 'absent' ? dropOutNotices.absentBody : dropOutNotices.excusedBody;
      return {
        title: t(dropOutWords.freed, { count: 1 }),
        paragraphs: [t(verdict, { title: done.title, when: format.dayTime(done.start) }), t(dropOutWords.coachKnows)],
      };
    }
    const { session, isLate, cutOffHours } = await seatIn(db, player, visit);
    const when = format.dayTime(session.start);
    return {
      title: t(dropOutWords.question, { count: 1 }),
      paragraphs: [
        dotted(session.title, when, placeLabel(session.place)),
        isLate ? t(dropOutWords.late, { when, hours: cutOffHours }) : t(dropOutWords.inTime),
        t(dropOutWords.ifComing),
      ],
      buttons: [{ action: isLate ? 'absent' : 'excused', label: t(dropOutWords.cantCome) }],
    };
  },
  async act({ action }, visit) {
    const lateCount = chosen({ excused: 0, absent: 1 }, action);
    await visit.transact(async (tx) => {
      if (await tx.get('dropOuts', visit.subject)) return;
      await giveUpSeats(tx, [await seatIn(tx, await entryIn(tx, visit), visit)], { lateCount });
    });
    return dropOutPage.view(visit);
  },
};
