import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { inRoot } from '../../scripts/bundles';

/** Something that the person at the keyboard can put right. It is shown as one sentence. */
export class SetupProblem extends Error {}

const isUsersToFix = (error: unknown): error is Error =>
  error instanceof SetupProblem || /^ERR_PARSE_ARGS/.test(String((error as { code?: unknown }).code));

export interface Service {
  pid?: number;
  /** Polls until `isUp` holds, and gives up if the process ends first. */
  until(isUp: () => Promise<boolean>): Promise<void>;
  stop(): Promise<void>;
}

const START_MS = 240_000;
const STOP_MS = 60_000;
const running = new Set<Service>();

/** Starts a program in a process group of its own, so that it is stopped once, in order, with its children. */
export function startService(command: string, args: string[], env: Record<string, string>, logFile?: string): Service {
  const output = logFile ? openSync(logFile, 'w') : 'inherit';
  const child = spawn(command, args, {
    cwd: inRoot(),
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', output, output],
  });
  const exited = once(child, 'exit');
  const service: Service = {
    pid: child.pid,
    async until(isUp) {
      const giveUpAt = Date.now() + START_MS;
      while (!(await isUp())) {
        if (child.exitCode !== null || Date.now() > giveUpAt) {
          throw new SetupProblem(`${command} did not start: see ${logFile ?? 'its output above'}.`);
        }
        await sleep(400);
      }
    },
    async stop() {
      child.kill('SIGINT');
      await Promise.race([exited, sleep(STOP_MS, undefined, { ref: false })]);
      spawnSync('kill', ['-KILL', '--', `-${child.pid}`]);
    },
  };
  running.add(service);
  return service;
}

export const answers = (url: string): Promise<boolean> =>
  fetch(url).then(
    ({ ok }) => ok,
    () => false,
  );

export function requireProgram(command: string, advice: string): void {
  if (spawnSync('which', [command]).status !== 0) throw new SetupProblem(`${command} is not on your PATH: ${advice}.`);
}

export async function requireFreePort(port: number, host: string): Promise<void> {
  const server = createServer().listen(port, host);
  await once(server, 'listening').catch(() => {
    throw new SetupProblem(`Port ${port} is in use: stop what holds it, or move all ports with --shift 100.`);
  });
  await once(server.close(), 'close');
}

/** Runs a command's main function, and leaves nothing running however it ends. It resolves to the exit code. */
export function runCommand(main: () => Promise<number>): void {
  let ending = false;
  async function end(code: number): Promise<void> {
    if (ending) return;
    ending = true;
    await Promise.all([...running].map((service) => service.stop()));
    process.exit(code);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));
  main().then(end, (error: unknown) => {
    if (!ending) console.error(isUsersToFix(error) ? error.message : error);
    return end(1);
  });
}

export const untilInterrupted = (): Promise<never> => new Promise(() => undefined);
