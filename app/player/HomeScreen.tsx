import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MyRequests } from '../../components/availability/MyRequests';
import { MyBalances } from '../../components/billing/MyBalances';
import { SharedEvaluations } from '../../components/evaluations/SharedEvaluations';
import { ComingUp } from '../../components/home/ComingUp';
import { NextClassCard } from '../../components/home/NextClassCard';
import { MySeats } from '../../components/seats/MySeats';
import { TabScreen } from '../../components/shell/TabScreen';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { useMe } from '../../context/account';
import { nowOrNext } from '../../domain/calendar';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { useMyUpcomingClasses, useThisWeeksClasses } from '../../hooks/useUpcomingClasses';
import { calendarWords, homeWords, inThisPeriod } from '../../i18n/calendar';
import { joinWords } from '../../i18n/joining';

export function HomeScreen(): ReactNode {
  const t = useT();
  const me = useMe();
  const navigation = useNavigation();
  const now = useNow();
  const upcoming = useMyUpcomingClasses(now);
  const week = useThisWeeksClasses(now).data?.filter(({ status }) => status === 'scheduled');
  const title = t(homeWords.greeting, { name: me.name.split(' ')[0] });

  if (me.coachIds.length === 0) {
    return (
      <TabScreen title={title}>
        <Blank icon="qr-code-outline" title={t(joinWords.noCoachTitle)} body={t(homeWords.noCoachBody)}>
          <Button kind="lime" label={t(joinWords.joinCoach)} onPress={() => navigation.navigate('Join')} />
        </Blank>
      </TabScreen>
    );
  }

  const sessions = upcoming.data ?? [];
  const next = nowOrNext(sessions, now);
  const subtitle = week && t(inThisPeriod.week, { classes: t(calendarWords.classes, { count: week.length }) });
  return (
    <TabScreen title={title} subtitle={subtitle}>
      <Loaded live={upcoming} compact>
        {() => <NextClassCard session={next} now={now} />}
      </Loaded>
      <MySeats />
      <ComingUp sessions={sessions.filter((session) => session !== next)} now={now} />
      <SharedEvaluations />
      <MyRequests />
      <MyBalances />
    </TabScreen>
  );
}
