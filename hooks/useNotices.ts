import { NavigationContainerRefContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../context/account';
import { without } from '../domain/lists';
import { latestNotices, unreadNotices } from '../domain/queries/notices';
import { call } from '../services/call';
import { explain } from '../services/failures';
import { tappedPushStore } from '../services/notificationTaps';
import { write } from '../services/store';
import { NOTICE_LIMITS, USUAL_REMINDER_HOURS, type Notice } from '../types/notices';
import { useAction, type Action } from './useAction';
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

interface Inbox {
  /** Those that were unread during this visit still look it. */
  notices: Live<Notice[]>;
  showMore?(): void;
}

/** The inbox shows each notice whole, so opening it reads them. */
export function useInbox(): Inbox {
  const isFocused = useIsFocused();
  const [page, setPage] = useState<{ limit: number; previous?: Live<Notice[]> }>({ limit: NOTICE_LIMITS.page });
  const [newIds, setNewIds] = useState<string[]>([]);
  const latest = useLiveList(latestNotices(useMe().id, page.limit), { persist: !page.previous });
  const live = latest.data || !page.previous ? latest : page.previous;

  const unread = live.data?.filter(({ read }) => !read) ?? [];
  const justCome = without(
    unread.map(({ id }) => id),
    newIds,
  );
  if (justCome.length > 0) setNewIds([...newIds, ...justCome]);
  useMarkRead(isFocused ? unread : []);

  const showMore = (): void => setPage({ limit: page.limit + NOTICE_LIMITS.page, previous: live });
  return {
    notices: mapLive(live, (notices) => notices.map((notice) => ({ ...notice, read: !newIds.includes(notice.id) }))),
    showMore: live.data?.length === page.limit ? showMore : undefined,
  };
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
