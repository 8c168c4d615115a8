import type { libraryCalls, LibraryRecords } from '../../../types/library';

import type { Subject } from '../core/subject';

export const library: Subject<LibraryRecords, typeof libraryCalls> = {
  calls: {},
  privacy: { collections: {} },
};
