import AxeBuilder from '@axe-core/playwright';
import { buildAcademy } from '../../dev/sample';
import { isStored, storeAcademy } from '../../dev/stack/admin';
import { PHONE } from '../../dev/stack/web';
import { grouped } from '../../domain/lists';
import { inRoot } from '../../scripts/bundles';
import { DESKTOP, expect, test, text } from '../support/browser';
import { ports } from '../support/ports';
import { tours } from '../support/tour';
import { patch } from '../support/world';

const LOOKS = [
  { look: 'phone', viewport: PHONE.viewport, colorScheme: 'dark' },
  { look: 'desktop', ...DESKTOP, colorScheme: 'light' },
];
const NARROW = { look: 'narrow-es', viewport: { width: 360, height: 740 }, colorScheme: 'light' };
const SETTLE_MS = 700;
const takesScreenshots = Boolean(process.env.CANASTO_SCREENSHOTS);

const followSystemTheme = () =>
  localStorage.setItem('canasto/1/device/preferences', '{"language":"en","appearance":"system"}');

async function show(page, { name }, { look, viewport, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  if (!takesScreenshots) return;
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: inRoot('.canasto/screenshots', `${name}-${look}.png`) });
}

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 160)} ${node.failureSummary}`),
    );
}

test.beforeAll(async () => {
  const academy = buildAcademy();
  if (!(await isStored(academy)) || takesScreenshots) await storeAcademy(academy, ports);
});

for (const [area, stops] of tours) {
  test(`tour of ${area}: every screen opens at its address, with no serious accessibility fault`, async ({ open }) => {
    test.slow();
    for (const [username, ownStops] of grouped(stops, (stop) => stop.as)) {
      const page = await open(username && { email: `${username}@example.com` });
      await page.addInitScript(followSystemTheme);
      for (const stop of ownStops) {
        await page.setViewportSize(LOOKS[0].viewport);
        await page.goto(stop.path);
        await expect(text(page, stop.shows).first()).toBeVisible();
        await expect(page).toHaveTitle(/. · Canasto$/);
        for (const look of LOOKS) {
          await show(page, stop, look);
          expect.soft(await seriousFaults(page), `${stop.name}, ${look.look}`).toEqual([]);
        }
        if (!takesScreenshots || !username) continue;
        await patch('users', username, { language: 'es' });
        await show(page, stop, NARROW);
        await patch('users', username, { language: 'en' });
      }
    }
  });
}
