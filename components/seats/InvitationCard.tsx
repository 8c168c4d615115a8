import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { invitationState } from '../../domain/seats/rules';
import { useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { invitationNotices, invitationOutcomes, invitationWords as words } from '../../i18n/invitations';
import type { SeatInvitation } from '../../types/seats';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** An invitation as its player sees it. Only the `main` one of a screen has the lime button. */
export function InvitationCard({ invitation, main }: { invitation: SeatInvitation; main: boolean }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const navigation = useNavigation();
  const accepting = useCall('answerInvitation', { onDone: () => toast(t(invitationOutcomes.accepted)) });
  const declining = useCall('answerInvitation');
  const { id: invitationId, sessionId, title, start, levelName, coachName, place, expiresAt } = invitation;
  // Its notice has come, so it has arrived even if this device's clock is behind.
  const state = invitationState(invitation, Math.max(now, invitation.arrivesAt));
  return (
    <Panel>
      <Column gap="xs">
        <Txt kind="section" role="heading" aria-level={2}>
          {t(state === 'open' ? invitationNotices.offerTitle : invitationOutcomes[state])}
        </Txt>
        <Txt>{dotted(title, `${format.nearDay(start, now)}, ${format.timeRange(invitation)}`)}</Txt>
        <Txt kind="secondary">{dotted(levelName, coachName, place)}</Txt>
      </Column>
      {state === 'open' && (
        <>
          <Line>
            <Button
              grow
              kind={main ? 'lime' : 'plain'}
              label={t(words.accept)}
              busy={accepting.busy}
              disabled={declining.busy}
              onPress={() => accepting.run({ invitationId, accept: true })}
            />
            <Button
              grow
              label={t(words.decline)}
              busy={declining.busy}
              disabled={accepting.busy}
              onPress={() => declining.run({ invitationId, accept: false })}
            />
          </Line>
          <Txt kind="caption">{t(words.firstWins, { by: format.nearDayTime(expiresAt, now) })}</Txt>
        </>
      )}
      {state === 'accepted' && (
        <Button
          label={t(attendanceWords.openClass)}
          onPress={() => navigation.navigate('ClassDetail', { sessionId })}
        />
      )}
    </Panel>
  );
}
