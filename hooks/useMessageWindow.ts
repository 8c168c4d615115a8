import { useState } from 'react';
import { windowAround, windowAtEnd, withPage, withTail, type MessageWindow } from '../domain/messageWindow';
import { latestMessages, messagesFrom, messagesUpTo } from '../domain/queries/messages';
import { inThread } from '../domain/threads';
import { fetchList } from '../services/store';
import type { Message } from '../types/messages';
import { useAction } from './useAction';
import { allLive, mapLive, useLiveList, useLiveRecord, type Live } from './useLive';
import { useOnline } from './useOnline';

export interface PagedWindow extends MessageWindow {
  /** The thread's latest page, wherever the window is. */
  tail: Message[];
  /** Rises when the window is replaced rather than grown, so that the list starts again. */
  jumps: number;
  load(side: 'hasOlder' | 'hasNewer'): void;
  jumpToEnd(): void;
}

/** The window that a thread opens with: around a message if that exists, or else at the end. */
function useOpeningWindow(threadId: string, messageId: string | undefined, tail: Live<Message[]>): Live<MessageWindow> {
  const isSought = messageId && !tail.data?.some(({ id }) => id === messageId);
  const target = useLiveRecord('messages', isSought ? { parent: inThread(threadId), id: messageId } : null);
  const older = useLiveList(target.data ? messagesUpTo(threadId, target.data.sentAt) : null);
  const newer = useLiveList(target.data ? messagesFrom(threadId, target.data.sentAt) : null);
  if (!isSought || target.data === null) return mapLive(tail, windowAtEnd);
  return mapLive(allLive(older, newer, target, tail), ([before, after]) => windowAround(before, after));
}

/** A thread's messages: live at its end, and paged both ways from wherever it was opened. */
export function useMessageWindow(threadId: string, messageId?: string): Live<PagedWindow> {
  const online = useOnline();
  // A stored page may be far behind, and would draw the window away from the message that is wanted.
  const tail = useLiveList(latestMessages(threadId), { persist: !messageId });
  const [held, setHeld] = useState<{ window: MessageWindow; tailIds: string; jumps: number }>();
  const opening = useOpeningWindow(threadId, held ? undefined : messageId, tail);

  const latest = tail.data ?? [];
  const tailIds = latest.map(({ id }) => id).join();
  const base = held?.window ?? opening.data;
  if (base && tailIds !== held?.tailIds) {
    const window = withTail(base, latest);
    const hasJumped = base.messages.length > 0 && !window.messages.some(({ id }) => id === base.messages[0]?.id);
    setHeld({ window, tailIds, jumps: (held?.jumps ?? 0) + Number(hasJumped) });
  }

  const paging = useAction(async (side: 'hasOlder' | 'hasNewer', from: number) => {
    const page = await fetchList((side === 'hasOlder' ? messagesUpTo : messagesFrom)(threadId, from));
    setHeld((now) => now && { ...now, window: withPage(now.window, side, page) });
  });

  if (!held || !tail.data) return { ...opening, data: undefined };
  const { window, jumps } = held;
  const load: PagedWindow['load'] = (side) => {
    const edge = window.messages.at(side === 'hasOlder' ? 0 : -1);
    if (edge && window[side] && online) void paging.run(side, edge.sentAt);
  };
  const jumpToEnd = (): void => setHeld({ window: windowAtEnd(latest), tailIds, jumps: jumps + 1 });
  return { ...tail, data: { ...window, tail: latest, jumps, load, jumpToEnd } };
}
