import type { ReactNode } from 'react';
import { MyRequests, SuggestedTimes } from '../../components/availability/MyRequests';
import { MyBalances } from '../../components/billing/MyBalances';
import { SharedEvaluations } from '../../components/evaluations/SharedEvaluations';
import { ComingUp } from '../../components/home/ComingUp';
import { NextClassCard } from '../../components/home/NextClassCard';
import { NoCoach } from '../../components/home/NoCoach';
import { MySeats } from '../../components/seats/MySeats';
import { TabScreen } from '../../components/shell/TabScreen';
import { Loaded } from '../../components/ui/Loaded';
import { useMe } from '../../context/account';
import { nowOrNext } from '../../domain/calendar';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { useMyUpcomingClasses, useThisWeeksClasses } from '../../hooks/useUpcomingClasses';
import { calendarWords, homeWords, inThisPeriod } from '../../i18n/calendar';

export function HomeScreen(): ReactNode {
  const t = useT();
  const me = useMe();
  const now = useNow();
  const upcoming = useMyUpcomingClasses(now);
  const week = useThisWeeksClasses(now).data?.filter(({ status }) => status === 'scheduled');
  const title = t(homeWords.greeting, { name: me.name.split(' ')[0] });

  if (me.coachIds.length === 0) {
    return (
      <TabScreen title={title}>
        <NoCoach />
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
      <SuggestedTimes />
      <MySeats />
      <ComingUp sessions={sessions.filter((session) => session !== next)} now={now} />
      <SharedEvaluations />
      <MyRequests />
      <MyBalances />
    </TabScreen>
  );
}
