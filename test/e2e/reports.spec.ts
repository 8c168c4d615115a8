import { readSheet } from 'read-excel-file/node';
import { newMark } from '../../domain/sessions';
import { expect, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { addCoach, addPlayer, addSession, madrid, put, setClock } from '../support/world';

async function download(page, title) {
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: title }).click()]);
  return { name: file.suggestedFilename(), rows: await readSheet(await file.path()) };
}

test('a coach reads their month, exports it, and subscribes to their calendar', async ({ open }) => {
  await setClock(madrid('2027-02-24 10:00'));
  const coach = await addCoach();
  const [ines, bruno] = await Promise.all([addPlayer(coach, { name: 'Inês Muñoz' }), addPlayer(coach)]);
  for (const day of ['01', '08', '15', '22']) {
    const session = await addSession(coach, { start: madrid(`2027-02-${day} 18:00`), playerIds: [ines.id, bruno.id] });
    await put('marks', newMark(session, ines.id, 'present', session.end));
    await put('marks', newMark(session, bruno.id, day === '01' ? 'late' : 'absent', session.end));
  }
  const page = await open(coach, '/more');
  const card = (name) => page.getByRole('group', { name });

  await text(page, 'Month at a glance').click();
  await expect(card('Hours')).toContainText('4 h');
  await expect(card('Seats filled')).toContainText('50%');
  await expect(card('Attendance')).toContainText('63%');
  await expect(card('Money recorded')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Bruno Sá Last came Mon 1 Feb' })).toBeVisible();
  await inspect(page, 'month-glance-lapsed');
  await press(page, 'Next month');
  await expect(text(page, 'No classes this month')).toBeVisible();
  await press(page, 'Back');

  await text(page, /^Export$/).click();
  const attendance = await download(page, /^Attendance/);
  expect([attendance.name, attendance.rows.length]).toEqual(['Attendance 2027-02-01 2027-02-28.xlsx', 9]);
  expect((await download(page, /^Players/)).rows.flat()).toContain('Inês Muñoz');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await text(page, /^Attendance$/).click();
  await expect(text(page, 'There is nothing to export in this period.')).toBeVisible();
  await press(page, 'Back');

  await text(page, 'Calendar feed').click();
  await press(page, 'Get my address');
  const address = await text(page, /\.ics$/).innerText();
  await inspect(page, 'calendar-feed-on');
  expect(await (await fetch(address)).text()).toContain('SUMMARY:Net play');
  await press(page, 'Turn off');
  await press(page.getByRole('dialog'), 'Turn off');
  await expect(text(page, 'Get my address')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
