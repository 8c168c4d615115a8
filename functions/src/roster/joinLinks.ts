import { randomInt } from 'node:crypto';
import { JOIN_CODE_LENGTH, JOIN_CODE_LETTERS, joinTokenIn } from '../../../domain/joinCodes';
import { joinLinksFor } from '../../../domain/queries/roster';
import { refusals } from '../../../i18n/problems';
import { rosterRefusals } from '../../../i18n/rosterRefusals';
import type { Account } from '../../../types/accounts';
import { DAY, MINUTE, type Instant } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import { ROSTER_LIMITS, type JoinLink, type rosterCalls } from '../../../types/roster';
import type { AccountCall, Handler } from '../core/callable';
import type { Tx } from '../core/context';
import type { Reader } from '../core/store';
import { throttle } from '../core/throttle';

const TRIES = { most: 30, per: 15 * MINUTE };

export const countTry = (call: AccountCall): Promise<void> => throttle(call, `join/${call.me.id}`, TRIES);

type LiveLink = JoinLink & { coach: Account };

/** A link works only while its issuer's account does. */
export async function liveLink(db: Reader, typed: string, now: Instant): Promise<LiveLink> {
  const token = joinTokenIn(typed);
  const link = token ? await db.get('joinLinks', token) : null;
  const coach = link && (await db.get('users', link.coachId));
  if (!link || link.expiresAt <= now || coach?.status !== 'active') throw refusal(rosterRefusals, 'deadLink');
  return { ...link, coach };
}

/** The live link behind a token or a typed code. It counts as a try, so call it outside a transaction. */
export async function resolveJoinLink(typed: string, call: AccountCall): Promise<LiveLink> {
  await countTry(call);
  return liveLink(call.db, typed, call.now);
}

async function unusedToken(tx: Tx): Promise<string> {
  const letters = Array.from(
    { length: JOIN_CODE_LENGTH },
    () => JOIN_CODE_LETTERS[randomInt(JOIN_CODE_LETTERS.length)],
  );
  const token = letters.join('');
  return (await tx.get('joinLinks', token)) ? unusedToken(tx) : token;
}

export const issueJoinLink: Handler<typeof rosterCalls.issueJoinLink> = ({ clubId, playerId }, { me, transact }) =>
  transact(async (tx) => {
    if (clubId && playerId) throw refusal(refusals, 'invalidInput', { path: 'playerId' });
    if (clubId && (await tx.need('clubs', clubId)).ownerId !== me.id) throw refusal(refusals, 'notFound');
    const player = playerId ? await tx.needOwn('players', playerId, me.id) : null;
    if (player?.userId) throw refusal(rosterRefusals, 'hasAccount', { name: player.name });

    const [current] = await tx.find(joinLinksFor(me.id, clubId, playerId));
    if (current && current.expiresAt > tx.now) return current;
    if (current) tx.delete('joinLinks', current.id);
    const expiresAt = tx.now + ROSTER_LIMITS.linkDays * DAY;
    const link = { id: await unusedToken(tx), coachId: me.id, clubId, playerId, expiresAt };
    tx.set('joinLinks', { ...link, purgeAt: new Date(expiresAt) });
    return link;
  });

export const revokeJoinLink: Handler<typeof rosterCalls.revokeJoinLink> = ({ token }, { me, transact }) =>
  transact(async (tx) => {
    await tx.needOwn('joinLinks', token, me.id);
    tx.delete('joinLinks', token);
  });
