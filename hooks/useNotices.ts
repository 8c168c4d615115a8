import { NavigationContainerRefContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../context/account';
import { latestNotices, unreadNotices } from '../domain/queries/notices';
import { call } from '../services/call';
import { explain } from '../services/failures';
import { tappedPushStore } from '../services/notificationTaps';
import { write } from '../services/store';
import { NOTICE_LIMITS, USUAL_REMINDER_HOURS, type Notice } from '../types/notices';
import { useAction, type Action } from './useAction';
import { useGrowingList, type GrowingList } from './useGrowingList';
import { useInForeground } from './useInForeground';
import { mapLive, useLiveList, useLiveRecord, type Live } from './useLive';
import { useOnline } from './useOnline';

export const useUnreadNotices = (): Notice[] => useLiveList(unreadNotices(useMe().id), { persist: true }).data ?? [];

/** The coach hears first, so a cancellation stays unread if they could not be told. */
async function markRead(notices: Notice[]): Promise<void> {
  const noticeIds = notices.filter(({ topic }) => topic === 'cancellation').map(({ id }) => id);
  if (noticeIds.length > 0) await call('seeCancellations', { noticeIds });
  await write((batch) => notices.forEach(({ id }) => batch.update('notices', id, { read: true })));
}

/** Marks unread notices as read once their reader can really see them. */
function useMarkRead(inSight: Notice[]): void {
  const online = useOnline();
  const inForeground = useInForeground();
  const notices = online && inForeground ? inSight.slice(0, NOTICE_LIMITS.page) : [];
  const ids = notices.map(({ id }) => id).join();
  const mark = useEffectEvent(() => void markRead(notices).catch(explain));
  useEffect(() => {
    if (ids) mark();
  }, [ids]);
}

function useOpenSessionId(): string | undefined {
  const navigation = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onChange) => navigation?.addListener('state', onChange) ?? (() => undefined),
    () => (navigation?.getCurrentRoute()?.params as { sessionId?: string } | undefined)?.sessionId,
  );
}

/** A notice is also read by tapping its push, or, for a cancellation, by opening that class. */
export function useReadOutsideInbox(): void {
  const tappedId = useStore(tappedPushStore, ({ id }) => id);
  const sessionId = useOpenSessionId();
  useMarkRead(
    useUnreadNotices().filter(
      ({ id, topic, sessionIds }) => id === tappedId || (topic === 'cancellation' && sessionIds.join() === sessionId),
    ),
  );
}

/** The inbox shows each notice whole, so opening it reads them. Those that were unread look it until it is left. */
export function useInbox(): GrowingList<Notice> {
  const { id: userId } = useMe();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  const inbox = useGrowingList((limit) => latestNotices(userId, limit), NOTICE_LIMITS.page);

  const unread = inbox.data?.filter(({ read }) => !read) ?? [];
  const justCome = unread.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (justCome.length > 0) setNewIds([...newIds, ...justCome]);
  useMarkRead(isFocused ? unread : []);

  return { ...inbox, data: inbox.data?.map((notice) => ({ ...notice, read: !newIds.includes(notice.id) })) };
}

/** How many hours before a class the coach's players are reminded; 0 for never. */
export function useReminderLead(): { leadHours: Live<number>; choose: Action<[number]> } {
  const { id } = useMe();
  const settings = useLiveRecord('reminderSettings', id, { persist: true });
  return {
    leadHours: mapLive(settings, (stored) => stored?.leadHours ?? USUAL_REMINDER_HOURS),
    choose: useAction((leadHours: number) => write((batch) => batch.set('reminderSettings', { id, leadHours }))),
  };
}
