import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { reportWords as words } from '../../i18n/reports';
import { REPORT_LIMITS, type MonthGlance } from '../../types/reports';
import { Note } from '../ui/Note';
import { RowPanel, Section } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';

export function LapsedPlayers({ lapsed }: Pick<MonthGlance, 'lapsed'>): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Section title={t(words.lapsed)} hint={t(words.lapsedHint, { weeks: REPORT_LIMITS.lapsedWeeks })}>
      {lapsed.length > 0 ? (
        <RowPanel>
          {lapsed.map(({ playerId, name, lastCame }) => (
            <Row
              key={playerId}
              leading={<Portrait name={name} />}
              title={name}
              subtitle={t(words.lastCame, { day: format.day(lastCame) })}
              onPress={() => navigation.navigate('PlayerProfile', { playerId })}
            />
          ))}
        </RowPanel>
      ) : (
        <Note tone="success" text={t(words.nobodyLapsed)} />
      )}
    </Section>
  );
}
