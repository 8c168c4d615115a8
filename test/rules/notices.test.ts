import { devicesOf, devicesWithToken, latestNotices, unreadNotices } from '../../domain/queries/notices';
import { REMINDER_HOURS } from '../../types/notices';
import { get, given, list, may, remove, set, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

test.each(['outbox', 'parcels', 'stoppedAddresses', 'reminders', 'reminderScans', 'messageReports'])(
  'nobody reads or writes %s',
  async (collection) => {
    const record = { userId: 'coach', coachId: 'coach', senderId: 'coach', reporterId: 'coach' };
    await given({ [`${collection}/coach`]: record });
    expect(await whoMay(get(`${collection}/coach`))).toEqual([]);
    expect(await whoMay(list({ collection, where: [['userId', '==', 'coach']] }))).toEqual([]);
    expect(await whoMayWrite(`${collection}/coach`, record)).toEqual([]);
  },
);

test('a notice is read by its recipient, who can only mark it read', async () => {
  const notice = { userId: 'player', title: 'Class canceled', createdAt: 1, read: false };
  await given({ 'notices/one': notice, 'notices/held': { ...notice, userId: 'suspended' } });
  expect(await whoMay(get('notices/one'))).toEqual(['player']);
  expect(await whoMay(get('notices/held'))).toEqual([]);
  expect(await whoMay(list(latestNotices('player', 30)))).toEqual(['player']);
  expect(await whoMay(list(unreadNotices('player')))).toEqual(['player']);
  expect(await whoMay(list({ collection: 'notices' }))).toEqual([]);
  expect(await whoMayWrite('notices/one', notice)).toEqual([]);
  expect(await whoMay(update('notices/one', { read: true, title: 'Nothing' }))).toEqual([]);
  expect(await whoMay(update('notices/one', { read: true }))).toEqual(['player']);
});

test('a push registration is its user’s alone', async () => {
  const device = { userId: 'player', token: 'abc', registeredAt: 1 };
  expect(await whoMay(set('pushDevices/one', device))).toEqual(['player']);
  expect(await whoMay((db, userId) => set('pushDevices/one', { ...device, userId })(db))).toEqual(['player']);
  expect(await whoMay(list(devicesOf('player')))).toEqual(['player']);
  expect(await whoMay(list(devicesWithToken('abc')))).toEqual([]);
  for (const wrong of [{ token: '' }, { token: 'a'.repeat(1001) }, { registeredAt: 'now' }, { extra: 1 }])
    expect(await may('player', set('pushDevices/two', { ...device, ...wrong }))).toBe(false);
  expect(await may('minor', set('pushDevices/two', { ...device, userId: 'minor' }))).toBe(false);
  expect(await whoMay(remove('pushDevices/one'))).toEqual(['player']);

  await given({ 'pushDevices/left': { ...device, userId: 'suspended' } });
  expect(await whoMay(remove('pushDevices/left'))).toEqual(['suspended']);
});

test('a coach chooses their own lead time, from those offered', async () => {
  const PATH = 'reminderSettings/coach';
  expect(await whoMay(get(PATH))).toEqual(['coach']);
  expect(await whoMay(list({ collection: 'reminderSettings' }))).toEqual([]);
  expect(await whoMay(set(PATH, { leadHours: 0 }))).toEqual(['coach']);
  for (const leadHours of REMINDER_HOURS) expect(await may('coach', set(PATH, { leadHours }))).toBe(true);
  expect(await may('coach', set(PATH, { leadHours: 5 }))).toBe(false);
  expect(await may('coach', set(PATH, { leadHours: 2, extra: 1 }))).toBe(false);
  expect(await may('player', set('reminderSettings/player', { leadHours: 2 }))).toBe(false);
});
