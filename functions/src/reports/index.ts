import type { reportsCalls, ReportsRecords } from '../../../types/reports';
import type { Subject } from '../core/subject';
import { calendarFeed, issueCalendarFeed, revokeCalendarFeed } from './feed';
import { exportAttendance, exportClubHours, exportPayments } from './files';
import { monthGlance } from './glance';

export const reports: Subject<ReportsRecords, typeof reportsCalls> = {
  calls: { monthGlance, exportAttendance, exportPayments, exportClubHours, issueCalendarFeed, revokeCalendarFeed },
  endpoints: { calendarFeed },
  // A feed's address is a secret, which a file that may be passed around should not hold.
  privacy: { collections: { calendarFeeds: { exportBy: [], eraseBy: ['id'] } } },
};
