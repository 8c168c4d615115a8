import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleDevFunctions, bundleRules, inRoot } from '../../scripts/bundles';
import { DEV_PROJECT, functionsOrigin, LOOPBACK, shiftedPorts, type Ports } from '../addresses';
import { answers, requireFreePort, requireProgram, startService } from './processes';
import { relayResetMail } from './resetMail';

export interface BackendOptions {
  shift: number;
  /** This computer's address on the network, to serve a phone. Otherwise everything stays on loopback. */
  lanHost?: string;
  /** Where data is kept between runs. Without it nothing is kept. */
  dataFolder?: string;
}

/** Stops the Google libraries from looking for a cloud machine's metadata server. */
export const OFF_CLOUD = { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: `${LOOPBACK}:9` };

export const runFolder = (shift: number): string => inRoot('.canasto', `run-${shift}`);

export const runJobs = (ports: Ports, which: string): Promise<boolean> =>
  answers(`${functionsOrigin(LOOPBACK, ports)}/runJobs?run=${which}`);

/** The CLI says it is ready even when no function has loaded, so this asks one. */
export const backendAnswers = (ports: Ports): Promise<boolean> => runJobs(ports, 'nothing');

/** It must sit at the root, or the CLI counts the rules as outside the project. */
function writeEmulatorConfig(shift: number, ports: Ports, host: string): string {
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators: {
      ...Object.fromEntries(names.map((name) => [name, { host, port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const file = inRoot(`firebase.dev.${shift}.json`);
  writeFileSync(file, JSON.stringify(config));
  return file;
}

/** Gives the CLI a home of its own, with a fresh message of the day so that it fetches none. */
function cliEnvironment(folder: string): Record<string, string> {
  mkdirSync(join(folder, 'configstore'), { recursive: true });
  writeFileSync(join(folder, 'configstore/firebase-tools.json'), JSON.stringify({ motd: { fetched: Date.now() } }));
  return { ...OFF_CLOUD, XDG_CONFIG_HOME: folder, NO_UPDATE_NOTIFIER: '1', FUNCTIONS_DISCOVERY_TIMEOUT: '120' };
}

/** Production hides whether an address has an account. The emulator does so only when asked. */
async function hideAccountExistence(ports: Ports): Promise<void> {
  await fetch(`http://${LOOPBACK}:${ports.auth}/emulator/v1/projects/${DEV_PROJECT}/config`, {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ emailPrivacyConfig: { enableImprovedEmailPrivacy: true } }),
  });
}

/** Starts the emulators and the mail inbox, and resolves when they answer. */
export async function startBackend({ shift, lanHost, dataFolder }: BackendOptions): Promise<void> {
  requireProgram('java', 'install Java 17 or later, which the Firestore emulator runs on');
  requireProgram('firebase', 'install the Firebase CLI with "npm install -g firebase-tools@14"');
  const ports = shiftedPorts(shift);
  const listenOn = lanHost ? '0.0.0.0' : LOOPBACK;
  for (const port of Object.values(ports)) await requireFreePort(port, listenOn);

  bundleRules();
  await bundleDevFunctions();
  const folder = runFolder(shift);
  const env = { ...cliEnvironment(folder), CANASTO_HOST: lanHost ?? LOOPBACK, CANASTO_PORT_SHIFT: String(shift) };
  const emulators = startService(
    'firebase',
    [
      ...['emulators:start', '--only', 'auth,firestore,functions', '--project', DEV_PROJECT],
      ...['--config', writeEmulatorConfig(shift, ports, listenOn)],
      ...(dataFolder ? ['--import', dataFolder, '--export-on-exit'] : []),
    ],
    env,
    join(folder, 'emulators.log'),
  );
  writeFileSync(join(folder, 'emulators.pid'), String(emulators.pid));
  const inbox = startService(
    inRoot('node_modules/.bin/maildev'),
    ['--smtp', `${ports.smtp}`, '--web', `${ports.inbox}`, '--ip', LOOPBACK, '--web-ip', LOOPBACK],
    {},
    join(folder, 'inbox.log'),
  );
  await inbox.until(() => answers(`http://${LOOPBACK}:${ports.inbox}/api/email`));
  await emulators.until(() => backendAnswers(ports));
  await emulators.until(() => answers(`http://${LOOPBACK}:${ports.auth}`));
  await hideAccountExistence(ports);
  relayResetMail(ports);
}
