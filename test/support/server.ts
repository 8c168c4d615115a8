import { setTimeout as sleep } from 'node:timers/promises';
import { authApiOrigin, DEV_API_KEY, functionsOrigin, LOOPBACK } from '../../dev/addresses';
import { DEV_PASSWORD } from '../../dev/sample/people';
import { runJobs as runJobsOn } from '../../dev/stack/backend';
import { endpointOf } from '../../types/endpoints';
import { ports } from './ports';

export const serverOrigin = functionsOrigin(LOOPBACK, ports);

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

export const authApi = (method, body) => post(`${authApiOrigin(ports)}/v1/accounts:${method}?key=${DEV_API_KEY}`, body);

const tokens = new Map();

function tokenOf({ id, email }) {
  if (!tokens.has(id))
    tokens.set(id, authApi('signInWithPassword', { email, password: DEV_PASSWORD, returnSecureToken: true }));
  return tokens.get(id).then(({ idToken }) => idToken);
}

/** Calls as an account, or signed out with null. A refusal rejects with its `code` and `values`. */
export async function callAs(account, name, data = {}) {
  const headers = account ? { Authorization: `Bearer ${await tokenOf(account)}` } : {};
  const { result, error } = await post(`${serverOrigin}/${endpointOf(name)}`, { data }, headers);
  if (error)
    throw Object.assign(
      new Error(`${name}: ${error.message} ${JSON.stringify(error.details?.values)}`),
      { code: error.status },
      error.details,
    );
  // An instance that dies gives neither. A call that returns nothing gives null.
  if (result === undefined) throw new Error(`${name} was not answered.`);
  return result;
}

/** Runs the jobs of `minute` or `night`, or one by name. */
export async function runJobs(which) {
  if (!(await runJobsOn(ports, which))) throw new Error(`The ${which} job failed.`);
}

/** Repeats a check until it stops throwing, for what a trigger does a moment later. */
export async function eventually(check, giveUpAt = Date.now() + 40_000) {
  try {
    return await check();
  } catch (error) {
    if (Date.now() > giveUpAt) throw error;
    await sleep(150);
    return eventually(check, giveUpAt);
  }
}

/** What the local inbox holds for an address, oldest first. */
export async function mailsTo(address) {
  const mails = await (await fetch(`http://${LOOPBACK}:${ports.inbox}/api/email`)).json();
  return mails
    .filter(({ to }) => to.some((recipient) => recipient.address === address))
    .sort((a, b) => a.time.localeCompare(b.time));
}

/** Waits for the latest mail to an address whose subject or text matches. */
export const mailTo = (address, pattern = /./) =>
  eventually(async () => {
    const mail = (await mailsTo(address)).findLast(({ subject, text }) => pattern.test(`${subject}\n${text}`));
    if (!mail) throw new Error(`No mail to ${address} matches ${pattern}.`);
    return mail;
  });
