import { newMembership, placeAt, staffOf } from '../../domain/clubs';
import { freshId, put } from './world';

/** A club with two courts, whose members are already approved. */
export async function addClub(owner, members = [], given = {}) {
  const everyone = [owner, ...members];
  const club = await put('clubs', {
    id: freshId('club'),
    ownerId: owner.id,
    name: 'Club Norte',
    courts: ['Court 1', 'Court 2'].map((name) => ({ id: freshId('court'), name, retired: false })),
    ...staffOf(everyone.filter(({ role }) => role === 'coach')),
    playerCount: members.filter(({ role }) => role === 'player').length,
    requestCount: 0,
    ...given,
  });
  await Promise.all(
    everyone.map((account) => put('clubMembers', newMembership(club, account, { status: 'member', askedAt: 1 }))),
  );
  return club;
}

/** The place on a club's nth court, counted from 1. It also serves as a choice of place. */
export const onCourt = (club, number) => placeAt(club, club.courts[number - 1]);
