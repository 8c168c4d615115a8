import { error as logError } from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';
import { accountRefusals } from '../../../i18n/accountRefusals';
import {
  ACCOUNT_ALLOWANCES,
  CODE_LIMITS,
  WAITING_DAYS,
  type CodePurpose,
  type IssuedCode,
} from '../../../types/accounts';
import { DAY, MINUTE, type Instant } from '../../../types/basics';
import { Refusal, refusal } from '../../../types/contract';
import { CODE_DIGITS, digitsOf, type CodeTimes } from '../../../types/signUp';
import type { Context, Tx } from '../core/context';
import { digest, randomToken } from '../core/secrets';
import { throttle } from '../core/throttle';

/** What a code is bound to. It proves nothing for another account, purpose or address. */
export interface CodeTarget {
  purpose: CodePurpose | 'claim';
  userId: string | null;
  to: string;
}

/** One thing that a signed-in account can prove with a code. */
export interface Check {
  target: CodeTarget;
  send(): Promise<CodeTimes>;
  redeem(code: string): Promise<void>;
}

/** A callable knows its caller's network address; a guardian's page does not. */
type Sender = Context & { address?: string };

/** An account has one record a purpose, so that changing the address does not lift a lock. */
const idOf = ({ purpose, userId, to }: CodeTarget): string => digest(`${purpose}/${userId ?? to}`);

const hashOf = (target: CodeTarget, salt: string, code: string): string =>
  digest(`${salt}/${idOf(target)}/${target.to}/${code}`);

const timesOf = ({ hash, expiresAt, lockedUntil }: IssuedCode, now: Instant): CodeTimes => ({
  expiresIn: hash ? Math.max(0, expiresAt - now) : 0,
  lockedFor: Math.max(0, lockedUntil - now),
});

const lockRefusal = (lockedFor: number): Refusal =>
  refusal(accountRefusals, 'codeLocked', { lockedFor, minutes: Math.ceil(lockedFor / MINUTE) });

/** Replaces the target's code and resolves to the new one. Wrong tries and a lock carry over. */
export const issueCode = (context: Context, target: CodeTarget): Promise<string> =>
  context.transactAlways(async (tx) => {
    const { wrongTries = 0, lockedUntil = 0 } = (await tx.get('codes', idOf(target))) ?? {};
    if (lockedUntil > tx.now) throw lockRefusal(lockedUntil - tx.now);
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const salt = randomToken();
    tx.set('codes', {
      id: idOf(target),
      userId: target.userId,
      sentTo: digest(target.to),
      salt,
      hash: hashOf(target, salt, code),
      expiresAt: tx.now + CODE_LIMITS.lifeMinutes * MINUTE,
      wrongTries,
      lockedUntil,
      purgeAt: new Date(tx.now + WAITING_DAYS.consent * DAY),
    });
    return code;
  });

/** Counts one message against its caller and its address. Kinds count apart, so that one cannot use up another. */
export async function limitSends(sender: Sender, kind: string, to: string): Promise<void> {
  if (sender.address) await throttle(sender, `sends/from/${sender.address}`, ACCOUNT_ALLOWANCES.sendsByCaller);
  await throttle(sender, `sends/${kind}/${to}`, ACCOUNT_ALLOWANCES.sendsByAddress);
}

export function refuseUnsent(error: unknown): never {
  logError('An account message could not be sent', error);
  throw refusal(accountRefusals, 'notSent');
}

/** Codes skip the outbox, which would have to store them readable. */
export async function sendCode(
  sender: Sender,
  target: CodeTarget,
  deliver: (code: string) => Promise<void>,
): Promise<CodeTimes> {
  if (target.userId) await throttle(sender, `sends/for/${idOf(target)}`, ACCOUNT_ALLOWANCES.codesByAccount);
  await limitSends(sender, target.purpose, target.to);
  await deliver(await issueCode(sender, target)).catch(async (error: unknown) => {
    await sender.transactAlways((tx) => tx.update('codes', idOf(target), { sentTo: '' }));
    refuseUnsent(error);
  });
  return { expiresIn: CODE_LIMITS.lifeMinutes * MINUTE, lockedFor: 0 };
}

/** The times of the last code that went to this very address, if one did. */
export async function sentCodeTimes({ db, now }: Context, target: CodeTarget): Promise<CodeTimes | undefined> {
  const issued = await db.get('codes', idOf(target));
  return issued?.sentTo === digest(target.to) ? timesOf(issued, now) : undefined;
}

export async function voidCode(tx: Tx, target: CodeTarget): Promise<void> {
  if (await tx.get('codes', idOf(target))) tx.update('codes', idOf(target), { hash: null });
}

function countWrongTry(tx: Tx, { id, wrongTries }: IssuedCode): Refusal {
  const left = CODE_LIMITS.tries - wrongTries - 1;
  if (left > 0) {
    tx.update('codes', id, { wrongTries: wrongTries + 1 });
    return refusal(accountRefusals, 'wrongCode', { count: left });
  }
  const lockedFor = CODE_LIMITS.lockMinutes * MINUTE;
  tx.update('codes', id, { hash: null, wrongTries: 0, lockedUntil: tx.now + lockedFor });
  return lockRefusal(lockedFor);
}

/** Uses a code up and does what it was for, both or neither. */
export async function redeemCode(
  context: Context,
  target: CodeTarget,
  typed: string,
  onRight?: (tx: Tx) => Promise<void>,
): Promise<void> {
  // A refusal is returned, since throwing it would take back the counted try.
  const outcome = await context.transactAlways(async (tx) => {
    const issued = await tx.get('codes', idOf(target));
    if (issued && issued.lockedUntil > tx.now) return lockRefusal(issued.lockedUntil - tx.now);
    if (!issued?.hash || issued.expiresAt <= tx.now) return refusal(accountRefusals, 'codeExpired');
    if (issued.hash !== hashOf(target, issued.salt, digitsOf(typed))) return countWrongTry(tx, issued);
    tx.update('codes', issued.id, { hash: null, wrongTries: 0 });
    return onRight?.(tx);
  });
  if (outcome instanceof Refusal) throw outcome;
}
