import type { Zone } from '../types/basics';
import { grouped } from './lists';
import { fold, searchFor } from './text';
import { moment } from './time';

const MOST_RESULTS = 20;

/** Offered before any search, each with what else people call it in the app's languages. */
const USUAL_ZONES: Record<Zone, string> = {
  'Europe/Madrid': 'Spain España Espanha Barcelona',
  'Atlantic/Canary': 'Spain España Espanha Canarias',
  'Europe/Lisbon': 'Portugal Lisboa Porto',
  'Europe/London': 'United Kingdom Reino Unido Londres',
  'America/Argentina/Buenos_Aires': '',
  'America/Mexico_City': 'Ciudad Cidade de México',
  'America/Sao_Paulo': 'Brazil Brasil',
};

export const cityOf = (zone: Zone): string => zone.replace(/.*\//, '').replaceAll('_', ' ');

/** The zones that match a search; with none, the preferred ones and then the usual ones. */
export function zonesFor(search: string, preferred: Zone[]): Zone[] {
  const matches = searchFor(search);
  const found = [...preferred, ...Object.keys(USUAL_ZONES), ...(search.trim() ? moment.tz.names() : [])].filter(
    (zone) => matches(fold(`${zone.replaceAll('_', ' ')} ${USUAL_ZONES[zone] ?? ''}`)),
  );
  // A city may also be listed under an older name of its zone.
  return [...grouped(found, cityOf).values()].flatMap((names) => names.slice(0, 1)).slice(0, MOST_RESULTS);
}
