import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMoney, useStanding } from '../../hooks/useBilling';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { owedLabel, standingLabel } from '../../utils/billingLabels';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';

/** A balance in one row, which opens it. */
export function BalanceSection({
  title,
  coachId,
  playerId,
}: Record<'title' | 'coachId' | 'playerId', string>): ReactNode {
  const t = useT();
  const now = useNow();
  const navigation = useNavigation();
  const money = useMoney(coachId);
  return (
    <Section title={title}>
      <Loaded live={useStanding(playerId)} compact>
        {(standing) => (
          <RowPanel>
            <Row
              icon="wallet-outline"
              title={owedLabel(standing, t, money)}
              subtitle={standingLabel(standing, now, t, money)}
              tone={standing.owed > 0 ? 'warning' : undefined}
              onPress={() => navigation.navigate('Balance', { playerId })}
            />
          </RowPanel>
        )}
      </Loaded>
    </Section>
  );
}
