import { inThread, previewOf, threadIdOf } from '../../domain/threads';
import type { Account } from '../../types/accounts';
import { DAY, HOUR, MINUTE } from '../../types/basics';
import type { Message, Thread } from '../../types/messages';
import { cycled, type Academy } from './academy';

/** Who of the two speaks, and what they say. */
type Script = [speaker: 0 | 1, text: string][];

const CARLA_AND_ANA: Script = [
  [1, 'Hi Carla! Is there a seat in the volley clinic this week?'],
  [0, 'There is, I have just added you. It starts at 12:00.'],
  [1, 'Perfect, thank you!'],
  [0, 'Your lob was much deeper today. Next time we work on going forward after the bandeja.'],
  [1, 'I keep staying back 😅'],
  [0, 'Hit, then two steps in. Watch the first minute of this: https://example.com/bandeja'],
  [1, 'That helps a lot.'],
  [1, 'Do you know where I can get my racket regripped?'],
  [0, 'The club shop does it while you play.'],
  [0, 'Bring a cap, the sun is right over court 2 at noon.'],
  [1, 'Will do 🎾'],
  [1, 'Can my sister try a class next week?'],
];

/** The thread that two accounts would have after these messages, with nothing unread. */
export const sampleThread = (one: Account, other: Account, messages: Message[]): Thread => ({
  id: threadIdOf(one.id, other.id),
  memberIds: [one.id, other.id],
  members: Object.fromEntries([one, other].map(({ id, name, username }) => [id, { name, username, photoUrl: null }])),
  areStrangers: false,
  starterId: messages[0]?.authorId ?? null,
  viaCoachIds: null,
  last: messages.slice(-1).map((last) => ({ ...last, text: previewOf(last.text) }))[0] ?? null,
  activeAt: messages.at(-1)?.sentAt ?? null,
  unread: {},
});

function leaveUnread(academy: Academy, thread: Thread, userId: string, messages: Message[]): void {
  thread.unread[userId] = messages.map(({ id, sentAt }) => ({ id, sentAt }));
  const tally =
    academy.all('unreadTallies').find(({ id }) => id === userId) ??
    academy.add('unreadTallies', { id: userId, threads: {} });
  tally.threads[thread.id] = { count: messages.length, latestAt: thread.last?.sentAt ?? 0 };
}

/** People talk in bursts: nine messages on each day. */
const ageOf = (fromEnd: number): number => Math.floor(fromEnd / 9) * DAY + (fromEnd % 9) * 3 * MINUTE;

/** Its messages are `message-1` and on. The first of the two has yet to read the last `unread` of them. */
function addThread(
  academy: Academy,
  usernames: [string, string],
  script: Script,
  { hoursAgo, unread = 0 }: { hoursAgo: number; unread?: number },
): Thread {
  const people = [academy.get('users', usernames[0]), academy.get('users', usernames[1])] as const;
  const messages = script.map(([speaker, text], index) => ({
    id: `message-${index + 1}`,
    authorId: people[speaker].id,
    text,
    sentAt: academy.now - hoursAgo * HOUR - ageOf(script.length - 1 - index),
  }));
  const thread = academy.add('threads', sampleThread(...people, messages));
  const parent = inThread(thread.id);
  for (const message of messages) academy.add('messages', message, parent);
  academy.add('readMarkers', { id: people[0].id, upTo: messages.at(-1 - unread)?.sentAt ?? 0 }, parent);
  academy.add('readMarkers', { id: people[1].id, upTo: thread.last?.sentAt ?? 0 }, parent);
  if (unread > 0) leaveUnread(academy, thread, people[0].id, messages.slice(-unread));
  return thread;
}

export function addMessages(academy: Academy): void {
  const longTalk = Array.from({ length: academy.size.threadLength }, (_, index) => cycled(CARLA_AND_ANA, index));
  addThread(academy, ['carla', 'ana'], longTalk, { hoursAgo: 0.25, unread: academy.sizeName === 'sample' ? 2 : 0 });

  const runningLate: Script = [
    [1, 'Stuck in traffic, I will be ten minutes late.'],
    [0, 'No problem, we will start with the warm-up.'],
  ];
  addThread(academy, ['carla', 'joao'], runningLate, { hoursAgo: 26 });
  addThread(academy, ['carla', 'ines'], [[1, 'My elbow is fine again. See you in class!']], { hoursAgo: 5, unread: 1 });

  const match: Script = [
    [0, 'Fancy a match on Sunday morning?'],
    [1, 'Yes! I will ask João and book a court.'],
  ];
  addThread(academy, ['ana', 'elena'], match, { hoursAgo: 3, unread: 1 });

  const offer: Script = [[1, 'Hi Elena, I run a weekend clinic. Would you like the dates?']];
  addThread(academy, ['elena', 'marcos'], offer, { hoursAgo: 50, unread: 1 }).areStrangers = true;
}
