import { MESSAGE_LIMITS, type Message } from '../types/messages';
import { byId } from './lists';

/** A stretch of a thread with no gap in it, oldest first. */
export interface MessageWindow {
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Firestore's order: by time, then by id. */
const compare = (a: Message, b: Message): number => a.sentAt - b.sentAt || (a.id < b.id ? -1 : Number(a.id > b.id));

export const inOrder = <T extends Message>(...pages: T[][]): T[] => [...byId(pages.flat()).values()].sort(compare);

const isFull = (page: Message[]): boolean => page.length >= MESSAGE_LIMITS.page;

/** `tail` is the thread's latest page. */
export const windowAtEnd = (tail: Message[]): MessageWindow => ({
  messages: inOrder(tail),
  hasOlder: isFull(tail),
  hasNewer: false,
});

/** Pages include the message that they start from, so that two with the same time are never split by a gap. */
export const windowAround = (older: Message[], newer: Message[]): MessageWindow => ({
  messages: inOrder(older, newer),
  hasOlder: isFull(older),
  hasNewer: isFull(newer),
});

const meets = ({ messages }: MessageWindow, page: Message[]): boolean => {
  const held = byId(messages);
  return page.some(({ id }) => held.has(id));
};

/** A page that does not meet the window was asked for before a jump, and is dropped. */
export function withPage(window: MessageWindow, side: 'hasOlder' | 'hasNewer', page: Message[]): MessageWindow {
  if (!meets(window, page)) return window;
  return { ...window, messages: inOrder(window.messages, page), [side]: window[side] && isFull(page) };
}

/** Joins the live tail if they meet. If they do not, a window that was at the end moves to the new end. */
export function withTail(window: MessageWindow, tail: Message[]): MessageWindow {
  if (meets(window, tail)) return { ...window, messages: inOrder(window.messages, tail), hasNewer: false };
  return window.hasNewer ? window : windowAtEnd(tail);
}
