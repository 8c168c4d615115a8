import type { messagesCalls, MessagesRecords } from '../../../types/messages';

import type { Subject } from '../core/subject';

export const messages: Subject<MessagesRecords, typeof messagesCalls> = {
  calls: {},
  privacy: { collections: {} },
};
