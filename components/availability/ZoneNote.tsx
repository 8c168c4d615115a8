import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { hoursWords } from '../../i18n/availability';
import type { Zone } from '../../types/basics';
import { Note } from '../ui/Note';

/** Names the zone of some weekly hours, where it is not the device's. */
export function ZoneNote({ zone }: { zone: Zone }): ReactNode {
  const t = useT();
  if (useFormat().zone === zone) return null;
  return <Note icon="globe-outline" text={t(hoursWords.inZone, { zone: zone.replaceAll('_', ' ') })} />;
}
