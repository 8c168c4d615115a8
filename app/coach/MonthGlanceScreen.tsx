import type { ReactNode } from 'react';
import { LapsedPlayers } from '../../components/reports/LapsedPlayers';
import { MonthCards } from '../../components/reports/MonthCards';
import { MonthStepper } from '../../components/reports/MonthStepper';
import { Blank } from '../../components/ui/Blank';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useAnswer } from '../../hooks/useCall';
import { useReportMonth } from '../../hooks/useReportMonth';
import { useT } from '../../hooks/useT';
import { reportWords as words } from '../../i18n/reports';

export function MonthGlanceScreen(): ReactNode {
  const t = useT();
  const [period, setMonth] = useReportMonth();
  return (
    <Screen title={t(words.title)}>
      <MonthStepper value={period.month} onChange={setMonth} />
      <Loaded live={useAnswer('monthGlance', period)}>
        {(glance) => (
          <>
            {glance.classes > 0 || glance.canceled > 0 || glance.money?.payments ? (
              <MonthCards month={period.month} glance={glance} />
            ) : (
              <Blank icon="stats-chart-outline" title={t(words.emptyTitle)} body={t(words.emptyBody)} />
            )}
            {(glance.lapsed.length > 0 || glance.attendance.whole > 0) && <LapsedPlayers lapsed={glance.lapsed} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
