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
  const until = (what: string, expiresAt: Instant | null): string[] =>
    expiresAt ? [t(words.until, { what, day: format.day(expiresAt - 1) })] : [];
  const expiries = [
    ...packsLeft(standing, now).flatMap((pack) => until(t(words.classesLeft, { count: pack.left }), pack.expiresAt)),
    ...makeUpsLeft(standing, now).flatMap(({ expiresAt }) => until(t(words.makeUps, { count: 1 }), expiresAt)),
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
