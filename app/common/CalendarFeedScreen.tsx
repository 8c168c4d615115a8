import type { ReactNode } from 'react';
import { FeedAddress } from '../../components/reports/FeedAddress';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useCalendarFeed } from '../../hooks/useCalendarFeed';
import { useCall } from '../../hooks/useCall';
import { mapLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useT';
import { feedWords as words } from '../../i18n/reports';

export function CalendarFeedScreen(): ReactNode {
  const t = useT();
  const issuing = useCall('issueCalendarFeed');
  return (
    <Screen title={t(words.title)} width="form">
      <Loaded live={mapLive(useCalendarFeed(), (feed) => feed?.url ?? '')}>
        {(url) =>
          url ? (
            <FeedAddress url={url} />
          ) : (
            <Blank icon="calendar-outline" title={t(words.offTitle)} body={t(words.offBody)}>
              <Button kind="lime" label={t(words.turnOn)} busy={issuing.busy} onPress={() => issuing.run({})} />
            </Blank>
          )
        }
      </Loaded>
    </Screen>
  );
}
