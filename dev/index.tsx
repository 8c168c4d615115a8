import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { App } from '../app/App';
import type { AppAdapters } from '../types/adapters';
import { DEV_API_KEY, DEV_PROJECT } from './addresses';
import { host, ports } from './standIns/backend';
import { devClock, syncClock } from './standIns/clock';
import { createLocalMedia } from './standIns/media';
import { createLocalPush } from './standIns/push';

const CLOCK_WAIT_MS = 3000;

const adapters: AppAdapters = {
  settings: {
    firebase: { apiKey: DEV_API_KEY, projectId: DEV_PROJECT, appId: DEV_PROJECT, emulators: { host, ...ports } },
    webOrigin: `http://${host}:${ports.app}`,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    supportUrl: 'mailto:support@example.com',
  },
  clock: devClock,
  push: createLocalPush(),
  media: createLocalMedia(),
  crashes: { record: console.error },
};

const clockKnown = Promise.race([syncClock(), new Promise((resolve) => setTimeout(resolve, CLOCK_WAIT_MS))]);

function DevApp(): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => void clockKnown.then(() => setReady(true)), []);
  return ready && <App adapters={adapters} />;
}

registerRootComponent(DevApp);
