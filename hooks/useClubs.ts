import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useMe } from '../context/account';
import { askFirst } from '../context/feedback';
import { clubPlayers, clubRequests, clubsCoachedBy, membershipsOf } from '../domain/queries/clubs';
import { sortedByName } from '../domain/text';
import { memberWords } from '../i18n/clubs';
import { onWaking } from '../services/waking';
import type { Span } from '../types/basics';
import type { Club, ClubMember, CourtBooking } from '../types/clubs';
import type { Failure } from './useAction';
import { useAnswer, useCall } from './useCall';
import { mapLive, useLiveList, useLiveRecord, type Live } from './useLive';
import { useT } from './useT';

const oldestFirst = (memberships: ClubMember[]): ClubMember[] => [...memberships].sort((a, b) => a.askedAt - b.askedAt);

/** The clubs that the user is in, or has asked to join. */
export const useMemberships = (): Live<ClubMember[]> =>
  mapLive(useLiveList(membershipsOf(useMe().id), { persist: true }), oldestFirst);

/** The clubs at which a coach may book. For a player it stays unloaded. */
export function useCoachedClubs(): Live<Club[]> {
  const { id, role } = useMe();
  return mapLive(useLiveList(role === 'coach' ? clubsCoachedBy(id) : null, { persist: true }), sortedByName);
}

/** Null for anyone but a member. */
export const useClub = (clubId: string): Live<Club | null> => useLiveRecord('clubs', clubId, { persist: true });

/** Null for anyone but its owner. */
export function useOwnedClub(clubId: string): Live<Club | null> {
  const { id } = useMe();
  return mapLive(useClub(clubId), (club) => (club?.ownerId === id ? club : null));
}

export const useClubRequests = (clubId: string): Live<ClubMember[]> =>
  mapLive(useLiveList(clubRequests(clubId)), oldestFirst);

export const useClubPlayers = (clubId: string): Live<ClubMember[]> =>
  mapLive(useLiveList(clubPlayers(clubId)), sortedByName);

/**
 * Colleagues' classes cannot be listened to, so this is fetched again whenever the screen or the app comes back,
 * and after a save has failed on a clash.
 */
export function useCourtBookings(clubId: string, span: Span | null, failure?: Failure): Live<CourtBooking[]> {
  const navigation = useNavigation();
  const bookings = useAnswer('courtBookings', span && { clubId, ...span });
  const refresh = useEffectEvent(() => span && bookings.retry());

  useEffect(() => {
    const stops = [navigation.addListener('focus', () => refresh()), onWaking(() => refresh())];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  const hasClashed = failure?.refusal.code === 'clash';
  useEffect(() => {
    if (hasClashed) refresh();
  }, [hasClashed]);

  return bookings;
}

/** Asks, then takes someone out of the club. */
export function useRemoveMember(
  clubId: string,
): (member: Pick<ClubMember, 'userId' | 'name' | 'role'>) => Promise<void> {
  const t = useT();
  const removal = useCall('removeClubMember');
  return async ({ userId, name, role }) => {
    const question = { title: t(memberWords.removeTitle, { name }), body: t(memberWords[`${role}RemoveBody`]) };
    if (await askFirst({ ...question, action: t(memberWords.remove) })) await removal.run({ clubId, userId });
  };
}
