import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK } from '../../dev/addresses';
import { parcelsTo } from '../../domain/queries/notices';
import { notify } from '../../functions/src/core/notify';
import { digest } from '../../functions/src/core/secrets';
import { createSmtpSender } from '../../functions/src/core/smtp';
import { deliver } from '../../functions/src/notices/deliver';
import { releaseDueEntries } from '../../functions/src/notices/outbox';
import { retryParcels, sendParcels } from '../../functions/src/notices/parcels';
import { inAnyLanguage } from '../../i18n/classNotices';
import { inRoot } from '../../scripts/bundles';
import { DAY, HOUR, MINUTE } from '../../types/basics';
import { contextHere } from '../support/inProcess';
import { addDevice, noticesOf, noticeTo, pushesTo, pushTo } from '../support/notices';
import { eventually, mailsTo, mailTo } from '../support/server';
import {
  addCoach,
  addPlayer,
  addSession,
  addStudent,
  db,
  freshId,
  madrid,
  patch,
  put,
  setClock,
} from '../support/world';

jest.mock('firebase-functions/logger');

const draftTo = (players, more = {}) => ({
  to: players.map(({ id }) => ({ playerId: id })),
  topic: 'seat',
  title: { en: 'A seat for {{name}}', es: 'Una plaza para {{name}}', pt: 'Um lugar para {{name}}' },
  body: inAnyLanguage('{{when}}'),
  values: { name: '<b>you</b>', when: { dayTime: madrid('2027-02-01 18:00') } },
  link: '/home',
  ...more,
});

const queue = async (draft) => (await contextHere()).transact((tx) => notify(tx, draft));

/** Delivers in this process, and is over when everything has been tried. */
async function tell(draft, replaced) {
  const context = await contextHere(replaced);
  await sendParcels(context, await context.transact((tx) => deliver(tx, context, draft)));
}

const addGuest = (given = {}) =>
  addPlayer(coach, { email: `${freshId('guest')}@example.com`, notifyEmail: true, ...given });

let coach;
beforeEach(async () => {
  coach = await addCoach();
});
afterEach(() => setClock());

test('a notice reaches the inbox, the mailbox and the device, in the reader’s language and zone', async () => {
  const { account, player } = await addStudent(coach, { language: 'pt', zone: 'Europe/Lisbon' });
  await addDevice(account);
  await queue(draftTo([player], { to: [{ playerId: player.id }, { userId: account.id }] }));

  const words = { title: 'Um lugar para <b>you</b>', body: 'Seg 1 fev, 17:00', link: '/home' };
  const notice = await noticeTo(account);
  expect(notice).toMatchObject({ ...words, read: false });
  expect(await pushTo(account)).toEqual({ ...words, id: notice.id });
  const { subject, html, text } = await mailTo(account.email);
  expect(subject).toBe(words.title);
  expect(html).not.toContain('<b>you');
  expect(text).toMatch(/Abrir no Canasto: http:\S+\/home/);
  expect(await noticesOf(account)).toHaveLength(1);
});

test.each([
  ['the coach’s email switch', {}, { notifyEmail: false }, [1, 0, 1]],
  ['the player’s email switch', { notifyEmail: false }, {}, [1, 0, 1]],
  ['the coach’s push switch', {}, { notifyPush: false }, [1, 1, 0]],
  ['the player’s push switch', { notifyPush: false }, {}, [1, 1, 0]],
  ['an account that waits for consent', { status: 'pending_consent' }, {}, [0, 0, 0]],
])('%s stops what it should', async (_, accountFields, playerFields, counts) => {
  const { account, player } = await addStudent(coach, accountFields, playerFields);
  await addDevice(account);
  await tell(draftTo([player]));
  const arrived = await Promise.all([noticesOf(account), mailsTo(account.email), pushesTo(account)]);
  expect(arrived.map(({ length }) => length)).toEqual(counts);
});

test('a held notice goes once, however many sweeps race, and not if its condition has lapsed', async () => {
  const { account, player } = await addStudent(coach);
  const session = await addSession(coach);
  await addDevice(account);
  const notBefore = Date.now() + HOUR;
  const held = draftTo([player], { id: freshId('cause'), notBefore });
  const onlyIf = { collection: 'sessions', id: session.id, field: 'status', equals: 'scheduled' };
  await Promise.all([queue(held), queue(draftTo([player], { notBefore, onlyIf }))]);
  const sweep = async () => releaseDueEntries(await contextHere());

  await sweep();
  expect(await noticesOf(account)).toEqual([]);
  await patch('sessions', session.id, { status: 'canceled' });
  await setClock(notBefore);
  await Promise.all([sweep(), sweep()]);
  await queue(held);
  await sweep();
  expect(await noticesOf(account)).toHaveLength(1);
  expect(await pushesTo(account)).toHaveLength(1);
  expect(await mailsTo(account.email)).toHaveLength(1);
});

