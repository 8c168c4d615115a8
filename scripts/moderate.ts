import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import { latestMessageReports } from '../domain/queries/messages';
import { createReader } from '../functions/src/core/store';
import { describeReport } from '../functions/src/messages/moderation';
import { accountNamed } from '../functions/src/messages/threads';
import type { AccountStatus } from '../types/accounts';
import { typedUsername } from '../types/messages';
import { recordPath } from '../types/records';

const USAGE = `Usage: npm run moderate -- <command> --project <Firebase project id>

  reports [--limit 20]   List the latest reported messages
  suspend <username>     Shut an account out at once
  restore <username>     Let a suspended account back in`;

async function listReports(limit: number): Promise<string> {
  if (!Number.isInteger(limit) || limit < 1) throw new Error('--limit takes a whole number, such as 50.');
  const reports = await createReader().find(latestMessageReports(limit));
  return reports.map((report) => describeReport(report).join('\n  ')).join('\n\n') || 'There are no reports.';
}

/** Only an active account is suspended, so restoring one can never skip verification or a guardian's consent. */
const changeStatus = (username: string, from: AccountStatus, status: AccountStatus): Promise<string> =>
  getFirestore().runTransaction(async (transaction) => {
    const account = await accountNamed(createReader(transaction), typedUsername.cast(username));
    if (!account) throw new Error(`No account has the username "${username}".`);
    if (account.status !== from) throw new Error(`@${account.username} is ${account.status}, not ${from}.`);
    transaction.update(getFirestore().doc(recordPath('users', account.id)), { status });
    return `@${account.username} is now ${status}.`;
  });

async function moderate(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, limit: { type: 'string', default: '20' } },
  });
  const [command, username, ...surplus] = positionals;
  if (!values.project || surplus.length > 0) throw new Error(USAGE);
  initializeApp({ projectId: values.project });
  if (command === 'reports' && !username) return listReports(Number(values.limit));
  if (command === 'suspend' && username) return changeStatus(username, 'active', 'suspended');
  if (command === 'restore' && username) return changeStatus(username, 'suspended', 'active');
  throw new Error(USAGE);
}

moderate().then(console.log, ({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
