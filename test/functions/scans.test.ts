import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { recordsNaming } from '../../domain/queries/core';
import { removeStrayLogins } from '../../functions/src/accounts/strayLogins';
import { deleteEach } from '../../functions/src/core/store';
import { planReminders } from '../../functions/src/notices/reminders';
import { DAY, HOUR } from '../../types/basics';
import { addLogin, hasLogin } from '../support/accounts';
import { contextHere } from '../support/inProcess';
import { addCoach, addSession, db, madrid } from '../support/world';

const contextAt = (now) => contextHere({ clock: { now: async () => now } });

test('a login that never got its account is removed after two days', async () => {
  const [stray, verified, coach] = await Promise.all([addLogin(), addLogin(), addCoach()]);
  await getAuth().updateUser(verified.id, { emailVerified: true });
  await getFirestore().doc('loginScans/latest').delete();
  async function survivorsAfter(wait) {
    const context = await contextAt(Date.now() + wait);
    do await removeStrayLogins(context);
    while ((await db.get('loginScans', 'latest')).pageToken);
    return Promise.all([stray, verified, coach].map(hasLogin));
  }
  expect(await survivorsAfter(DAY)).toEqual([true, true, true]);
  expect(await survivorsAfter(2 * DAY + HOUR)).toEqual([false, true, true]);
});

test('the look for reminders goes on where it was cut short, also among classes that start together', async () => {
  const coach = await addCoach();
  const start = madrid('2030-05-06 18:00');
  const sessions = await Promise.all(
    Array.from({ length: 130 }, () => addSession(coach, { start, playerIds: ['someone'] })),
  );
  const planned = () => db.find(recordsNaming('reminders', 'coachId', coach.id));
  const context = await contextAt(start - HOUR);
  async function readOnePage() {
    const findAfter = jest.fn().mockImplementationOnce(db.findAfter).mockRejectedValue(new Error('Cut short'));
    await expect(planReminders({ ...context, db: { ...db, findAfter } })).rejects.toThrow('Cut short');
    return (await planned()).length;
  }
  expect([await readOnePage(), await readOnePage()]).toEqual([100, 130]);
  await Promise.all([deleteEach('sessions', sessions), deleteEach('reminderScans', [{ id: 'latest' }])]);
});
