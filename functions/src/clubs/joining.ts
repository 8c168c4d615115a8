import { coachNameIn, membershipId, newMembership, openCourts } from '../../../domain/clubs';
import { joinLinksFor } from '../../../domain/queries/roster';
import { clubRefusals } from '../../../i18n/clubNotices';
import { rosterRefusals } from '../../../i18n/rosterRefusals';
import { DAY } from '../../../types/basics';
import { CLUB_LIMITS, type Club, type clubsCalls } from '../../../types/clubs';
import { refusal } from '../../../types/contract';
import type { AccountCall, Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { spend } from '../core/throttle';
import { resolveJoinLink } from '../roster/joinLinks';
import { checkRoomFor } from './access';
import { tell } from './tell';

async function clubIdBehind(token: string, call: AccountCall): Promise<string> {
  const { clubId } = await resolveJoinLink(token, call);
  if (!clubId) throw refusal(rosterRefusals, 'deadLink');
  return clubId;
}

export async function revokeClubLinks(tx: Tx, club: Club): Promise<void> {
  for (const { id } of await tx.find(joinLinksFor(club.ownerId, club.id, null))) tx.delete('joinLinks', id);
}

export const previewClub: Handler<typeof clubsCalls.previewClub> = async ({ token }, call) => {
  const club = await call.db.need('clubs', await clubIdBehind(token, call));
  return {
    clubId: club.id,
    name: club.name,
    ownerName: coachNameIn(club, club.ownerId),
    courtCount: openCourts(club).length,
    coachCount: club.coaches.length,
  };
};

export const askToJoinClub: Handler<typeof clubsCalls.askToJoinClub> = async ({ token }, call) => {
  const { me, transact } = call;
  const clubId = await clubIdBehind(token, call);
  const id = membershipId(clubId, me.id);
  await transact(async (tx) => {
    const [club, earlier] = await Promise.all([tx.need('clubs', clubId), tx.get('clubMembers', id)]);
    if (earlier && earlier.status !== 'rejected') return;
    if (club.requestCount >= CLUB_LIMITS.requests) throw refusal(clubRefusals, 'tooManyRequests');
    await checkRoomFor(tx, me.id, clubId);
    if (await spend(tx, `clubRequest/${id}`, { most: CLUB_LIMITS.asksADay, per: DAY }))
      throw refusal(clubRefusals, 'askedTooOften');

    tx.set('clubMembers', newMembership(club, me, { status: 'requested', askedAt: tx.now }));
    tx.update('clubs', clubId, { requestCount: club.requestCount + 1 });
    await tell(tx, [club.ownerId], `${me.role}Asked`, club, me.name);
  });
};
