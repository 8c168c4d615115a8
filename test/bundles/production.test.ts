import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { builtinModules } from 'node:module';
import { join } from 'node:path';
import { LOOPBACK } from '../../dev/addresses';
import { loadSignIn, serveProductionBuild } from '../../dev/bench/production';
import { DEV_PASSWORD } from '../../dev/sample/people';
import { chromiumOptions } from '../../dev/stack/web';
import deployed from '../../functions/package.json';
import root from '../../package.json';
import { bundleFunctions, exportApp, inRoot } from '../../scripts/bundles';

const EXPORT_MS = 900_000;
const DEV_TRACES = [DEV_PASSWORD, 'demo-canasto', 'Bearer owner', 'dev/clock'];

const contentsOf = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => readFileSync(join(folder, file), 'latin1'));

function expectNothingFromDev(folder, bundleCount) {
  const sources = contentsOf(folder, /\.(js|hbc)\.map$/).flatMap((map) => JSON.parse(map).sources);
  expect(sources.filter((source) => source.endsWith('/app/App.tsx'))).toHaveLength(bundleCount);
  expect(sources.filter((source) => /^\/?(dev|test)\//.test(source.replace(inRoot(), '')))).toEqual([]);
  const code = contentsOf(folder, /\.(js|hbc)$/).join('');
  expect(DEV_TRACES.filter((trace) => code.includes(trace))).toEqual([]);
}

test(
  'the iOS and Android bundles compile to bytecode, and hold nothing from dev',
  async () => {
    expectNothingFromDev(
      await exportApp({ platforms: ['ios', 'android'], output: '.canasto/phones', sourceMaps: true }),
      2,
    );
  },
  EXPORT_MS,
);

test(
  'the web bundle holds nothing from dev, and shows sign-in from its own host within 400 KB',
  async () => {
    const { folder, origin } = await serveProductionBuild();
    expectNothingFromDev(folder, 1);

    const browser = await chromium.launch(chromiumOptions());
    const page = await browser.newPage();
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => new URL(request.url()).hostname !== LOOPBACK && faults.push(request.url()));
    const { kilobytes } = await loadSignIn(page, origin).finally(() => browser.close());
    expect(faults).toEqual([]);
    expect(kilobytes).toBeLessThanOrEqual(400);
  },
  EXPORT_MS,
);

describe('the production functions', () => {
  const bundle = inRoot('functions/lib/index.js');
  beforeAll(bundleFunctions);

  test('hold nothing from dev, and their manifest lists exactly what they import', () => {
    const code = readFileSync(bundle, 'utf8');
    expect([...DEV_TRACES, '// dev/'].filter((trace) => code.includes(trace))).toEqual([]);
    const imported = [...code.matchAll(/(?:require|import)\("((?:@[\w-]+\/)?[\w.-]+)["/]/g)].map(([, name]) => name);
    const packages = imported.filter((name) => !builtinModules.includes(name));
    expect(deployed.dependencies).toEqual(Object.fromEntries(packages.map((name) => [name, root.dependencies[name]])));
  });

  test('load with no optional adapter, each with its region, secret and instance limit', () => {
    const script = `console.log(JSON.stringify(Object.values(require(process.argv[1])).map((one) => one.__endpoint)))`;
    const endpoints = JSON.parse(
      execFileSync(process.execPath, ['-e', script, bundle], { env: { GCLOUD_PROJECT: 'example' } }),
    );
    expect(endpoints.length).toBeGreaterThan(5);
    for (const endpoint of endpoints) {
      expect(endpoint).toMatchObject({
        region: ['europe-west1'],
        maxInstances: expect.any(Number),
        secretEnvironmentVariables: [{ key: 'SMTP_URL' }],
      });
    }
  });
});
