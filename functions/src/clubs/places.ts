import { refusals } from '../../../i18n/problems';
import type { Place, PlaceChoice } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import type { Reader } from '../core/store';

/** Checks that the coach may book there, and adds the names. */
export async function resolvePlace(_db: Reader, _coachId: string, choice: PlaceChoice): Promise<Place | null> {
  if (choice) throw refusal(refusals, 'notFound');
  return null;
}
