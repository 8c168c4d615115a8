import { LAUNCH_PUSH_KEY } from '../../dev/standIns/pushLog';
import { blocksBy, latestMessageReports, wholeThread } from '../../domain/queries/messages';
import { devicesOf } from '../../domain/queries/notices';
import { inThread, messagePath, threadIdOf } from '../../domain/threads';
import { DAY, HOUR } from '../../types/basics';
import { button, DESKTOP, expect, openTab, press, signIn, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { addOldThread } from '../support/messages';
import { pushesTo, pushTo } from '../support/notices';
import { addCoach, addPlayer, addPlayerAccount, addSession, addStudent, db, put } from '../support/world';

const composer = (page) => page.getByRole('textbox', { name: 'Write a message' });
const bubble = (page, words) => page.getByRole('article').filter({ hasText: words });
const banner = (page) => page.getByRole('status', { name: 'Notification' });
const threadRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} · `) });

async function say(page, words) {
  await composer(page).fill(words);
  await composer(page).press('Enter');
}

test('acceptance 10 a message appears live on the other device, and its notification opens the thread at it', async ({
  open,
}) => {
  const coach = await addCoach();
  const { account } = await addStudent(coach);
  const [carla, ana] = await Promise.all([open(coach, '/messages', DESKTOP), open(account, '/messages')]);

  await press(carla, 'Start a conversation');
  await text(carla, 'Ana García').click();
  await press(ana, 'New message');
  await text(ana, 'Carla Ruiz').click();
  await expect(text(ana, 'Say hello')).toBeVisible();

  await composer(carla).fill('Court 3 today');
  await composer(carla).press('Shift+Enter');
  await composer(carla).pressSequentially('example.com/map <b>');
  await composer(carla).press('Enter');
  await expect(bubble(ana, 'Court 3 today')).toContainText('Court 3 today\nexample.com/map <b>');
  await expect(ana.getByRole('link', { name: 'example.com/map' })).toHaveAttribute('href', 'https://example.com/map');
  await expect(bubble(carla, 'Court 3 today')).toContainText('Seen');
  await composer(ana).fill('Thanks!');
  await press(ana, 'Send');
  await expect(bubble(carla, 'Thanks!')).toBeVisible();
  await expect(threadRow(carla, 'Ana García')).toContainText('Thanks!');

  await composer(ana).fill('One more thing');
  await press(ana, 'Back');
  await openTab(ana, 'Home');
  await say(carla, 'Bring a cap');
  await expect(banner(ana)).toContainText('Bring a cap');
  await expect(ana.getByRole('tab', { name: 'Messages, 1' })).toBeVisible();
  await banner(ana).getByText('Bring a cap').click();
  await expect(bubble(ana, 'Bring a cap')).toBeInViewport();
  await expect(bubble(ana, 'Bring a cap')).toHaveAttribute('aria-current', 'true');
  await expect(bubble(carla, 'Bring a cap')).toContainText('Seen');

  await ana.reload();
  await expect(composer(ana)).toHaveValue('One more thing');
  await press(ana, 'Back');
  await expect(ana.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await carla.reload();
  await expect(bubble(carla, 'Thanks!')).toBeVisible();
});

test('a notification tapped before sign-in opens an old message once, and the thread pages on with no gap', async ({
  open,
}) => {
  const coach = await addCoach();
  const { account } = await addStudent(coach);
  const history = Array.from({ length: 100 }, (_, index) => ({
    id: `m${index + 1}`,
    authorId: index % 3 ? coach.id : account.id,
    text: `Message ${index + 1}.${index % 4 ? '' : ' This one is long enough to take a few lines on a phone’s screen.'}`,
    sentAt: Date.now() - 5 * DAY + index * HOUR,
  }));
  const thread = await addOldThread(coach, account, history);
  const page = await open(null);
  const push = { id: 'tapped', link: messagePath(thread.id, 'm10'), threadId: thread.id, messageId: 'm10' };
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [LAUNCH_PUSH_KEY, JSON.stringify(push)]);
  await page.reload();
  await signIn(page, account.email);

  const tenth = bubble(page, 'Message 10.');
  await expect(tenth).toHaveAttribute('aria-current', 'true');
  await expect(tenth).toBeInViewport({ ratio: 0.95 });

  const latest = { id: 'm101', authorId: coach.id, text: 'Message 101.', sentAt: Date.now() };
  await expect.poll(() => db.find(devicesOf(account.id))).toHaveLength(1);
  await put(`${inThread(thread.id)}/messages`, latest);
  const { id: pushId } = await pushTo(account, /Message 101/);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('canasto-dev/latestPush'))).toContain(pushId);
  expect(await banner(page).count(), 'the open thread raises no notification').toBe(0);
  await expect(tenth).toBeInViewport({ ratio: 0.95 });

  async function numbersPassed(wheel, until) {
    const seen = new Set();
    await page.mouse.move(200, 400);
    await expect(async () => {
      for (const words of await page.getByRole('article').allInnerTexts()) seen.add(Number(/\d+/.exec(words)));
      await page.mouse.wheel(0, wheel);
      expect(seen).toContain(until);
    }).toPass({ intervals: [50] });
    return [...seen].sort((a, b) => a - b);
  }
  const everyNumber = Array.from({ length: 101 }, (_, index) => index + 1);
  expect((await numbersPassed(500, 101)).slice(-92)).toEqual(everyNumber.slice(9));

  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await openTab(page, 'Messages');
  await threadRow(page, 'Carla Ruiz').click();
  await expect(bubble(page, 'Message 101.')).toBeInViewport({ ratio: 0.95 });
  expect(await numbersPassed(-500, 1)).toEqual(everyNumber);
  await press(page, 'Go to the latest message');
  await expect(bubble(page, 'Message 101.')).toBeInViewport();
  await expect(
    page
      .getByRole('log')
      .getByText(/^(Today|Yesterday)$/)
      .first(),
  ).toBeVisible();

  await page.goto(messagePath(thread.id, 'm40'));
  await expect(bubble(page, 'Message 40.')).toBeInViewport({ ratio: 0.95 });
  await say(page, 'Message 102.');
  await expect(bubble(page, 'Message 102.')).toContainText('Sent');
  await expect(bubble(page, 'Message 102.')).toBeInViewport({ ratio: 0.95 });
  expect(await pushesTo(account)).toHaveLength(1);
});

test('a stranger is found by username, reported and blocked; their refused message is sent once on Retry', async ({
  open,
}) => {
  const [anaAccount, hugoAccount] = await Promise.all([addPlayerAccount(), addPlayerAccount({ name: 'Hugo Marín' })]);
  const [ana, hugo] = await Promise.all([open(anaAccount, '/messages'), open(hugoAccount, '/messages/new')]);
  const stored = async () =>
    (await db.find(wholeThread(threadIdOf(anaAccount.id, hugoAccount.id)))).map((message) => message.text);

  await hugo.getByRole('searchbox').fill('nobody-at-all');
  await hugo.keyboard.press('Enter');
  await expect(text(hugo, /Nobody you can message/)).toBeVisible();
  await hugo.getByRole('searchbox').fill(`@${anaAccount.username.toUpperCase()} `);
  await press(hugo, `Find @${anaAccount.username}`);
  await text(hugo, 'Ana García').click();
  await say(hugo, 'a'.repeat(4001));
  await expect(text(hugo, 'That is 4001 characters, and a message holds 4000.')).toBeVisible();
  await say(hugo, 'Cheap rackets');

  await threadRow(ana, 'Hugo Marín').click();
  await expect(button(ana, 'Block')).toBeVisible();
  await press(ana, 'Report');
  await press(ana, 'Send report');
  await expect(text(ana, 'This is required.')).toBeVisible();
  await ana.getByRole('radio', { name: 'Spam' }).click();
  await ana.getByRole('switch', { name: 'Also block them' }).click();
  await press(ana, 'Send report');
  await expect(text(ana, 'This conversation is hidden')).toBeVisible();
  await expect(text(ana, 'You blocked Hugo Marín')).toBeVisible();
  expect(await db.find(latestMessageReports(1))).toMatchObject([{ text: 'Cheap rackets', reason: 'spam' }]);
  await press(ana, 'Back');
  await expect(text(ana, 'No conversations yet')).toBeVisible();

  await say(hugo, 'Sorry about that');
  await expect(bubble(hugo, 'Sorry about that')).toContainText('you can’t message this person');
  await hugo.reload();
  await expect(bubble(hugo, 'Sorry about that')).toContainText('Not sent');
  expect(await stored()).toEqual(['Cheap rackets']);

  await openTab(ana, 'More');
  await text(ana, 'Blocked people').click();
  await press(ana, 'Unblock Hugo Marín');
  await expect.poll(() => db.find(blocksBy(anaAccount.id))).toEqual([]);

  // The server takes the message, and its answer is lost on the way back.
  await hugo.route(/:commit/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(hugo, 'Retry');
  await expect(bubble(hugo, 'Sorry about that')).toContainText('· Sent');

  await hugo.context().setOffline(true);
  await expect(text(hugo, /^No connection\. Showing/)).toBeVisible();
  await say(hugo, 'Are we good?');
  await expect(hugo.getByRole('alert')).toHaveText(/No connection$/);
  await expect(composer(hugo)).toHaveValue('Are we good?');
  await hugo.context().setOffline(false);
  await expect(text(hugo, /^No connection\. Showing/)).toBeHidden();
  await press(hugo, 'Send');
  await expect.poll(stored).toEqual(['Cheap rackets', 'Sorry about that', 'Are we good?']);
});

test('a coach writes once to a class, and is offered the text for those with no account', async ({ open }) => {
  const coach = await addCoach();
  const [{ account, player }, guest] = await Promise.all([addStudent(coach), addPlayer(coach)]);
  const session = await addSession(coach, { playerIds: [player.id, guest.id] });
  const page = await open(coach, `/classes/${session.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });

  await press(page, 'Message the group');
  await expect(text(page, /No account: Bruno Sá/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('We start ten minutes early');
  await inspect(page, 'message-group');
  await press(page, 'Send');
  await expect(text(page, 'Sent to 1 player')).toBeVisible();
  await expect(text(page, 'Not reached: Bruno Sá.')).toBeVisible();
  await press(page, 'Share the text');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('We start ten minutes early');

  await page.goto(`/players/${player.id}`);
  await press(page, 'Message');
  await expect(bubble(page, 'We start ten minutes early')).toContainText('To everyone in Net play');
  await expect(button(page, 'Block')).toBeHidden();
  await press(page, 'Conversation options');
  await press(page, 'Block');
  await expect(text(page, `You blocked ${account.name}`)).toBeVisible();
  await press(page, 'Undo');
  await expect(bubble(page, 'We start ten minutes early')).toBeVisible();
});
