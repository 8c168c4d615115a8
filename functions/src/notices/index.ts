import type { noticesCalls, NoticesRecords } from '../../../types/notices';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';

export const notices: Subject<NoticesRecords, typeof noticesCalls> = {
  calls: {},
  privacy: { collections: { outbox: ownedBy() } },
};
