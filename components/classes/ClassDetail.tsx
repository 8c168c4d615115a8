import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useLiveRecord } from '../../hooks/useLive';
import { useT } from '../../hooks/useT';
import { classWords } from '../../i18n/classDetail';
import { MySeats } from '../seats/MySeats';
import { Blank } from '../ui/Blank';
import { Loaded } from '../ui/Loaded';
import { Screen } from '../ui/Screen';
import { CoachClassDetail } from './CoachClassDetail';
import { PlayerClassDetail } from './PlayerClassDetail';

/** One class, as its coach or a participant sees it: a screen of its own, or a pane beside the calendar. */
export function ClassDetail({ sessionId }: { sessionId: string }): ReactNode {
  const t = useT();
  const isCoach = useMe().role === 'coach';
  const live = useLiveRecord('sessions', sessionId);
  const Detail = isCoach ? CoachClassDetail : PlayerClassDetail;

  // A player who gives up a seat can no longer read the class.
  if (!isCoach && live.data === null) {
    return (
      <Screen title={t(classWords.title)} width="form">
        <Blank icon="exit-outline" title={t(classWords.notYours)} body={t(classWords.notYoursBody)} />
        <MySeats />
      </Screen>
    );
  }
  return (
    <Loaded live={live} screenTitle={t(classWords.title)}>
      {(session) => <Detail session={session} />}
    </Loaded>
  );
}
