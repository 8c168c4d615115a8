import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runFolder } from '../../dev/stack/backend';
import { shift } from './ports';

const runFile = (name) => readFileSync(join(runFolder(shift), name), 'utf8');

/** Signals only children of the tests' own emulators, and throws if none matches. */
function signal(name, command) {
  const pids = execFileSync('pgrep', ['-P', runFile('emulators.pid'), '-f', command], { encoding: 'utf8' });
  for (const pid of pids.trim().split('\n')) process.kill(Number(pid), name);
}

/** Firestore's process stands still, so that it keeps its data. */
export async function whileFirestoreIsStopped(work) {
  signal('SIGSTOP', '^java ');
  await work().finally(() => signal('SIGCONT', '^java '));
}

/** Ends every instance, whatever it is doing. The emulator starts new ones for the next calls. */
export const killFunctions = () => signal('SIGKILL', 'functionsEmulatorRuntime');

export const callsBegun = () => runFile('emulators.log').match(/Beginning execution of "\S+-api"/g)?.length ?? 0;
