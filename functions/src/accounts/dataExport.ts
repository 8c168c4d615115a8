import { strToU8, zipSync } from 'fflate';
import { byId } from '../../../domain/lists';
import { dateOf } from '../../../domain/time';
import { ACCOUNT_ALLOWANCES, type Account, type accountsCalls } from '../../../types/accounts';
import type { Handler } from '../core/callable';
import type { Context } from '../core/context';
import { throttle } from '../core/throttle';
import { requireRecentSignIn } from './logins';
import { ownerships, recordsOf } from './ownRecords';

async function gatherData(context: Context, account: Account): Promise<[string, unknown][]> {
  const listed = ownerships(context).map(async ([collection, { exportBy }]): Promise<[string, unknown][]> => {
    const found = (await Promise.all(exportBy.map((field) => recordsOf(context, account, collection, field)))).flat();
    return found.length > 0 ? [[collection, [...byId(found).values()]]] : [];
  });
  const more = context.privacy.map(async (part) => Object.entries((await part.exportMore?.(account, context)) ?? {}));
  return (await Promise.all([...listed, ...more])).flat();
}

/** One JSON file a collection, zipped so that years of classes fit in one answer. */
export const exportMyData: Handler<typeof accountsCalls.exportMyData> = async (_, call) => {
  const { me } = call;
  requireRecentSignIn(call);
  await throttle(call, `ownData/${me.id}`, ACCOUNT_ALLOWANCES.exports);
  // An account that is not active reads only itself.
  const parts = me.status === 'active' ? await gatherData(call, me) : Object.entries({ users: [me] });
  const files = parts.map(([name, data]) => [`${name}.json`, strToU8(JSON.stringify(data, null, 2))] as const);
  return {
    name: `canasto-${me.username}-${dateOf(call.now, me.zone)}.zip`,
    mimeType: 'application/zip',
    base64: Buffer.from(zipSync(Object.fromEntries(files))).toString('base64'),
  };
};
