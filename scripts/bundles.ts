import { build, context, type BuildOptions } from 'esbuild';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { addOfflineShell } from './offlineShell';

export const inRoot = (...parts: string[]): string => join(__dirname, '..', ...parts);

export const EXPO_CLI = inRoot('node_modules/.bin/expo');
/** Keeps Expo's CLI off the network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Firestore takes one rules file, so the subjects' files are joined into it. */
export function bundleRules(): string {
  const folder = inRoot('firebase/rules');
  const parts = readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
  const rules = `rules_version = '2';\nservice cloud.firestore {\nmatch /databases/{database}/documents {\n${parts.join('\n')}}\n}\n`;
  writeFileSync(inRoot('firestore.rules'), rules);
  return rules;
}

const functionsBuild = (entry: string, folder: string): BuildOptions => ({
  entryPoints: [inRoot(entry)],
  outfile: inRoot(folder, 'lib/index.js'),
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  logLevel: 'error',
});

const DEV_FUNCTIONS = functionsBuild('dev/functions/index.ts', 'dev/functions');

export const bundleFunctions = (): Promise<unknown> => build(functionsBuild('functions/src/index.ts', 'functions'));

export const bundleDevFunctions = (): Promise<unknown> => build(DEV_FUNCTIONS);

export const watchDevFunctions = async (): Promise<void> => (await context(DEV_FUNCTIONS)).watch();

interface Export {
  /** The root unless it is `dev`. */
  project?: string;
  platforms: string[];
  /** A folder inside the project. */
  output: string;
  env?: Record<string, string>;
  sourceMaps?: boolean;
}

export async function exportApp({ project = '.', platforms, output, env, sourceMaps }: Export): Promise<string> {
  const args = [
    'export',
    ...platforms.flatMap((platform) => ['-p', platform]),
    '--output-dir',
    output,
    ...(sourceMaps ? ['--source-maps'] : []),
  ];
  await promisify(execFile)(EXPO_CLI, args, {
    cwd: inRoot(project),
    env: { ...process.env, NODE_ENV: 'production', ...EXPO_ENV, ...env },
  });
  if (platforms.includes('web')) await addOfflineShell(inRoot(project, output));
  return inRoot(project, output);
}
