import { unavailableAfter } from '../../domain/queries/availability';
import { coachSessions } from '../../domain/queries/classes';
import { button, expect, press, test, text } from '../support/browser';
import { dragFinger } from '../support/fingers';
import { inspect } from '../support/inspect';
import {
  addCoach,
  addPlayer,
  addSession,
  addStudent,
  db,
  MADRID,
  madrid,
  patch,
  put,
  setClock,
} from '../support/world';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const starts = (page) => page.getByRole('radiogroup', { name: 'Start' }).getByRole('radio');
const cell = (page, name) => page.getByRole('checkbox', { name });

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

let coach, ana, entry;
test.beforeEach(async () => {
  await setClock(madrid('2027-01-29 10:00'));
  coach = await addCoach({ notifyPush: false });
  ({ account: ana, player: entry } = await addStudent(coach, { notifyPush: false }));
  await put('workingHours', { id: coach.id, zone: MADRID, ranges: ['1 09:00-13:00'] });
});

test('acceptance 08: the coach suggests 11:00 for a request at 10:00, and accepting creates the class', async ({
  open,
}) => {
  const [home, page] = await Promise.all([open(ana), open(coach, '/calendar?view=week&date=2027-02-01')]);
  await expect(button(page, 'Requests')).toBeVisible();

  await press(home, 'Request class');
  await expect(radio(home, 'Mon 1 Feb')).toBeChecked();
  await expect(radio(home, 'Tue 2 Feb')).toBeDisabled();
  await expect(starts(home)).toHaveText(['09:00', '09:30', '10:00', '10:30', '11:00', '11:30', '12:00']);
  await radio(home, '10:00').click();
  await home.getByLabel('Note for your coach').fill('Smash, please');
  await press(home, 'Send request');
  await expect(text(home, 'Pending')).toBeVisible();

  await expect(page.getByRole('button', { name: /Ana/ })).toBeVisible();
  await press(page, 'Requests, 1');
  await expect(text(page, 'Smash, please')).toBeVisible();
  await press(page, 'Suggest time');
  await expect(starts(page)).toHaveText(['09:00', '09:30', '10:30', '11:00', '11:30', '12:00']);
  await radio(page, '11:00').click();
  await inspect(page, 'suggest-time');
  await press(page, 'Send suggestion');

  await expect(text(home, 'New time suggested')).toBeVisible();
  await expect(text(home, 'Mon 1 Feb, 11:00–12:00')).toBeVisible();
  await press(home, 'Accept');
  await expect(text(home, 'Accepted')).toBeVisible();
  await expect(text(page, 'Accepted')).toBeVisible();
  expect(await db.find(coachSessions(coach.id, { start: 0, end: 9e12 }))).toMatchObject([
    { start: madrid('2027-02-01 11:00'), durationMin: 60, playerIds: [entry.id] },
  ]);
});

test('acceptance 09: a full class is not offered for a spot, and one that fills meanwhile is refused', async ({
  open,
}) => {
  const bruno = await addPlayer(coach);
  const addClass = (title, day, capacity) =>
    addSession(coach, { title, start: madrid(`2027-02-0${day} 18:00`), capacity, playerIds: [bruno.id] });
  const [, lobs] = await Promise.all([addClass('Walls', 2, 1), addClass('Lobs', 3, 2)]);
  const [home, page] = await Promise.all([open(ana), open(coach, '/requests')]);
  await expect(text(page, 'No requests to answer')).toBeVisible();
  const askForSpot = async () => {
    await press(home, 'Request class');
    await radio(home, 'Join a class').click();
    await expect(text(home, 'Lobs')).toBeVisible();
    await expect(text(home, 'Walls')).toHaveCount(0);
    await text(home, '1 seat left').click();
    await press(home, 'Send request');
  };

  await askForSpot();
  await press(home, 'Withdraw');
  await home.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(text(page, 'Withdrawn')).toBeVisible();

  await askForSpot();
  await expect(text(page, '1 seat left')).toBeVisible();
  await patch('sessions', lobs.id, { capacity: 1 });
  await press(page, 'Accept');
  await expect(page.getByRole('alert')).toContainText('Class is full');
  await patch('sessions', lobs.id, { capacity: 2 });
  await press(page, 'Accept');
  await expect(text(home, 'Accepted')).toBeVisible();
  expect((await db.get('sessions', lobs.id)).playerIds).toEqual([bruno.id, entry.id]);
});

