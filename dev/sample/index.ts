import type { Instant } from '../../types/basics';
import { Academy, type SizeName } from './academy';
import { addAvailability } from './availability';
import { addBilling } from './billing';
import { addClasses } from './classes';
import { addClubs } from './clubs';
import { addEvaluations } from './evaluations';
import { addLibrary } from './library';
import { addMessages } from './messages';
import { addNotices } from './notices';
import { addPeople } from './people';
import { addSeats } from './seats';

const PARTS = [
  addPeople,
  addClasses,
  addClubs,
  addLibrary,
  addEvaluations,
  addAvailability,
  addSeats,
  addBilling,
  addMessages,
  addNotices,
];

/** A believable academy, dated around `now`. The same seed gives the same one. */
export function buildAcademy({
  size = 'sample',
  now = Date.now(),
  seed = 'canasto',
}: { size?: SizeName; now?: Instant; seed?: string } = {}): Academy {
  const academy = new Academy(size, now, seed);
  for (const addPart of PARTS) addPart(academy);
  return academy;
}
