import { button, DESKTOP, expect, press, test, text } from '../support/browser';
import { addMondays, blocks, choose, storedClasses, storedStarts, timetableOf } from '../support/calendar';
import { dragFinger, straight } from '../support/fingers';
import { inspect } from '../support/inspect';
import { addCoach, addPlayer, addSession, madrid, setClock } from '../support/world';

const HOUR = 56;

/** A point on an element, which is first scrolled to and has stopped moving. */
async function pointOn(element, { atEnd = false } = {}) {
  await element.click({ trial: true });
  const { x, y, width, height } = await element.boundingBox();
  return { x: x + width / 2, y: atEnd ? y + height - 3 : y + 15 };
}

const dayWidth = async (page) => (await page.getByRole('button', { name: /^Mon \d+ Feb$/ }).boundingBox()).width;

async function dragWithMouse(page, block, { days = 0, hours = 0, atEnd }) {
  const { x, y } = await pointOn(block, { atEnd });
  const across = days * (await dayWidth(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + across, y + hours * HOUR, { steps: 6 });
  await page.mouse.up();
}

test.beforeEach(() => setClock(madrid('2027-02-01 09:00')));

test('on a computer, a class is dragged and stretched, with clash checks and a choice of dates', async ({ open }) => {
  const coach = await addCoach();
  await addMondays(coach, madrid('2027-02-01 12:00'), '2027-02-22');
  await addSession(coach, { title: 'Private', start: madrid('2027-02-04 10:00') });
  await addSession(coach, { title: 'Clinic', start: madrid('2027-02-09 13:00') });
  const page = await open(coach, '/', DESKTOP);

  await dragWithMouse(page, blocks(page, 'Private'), { days: 1, hours: 1.5 });
  await expect(text(page, 'Now Fri 5 Feb, 11:30–12:30')).toBeVisible();
  await expect(page.getByRole('complementary')).toBeHidden();
  await press(page, 'Undo');
  await dragWithMouse(page, blocks(page, 'Private', 'Thu 4 Feb, 10:00'), { hours: 0.5, atEnd: true });
  await expect(text(page, 'Now Thu 4 Feb, 10:00–11:30')).toBeVisible();

  await dragWithMouse(page, blocks(page, 'Private'), { days: -3, hours: 2 });
  await expect(text(page, 'already booked on Mon 1 Feb, 12:00')).toBeVisible();
  await expect(blocks(page, 'Private', 'Thu 4 Feb, 10:00–11:30')).toBeVisible();

  await dragWithMouse(page, blocks(page, 'Net play'), { days: 1, hours: 1 });
  await press(page, 'Cancel');
  await dragWithMouse(page, blocks(page, 'Net play', 'Mon 1 Feb'), { days: 1, hours: 1 });
  await press(page, 'All future');
  await expect(page.getByRole('dialog')).toContainText('Tue 9 Feb, 13:00');
  await press(page, 'Skip that date');
  await expect(text(page, '2 classes updated')).toBeVisible();
  const series = (await storedClasses(coach)).filter(({ seriesId }) => seriesId);
  expect(series.map(({ start }) => start)).toEqual(
    ['2027-02-02 13:00', '2027-02-08 12:00', '2027-02-16 13:00'].map(madrid),
  );

  const { x, y } = await pointOn(blocks(page, 'Net play', 'Tue 2 Feb, 13:00'));
  await page.mouse.click(x - (await dayWidth(page)), y - HOUR);
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-02-01');
  await expect(page.getByLabel('Start time')).toHaveValue('12:00');
  await page.getByLabel('Title').fill('Lobs');
  await choose(page, 'Weekly');
  await page.getByLabel('Ends before').fill('2027-02-20');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Mon 8 Feb, 12:00');
  await press(page, 'Skip that date');
  await expect(text(page, '2 classes created')).toBeVisible();
  await expect(page.getByRole('complementary')).toContainText('Lobs');
});

test('on a phone, a swipe turns the page, a long press picks a class up, and an edge scrolls', async ({ open }) => {
  const coach = await addCoach();
  await addSession(coach, { start: madrid('2027-02-11 10:00') });
  const page = await open(coach, '/', { hasTouch: true, isMobile: true });
  const showing = (times) => () => expect(text(page, new RegExp(`^${times}$`))).toBeVisible();
  const heldAt = (times) => ({ afterLanding: showing(times) });

  await expect(text(page, 'No classes this week')).toBeVisible();
  await dragFinger(page, straight({ x: 300, y: 500 }, { x: -160 }));
  await button(page, 'Next week').tap();
  await expect(button(page, 'Mon 15 Feb')).toBeVisible();
  await button(page, 'Previous week').tap();
  const start = await pointOn(blocks(page, 'Net play', 'Thu 11 Feb'));
  await dragFinger(page, straight(start, { x: -(await dayWidth(page)), y: 2 * HOUR }), heldAt('10:00–11:00'));
  await expect(text(page, 'Now Wed 10 Feb, 12:00–13:00')).toBeVisible();
  expect(await storedStarts(coach)).toEqual(['2027-02-10T11:00']);

  const end = await pointOn(blocks(page, 'Net play'), { atEnd: true });
  await dragFinger(page, straight(end, { y: HOUR }), heldAt('12:00–13:00'));
  await expect(text(page, 'Now Wed 10 Feb, 12:00–14:00')).toBeVisible();

  await dragFinger(page, straight(await pointOn(blocks(page, 'Net play')), {}), heldAt('12:00–14:00'));
  await blocks(page, 'Net play').tap();
  await expect(button(page, 'Edit class')).toBeVisible();

  await press(page, 'Back');
  const noon = await pointOn(blocks(page, 'Net play'));
  await dragFinger(page, straight(noon, { y: 100 - noon.y }), {
    ...heldAt('12:00–14:00'),
    beforeLifting: showing('00:00–02:00'),
  });
  await expect(text(page, 'Now Wed 10 Feb, 00:00–02:00')).toBeVisible();
});

test('a phone and a computer that edit one class end up showing the same', async ({ open }) => {
  const coach = await addCoach();
  await addPlayer(coach);
  await addSession(coach, { start: madrid('2027-02-03 12:00') });
  const [phone, computer] = await Promise.all([open(coach), open(coach, '/', DESKTOP)]);
  for (const page of [phone, computer]) {
    await blocks(page, 'Net play').click();
    await press(page, 'Edit class');
  }

  await phone.getByLabel('Title').fill('Volleys');
  await phone.getByRole('checkbox', { name: 'Bruno Sá' }).click();
  await computer.getByLabel('Title').fill('Smashes');
  await computer.getByLabel('Start time').fill('16:00');
  await press(computer, 'Save');
  await expect(computer.getByRole('complementary')).toContainText('Smashes');

  await expect(text(phone, 'This was changed on another device.')).toBeVisible();
  await expect(phone.getByLabel('Title')).toHaveValue('Volleys');
  await press(phone, 'Save');
  await expect(blocks(computer, 'Volleys', 'Wed 3 Feb, 16:00')).toBeVisible();
  await computer.reload();
  for (const page of [phone, computer]) {
    await expect(page.getByRole('heading', { name: 'Volleys' })).toBeVisible();
    await expect(text(page, 'Wed 3 Feb, 16:00–17:00')).toBeVisible();
    await expect(text(page, 'Bruno Sá')).toBeVisible();
  }
});

test('a single class is made to repeat, and then gives up a weekday', async ({ open }) => {
  const coach = await addCoach();
  const { id } = await addSession(coach, { start: madrid('2027-02-01 18:00') });
  const page = await open(coach, `/classes/${id}`);
  const toggleDay = (name) => page.getByRole('checkbox', { name, exact: true }).click();

  await text(page, 'Once').click();
  await toggleDay('Wed');
  await page.getByLabel('Ends before').fill('2027-02-15');
  await expect(text(page, '4 classes, last on Wed 10 Feb')).toBeVisible();
  await inspect(page, 'class-repeat');
  await press(page, 'Save');
  await expect(text(page, '3 classes created')).toBeVisible();

  await text(page, /^Mon, Wed · Ends before 15 Feb/).click();
  await toggleDay('Wed');
  await press(page, 'Include it');
  await press(page, 'Save');
  await expect(text(page, 'Class created · 2 classes canceled')).toBeVisible();
  expect((await timetableOf(coach)).filter((line) => !line.endsWith('canceled'))).toEqual(
    ['02-01', '02-08', '02-15'].map((day) => `${day} 18:00`),
  );
});
