import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// After the first screen has loaded, so that the rest of the download never competes with it.
const REGISTER = `<script>onload=()=>setTimeout(()=>navigator.serviceWorker?.register('/sw.js').catch(()=>{}),2000)</script>`;

/** Gives an exported web app a service worker, with which it starts offline as the phone app does. */
export async function addOfflineShell(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTER}</body>`));
  await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,svg}'],
    // Fonts are exported under a folder named node_modules, which is ignored by default.
    globIgnores: [],
    navigateFallback: '/index.html',
    maximumFileSizeToCacheInBytes: 8_000_000,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
}
