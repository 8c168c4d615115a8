import { PROBE_SCRIPT } from '../../dev/bench/probes';
import { rows as calendarRows } from '../../dev/bench/rows/calendar';
import { rows as rosterRows } from '../../dev/bench/rows/roster';
import { buildAcademy } from '../../dev/sample';
import { storeAcademy } from '../../dev/stack/admin';
import { DAY } from '../../types/basics';
import { expect, signIn, test } from '../support/browser';
import { ports } from '../support/ports';

let academy;

// The large academy, less most of its history: storing that would slow the emulator for every other test.
test.beforeAll(async () => {
  academy = buildAcademy({ size: 'large' });
  for (const [path, records] of academy.collections) {
    const recent = records.filter(({ start = academy.now }) => Math.abs(start - academy.now) < 15 * DAY);
    academy.collections.set(path, recent.slice(0, 400));
  }
  await storeAcademy(academy, ports);
});

for (const { id, budget, prepare } of [...calendarRows, ...rosterRows].filter((row) => row.id.endsWith('Reads'))) {
  test(`${id} stays within ${budget} documents for 300 players and 40 classes a week`, async ({ open }) => {
    async function openProbed(username, path = '/') {
      const page = await open(null, 'about:blank');
      await page.addInitScript(PROBE_SCRIPT);
      await page.goto(path);
      await signIn(page, `${academy.id(username)}@example.com`);
      return page;
    }
    const reads = await (await prepare({ academy, open: openProbed }))(0);
    expect(reads).toBeGreaterThanOrEqual(40);
    expect(reads).toBeLessThanOrEqual(budget);
  });
}
