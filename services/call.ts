import { httpsCallable } from 'firebase/functions';
import { clients } from '../firebase/clients';
import type { CallInput, CallName, CallResult } from '../types/calls';
import { endpointOf } from '../types/endpoints';
import { requireConnection } from './connection';
import { explain, isPassing } from './failures';
import { randomId } from './ids';

const TIMEOUT_MS = 20_000;

/** The latest call, while its outcome is unknown. Repeating it reuses its id, so the server applies it once. */
let unanswered: { signature: string; callId: string } | undefined;

/** Calls the server. It rejects with a `Refusal`. */
export async function call<N extends CallName>(
  name: N,
  input: CallInput<N>,
  timeout = TIMEOUT_MS,
): Promise<CallResult<N>> {
  requireConnection();
  const signature = JSON.stringify([name, input]);
  const attempt = unanswered?.signature === signature ? unanswered : { signature, callId: randomId() };
  const answered = (): void => {
    if (unanswered === attempt) unanswered = undefined;
  };
  unanswered = attempt;
  try {
    const send = httpsCallable<unknown, CallResult<N>>(clients().functions, endpointOf(name), { timeout });
    const { data } = await send({ ...input, callId: attempt.callId });
    answered();
    return data;
  } catch (error) {
    const failure = explain(error);
    if (!isPassing(failure)) answered();
    throw failure;
  }
}