test('a player with no account gets email if the coach wants, until they stop it', async () => {
  const [guest, unasked] = await Promise.all([addGuest(), addGuest({ notifyEmail: false })]);
  await tell(draftTo([guest, unasked]));
  const { text } = await mailTo(guest.email);
  expect(text).not.toContain('Open in Canasto');
  const [, stopLink] = /Stop these emails: (\S+)/.exec(text);

  expect(await (await fetch(stopLink)).text()).toContain('This cannot be undone');
  await tell(draftTo([guest]));
  expect(await (await fetch(stopLink, { method: 'POST' })).text()).toContain('These emails have stopped');
  const elsewhere = await addPlayer(await addCoach(), { email: guest.email.toUpperCase(), notifyEmail: true });
  await tell(draftTo([guest, elsewhere]));
  expect(await mailsTo(guest.email)).toHaveLength(2);
  expect(await db.find(parcelsTo(elsewhere.email, 5))).toEqual([]);
  expect(await mailsTo(unasked.email)).toEqual([]);
});

test('past the daily cap such email is not sent, and the coach is told once', async () => {
  const guests = await Promise.all([addGuest(), addGuest(), addGuest()]);
  await put('throttles', { id: digest(`guestMail/${coach.id}`), count: 199, windowEnd: Date.now() + HOUR });
  const sentCount = async () => (await Promise.all(guests.map(({ email }) => mailsTo(email)))).flat().length;

  await tell(draftTo(guests));
  expect(await sentCount()).toBe(1);
  await noticeTo(coach, /limit of 200 emails/);
  expect(await noticesOf(coach)).toHaveLength(1);
  await setClock(Date.now() + 2 * HOUR);
  await tell(draftTo(guests));
  expect(await sentCount()).toBe(4);
});

async function freePort() {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function withInbox(smtp, meanwhile) {
  const web = await freePort();
  const args = ['--smtp', `${smtp}`, '--web', `${web}`, '--ip', LOOPBACK, '--web-ip', LOOPBACK];
  const inbox = spawn(inRoot('node_modules/.bin/maildev'), args, { stdio: 'ignore' });
  const mails = async () => (await fetch(`http://${LOOPBACK}:${web}/api/email`)).json();
  try {
    await eventually(mails);
    await meanwhile();
    return (await mails()).map(({ subject }) => subject).filter((subject) => subject.startsWith('Notice'));
  } finally {
    inbox.kill();
    await once(inbox, 'exit');
  }
}

test('stopping the mail server for a while loses no notice, and keeps their order', async () => {
  const { account, player } = await addStudent(coach);
  await addDevice(account);
  const smtp = await freePort();
  const replaced = { mail: createSmtpSender(`smtp://${LOOPBACK}:${smtp}?ignoreTLS=true`, 'hello@example.com') };
  const tellNumber = (number) => tell(draftTo([player], { title: inAnyLanguage(`Notice ${number}`) }), replaced);
  const sweep = async () => retryParcels(await contextHere(replaced));

  expect(await withInbox(smtp, () => tellNumber(1))).toEqual(['Notice 1']);
  for (const number of [2, 3, 4]) {
    await tellNumber(number);
    await setClock(Date.now() + number * 20 * MINUTE);
    await sweep();
  }
  expect(await noticesOf(account)).toHaveLength(4);
  expect(await pushesTo(account)).toHaveLength(4);

  await setClock(Date.now() + 2 * HOUR);
  expect(await withInbox(smtp, () => sweep().then(sweep))).toEqual(['Notice 2', 'Notice 3', 'Notice 4']);
  expect(await db.find(parcelsTo(account.email, 5))).toEqual([]);
  expect(await pushesTo(account)).toHaveLength(4);
});

test('a sender that hangs keeps its parcel only for the lease, and a dead address is given up after a week', async () => {
  const { account, player } = await addStudent(coach);
  const failing = jest.fn((mail) => (mail.to === account.email ? Promise.reject(new Error('550')) : undefined));
  const triesAfter = async (wait) => {
    await setClock(Date.now() + wait);
    await retryParcels(await contextHere({ mail: { send: failing } }));
    return failing.mock.calls.filter(([{ to }]) => to === account.email).length;
  };
  await new Promise((started) => void tell(draftTo([player]), { mail: { send: () => new Promise(() => started()) } }));

  expect(await triesAfter(5 * MINUTE)).toBe(0);
  expect(await triesAfter(11 * MINUTE)).toBe(1);
  expect(await triesAfter(8 * DAY)).toBe(2);
  expect(await db.find(parcelsTo(account.email, 5))).toEqual([]);
});

test('a device that passes to another account stops getting the first one’s pushes', async () => {
  const left = await addDevice(coach);
  const { account } = await addStudent(coach);
  const taken = await put('pushDevices', {
    ...left,
    id: freshId('device'),
    userId: account.id,
    registeredAt: Date.now(),
  });
  await eventually(async () => expect(await db.get('pushDevices', left.id)).toBeNull());
  expect(await db.get('pushDevices', taken.id)).not.toBeNull();
});
