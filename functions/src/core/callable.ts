import { HttpsError, type CallableRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { refusals } from '../../../i18n/problems';
import type { Account } from '../../../types/accounts';
import { DAY, type Instant } from '../../../types/basics';
import { Refusal, refusal, type Access, type Contract, type InputOf, type ResultOf } from '../../../types/contract';
import type { Context, Transact, Tx } from './context';
import { digest } from './secrets';

export interface AnonymousCall extends Context {
  /** The caller's network address, for throttles. */
  address: string;
}

export interface SignedInCall extends AnonymousCall {
  auth: { userId: string; email: string; signedInAt: Instant };
}

export interface AccountCall extends SignedInCall {
  me: Account;
}

type CallOf<A extends Access> = A extends 'anyone' ? AnonymousCall : A extends 'signedIn' ? SignedInCall : AccountCall;

export type Handler<C extends Contract> = (input: InputOf<C>, call: CallOf<C['access']>) => Promise<ResultOf<C>>;
export type Handlers<Calls extends Record<string, Contract>> = { [N in keyof Calls]: Handler<Calls[N]> };

const STATUS_OF: Record<string, FunctionsErrorCode> = {
  signedOut: 'unauthenticated',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  tooOften: 'resource-exhausted',
};

async function admit(access: Access, request: CallableRequest, context: Context): Promise<CallOf<Access>> {
  // Google's front end appends the address it saw; anything before that is the caller's own claim.
  const address = request.rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
  if (access === 'anyone') return { ...context, address };
  if (!request.auth) throw refusal(refusals, 'signedOut');

  const { uid, token } = request.auth;
  const auth = { userId: uid, email: token.email ?? '', signedInAt: token.auth_time * 1000 };
  if (access === 'signedIn') return { ...context, address, auth };

  const me = await context.db.get('users', uid);
  const allowed = me && (access === 'anyStatus' || (me.status === 'active' && ['active', me.role].includes(access)));
  if (!allowed) throw refusal(refusals, 'notAllowed');
  return { ...context, address, auth, me };
}

/** Each transaction of a call stores its result with its writes, so a repeat of the call only reads it back. */
function onceOnly(context: Context, userId: string, callKey: string): Transact {
  let step = 0;
  return <T>(work: (tx: Tx) => Promise<T> | T) => {
    const id = digest(`${userId}/${callKey}/${step++}`);
    return context.transact(async (tx) => {
      const receipt = await tx.get('receipts', id);
      if (receipt) return (JSON.parse(receipt.json) as { result: T }).result;
      const result = await work(tx);
      tx.set('receipts', { id, userId, json: JSON.stringify({ result }), purgeAt: new Date(tx.now + DAY) });
      return result;
    });
  };
}

async function cleanInput({ schema }: Contract, data: unknown): Promise<unknown> {
  try {
    return await schema.validate(data ?? {}, { stripUnknown: true });
  } catch (error) {
    // Trimming what is not text fails with a TypeError, which names no field.
    throw refusal(refusals, 'invalidInput', { path: (error as { path?: string }).path ?? 'input' });
  }
}

/** Checks sign-in, status, role and input, runs the handler, and turns a refusal into an answer the app can word. */
export async function answerCall(
  name: string,
  contract: Contract,
  handler: Handler<Contract>,
  request: CallableRequest<{ callId?: unknown } | null>,
  context: Context,
): Promise<unknown> {
  try {
    const call = await admit(contract.access, request, context);
    const input: unknown = await cleanInput(contract, request.data);
    const callId = request.data?.callId;
    if (request.auth && typeof callId === 'string')
      call.transact = onceOnly(context, request.auth.uid, `${name}/${callId}`);
    return await handler(input, call);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { code, phrase, values } = error;
    throw new HttpsError(STATUS_OF[code] ?? 'failed-precondition', code, { code, phrase, values });
  }
}
