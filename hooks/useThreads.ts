import { useNavigation } from '@react-navigation/native';
import { useMe } from '../context/account';
import { blocksBy, latestThreads } from '../domain/queries/messages';
import { coachLinksOf, playersOf } from '../domain/queries/roster';
import { sortedByName } from '../domain/text';
import { partnerIn } from '../domain/threads';
import { MESSAGE_LIMITS, type Block, type Thread } from '../types/messages';
import { useGrowingList, type GrowingList } from './useGrowingList';
import { allLive, mapLive, useLiveList, type Live } from './useLive';
import { useWide } from './useWide';

export const useBlocks = (): Live<Block[]> =>
  mapLive(useLiveList(blocksBy(useMe().id), { persist: true }), sortedByName);

/** The user's conversations, latest first, without those with people whom they have blocked. */
export function useThreads(): GrowingList<Thread> {
  const { id } = useMe();
  const threads = useGrowingList((limit) => latestThreads(id, limit), MESSAGE_LIMITS.page);
  const visible = mapLive(allLive(threads, useBlocks()), ([all, blocks]) =>
    all.filter((thread) => !blocks.some(({ blockedId }) => blockedId === partnerIn(thread, id).id)),
  );
  return { ...visible, showMore: threads.showMore };
}

export interface Contact {
  userId: string;
  name: string;
  photoUrl?: string | null;
}

/** A coach's players who have an account, or a player's coaches. */
export function useContacts(): Live<Contact[]> {
  const { id, role } = useMe();
  const players = useLiveList(role === 'coach' ? playersOf(id) : null, { persist: true });
  const coaches = useLiveList(role === 'player' ? coachLinksOf(id) : null, { persist: true });
  const contacts: Live<Contact[]> =
    role === 'coach'
      ? mapLive(players, (all) =>
          all.flatMap(({ userId, archived, name, photoUrl }) =>
            userId && !archived ? { userId, name, photoUrl } : [],
          ),
        )
      : mapLive(coaches, (all) => all.map(({ coachId, coachName }) => ({ userId: coachId, name: coachName })));
  return mapLive(contacts, sortedByName);
}

/** Opens a thread: beside the list on a computer, and as a screen of its own on a phone. */
export function useShowThread(): (params: { threadId: string; messageId?: string }) => void {
  const wide = useWide();
  const navigation = useNavigation();
  return ({ threadId, messageId }) =>
    wide
      ? navigation.navigate('Tabs', { screen: 'Messages', params: { threadId, messageId } }, { pop: true })
      : navigation.navigate('Thread', { threadId, messageId });
}
