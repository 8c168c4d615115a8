import type { noticesCalls, NoticesRecords } from '../../../types/notices';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { announceChanges } from './classNotices';
import { dropEarlierRegistrations } from './devices';
import { stopMailPage } from './guestMail';
import { releaseDueEntries, releaseEntriesFrom, releaseNewEntry } from './outbox';
import { retryParcels } from './parcels';
import { sendReminders } from './reminders';
import { seeCancellations } from './seen';

export const notices: Subject<NoticesRecords, typeof noticesCalls> = {
  calls: { seeCancellations },
  on: { sessionsChanged: announceChanges },
  triggers: { noticeQueued: releaseNewEntry, deviceRegistered: dropEarlierRegistrations },
  jobs: {
    releaseNotices: { every: 'minute', run: releaseDueEntries },
    retryParcels: { every: 'minute', run: retryParcels },
    sendReminders: { every: 'minute', run: sendReminders },
  },
  pages: { stopMail: stopMailPage },
  privacy: {
    collections: {
      outbox: { exportBy: [], eraseBy: ['senderId'], expires: true },
      parcels: { exportBy: [], eraseBy: ['userId'] },
      notices: { ...ownedBy('userId'), expires: true },
      pushDevices: ownedBy('userId'),
      stoppedAddresses: ownedBy(),
      reminderSettings: ownedBy('id'),
      reminders: { exportBy: [], eraseBy: ['coachId'], expires: true },
      reminderScans: ownedBy(),
    },
    beforeErase: releaseEntriesFrom,
  },
};
