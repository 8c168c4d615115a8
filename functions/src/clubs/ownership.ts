import { coachNameIn, newMembership, staffOf } from '../../../domain/clubs';
import { without } from '../../../domain/lists';
import { membershipsAt, membershipsOf } from '../../../domain/queries/clubs';
import { clubWords } from '../../../i18n/clubs';
import { refusals } from '../../../i18n/problems';
import { translator } from '../../../i18n/translate';
import type { Account } from '../../../types/accounts';
import type { Club, clubsCalls } from '../../../types/clubs';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Context, Tx } from '../core/context';
import { newId } from '../core/store';
import { checkRoomFor, needOwnedClub } from './access';
import { newCourt } from './courts';
import { revokeClubLinks } from './joining';
import { leave } from './members';
import { tell } from './tell';

export const createClub: Handler<typeof clubsCalls.createClub> = ({ name, courtCount }, { me, transact }) =>
  transact(async (tx) => {
    const t = translator(me.language);
    const courts = Array.from({ length: courtCount }, (_, index) =>
      newCourt(t(clubWords.courtNumber, { number: index + 1 })),
    );
    const club: Club = { id: newId(), ownerId: me.id, name, courts, playerCount: 0, requestCount: 0, ...staffOf([me]) };
    await checkRoomFor(tx, me.id, club.id);
    tx.set('clubs', club);
    tx.set('clubMembers', newMembership(club, me, { status: 'member', askedAt: tx.now }));
    return { clubId: club.id };
  });

export const renameClub: Handler<typeof clubsCalls.renameClub> = ({ clubId, name }, { me, transact }) =>
  transact(async (tx) => {
    await needOwnedClub(tx, clubId, me.id);
    tx.update('clubs', clubId, { name });
    for (const { id } of await tx.find(membershipsAt(clubId))) tx.update('clubMembers', id, { clubName: name });
  });

async function handOver(tx: Tx, club: Club, ownerId: string): Promise<Club> {
  tx.update('clubs', club.id, { ownerId });
  await revokeClubLinks(tx, club);
  await tell(tx, [ownerId], 'handedOver', club, coachNameIn(club, club.ownerId));
  return { ...club, ownerId };
}

/** Classes keep the names that they carry. */
async function close(tx: Tx, club: Club): Promise<void> {
  const memberships = await tx.find(membershipsAt(club.id));
  for (const { id } of memberships) tx.delete('clubMembers', id);
  tx.delete('clubs', club.id);
  await revokeClubLinks(tx, club);
  const concerned = memberships.filter(({ status }) => status !== 'rejected').map(({ userId }) => userId);
  await tell(tx, without(concerned, [club.ownerId]), 'closed', club);
}

/** The other coaches who could run the club, longest-serving first. */
async function heirsOf(tx: Tx, club: Club): Promise<string[]> {
  const colleagues = await tx.getAll('users', without(club.coachIds, [club.ownerId]));
  return colleagues.filter(({ status }) => status === 'active').map(({ id }) => id);
}

export const handOverClub: Handler<typeof clubsCalls.handOverClub> = ({ clubId, userId }, { me, transact }) =>
  transact(async (tx) => {
    const club = await needOwnedClub(tx, clubId, me.id);
    if (!(await heirsOf(tx, club)).includes(userId)) throw refusal(refusals, 'notFound');
    await handOver(tx, club, userId);
  });

export const closeClub: Handler<typeof clubsCalls.closeClub> = ({ clubId }, { me, transact }) =>
  transact(async (tx) => close(tx, await needOwnedClub(tx, clubId, me.id)));

/** A deleted account leaves its clubs. One that it owns passes to a colleague, or closes if there is none. */
export async function leaveEveryClub(account: Account, { db, transact }: Context): Promise<void> {
  for (const { id, clubId } of await db.find(membershipsOf(account.id))) {
    await transact(async (tx) => {
      const [club, member] = await Promise.all([tx.get('clubs', clubId), tx.get('clubMembers', id)]);
      if (!club || !member) return;
      if (club.ownerId !== account.id) return leave(tx, club, member);
      const [heirId] = await heirsOf(tx, club);
      return heirId ? leave(tx, await handOver(tx, club, heirId), member) : close(tx, club);
    });
  }
}
