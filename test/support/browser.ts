import { test as base, expect } from '@playwright/test';
import { LOOPBACK } from '../../dev/addresses';
import { closerOf } from '../../dev/stack/channels';
import { DESKTOP, signIn } from '../../dev/stack/web';
import { setClock } from './world';

export { DESKTOP, expect, signIn };

/** The browser logs every refused or failed request, and Firestore logs lost connections. */
const EXPECTED_NOISE =
  /Failed to load resource|blocked by CORS|@firebase\/firestore|blocked by Playwright|cleardot\.gif.*Content Security Policy/;

/** Screens under the current one stay in the page, so these find only what shows. */
export const text = (page, words) => page.getByText(words).and(page.locator(':visible:not([aria-hidden=true] *)'));
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const press = (page, name) => button(page, name).last().click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Runs in the page. A button that can be busy submits something, and gets a second click before it can say so. */
function doubleEverySubmit() {
  addEventListener(
    'click',
    ({ isTrusted, target }) => isTrusted && target.closest?.('button[aria-busy]')?.click(),
    true,
  );
}

export const test = base.extend({
  /**
   * `open(account, path, contextOptions)` gives a page in a browser of its own, signed in unless the account is null.
   * Every submit is tapped twice. The test fails if a page logs an error or a warning, or calls another host.
   */
  open: async ({ browser }, provide) => {
    const faults = [];
    const closers = [];
    await provide(async (account, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      closers.push(closerOf(context));
      await context.addInitScript(doubleEverySubmit);
      context.on('weberror', (error) => faults.push(error.error().stack || error.error().message));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !EXPECTED_NOISE.test(message.text()))
          faults.push(message.text());
      });
      const checkHost = (request) => {
        const wasSent = request.failure()?.errorText !== 'csp';
        if (wasSent && !['', LOOPBACK].includes(new URL(request.url()).hostname))
          faults.push(`Called ${request.url()}`);
      };
      context.on('requestfinished', checkHost).on('requestfailed', checkHost);
      const page = await context.newPage();
      await page.goto(path);
      if (account) {
        await signIn(page, account.email);
        await expect(page.getByLabel('Email or username')).toBeHidden();
      }
      return page;
    });
    await Promise.all([setClock(), ...closers.map((close) => close())]);
    expect(faults).toEqual([]);
  },
});
