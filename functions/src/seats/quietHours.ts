import type { QuietHours } from '../../../domain/quietHours';
import type { Reader } from '../core/store';
import { inviteRulesOf } from './rules';

/** All that other subjects need of a coach's invitation restrictions. */
export const quietHoursOf: (db: Reader, coachId: string) => Promise<QuietHours> = inviteRulesOf;
