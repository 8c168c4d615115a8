import type { classesCalls, ClassesRecords } from '../../../types/classes';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import { cancelClass, restoreClass } from './cancel';
import { cancelRange, reopenRange } from './closures';
import { createClass } from './create';
import { cancelLeavingCoachsClasses, freeFutureSeats, relevelClasses } from './departures';
import { extendDueSeries } from './extend';
import { changeRepeat } from './repeat';
import { updateClass } from './update';

export const classes: Subject<ClassesRecords, typeof classesCalls> = {
  calls: { createClass, updateClass, changeRepeat, cancelClass, restoreClass, cancelRange, reopenRange },
  jobs: { extendSeries: { every: 'night', run: extendDueSeries } },
  on: { playerLeft: freeFutureSeats, levelDeleted: relevelClasses },
  privacy: {
    collections: {
      series: ownedBy('coachId'),
      closures: ownedBy('coachId'),
      sessions: { exportBy: ['coachId', 'playerIds'], eraseBy: ['coachId'] },
      marks: { exportBy: ['coachId', 'playerId'], eraseBy: ['coachId'] },
    },
    beforeErase: cancelLeavingCoachsClasses,
  },
};
