import fc from 'fast-check';
import { inOrder, windowAround, windowAtEnd, withPage, withTail } from '../../domain/messageWindow';
import { latestMessages, messagesFrom, messagesUpTo } from '../../domain/queries/messages';
import { selectFrom } from '../../domain/select';
import { nextSentAt, previewOf, withUnread } from '../../domain/threads';

/** With `sharing` above 1, that many messages have the same time. */
const threadOf = (length, sharing = 1) =>
  Array.from({ length }, (_, index) => ({ id: `m${1001 + index}`, sentAt: Math.floor(index / sharing) }));

/** Firestore breaks ties by id, in the direction of the order. */
const answer = (all, query) => selectFrom(query.orderBy[1] === 'asc' ? all : [...all].reverse(), query);
const tailOf = (all) => answer(all, latestMessages('t'));

const openAt = (all, { sentAt }) =>
  withTail(windowAround(answer(all, messagesUpTo('t', sentAt)), answer(all, messagesFrom('t', sentAt))), tailOf(all));

function load(all, window, side) {
  const query =
    side === 'hasOlder'
      ? messagesUpTo('t', window.messages[0].sentAt)
      : messagesFrom('t', window.messages.at(-1).sentAt);
  return withPage(window, side, answer(all, query));
}

test('of 100 messages, opening the tenth does not join it to the newest 30; paging on brings the rest', () => {
  const all = threadOf(100);
  let window = openAt(all, all[9]);
  expect(window).toEqual({ messages: all.slice(0, 39), hasOlder: false, hasNewer: true });
  while (window.hasNewer) window = load(all, window, 'hasNewer');
  expect(window.messages).toEqual(all);
});

test('whatever is paged, jumped to or arrives, the window has no gap and knows what lies beyond it', () => {
  const step = fc.oneof(fc.constantFrom('hasOlder', 'hasNewer', 'jump'), fc.integer({ min: 1, max: 45 }));
  const start = fc.record({ length: fc.integer({ min: 1, max: 150 }), at: fc.nat(), sharing: fc.constantFrom(1, 3) });
  const property = fc.property(start, fc.array(step, { maxLength: 12 }), ({ length, at, sharing }, steps) => {
    let all = threadOf(length, sharing);
    let window = openAt(all, all[at % length]);
    for (const next of steps) {
      if (next === 'jump') window = windowAtEnd(tailOf(all));
      else if (typeof next === 'string') window = load(all, window, next);
      else window = withTail(window, tailOf((all = threadOf(all.length + next, sharing))));

      const first = all.findIndex(({ id }) => id === window.messages[0].id);
      const end = first + window.messages.length;
      expect(window.messages).toEqual(all.slice(first, end));
      expect(window.hasOlder || first === 0).toBe(true);
      expect(window.hasNewer || end === all.length).toBe(true);
    }
  });
  fc.assert(property, { seed: 17, numRuns: 300 });
});

test('a page that was asked for before a jump is dropped', () => {
  const all = threadOf(200);
  const atEnd = windowAtEnd(tailOf(all));
  expect(withPage(atEnd, 'hasNewer', all.slice(40, 70))).toBe(atEnd);
});

test('replies keep their order, however wrong the two clocks are', () => {
  const property = fc.property(fc.array(fc.nat(), { maxLength: 20 }), (clocks) => {
    const said = [];
    for (const clock of clocks) said.push({ id: `m${999 - said.length}`, sentAt: nextSentAt(clock, said) });
    expect(inOrder(said)).toEqual(said);
  });
  fc.assert(property, { seed: 4 });
});

test('a preview is one line, and never cuts an emoji in half', () => {
  expect(previewOf(' See\n\nyou ')).toBe('See you');
  expect(previewOf('🎾'.repeat(500))).toBe(`${'🎾'.repeat(159)}…`);
});

test('past 100 unread messages, the first and the latest are still known', () => {
  const all = threadOf(130);
  expect(all.reduce(withUnread, [])).toEqual([all[0], ...all.slice(-99)]);
});
