import { createStore } from 'zustand';
import { inThread, nextSentAt } from '../domain/threads';
import type { Message } from '../types/messages';
import { explain, isPassing } from './failures';
import { sessionStore, signedInUserId } from './session';
import { accountKey, readStored, removeStored, tryWriteStored } from './storage';
import { writeUnless } from './store';

/** A message of this device's that the thread does not show yet. */
export interface Outgoing extends Message {
  state: 'sending' | 'sent' | 'failed' | 'refused';
}

/** What someone has typed in a thread. It stays on the device until the server has it. */
interface Draft {
  text: string;
  outgoing: Outgoing[];
}

export const NO_DRAFT: Draft = { text: '', outgoing: [] };

/** By thread id. */
export const draftStore = createStore<Record<string, Draft>>(() => ({}));

sessionStore.subscribe(({ userId }, previous) => {
  if (userId !== previous.userId) draftStore.setState({}, true);
});

const keyOf = (threadId: string): string => accountKey(signedInUserId(), `draft/${threadId}`);

const draftIn = (threadId: string): Draft => draftStore.getState()[threadId] ?? NO_DRAFT;

export function saveDraft(threadId: string, changes: Partial<Draft>): void {
  const { text, outgoing } = { ...draftIn(threadId), ...changes };
  draftStore.setState({ [threadId]: { text, outgoing } });
  // If the app dies now, these come back with Retry.
  const unsent = outgoing.filter(({ state }) => state !== 'sent').map((message) => ({ ...message, state: 'failed' }));
  const key = keyOf(threadId);
  void (text || unsent.length > 0 ? tryWriteStored(key, { text, outgoing: unsent }) : removeStored(key));
}

export async function loadDraft(threadId: string): Promise<void> {
  const stored = await readStored<Draft>(keyOf(threadId));
  const isWhole = typeof stored?.text === 'string' && Array.isArray(stored.outgoing);
  if (isWhole && draftIn(threadId) === NO_DRAFT) draftStore.setState({ [threadId]: stored });
}

export const dropOutgoing = (threadId: string, ids: string[]): void =>
  saveDraft(threadId, { outgoing: draftIn(threadId).outgoing.filter(({ id }) => !ids.includes(id)) });

async function store(threadId: string, message: Message): Promise<void> {
  const parent = inThread(threadId);
  // The rules refuse a second copy, so looking for a first one can wait until something has gone wrong.
  const state = await writeUnless('messages', message, null, parent)
    .catch(() => writeUnless('messages', message, () => true, parent))
    .then(
      () => 'sent' as const,
      (error: unknown) => (isPassing(explain(error)) ? ('failed' as const) : ('refused' as const)),
    );
  if (sessionStore.getState().userId !== message.authorId) return;
  const outgoing = draftIn(threadId).outgoing.map((other) => (other.id === message.id ? { ...message, state } : other));
  saveDraft(threadId, { outgoing });
}

/** One at a time, so that they arrive in the order in which they were written. */
let queue = Promise.resolve();

/** Shows a message at once, and sends it. Sending one id again never makes a second message. */
export function sendMessage(threadId: string, { id, text }: Pick<Message, 'id' | 'text'>, known: Message[]): void {
  const others = draftIn(threadId).outgoing.filter((other) => other.id !== id);
  // The system's time, not the handed-in clock's: the rules hold it against the server's own.
  const message = { id, text, authorId: signedInUserId(), sentAt: nextSentAt(Date.now(), [...known, ...others]) };
  saveDraft(threadId, { outgoing: [...others, { ...message, state: 'sending' }] });
  queue = queue.then(() => store(threadId, message));
}
