import { useState, type ReactNode } from 'react';
import { ExportRow } from '../../components/reports/ExportRow';
import { PeriodPicker } from '../../components/reports/PeriodPicker';
import { RowPanel, Section } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { Txt } from '../../components/ui/Txt';
import { useMe } from '../../context/account';
import { isExportable, wholeMonth } from '../../domain/reports';
import { useBillingSettings } from '../../hooks/useBilling';
import { useCoachedClubs } from '../../hooks/useClubs';
import { useReportMonth } from '../../hooks/useReportMonth';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { bookingWords } from '../../i18n/clubs';
import { tabNames } from '../../i18n/common';
import { exportWords as words } from '../../i18n/reports';

export function ExportScreen(): ReactNode {
  const t = useT();
  const me = useMe();
  const [{ month, zone }] = useReportMonth();
  const [range, setRange] = useState(wholeMonth(month));
  const keepsPayments = useBillingSettings(me.id).data?.enabled;
  const ownedClubs = useCoachedClubs().data?.filter(({ ownerId }) => ownerId === me.id);
  const period = { ...range, zone };
  const dated = { input: period, disabled: !isExportable(range) };

  return (
    <Screen title={t(words.title)} width="form">
      <Section title={t(words.roster)}>
        <RowPanel>
          <ExportRow
            name="exportPlayers"
            input={{}}
            icon="people-outline"
            title={t(tabNames.Players)}
            subtitle={t(words.playersBody)}
          />
        </RowPanel>
      </Section>
      <Section title={t(words.byPeriod)}>
        <PeriodPicker thisMonth={month} value={range} onChange={setRange} />
      </Section>
      <RowPanel>
        <ExportRow
          {...dated}
          name="exportAttendance"
          icon="checkmark-done-outline"
          title={t(attendanceWords.title)}
          subtitle={t(words.attendanceBody)}
        />
        {keepsPayments && (
          <ExportRow
            {...dated}
            name="exportPayments"
            icon="cash-outline"
            title={t(words.payments)}
            subtitle={t(words.paymentsBody)}
          />
        )}
        {ownedClubs?.map(({ id, name }) => (
          <ExportRow
            key={id}
            {...dated}
            name="exportClubHours"
            input={{ ...period, clubId: id }}
            icon="business-outline"
            title={t(bookingWords.hoursTitle)}
            subtitle={name}
          />
        ))}
      </RowPanel>
      <Txt kind="caption">{t(words.hint)}</Txt>
    </Screen>
  );
}
