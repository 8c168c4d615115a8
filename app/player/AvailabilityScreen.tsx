import type { ReactNode } from 'react';
import { UnavailableDates } from '../../components/availability/UnavailableDates';
import { UsualWeek } from '../../components/availability/UsualWeek';
import { ZoneNote } from '../../components/availability/ZoneNote';
import { TabScreen } from '../../components/shell/TabScreen';
import { Loaded } from '../../components/ui/Loaded';
import { useMe } from '../../context/account';
import { minutesAWeek, rangesOf } from '../../domain/weeklyHours';
import { usePlayerTimes } from '../../hooks/useAvailability';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { availabilityWords, hoursWords } from '../../i18n/availability';
import { tabNames } from '../../i18n/common';

export function AvailabilityScreen(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id, zone } = useMe();
  const times = usePlayerTimes(id);
  const minutes = minutesAWeek(rangesOf(times.data?.weekly ?? null));
  const subtitle =
    minutes > 0 ? t(hoursWords.aWeek, { time: format.duration(minutes) }) : t(availabilityWords.tellCoach);
  return (
    <TabScreen title={t(tabNames.Availability)} subtitle={subtitle}>
      <Loaded live={times}>
        {({ weekly, blocks }) => (
          <>
            <UsualWeek weekly={weekly} />
            <ZoneNote zone={zone} />
            <UnavailableDates blocks={blocks} />
          </>
        )}
      </Loaded>
    </TabScreen>
  );
}
