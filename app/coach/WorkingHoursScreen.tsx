import type { ReactNode } from 'react';
import { WorkingDay } from '../../components/availability/WorkingDay';
import { ZoneNote } from '../../components/availability/ZoneNote';
import { FormScreen } from '../../components/ui/Forms';
import { Loaded } from '../../components/ui/Loaded';
import { Column } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useMe } from '../../context/account';
import { toast } from '../../context/feedback';
import { useLeave } from '../../context/pane';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { useWorkingHours, useWorkingHoursForm } from '../../hooks/useWorkingHours';
import { hoursWords as words } from '../../i18n/availability';
import { common } from '../../i18n/common';
import type { WeeklyRange } from '../../types/availability';

export function WorkingHoursScreen(): ReactNode {
  const t = useT();
  return (
    <Loaded live={useWorkingHours()} screenTitle={t(words.title)}>
      {(week) => <WeekEditor week={week} />}
    </Loaded>
  );
}

function WeekEditor({ week }: { week: WeeklyRange[] }): ReactNode {
  const t = useT();
  const { zone } = useMe();
  const { weekdays } = useFormat();
  const leave = useLeave();
  const form = useWorkingHoursForm(week, () => {
    toast(t(common.saved));
    leave();
  });
  return (
    <FormScreen title={t(words.title)} form={form}>
      <Txt kind="secondary">{t(words.hint)}</Txt>
      <ZoneNote zone={zone} />
      <Column gap="s">
        {weekdays.map((weekday) => (
          <WorkingDay key={weekday} weekday={weekday} form={form} />
        ))}
      </Column>
    </FormScreen>
  );
}
