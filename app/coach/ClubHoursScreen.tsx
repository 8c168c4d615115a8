import { useState, type ReactNode } from 'react';
import { HoursChart } from '../../components/clubs/HoursChart';
import { HoursTable } from '../../components/clubs/HoursTable';
import { MonthStepper } from '../../components/reports/MonthStepper';
import { Blank } from '../../components/ui/Blank';
import { Segments } from '../../components/ui/Choices';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Txt } from '../../components/ui/Txt';
import { wholeMonth } from '../../domain/reports';
import { useAnswer } from '../../hooks/useCall';
import { useOwnedClub } from '../../hooks/useClubs';
import { useExport } from '../../hooks/useExport';
import { useParams } from '../../hooks/useParams';
import { useReportMonth } from '../../hooks/useReportMonth';
import { useT } from '../../hooks/useT';
import { bookingWords as words, clubWords } from '../../i18n/clubs';
import { exportWords } from '../../i18n/reports';
import type { Club, ClubHours } from '../../types/clubs';

const VIEWS = ['coaches', 'courts'] as const;

function Hours({ club }: { club: Club }): ReactNode {
  const t = useT();
  const [period, setMonth] = useReportMonth();
  const [view, setView] = useState<keyof ClubHours>('coaches');
  const hours = useAnswer('clubHours', { ...period, clubId: club.id });
  const file = useExport('exportClubHours');
  const shares = hours.data?.[view].map((share) => (share.id ? share : { ...share, name: t(words.noCourt) })) ?? [];

  const exportButton = (
    <IconButton
      icon="download-outline"
      label={t(exportWords.title)}
      busy={file.busy}
      onPress={() => file.run({ ...wholeMonth(period.month), zone: period.zone, clubId: club.id })}
    />
  );

  return (
    <Screen title={t(words.hoursTitle)} subtitle={club.name} width="form" actions={exportButton}>
      <MonthStepper value={period.month} onChange={setMonth} />
      <Segments
        label={t(words.hoursTitle)}
        options={VIEWS.map((value) => ({ value, label: t(words[value]) }))}
        value={view}
        onChange={setView}
      />
      <Loaded live={hours}>
        {() =>
          shares.some(({ classes }) => classes > 0) ? (
            <>
              <HoursChart shares={shares} />
              <HoursTable heading={t(view === 'coaches' ? clubWords.coach : clubWords.court)} shares={shares} />
              <Txt kind="caption">{t(words.hoursHint)}</Txt>
            </>
          ) : (
            <Blank icon="bar-chart-outline" title={t(words.noHoursTitle)} body={t(words.hoursHint)} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function ClubHoursScreen(): ReactNode {
  const t = useT();
  const { clubId } = useParams<'ClubHours'>();
  return (
    <Loaded live={useOwnedClub(clubId)} screenTitle={t(words.hoursTitle)}>
      {(club) => <Hours club={club} />}
    </Loaded>
  );
}
