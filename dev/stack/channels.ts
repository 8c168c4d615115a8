import type { BrowserContext } from '@playwright/test';
import { LOOPBACK } from '../addresses';

/**
 * The Firestore emulator keeps serving a closed page's listeners, and every write gets slower for it.
 * The returned function closes the browser and says the goodbyes that its pages had no time for.
 */
export function closerOf(context: BrowserContext): () => Promise<void> {
  const goodbyes = new Set<string>();
  context.on('request', (request) => {
    const { origin, hostname, pathname, searchParams } = new URL(request.url());
    const channel = searchParams.get('SID');
    if (channel && hostname === LOOPBACK)
      goodbyes.add(`${origin}${pathname}?VER=8&SID=${encodeURIComponent(channel)}&RID=0&TYPE=terminate`);
  });
  return async () => {
    await context.close();
    await Promise.allSettled(
      [...goodbyes].map((url) => fetch(url, { method: 'POST', signal: AbortSignal.timeout(2000) })),
    );
  };
}
