import { buildAcademy } from '../../dev/sample';
import { isStored, storeAcademy } from '../../dev/stack/admin';
import { PHONE } from '../../dev/stack/web';
import { grouped } from '../../domain/lists';
import { expect, test, text } from '../support/browser';
import { followSystemTheme, inspect, NARROW, show, takesScreenshots } from '../support/inspect';
import { ports } from '../support/ports';
import { tours } from '../support/tour';
import { patch } from '../support/world';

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
        await page.goto(stop.path);
        await expect(text(page, stop.shows).first()).toBeVisible();
        await expect(page).toHaveTitle(/. · Canasto$/);
        await inspect(page, stop.name);
        if (!takesScreenshots || !username) continue;
        await patch('users', username, { language: 'es' });
        await show(page, stop.name, NARROW);
        await patch('users', username, { language: 'en' });
        await page.setViewportSize(PHONE.viewport);
      }
    }
  });
}
