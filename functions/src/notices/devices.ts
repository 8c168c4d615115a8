import { devicesWithToken } from '../../../domain/queries/notices';
import { trigger } from '../core/subject';

/** Someone who signed out with no signal left their registration behind, and the next user must not get their pushes. */
export const dropEarlierRegistrations = trigger({
  collection: 'pushDevices',
  on: 'create',
  async run({ after }, { db, transact }) {
    if (!after) return;
    const sharing = await db.find(devicesWithToken(after.token));
    const earlier = sharing.filter(({ id, registeredAt }) => id !== after.id && registeredAt < after.registeredAt);
    if (earlier.length > 0) await transact((tx) => earlier.forEach(({ id }) => tx.delete('pushDevices', id)));
  },
});
