import type { ReactNode } from 'react';
import { MyWaitingPlaces } from '../../components/seats/MySeats';
import { RowSection } from '../../components/seats/RowSection';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Txt } from '../../components/ui/Txt';
import { toast } from '../../context/feedback';
import { useAnswer, useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { allLive, mapLive } from '../../hooks/useLive';
import { useMyCoaches } from '../../hooks/useRoster';
import { useMyWaitingPlaces } from '../../hooks/useSeats';
import { useT } from '../../hooks/useT';
import { waitingWords as words } from '../../i18n/waitingList';
import { SEAT_LIMITS, type ClassGlimpse } from '../../types/seats';
import { dotted } from '../../utils/labels';

export function WaitingListScreen(): ReactNode {
  const t = useT();
  const joinable = mapLive(allLive(useAnswer('fullClasses', {}), useMyWaitingPlaces()), ([classes, places]) =>
    classes.filter(({ sessionId }) => !places.some((place) => place.sessionId === sessionId)),
  );
  return (
    <Screen title={t(words.title)} width="form">
      <Txt kind="secondary">{t(words.intro)}</Txt>
      <MyWaitingPlaces />
      <Loaded live={joinable}>
        {(classes) =>
          classes.length > 0 ? (
            <RowSection title={t(words.full)}>
              {classes.map((glimpse) => (
                <FullClassRow key={glimpse.sessionId} glimpse={glimpse} />
              ))}
            </RowSection>
          ) : (
            <Blank
              icon="hourglass-outline"
              title={t(words.emptyTitle)}
              body={t(words.emptyBody, { days: SEAT_LIMITS.waitingDays })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function FullClassRow({ glimpse: { sessionId, coachId, title, start, place } }: { glimpse: ClassGlimpse }): ReactNode {
  const t = useT();
  const when = useFormat().dayTime(start);
  const { data: coaches = [] } = useMyCoaches();
  const coachName = coaches.length > 1 && coaches.find((link) => link.coachId === coachId)?.coachName;
  const joining = useCall('joinWaitingList', { onDone: () => toast(t(words.joined)) });
  const join = (
    <Button
      small
      label={t(words.join)}
      spokenLabel={t(words.joinNamed, { what: dotted(title, when) })}
      busy={joining.busy}
      onPress={() => joining.run({ sessionId })}
    />
  );
  return <Row title={when} subtitle={dotted(title, coachName, place)} controls={join} />;
}
