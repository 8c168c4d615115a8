import { membershipId, staffOf } from '../../../domain/clubs';
import { clubsCoachedBy, membershipsOf } from '../../../domain/queries/clubs';
import { clubRefusals } from '../../../i18n/clubNotices';
import { CLUB_LIMITS, type Club, type ClubMember, type clubsCalls } from '../../../types/clubs';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Listeners, Tx } from '../core/context';
import type { Patch } from '../core/store';
import { needOwnedClub } from './access';
import { tell } from './tell';

function admitting(club: Club, { role, userId, name }: ClubMember): Patch<'clubs'> {
  const { coaches, players } = CLUB_LIMITS;
  const isFull = role === 'coach' ? club.coaches.length >= coaches : club.playerCount >= players;
  if (isFull) throw refusal(clubRefusals, 'clubFull', { coaches, players });
  return role === 'coach' ? staffOf([...club.coaches, { id: userId, name }]) : { playerCount: club.playerCount + 1 };
}

/** A coach's upcoming classes then give up their courts: see `keepPlacesInStep`. */
function release(tx: Tx, club: Club, { id, role, status, userId }: ClubMember): void {
  if (userId === club.ownerId) throw refusal(clubRefusals, 'ownerStays');
  tx.delete('clubMembers', id);
  if (status === 'requested') tx.update('clubs', club.id, { requestCount: club.requestCount - 1 });
  if (status !== 'member') return;
  const colleagues = club.coaches.filter((coach) => coach.id !== userId);
  tx.update('clubs', club.id, role === 'coach' ? staffOf(colleagues) : { playerCount: club.playerCount - 1 });
}

export async function leave(tx: Tx, club: Club, member: ClubMember): Promise<void> {
  release(tx, club, member);
  if (club.coachIds.includes(member.userId)) await tell(tx, [club.ownerId], 'coachLeft', club, member.name);
}

export const answerClubRequest: Handler<typeof clubsCalls.answerClubRequest> = (
  { clubId, userId, approve },
  { me, transact },
) =>
  transact(async (tx) => {
    const club = await needOwnedClub(tx, clubId, me.id);
    const request = await tx.get('clubMembers', membershipId(clubId, userId));
    if (request?.status !== 'requested') throw refusal(clubRefusals, 'requestGone');
    tx.update('clubs', clubId, { requestCount: club.requestCount - 1, ...(approve && admitting(club, request)) });
    tx.update('clubMembers', request.id, { status: approve ? 'member' : 'rejected' });
    await tell(tx, [userId], approve ? `${request.role}Approved` : 'rejected', club);
  });

export const leaveClub: Handler<typeof clubsCalls.leaveClub> = ({ clubId }, { me, transact }) =>
  transact(async (tx) => {
    const member = await tx.need('clubMembers', membershipId(clubId, me.id));
    await leave(tx, await tx.need('clubs', clubId), member);
  });

export const removeClubMember: Handler<typeof clubsCalls.removeClubMember> = ({ clubId, userId }, { me, transact }) =>
  transact(async (tx) => {
    const club = await needOwnedClub(tx, clubId, me.id);
    const member = await tx.need('clubMembers', membershipId(clubId, userId));
    release(tx, club, member);
    if (member.status === 'member') await tell(tx, [userId], `${member.role}Removed`, club);
  });

export const renameMember: Listeners['accountEdited'] = async ({ account }, tx) => {
  const stale = (await tx.find(membershipsOf(account.id))).filter(({ name }) => name !== account.name);
  if (stale.length === 0) return;
  for (const { id } of stale) tx.update('clubMembers', id, { name: account.name });
  for (const { id, coaches } of await tx.find(clubsCoachedBy(account.id)))
    tx.update('clubs', id, staffOf(coaches.map((coach) => (coach.id === account.id ? account : coach))));
};
