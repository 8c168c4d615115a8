import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { minutesAWeek } from '../../domain/weeklyHours';
import { useFormat } from '../../hooks/useFormat';
import { mapLive } from '../../hooks/useLive';
import { usePendingRequests } from '../../hooks/useRequests';
import { useT } from '../../hooks/useT';
import { useWorkingHours } from '../../hooks/useWorkingHours';
import { hoursWords } from '../../i18n/availability';
import { requestWords } from '../../i18n/requests';
import { Count } from '../ui/Badge';
import { Row } from '../ui/Row';

export function ScheduleMenuRows(): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const pending = usePendingRequests();
  const total = mapLive(useWorkingHours(), (week) =>
    week.length > 0 ? format.duration(minutesAWeek(week)) : t(hoursWords.notSet),
  );
  return (
    <>
      <Row
        icon="time-outline"
        title={t(hoursWords.title)}
        value={total.data}
        onPress={() => navigation.navigate('WorkingHours')}
      />
      <Row
        icon="file-tray-outline"
        title={t(requestWords.title)}
        trailing={<Count value={pending.length} />}
        onPress={() => navigation.navigate('Requests')}
      />
    </>
  );
}
