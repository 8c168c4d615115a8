import type { libraryCalls, LibraryRecords } from '../../../types/library';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { relevelExercises } from './levels';

export const library: Subject<LibraryRecords, typeof libraryCalls> = {
  calls: {},
  on: { levelDeleted: relevelExercises },
  privacy: { collections: { exercises: ownedBy('coachId') } },
};
