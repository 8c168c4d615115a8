import type { BrowserContext, Request } from '@playwright/test';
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
  const last = requests.at(-1);
  if (!last || !channelIdOf(last) || open.length === 0) return;

  const url = new URL(last.url());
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
 * The Firestore emulator runs a closed page's queries again after every write, for good.
 * The returned function closes the browser and ends its pages' listeners.
 */
export function closerOf(context: BrowserContext): () => Promise<void> {
  const channels: Request[][] = [];
  context.on('request', (request) => {
    const { hostname, pathname } = new URL(request.url());
    if (hostname !== LOOPBACK || !pathname.endsWith('/Listen/channel') || messagesOf(request).length === 0) return;
    const id = channelIdOf(request);
    // A channel's first request has no id yet.
    const lastWith = (wanted: string | null) => channels.findLast((sent) => channelIdOf(sent.at(-1)) === wanted);
    if (id) (lastWith(id) ?? lastWith(null))?.push(request);
    else channels.push([request]);
  });
  return async () => {
    await context.close();
    await Promise.allSettled(channels.map(unsubscribe));
  };
}
