import seedrandom from 'seedrandom';
import { newMark } from '../../domain/sessions';
import { ATTENDANCE } from '../../types/classes';
import { chosen, mark, storedMarks } from '../support/attendance';
import { expect, press, test, text } from '../support/browser';
import { ports } from '../support/ports';
import { addCoach, addPlayer, addSession, inDays, patch, put } from '../support/world';

const NAMES = ['Ana García', 'Bruno Sá', 'Elena Vidal', 'Hugo Marín'];
const INSTALLED = { serviceWorkers: 'allow' };
const BACK_END = new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`);

async function classOfFour() {
  const coach = await addCoach();
  const players = await Promise.all(NAMES.map((name) => addPlayer(coach, { name, strengths: `Lob of ${name}` })));
  const session = await addSession(coach, { start: inDays(0), playerIds: players.map(({ id }) => id) });
  return { coach, players, session, register: `/classes/${session.id}/attendance` };
}

/** Waits until the app's files and the offline copy are on the device. */
async function readyForCourt(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => {
    const cached = (name) => Object.keys(localStorage).filter((key) => key.includes(`cache/["${name}"`)).length;
    return cached('marks') >= 9 && cached('players') > 0;
  });
  return page;
}

async function relaunch(page, path) {
  const next = await page.context().newPage();
  await page.close();
  await next.goto(path);
  return next;
}

test('marks made offline show at once, survive a killed app, and reach the server in order', async ({ open }) => {
  const { coach, session, register } = await classOfFour();
  let page = await readyForCourt(await open(coach, register, INSTALLED));
  await page.context().setOffline(true);

  await mark(page, 'Ana García', 'Present');
  await mark(page, 'Ana García', 'Late');
  await mark(page, 'Bruno Sá', 'Absent');
  await expect(text(page, 'No connection. 2 marks will sync later.')).toBeVisible();

  page = await relaunch(page, register);
  await expect(chosen(page, 'Ana García')).toHaveAccessibleName('Late');
  await expect(chosen(page, 'Bruno Sá')).toHaveAccessibleName('Absent');
  await expect(text(page, 'Waiting')).toHaveCount(2);
  expect(await storedMarks(session)).toEqual([undefined, undefined, undefined, undefined]);

  await page.context().setOffline(false);
  await expect.poll(() => storedMarks(session)).toEqual(['late', 'absent', undefined, undefined]);
  await expect(text(page, 'No connection')).toHaveCount(0);
});

test('a replay keeps a later correction, shows a refused mark, and loses nothing from a second tab', async ({
  open,
}) => {
  const { coach, players, session, register } = await classOfFour();
  const page = await readyForCourt(await open(coach, register, INSTALLED));
  await page.context().setOffline(true);
  const secondTab = await page.context().newPage();
  await secondTab.goto(register);

  for (const name of NAMES.slice(0, 3)) await mark(page, name, 'Present');
  await mark(secondTab, 'Hugo Marín', 'Late');
  await expect(chosen(secondTab, 'Hugo Marín')).toBeVisible();
  await secondTab.close();
  await put('marks', newMark(session, players[0].id, 'excused', Date.now()));
  await patch('sessions', session.id, { playerIds: session.playerIds.toSpliced(1, 1) });

  await page.context().setOffline(false);
  await expect.poll(() => storedMarks(session)).toEqual(['excused', undefined, 'present', 'late']);
  await expect(text(page, /Not saved.*Bruno Sá/)).toBeVisible();
  await expect(chosen(page, 'Ana García')).toHaveAccessibleName('Excused');
});

test('with a network but no server, unopened classes and profiles show, and a write keeps its form', async ({
  open,
}) => {
  const { coach, players } = await classOfFour();
  const playerIds = [players[2].id];
  const later = await addSession(coach, { title: 'Walls', start: inDays(27), playerIds });
  const earlier = await addSession(coach, { title: 'Serves', start: inDays(-27), playerIds });
  await put('marks', newMark(earlier, playerIds[0], 'late', earlier.end));
  const page = await readyForCourt(await open(coach, '/more', INSTALLED));
  await page.context().route(BACK_END, (route) => route.abort());

  await page.goto(`/classes/${later.id}`);
  await expect(text(page, 'No connection. Showing what is on this device.')).toBeVisible();
  await expect(text(page, 'Walls').first()).toBeVisible();
  await text(page, 'Elena Vidal').click();
  await expect(text(page, 'Lob of Elena Vidal')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Serves' })).toContainText('Late');

  await page.goto('/levels');
  await expect(text(page, 'No connection. Showing')).toBeVisible();
  await press(page, 'Add level');
  await page.getByLabel('Name').fill('Elite');
  await press(page, 'Save');
  await expect(text(page, 'This needs one')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Elite');
});

test('a damaged cache on a full device stops neither the app nor a mark', async ({ open }) => {
  const { coach, session, register } = await classOfFour();
  const page = await readyForCourt(await open(coach, register, INSTALLED));
  await page.addInitScript(() => {
    const damage = ['{"data":[', '{"data":[7]}', '{"data":"text"}'];
    const cacheKeys = Object.keys(localStorage).filter((key) => key.includes('/cache/'));
    cacheKeys.forEach((key, index) => localStorage.setItem(key, damage[index % damage.length]));
  });
  await page.reload();
  await expect(text(page, 'Ana García')).toBeVisible();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await mark(page, 'Ana García', 'Present');
  await expect.poll(() => storedMarks(session)).toContain('present');
});

test('200 marks across disconnections, reloads and a second device end in the right state', async ({ open }) => {
  test.slow();
  const { coach, players } = await classOfFour();
  const more = await Promise.all(Array.from({ length: 8 }, (_, index) => addPlayer(coach, { name: `Guest ${index}` })));
  const everyone = [...players, ...more];
  const session = await addSession(coach, { capacity: 12, playerIds: everyone.map(({ id }) => id) });
  const devices = await Promise.all(
    [1, 2].map(async () => readyForCourt(await open(coach, `/classes/${session.id}/attendance`, INSTALLED))),
  );
  const random = seedrandom('marks');
  const pick = (items) => items[Math.floor(random() * items.length)];
  const expected = new Map();

  for (let tap = 1; tap <= 200; tap++) {
    const [page, { name }, status] = [pick(devices), pick(everyone), pick(ATTENDANCE)];
    if (random() < 0.1) await page.context().setOffline(random() < 0.6);
    if (random() < 0.03) await page.reload();
    // Tapping the chosen status takes the mark back, so the page says which it was at the moment of the tap.
    const wasChosen = await page
      .getByRole('radiogroup', { name })
      .getByRole('radio', { name: status })
      .evaluate((radio) => {
        const before = radio.ariaChecked === 'true';
        radio.click();
        return before;
      });
    expected.set(name, wasChosen ? 'unmarked' : status);
    if (tap % 40 > 0) continue;
    await Promise.all(devices.map((device) => device.context().setOffline(false)));
    await expect
      .poll(() => storedMarks(session), { timeout: 60_000 })
      .toEqual(everyone.map((player) => expected.get(player.name)));
  }
});
