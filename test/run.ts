import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { backendAnswers, startBackend } from '../dev/stack/backend';
import { runCommand, SetupProblem, untilInterrupted } from '../dev/stack/processes';
import { exportDevApp, serveExport } from '../dev/stack/web';
import { without } from '../domain/lists';
import { bundleDevFunctions, bundleRules, inRoot } from '../scripts/bundles';
import { ports, shift } from './support/ports';

const RELOAD_MS = 6000;

/** A suite that runs beside another gives way to it, and prints when it ends. */
async function passes(tool, args, beside = false) {
  const child = spawn(inRoot('node_modules/.bin', tool), args, { cwd: inRoot(), stdio: beside ? 'pipe' : 'inherit' });
  const stop = () => child.kill();
  process.once('exit', stop);
  if (beside) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const [[code], ...output] = await Promise.all([
    once(child, 'exit'),
    ...(beside ? [text(child.stdout), text(child.stderr)] : []),
  ]);
  process.off('exit', stop).stdout.write(output.join(''));
  return code === 0;
}

/** Brings a backend that `npm test -- serve` left running up to date. */
async function refreshBackend() {
  const bundle = () => readFileSync(inRoot('dev/functions/lib/index.js'), 'utf8');
  const before = bundle();
  bundleRules();
  await bundleDevFunctions();
  if (bundle() !== before) await sleep(RELOAD_MS);
}

let backend;
const needBackend = () =>
  (backend ??= backendAnswers(ports).then((isUp) => (isUp ? refreshBackend() : startBackend({ shift }))));

const jestSuite = (project) => (args, beside) =>
  passes('jest', [...args, '--runInBand', '--forceExit', '--selectProjects', project], beside);

const onBackend = (suite) => async (args) => {
  await needBackend();
  return suite(args);
};

const SUITES = {
  domain: jestSuite('domain'),
  project: jestSuite('project'),
  rules: onBackend(jestSuite('rules')),
  functions: onBackend(jestSuite('functions')),
  e2e: onBackend(async (args) => {
    await serveExport(await exportDevApp(), ports.app);
    return passes('playwright', ['test', '--config', 'test', ...args]);
  }),
  ios: jestSuite('ios'),
  android: jestSuite('android'),
  bundles: jestSuite('bundles'),
};

/** These share the emulators and their clock. */
const ON_BACKEND = ['rules', 'functions', 'e2e'];

runCommand(async () => {
  const [only, ...args] = process.argv.slice(2);
  if (only === 'serve') {
    await startBackend({ shift });
    console.log('The test backend is up. Suites run against it until Ctrl-C.');
    return untilInterrupted();
  }
  if (only && !SUITES[only])
    throw new SetupProblem(`Name one of these suites, or none: ${Object.keys(SUITES).join(', ')}.`);

  const failed = [];
  async function runInTurn(names, beside) {
    for (const name of names) {
      console.time(`Suite ${name}`);
      if (!(await SUITES[name](args, beside))) failed.push(name);
      console.timeEnd(`Suite ${name}`);
    }
  }
  if (only) await runInTurn([only]);
  else await Promise.all([runInTurn(ON_BACKEND), runInTurn(without(Object.keys(SUITES), ON_BACKEND), true)]);
  console.log(failed.length > 0 ? `\nFailed suites: ${failed.join(', ')}` : '\nEvery suite passed.');
  return failed.length > 0 ? 1 : 0;
});
