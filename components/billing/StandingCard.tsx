import type { ReactNode } from 'react';
import { makeUpsLeft, packsLeft } from '../../domain/billing/standing';
import { useMoney } from '../../hooks/useBilling';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { billingWords as words } from '../../i18n/billing';
import type { Instant } from '../../types/basics';
import type { Standing } from '../../types/billing';
import { owedLabel, standingLabel } from '../../utils/billingLabels';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** What is owed and what is left, with the last day of whatever expires. */
export function StandingCard({ coachId, standing }: { coachId: string; standing: Standing }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const money = useMoney(coachId);
  const lastDay = (expiresAt: Instant): string => format.day(expiresAt - 1);
  const expiries = [
    ...packsLeft(standing, now).flatMap(({ left, expiresAt }) =>
      expiresAt ? t(words.packEnds, { count: left, day: lastDay(expiresAt) }) : [],
    ),
    ...makeUpsLeft(standing, now).map(({ expiresAt }) => t(words.makeUpEnds, { day: lastDay(expiresAt) })),
  ];
  return (
    <Panel featured>
      <Column gap="xs">
        <Txt kind="title" tone={standing.owed > 0 ? 'warning' : 'text'}>
          {owedLabel(standing, t, money)}
        </Txt>
        <Txt>{standingLabel(standing, now, t, money)}</Txt>
      </Column>
      {expiries.map((expiry, index) => (
        <Line key={index}>
          <Icon name="hourglass-outline" size={16} tone="muted" />
          <Txt kind="secondary">{expiry}</Txt>
        </Line>
      ))}
    </Panel>
  );
}
