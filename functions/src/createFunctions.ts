import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { region as inRegion } from 'firebase-functions/v1';
import type { ServerAdapters } from '../../types/adapters';
import { contracts } from '../../types/calls';
import type { Contract } from '../../types/contract';
import { FUNCTIONS_REGION, STANDALONE_CALLS } from '../../types/endpoints';
import { answerCall, type Handler } from './core/callable';
import { createContext } from './core/context';
import { serveLinkPage } from './core/linkPage';
import { recordOf } from './core/store';
import type { Trigger } from './core/subject';
import { subjects } from './subjects';

export interface Deployment {
  secrets: string[];
  /** Called at run time, when settings and secrets can be read. */
  adapters(): ServerAdapters;
}

/** A run stops after a few minutes, so a night's work gets one every five minutes from 00:00 to 07:00 UTC. */
const SCHEDULES = { minute: 'every 1 minutes', night: '*/5 0-6 * * *' };

function gather<T>(partOf: (subject: (typeof subjects)[number]) => Record<string, T> | undefined): [string, T][] {
  return subjects.flatMap((subject) => Object.entries(partOf(subject) ?? {}));
}

export const jobs = gather((subject) => subject.jobs);

/** Turns the subjects into Cloud Functions, by name. */
export function createFunctions({ secrets, adapters }: Deployment): Record<string, unknown> {
  getFirestore(initializeApp()).settings({ ignoreUndefinedProperties: true });
  const options = { region: FUNCTIONS_REGION, secrets, maxInstances: 10, memory: '512MiB' as const };
  const background = { ...options, timeoutSeconds: 540 };
  const context = () => createContext(adapters(), subjects);
  const handlers = new Map(gather((subject) => subject.calls as Record<string, Handler<Contract>>));
  const pages = Object.fromEntries(gather((subject) => subject.pages));

  const callableNamed = (nameOf: (request: CallableRequest) => string) =>
    onCall(options, async (request) => {
      const name = nameOf(request);
      const handler = handlers.get(name);
      if (!handler) throw new HttpsError('unimplemented', 'There is no such call.');
      return answerCall(name, contracts[name as keyof typeof contracts], handler, request, await context());
    });

  const watch = ({ collection, parent, on, run }: Trigger) => {
    const target = {
      ...background,
      retry: true,
      document: `${parent ? `${parent}/{parentId}/` : ''}${collection}/{id}`,
    };
    const handle = async (params: { parentId?: string }, before?: DocumentSnapshot, after?: DocumentSnapshot) =>
      run(
        {
          before: before ? recordOf(before) : null,
          after: after ? recordOf(after) : null,
          parentId: params.parentId ?? '',
        },
        await context(),
      );
    return on === 'create'
      ? onDocumentCreated(target, ({ params, data }) => handle(params, undefined, data))
      : onDocumentWritten(target, ({ params, data }) => handle(params, data?.before, data?.after));
  };

  // Only first-generation functions hear of a deleted Auth account.
  const authDeleted = inRegion(FUNCTIONS_REGION)
    .runWith({
      secrets,
      maxInstances: options.maxInstances,
      memory: '512MB',
      failurePolicy: true,
      timeoutSeconds: background.timeoutSeconds,
    })
    .auth.user()
    .onDelete(async ({ uid }) => {
      for (const subject of subjects) await subject.onAuthDeleted?.(uid, await context());
    });

  return Object.fromEntries([
    ['api', callableNamed((request) => request.rawRequest.path.split('/').at(-1) ?? '')],
    ...STANDALONE_CALLS.map((name) => [name, callableNamed(() => name)]),
    ['page', onRequest(options, async (request, response) => serveLinkPage(pages, request, response, await context()))],
    ['authDeleted', authDeleted],
    ...gather((subject) => subject.endpoints).map(([name, serve]) => [
      name,
      onRequest(options, async (request, response) => serve(request, response, await context())),
    ]),
    ...gather((subject) => subject.triggers).map(([name, definition]) => [name, watch(definition)]),
    ...jobs.map(([name, { every, run }]) => [
      name,
      onSchedule({ ...background, maxInstances: 1, schedule: SCHEDULES[every], timeZone: 'UTC' }, async () =>
        run(await context()),
      ),
    ]),
  ]);
}
