import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { moment } from '../../domain/time';
import { cityOf, zonesFor } from '../../domain/zones';
import type { Binding } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { ownSettingsWords as words } from '../../i18n/accountSettings';
import type { Zone } from '../../types/basics';
import { dotted } from '../../utils/labels';
import { CheckRow } from '../ui/ChoiceRows';
import { Note } from '../ui/Note';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';

/** Shows a time zone, and opens a sheet to search for another. */
export function ZoneRow({ value, onChange }: Binding<Zone>): ReactNode {
  const t = useT();
  const now = useNow();
  const deviceZone = useFormat().zone;
  const [search, setSearch] = useState<string>();
  const close = (): void => setSearch(undefined);
  const zones = zonesFor(search ?? '', [value, deviceZone]);
  const labelsOf = (zone: Zone): { title: string; subtitle: string } => ({
    title: cityOf(zone),
    subtitle: dotted(moment.tz(now, zone).format('[UTC]Z'), zone === deviceZone && t(words.thisDevice)),
  });

  function pick(zone: Zone): void {
    onChange(zone);
    close();
  }

  return (
    <>
      <Row
        icon="globe-outline"
        {...labelsOf(value)}
        aria-label={dotted(t(words.zone), cityOf(value))}
        onPress={() => setSearch('')}
      />
      {search !== undefined && (
        <Sheet title={t(words.zone)} onClose={close}>
          <SearchBox label={t(words.searchZones)} value={search} onChange={setSearch} />
          {zones.length === 0 && <Note text={t(words.noZones)} />}
          <View role="radiogroup" aria-label={t(words.zone)}>
            {zones.map((zone) => (
              <CheckRow key={zone} single {...labelsOf(zone)} value={zone === value} onChange={() => pick(zone)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
