import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useMe } from '../context/account';
import { toast } from '../context/feedback';
import { readingStore } from '../context/reading';
import { byId } from '../domain/lists';
import { inThread } from '../domain/threads';
import { common } from '../i18n/common';
import { explain } from '../services/failures';
import { randomId } from '../services/ids';
import {
  draftStore,
  dropOutgoing,
  loadDraft,
  NO_DRAFT,
  saveDraft,
  sendMessage,
  type Outgoing,
} from '../services/messageDrafts';
import { write } from '../services/store';
import type { Instant } from '../types/basics';
import type { Message } from '../types/messages';
import type { Binding } from './useForm';
import { useInForeground } from './useInForeground';
import { useLiveRecord } from './useLive';
import type { PagedWindow } from './useMessageWindow';
import { useOnline } from './useOnline';
import { useT } from './useT';

/** A message in the thread, or one on its way there. */
export type ShownMessage = Message & Partial<Pick<Outgoing, 'state'>>;

/** The text being typed in a thread, which survives leaving it and a restart. */
export function useDraftText(threadId: string): Binding<string> {
  useEffect(() => void loadDraft(threadId), [threadId]);
  const value = useStore(draftStore, (drafts) => (drafts[threadId] ?? NO_DRAFT).text);
  return { value, onChange: (text) => saveDraft(threadId, { text }) };
}

export interface Sending {
  outgoing: Outgoing[];
  /** With an id it is a retry. Returns false, after a toast, if there is no connection. */
  send(message: { text: string; id?: string }): boolean;
  discard(id: string): void;
}

export function useSending(threadId: string, window?: PagedWindow): Sending {
  const t = useT();
  const online = useOnline();
  const all = useStore(draftStore, (drafts) => (drafts[threadId] ?? NO_DRAFT).outgoing);
  const { tail = [], messages = [] } = window ?? {};

  const arrived = byId([...messages, ...tail]);
  const isOver = ({ id, state, sentAt }: Outgoing): boolean =>
    arrived.has(id) || (state === 'sent' && sentAt < (tail.at(-1)?.sentAt ?? 0));
  const overIds = all.flatMap((message) => (isOver(message) ? message.id : [])).join();
  useEffect(() => {
    if (overIds) dropOutgoing(threadId, overIds.split(','));
  }, [threadId, overIds]);

  return {
    outgoing: all.filter((message) => !isOver(message)),
    send({ text, id }) {
      if (online) sendMessage(threadId, { id: id ?? randomId(), text }, tail);
      else toast(t(common.noConnection), { isError: true });
      return online;
    },
    discard: (id) => dropOutgoing(threadId, [id]),
  };
}

/** The time of the latest message that a member has read; undefined until that is known. */
export function useReadMarker(threadId: string, userId: string): Instant | undefined {
  const { data } = useLiveRecord('readMarkers', { parent: inThread(threadId), id: userId });
  return data === null ? 0 : data?.upTo;
}

/** While a thread is on screen, its messages count as read and it raises no notification. */
export function useReading(threadId: string, messages: Message[]): void {
  const { id } = useMe();
  const online = useOnline();
  const isFocused = useIsFocused();
  const inForeground = useInForeground();
  const marked = useReadMarker(threadId, id) ?? Infinity;
  const latest = messages.filter(({ authorId }) => authorId !== id).at(-1)?.sentAt ?? 0;
  const upTo = isFocused && inForeground ? latest : 0;
  const isUnmarked = online && upTo > marked;

  useFocusEffect(
    useCallback(() => {
      readingStore.setState({ openThreadId: threadId });
      return () => {
        if (readingStore.getState().openThreadId === threadId) readingStore.setState({ openThreadId: undefined });
      };
    }, [threadId]),
  );
  useEffect(() => {
    const { readUpTo } = readingStore.getState();
    if (!isUnmarked || upTo <= (readUpTo[threadId] ?? 0)) return;
    readingStore.setState({ readUpTo: { ...readUpTo, [threadId]: upTo } });
    void write((batch) => batch.set('readMarkers', { id, upTo }, inThread(threadId))).catch(explain);
  }, [threadId, id, upTo, isUnmarked]);
}
