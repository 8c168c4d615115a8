import { devicesOf, unreadNotices } from '../../domain/queries/notices';
import { button, expect, openTab, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { noticesOf } from '../support/notices';
import { callAs } from '../support/server';
import { addCoach, addPlayer, addSession, addStudent, db, inDays } from '../support/world';

test('a player sees cancellations by push, inbox or the class itself, and the coach sees who has not', async ({
  open,
}) => {
  const coach = await addCoach();
  const [{ account, player }, guest] = await Promise.all([
    addStudent(coach),
    addPlayer(coach, { phone: '+34600111222' }),
  ]);
  const [byPush, byInbox, byClass] = await Promise.all(
    ['Lobs', 'Walls', 'Volleys'].map((title, index) =>
      addSession(coach, { title, start: inDays(4 + index), playerIds: [player.id, guest.id] }),
    ),
  );
  const cancel = ({ id }) => callAs(coach, 'cancelClass', { sessionId: id, scope: 'one', reason: 'Rain' });
  async function untilSeen({ id }) {
    await expect.poll(() => db.get('sessions', id)).toMatchObject({ cancelSeenBy: [player.id] });
    await expect.poll(() => db.find(unreadNotices(account.id))).toEqual([]);
  }
  const [carla, ana] = await Promise.all([open(coach, `/classes/${byPush.id}`), open(account)]);
  const banner = ana.getByRole('status', { name: 'Notification' });
  const unaware = carla.getByRole('group', { name: /Not seen yet/ });
  await expect.poll(() => db.find(devicesOf(account.id))).toHaveLength(1);
  await expect(text(carla, 'Bruno Sá')).toBeVisible();

  await cancel(byPush);
  await expect(unaware).toContainText(/Ana García.*Has not opened the notice.*Bruno Sá.*tell them yourself/);
  await banner.getByText('Carla Ruiz canceled Lobs').click();
  await expect(ana).toHaveURL(new RegExp(byPush.id));
  await untilSeen(byPush);
  await expect(unaware).not.toContainText('Ana García');
  await inspect(carla, 'cancellation-seen');

  await press(ana, 'Back');
  await cancel(byInbox);
  await press(ana, 'Hide notification');
  await press(ana, 'Notices, 1');
  await expect(ana.getByRole('button', { name: /Carla Ruiz canceled Walls.*Reason: Rain/ })).toContainText('New');
  await untilSeen(byInbox);
  await text(ana, 'Carla Ruiz canceled Walls').click();
  await expect(ana).toHaveURL(new RegExp(byInbox.id));

  await cancel(byClass);
  await ana.goto(`/classes/${byClass.id}`);
  await untilSeen(byClass);
  await press(ana, 'Back');
  await expect(button(ana, 'Notices')).toBeVisible();
  expect(await noticesOf(account)).toHaveLength(3);
});

test('a coach sets the reminder, is told of blocked alerts, and ends the registration by signing out', async ({
  open,
}) => {
  const coach = await addCoach();
  const page = await open(coach, '/notices', { permissions: [] });
  await expect(text(page, 'No notices yet')).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'More');
  await expect(text(page, 'Alerts are blocked')).toBeVisible();

  await text(page, '30 h before').click();
  await inspect(page, 'reminders');
  await page.getByRole('radio', { name: '4 h before', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await db.get('reminderSettings', coach.id)).toMatchObject({ leadHours: 4 });

  await expect.poll(() => db.find(devicesOf(coach.id))).toHaveLength(1);
  await press(page, 'Sign out');
  await expect(page.getByLabel('Email or username')).toBeVisible();
  expect(await db.find(devicesOf(coach.id))).toEqual([]);
});
