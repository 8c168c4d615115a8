import { seatRecordsIn } from '../../domain/queries/seats';
import { USUAL_INVITE_RULES } from '../../domain/seats/rules';
import { mailTo } from './server';
import { addPlayer, db, freshId, put } from './world';

export const restrict = (coach, rules) => put('inviteRules', { ...USUAL_INVITE_RULES, ...rules, id: coach.id });

export const invitationsTo = (session) => db.find(seatRecordsIn('seatInvitations', session.coachId, [session.id]));

/** A player with no account, whom their coach reaches by email. */
export const addMailedPlayer = (coach, given = {}) =>
  addPlayer(coach, { email: `${freshId('guest')}@example.com`, notifyEmail: true, ...given });

/** Waits for an email, and gives the address behind its button. */
export const pageLinkTo = async ({ email }, pattern) =>
  (await mailTo(email, pattern)).text.match(/http\S+\/page\/\w+/)[0];
