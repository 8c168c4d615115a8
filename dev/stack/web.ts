import type { Page } from '@playwright/test';
import compression from 'compression';
import express from 'express';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { exportApp, inRoot } from '../../scripts/bundles';
import { LOOPBACK } from '../addresses';
import { DEV_PASSWORD } from '../sample/people';
import { SetupProblem } from './processes';

/** Expo reads a project's page template only from inside it. */
export const copyPageTemplate = (): void => cpSync(inRoot('public'), inRoot('dev/public'), { recursive: true });

/** Exports the minified web app with the dev entry, and resolves to its folder. */
export async function exportDevApp(): Promise<string> {
  if (process.env.CANASTO_SKIP_EXPORT) return inRoot('dev/dist');
  copyPageTemplate();
  return exportApp({ project: 'dev', platforms: ['web'], output: 'dist' });
}

/** Serves an exported web app as a static host would: gzipped, with every other address giving the app. */
export async function serveExport(folder: string, port: number): Promise<string> {
  const server = express()
    .use(compression({ filter: () => true }))
    .use(express.static(folder, { index: false, immutable: true, maxAge: '1y' }))
    .use((_, response) => response.sendFile('index.html', { root: folder }))
    .listen(port, LOOPBACK);
  await once(server, 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

/** How Playwright starts the Chromium named by `CHROMIUM_PATH`, or the one on the PATH. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const found = spawnSync('which', ['chromium', 'chromium-browser'], { encoding: 'utf8' }).stdout.split('\n')[0];
  const executablePath = process.env.CHROMIUM_PATH ?? found;
  if (!executablePath) throw new SetupProblem('Chromium is not on your PATH: install it, or name it in CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-first-run',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
    ],
  };
}

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'Europe/Madrid' };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

export async function signIn(page: Page, identifier: string, password = DEV_PASSWORD): Promise<void> {
  await page.getByLabel('Email or username').fill(identifier);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
