import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { DESKTOP, PHONE } from '../../dev/stack/web';
import { inRoot } from '../../scripts/bundles';

const LOOKS = [
  { look: 'phone', viewport: PHONE.viewport, colorScheme: 'dark' },
  { look: 'desktop', ...DESKTOP, colorScheme: 'light' },
];
export const NARROW = { look: 'narrow-es', viewport: { width: 360, height: 740 }, colorScheme: 'light' };
const SETTLE_MS = 700;
export const takesScreenshots = Boolean(process.env.CANASTO_SCREENSHOTS);

/** An init script. Without it a page stays dark in every look. */
export const followSystemTheme = () =>
  localStorage.setItem('canasto/1/device/preferences', '{"language":"en","appearance":"system"}');

export async function show(page, name, { look, viewport, colorScheme }) {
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

/** Checks what a page shows with axe, as a phone and as a computer, and photographs it if CANASTO_SCREENSHOTS is set. */
export async function inspect(page, name) {
  const viewport = page.viewportSize();
  for (const look of LOOKS) {
    await show(page, name, look);
    expect.soft(await seriousFaults(page), `${name}, ${look.look}`).toEqual([]);
  }
  await page.setViewportSize(viewport);
}
