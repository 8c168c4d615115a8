import { isDeepStrictEqual } from 'node:util';
import { threadsOf } from '../../../domain/queries/messages';
import { threadIdOf } from '../../../domain/threads';
import { messageRefusals } from '../../../i18n/messageNotices';
import type { Account } from '../../../types/accounts';
import { DAY, HOUR } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import { MESSAGE_LIMITS, type messagesCalls, type Thread } from '../../../types/messages';
import type { AccountCall, Handler } from '../core/callable';
import type { Listeners, Tx } from '../core/context';
import type { Reader } from '../core/store';
import { spend, throttle } from '../core/throttle';
import { tieBetween, type Tie } from './reach';

const memberOf = ({ name, username, photoUrl }: Account, { areStrangers }: Tie): Thread['members'][string] => ({
  name,
  username,
  photoUrl: areStrangers ? null : photoUrl,
});

/** Starts the thread of two accounts, or brings the stored one up to date with how they now stand. */
export function saveThread(tx: Tx, stored: Thread | null, [one, other]: [Account, Account], tie: Tie): Thread {
  const thread = {
    ...{ id: threadIdOf(one.id, other.id), memberIds: [one.id, other.id] },
    ...{ starterId: null, last: null, activeAt: null, unread: {} },
    ...stored,
    ...tie,
    members: { [one.id]: memberOf(one, tie), [other.id]: memberOf(other, tie) },
  };
  if (!isDeepStrictEqual(thread, stored)) tx.set('threads', thread);
  return thread;
}

export async function accountNamed(db: Reader, username: string): Promise<Account | null> {
  // Anything else could not be a document's id, so it is nobody's.
  const claim = /^(?!__|\.)[\w.-]+$/.test(username) ? await db.get('usernames', username) : null;
  return claim && db.get('users', claim.userId);
}

async function search(call: AccountCall, username: string): Promise<Account | null> {
  await throttle(call, `findUser/${call.me.id}`, { most: MESSAGE_LIMITS.searchesAnHour, per: HOUR });
  return accountNamed(call.db, username);
}

async function openWith({ me, db, now, transact }: AccountCall, other: Account | null): Promise<{ threadId: string }> {
  if (!other) throw refusal(messageRefusals, 'unreachable');
  const tie = await tieBetween(db, me, other, now);
  if (typeof tie === 'string') throw refusal(messageRefusals, tie);
  return transact(async (tx) => {
    const stored = await tx.get('threads', threadIdOf(me.id, other.id));
    const most = MESSAGE_LIMITS.strangersADay;
    if (!stored && tie.areStrangers && (await spend(tx, `strangers/${me.id}`, { most, per: DAY })) > 0)
      throw refusal(messageRefusals, 'tooManyStrangers', { most });
    return { threadId: saveThread(tx, stored, [me, other], tie).id };
  });
}

export const findUser: Handler<typeof messagesCalls.findUser> = async ({ username }, call) => {
  const other = await search(call, username);
  if (!other || (await tieBetween(call.db, call.me, other, call.now)) === 'unreachable') return null;
  return { name: other.name, username: other.username };
};

export const openThread: Handler<typeof messagesCalls.openThread> = async ({ userId }, call) =>
  openWith(call, await call.db.get('users', userId));

export const openThreadByUsername: Handler<typeof messagesCalls.openThreadByUsername> = async ({ username }, call) =>
  openWith(call, await search(call, username));

export const renameMember: Listeners['accountEdited'] = async ({ account }, tx) => {
  for (const thread of await tx.find(threadsOf(account.id))) {
    const members = { ...thread.members, [account.id]: memberOf(account, thread) };
    if (!isDeepStrictEqual(members, thread.members)) tx.update('threads', thread.id, { members });
  }
};

export const introduceToCoach: Listeners['playerJoined'] = async ({ player, account }, tx) => {
  const thread = await tx.get('threads', threadIdOf(player.coachId, account.id));
  if (thread?.areStrangers) tx.update('threads', thread.id, { areStrangers: false });
};
