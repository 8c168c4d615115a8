import { USUAL_QUIET_HOURS, type QuietHours } from '../../../domain/quietHours';
import type { Reader } from '../core/store';

export async function quietHoursOf(_db: Reader, _coachId: string): Promise<QuietHours> {
  return USUAL_QUIET_HOURS;
}
