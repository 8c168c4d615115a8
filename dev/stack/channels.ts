import type { BrowserContext, Frame, Request } from '@playwright/test';
import { LOOPBACK } from '../addresses';

interface ListenMessage {
  database: string;
  addTarget?: { targetId: number };
  removeTarget?: number;
}

const channelIdOf = (request?: Request): string | null =>
  request ? new URL(request.url()).searchParams.get('SID') : null;

const formOf = (request: Request): URLSearchParams => new URLSearchParams(request.postData() ?? '');

const messagesOf = (request: Request): ListenMessage[] =>
  [...formOf(request)].flatMap(([name, json]) =>
    name.endsWith('___data__') ? (JSON.parse(json) as ListenMessage) : [],
  );

/** Continues a channel where its page stopped, and unsubscribes from what it left open. */
async function unsubscribe(requests: Request[]): Promise<void> {
  const messages = requests.flatMap(messagesOf);
  const open = messages.filter(
    ({ addTarget }) => addTarget && !messages.some(({ removeTarget }) => removeTarget === addTarget.targetId),
  );
  const last = requests.findLast((request) => messagesOf(request).length > 0);
  const id = channelIdOf(requests.at(-1));
  if (!last || !id || open.length === 0) return;

  const url = new URL(last.url());
  url.searchParams.set('SID', id);
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  const body = new URLSearchParams({
    count: String(open.length),
    ofs: String(Number(formOf(last).get('ofs')) + messagesOf(last).length),
  });
  open.forEach(({ database, addTarget }, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget: addTarget?.targetId })),
  );
  await fetch(url, { method: 'POST', body, signal: AbortSignal.timeout(2000) });
}

/**
 * The Firestore emulator runs a reloaded or closed page's queries again after every write, for good.
 * This ends a page's listeners when it opens a new channel. The returned function closes the browser and ends the rest.
 */
export function closerOf(context: BrowserContext): () => Promise<void> {
  const channels = new Map<Frame, Request[]>();
  const endings: Promise<unknown>[] = [];
  const end = (sent: Request[] = []): number => endings.push(Promise.allSettled([unsubscribe(sent)]));
  context.on('request', (request) => {
    const { hostname, pathname } = new URL(request.url());
    if (hostname !== LOOPBACK || !pathname.endsWith('/Listen/channel')) return;
    const sent = channels.get(request.frame());
    // A channel's first request has no id yet.
    if (channelIdOf(request)) return sent?.push(request);
    end(sent);
    channels.set(request.frame(), [request]);
  });
  return async () => {
    await context.close();
    channels.forEach((sent) => end(sent));
    await Promise.all(endings);
  };
}
