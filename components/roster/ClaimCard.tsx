import type { ReactNode } from 'react';
import { useCall } from '../../hooks/useCall';
import { useEntryClaims } from '../../hooks/useJoining';
import { useT } from '../../hooks/useT';
import { linkWords as words } from '../../i18n/joining';
import type { EntryClaim, Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { FailureNote, Note } from '../ui/Note';
import { Panel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** Shows who used a personal link, for the coach to confirm. */
export function ClaimCard({ claim, player }: { claim: EntryClaim; player: Player }): ReactNode {
  const t = useT();
  const confirming = useCall('answerClaim', { inline: true });
  const declining = useCall('answerClaim');
  const answer = { playerId: claim.id, userId: claim.userId };
  return (
    <Panel featured>
      <Txt kind="section">{t(words.claimTitle, { name: player.name })}</Txt>
      <Line gap="m">
        <Portrait name={claim.name} />
        <Column gap="none" grow>
          <Txt kind="strong">{claim.name}</Txt>
          <Txt kind="secondary">{dotted(`@${claim.username}`, claim.email)}</Txt>
        </Column>
      </Line>
      <Txt kind="secondary">{t(words.claimBody)}</Txt>
      <FailureNote failure={confirming.failure} />
      <Line>
        <Button
          grow
          kind="outline"
          label={t(words.decline)}
          busy={declining.busy}
          onPress={() => declining.run({ ...answer, confirm: false })}
        />
        <Button
          grow
          icon="checkmark"
          label={t(words.confirm)}
          busy={confirming.busy}
          onPress={() => confirming.run({ ...answer, confirm: true })}
        />
      </Line>
    </Panel>
  );
}

/** A line above the list while anyone waits to be confirmed. */
export function WaitingClaims({ onOpen }: { onOpen(playerId: string): void }): ReactNode {
  const t = useT();
  const claims = useEntryClaims().data ?? [];
  const [first] = claims;
  if (!first) return null;
  return (
    <Note
      tone="warning"
      icon="person-add-outline"
      text={t(words.claimsWaiting, { count: claims.length, name: first.name })}
      action={{ label: t(words.review), run: () => onOpen(first.id) }}
    />
  );
}
