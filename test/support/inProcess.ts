import { getFirestore } from 'firebase-admin/firestore';
import { devAdapters } from '../../dev/functions/adapters';
import { answerCall } from '../../functions/src/core/callable';
import { createContext } from '../../functions/src/core/context';
import { subjects } from '../../functions/src/subjects';
import { contracts } from '../../types/calls';
import { LOOPBACK } from '../../dev/addresses';
import { ports } from './ports';
import './world';

getFirestore().settings({ ignoreUndefinedProperties: true });

const handlers = Object.assign({}, ...subjects.map(({ calls }) => calls));

/** A server context in this process, on the same emulators, with any adapter replaced. */
export const contextHere = (replaced = {}) => createContext({ ...devAdapters(LOOPBACK, ports), ...replaced }, subjects);

/**
 * Like `callAs`, but runs the server's code in this process. For races and long random runs:
 * the functions emulator starts a process for each concurrent call.
 */
export async function callHere(account, name, data = {}) {
  const auth = { uid: account.id, token: { email: account.email, auth_time: Date.now() / 1000 } };
  const request = { auth, data, rawRequest: { get: () => undefined } };
  return answerCall(name, contracts[name], handlers[name], request, await contextHere()).catch((error) => {
    throw Object.assign(new Error(`${name}: ${error.message}`), error.details);
  });
}
