import { mkdirSync, rmSync, watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { bundleRules, EXPO_CLI, EXPO_ENV, inRoot, watchDevFunctions } from '../scripts/bundles';
import { HOUR } from '../types/basics';
import { BASE_PORTS, LOOPBACK, shiftedPorts, type Ports } from './addresses';
import { buildAcademy } from './sample';
import { DEV_PASSWORD, LOGINS } from './sample/people';
import { connectToEmulators, isStored, setClock, storeAcademy } from './stack/admin';
import { runJobs, startBackend } from './stack/backend';
import { answers, runCommand, SetupProblem, startService } from './stack/processes';
import { copyPageTemplate } from './stack/web';

const TICK_MS = 15_000;
const LARGEST_SHIFT = 65_535 - Math.max(...Object.values(BASE_PORTS));

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  if (!found) throw new SetupProblem('This computer is on no network that a phone could share.');
  return found.address;
}

async function startApp(ports: Ports, lanHost?: string): Promise<void> {
  const origin = `http://${LOOPBACK}:${ports.app}`;
  copyPageTemplate();
  const metro = startService(
    EXPO_CLI,
    ['start', 'dev', '--port', `${ports.app}`, ...(lanHost ? [] : ['--localhost'])],
    {
      ...EXPO_ENV,
      // Metro cannot serve a lazy import that lies outside its project, and the whole app lies outside `dev`.
      EXPO_NO_METRO_LAZY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
  );
  await metro.until(() => answers(origin));
  // Metro bundles on the first request, so the app is not ready until its script is.
  const script = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text())?.[1];
  await metro.until(() => answers(`${origin}${script}`));
}

async function tickJobs(ports: Ports): Promise<never> {
  for (let elapsed = 0; ; elapsed += TICK_MS) {
    if (elapsed % HOUR === 0) await runJobs(ports, 'night');
    await runJobs(ports, 'minute');
    await sleep(TICK_MS);
  }
}

runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      reset: { type: 'boolean' },
      lan: { type: 'boolean' },
      shift: { type: 'string', default: '0' },
      now: { type: 'string' },
    },
  });
  const shift = Number(options.shift);
  const now = options.now === undefined ? undefined : Date.parse(options.now);
  if (!Number.isInteger(shift) || shift < 0 || shift > LARGEST_SHIFT)
    throw new SetupProblem(`--shift takes a whole number up to ${LARGEST_SHIFT}, such as 100.`);
  if (Number.isNaN(now)) throw new SetupProblem('--now takes a time, such as 2027-03-27T23:00+01:00.');
  const ports = shiftedPorts(shift);
  const lanHost = options.lan ? lanAddress() : undefined;

  const dataFolder = inRoot('.canasto/data');
  if (options.reset) rmSync(dataFolder, { recursive: true, force: true });
  mkdirSync(dataFolder, { recursive: true });

  console.log('Starting the emulators and the app…');
  await startBackend({ shift, lanHost, dataFolder });
  connectToEmulators(ports);
  await setClock(now);
  const academy = buildAcademy({ now });
  await Promise.all([startApp(ports, lanHost), (await isStored(academy)) || storeAcademy(academy, ports)]);
  await watchDevFunctions();
  watch(inRoot('firebase/rules'), bundleRules);

  const phone = lanHost ? `, Expo Go exp://${lanHost}:${ports.app}` : '';
  const logins = LOGINS.map(({ username, role }) => `${username}@example.com (${role})`).join(', ');
  console.log(
    `\nCanasto is ready: app http://${lanHost ?? LOOPBACK}:${ports.app}${phone}, mail http://${LOOPBACK}:${ports.inbox}. ` +
      `Sign in as ${logins}, with the password ${DEV_PASSWORD}\n`,
  );
  return tickJobs(ports);
});
