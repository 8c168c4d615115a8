import { createFormat } from '../../utils/format';
import { chosen, mark, storedMarks } from '../support/attendance';
import { expect, openTab, press, test, text } from '../support/browser';
import { addCoach, addPlayer, addSession, inDays, MADRID } from '../support/world';

test("acceptance 04 a player marked absent is absent on that date in their profile's class history", async ({
  open,
}) => {
  const coach = await addCoach();
  const players = await Promise.all(
    ['Ana García', 'Bruno Sá', 'Elena Vidal'].map((name) => addPlayer(coach, { name })),
  );
  const session = await addSession(coach, { start: inDays(-1), playerIds: players.map(({ id }) => id) });
  await addSession(coach, { title: 'Lobs', start: inDays(9), playerIds: [players[1].id] });
  const page = await open(coach, `/classes/${session.id}`);

  await press(page, 'Take attendance');
  await mark(page, 'Bruno Sá', 'Absent');
  await press(page, 'Mark the rest present');
  await expect(chosen(page, 'Ana García')).toHaveAccessibleName('Present');
  await expect.poll(() => storedMarks(session)).toEqual(['present', 'absent', 'present']);

  await press(page, 'Done');
  await press(page, 'Back');
  await openTab(page, 'Players');
  await text(page, 'Bruno Sá').click();
  await expect(text(page, 'Lobs')).toBeVisible();
  const day = createFormat({ language: 'en', zone: MADRID }).day(session.start);
  await expect(page.getByRole('button', { name: day })).toContainText('Absent');
});