test('acceptance 12: going back from unsaved working hours warns, and ranges can be added and copied', async ({
  open,
}) => {
  const page = await open(coach, '/more');
  const monday = page.getByRole('group', { name: 'Monday' });
  const end = monday.getByLabel('To', { exact: true });

  await text(page, 'Working hours').click();
  await end.fill('14:00');
  await press(page, 'Back');
  await expect(text(page, 'Discard changes?')).toBeVisible();
  await press(page, 'Keep editing');
  await expect(end).toHaveValue('14:00');
  await page.goBack();
  await press(page, 'Discard');

  await page.getByRole('button', { name: 'Working hours' }).click();
  await expect(end).toHaveValue('13:00');
  await press(page, 'Add hours');
  await monday.getByLabel('From').last().fill('12:00');
  await end.last().fill('00:00');
  await press(page, 'Save');
  await expect(text(page, 'These hours overlap.')).toHaveCount(2);
  await monday.getByLabel('From').last().fill('16:00');
  await press(page, 'Copy to…');
  await cell(page, 'Wednesday').click();
  await inspect(page, 'copy-hours');
  await press(page, 'Copy');
  await page.getByRole('switch', { name: 'Saturday' }).click();
  await press(page, 'Save');
  await expect(text(page, '28 h')).toBeVisible();
  expect((await db.get('workingHours', coach.id)).ranges).toEqual([
    '1 09:00-13:00',
    '1 16:00-24:00',
    '3 09:00-13:00',
    '3 16:00-24:00',
    '6 09:00-13:00',
  ]);
});

test('a player paints their week and marks a day away, and the coach plans around both', async ({ open }) => {
  const covered = await addSession(coach, { start: madrid('2027-02-01 18:00'), playerIds: [entry.id] });
  await addSession(coach, { start: madrid('2027-02-02 18:00'), playerIds: [entry.id] });
  const phone = await open(ana, '/availability', { hasTouch: true });
  const stored = async () => (await db.get('availability', ana.id))?.ranges;

  const [from, to] = [await middleOf(cell(phone, 'Tuesday 20:00')), await middleOf(cell(phone, 'Wednesday 17:00'))];
  await dragFinger(phone, [from, { ...from, y: from.y - 30 }, { ...from, y: to.y }, to]);
  await radio(phone, 'Morning').tap();
  await cell(phone, 'Monday 11:00').tap();
  await expect.poll(stored).toEqual(['1 11:00-12:00', '2 17:00-21:00', '3 17:00-21:00']);
  await phone.getByRole('radio', { name: 'Evening' }).click();
  await cell(phone, 'Wednesday 17:00').dragTo(cell(phone, 'Wednesday 18:00'), { steps: 5 });
  await expect.poll(stored).toContain('3 19:00-21:00');
  await cell(phone, 'Wednesday 19:00').press('Space');
  await expect.poll(stored).toEqual(['1 11:00-12:00', '2 17:00-21:00', '3 20:00-21:00']);

  await text(phone, 'Add unavailable dates').click();
  await phone.getByLabel('First day').fill('2027-02-01');
  await phone.getByLabel('Last day').fill('2027-01-30');
  await press(phone, 'Save');
  await expect(text(phone, 'End after the start.')).toBeVisible();
  await inspect(phone, 'unavailable-block');
  await phone.getByLabel('Last day').fill('2027-02-01');
  await press(phone, 'Save');
  await press(phone, 'Free the seat');
  await expect.poll(async () => (await db.get('sessions', covered.id)).playerIds).toEqual([]);

  const page = await open(coach, `/players/${entry.id}`);
  await expect(text(page, '17:00–21:00')).toBeVisible();
  await expect(text(page, 'Unavailable: Mon 1 Feb')).toBeVisible();
  await page.goto(`/classes/new?playerId=${entry.id}&start=${madrid('2027-02-01 18:00')}`);
  await expect(cell(page, 'Ana García')).toContainText('Unavailable');
  await page.getByLabel('Date', { exact: true }).fill('2027-02-02');
  await expect(cell(page, 'Ana García')).toContainText('Already booked');
  await press(page, 'Find a time');
  const best = page.getByRole('dialog').getByRole('button', { name: 'Feb' }).first();
  await expect(best).toContainText(/Mon 8 Feb, 11:00.*1 of 1 free/);
  await inspect(page, 'find-a-time');
  await best.click();
  await expect(cell(page, 'Ana García')).toContainText('Free');

  const blocks = () => db.find(unavailableAfter([ana.id], 0));
  await press(phone, 'Remove Mon 1 Feb');
  await expect.poll(blocks).toHaveLength(0);
  await press(phone, 'Undo');
  await expect.poll(blocks).toHaveLength(1);
});

test('with nothing to request, a player is led to the waiting list and to their coach', async ({ open }) => {
  const { account } = await addStudent(await addCoach());
  const page = await open(account, '/request-class');
  await radio(page, 'Join a class').click();
  await press(page, 'Waiting list');
  await expect(text(page, 'No full classes')).toBeVisible();
  await press(page, 'Back');
  await radio(page, 'Private class').click();
  await press(page, 'Message coach');
  await expect(text(page, 'Say hello')).toBeVisible();
});
