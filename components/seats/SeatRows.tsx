import type { ReactNode } from 'react';
import { askFirst } from '../../context/feedback';
import { awaitsAnswer, invitationState } from '../../domain/seats/rules';
import { useCall } from '../../hooks/useCall';
import { useUndoDropOut } from '../../hooks/useDropOut';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { common } from '../../i18n/common';
import { dropOutRefusals, dropOutWords } from '../../i18n/dropOuts';
import { invitationStates, invitationWords } from '../../i18n/invitations';
import { waitingWords } from '../../i18n/waitingList';
import type { Tone } from '../../theme/tokens';
import type { DropOut, InvitationState, SeatInvitation, SeatRecord } from '../../types/seats';
import { dotted } from '../../utils/labels';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/** The coach's rows name the player, and the player's name the class. */
interface Naming {
  title: string;
  subtitle?: string;
}

export function DropOutRow({ dropOut, title, subtitle }: Naming & { dropOut: DropOut }): ReactNode {
  const t = useT();
  const undo = useUndoDropOut();
  const { id, seat, start, status } = dropOut;
  const canUndo = useNow() < start && seat === 'free';
  return (
    <Row
      title={title}
      subtitle={dotted(subtitle, t(attendanceWords[status]))}
      trailing={seat !== 'free' && <Badge label={t(seat === 'taken' ? dropOutRefusals.seatTaken : common.canceled)} />}
      controls={
        canUndo && (
          <Button
            small
            label={t(common.undo)}
            spokenLabel={t(dropOutWords.undoFor, { what: title })}
            busy={undo.busy}
            onPress={() => undo.run({ dropOutId: id })}
          />
        )
      }
    />
  );
}

/** A cross that asks before it acts. */
function Dismiss({
  label,
  action,
  busy,
  run,
}: {
  label: string;
  action: string;
  busy: boolean;
  run(): unknown;
}): ReactNode {
  const confirm = async (): Promise<unknown> => (await askFirst({ title: label, action })) && run();
  return <IconButton kind="bare" icon="close" tone="muted" label={label} busy={busy} onPress={confirm} />;
}

export function WaitingRow({ place, ...naming }: Naming & { place: SeatRecord }): ReactNode {
  const t = useT();
  const leaving = useCall('leaveWaitingList');
  const leave = (
    <Dismiss
      label={t(waitingWords.leaveNamed, { what: naming.title })}
      action={t(common.remove)}
      busy={leaving.busy}
      run={() => leaving.run({ placeId: place.id })}
    />
  );
  return <Row {...naming} controls={leave} />;
}

const TONES: Partial<Record<InvitationState, Tone>> = { held: 'warning', open: 'accent', accepted: 'success' };

export function InvitationRow({ invitation }: { invitation: SeatInvitation }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const withdrawal = useCall('withdrawInvitation');
  const { id, playerName, arrivesAt, expiresAt } = invitation;
  const state = invitationState(invitation, now);
  return (
    <Row
      title={playerName}
      subtitle={dotted(
        state === 'held' && t(invitationWords.arrives, { when: format.nearDayTime(arrivesAt, now) }),
        state === 'open' && t(invitationWords.answerBy, { by: format.nearDayTime(expiresAt, now) }),
      )}
      trailing={<Badge label={t(invitationStates[state])} tone={TONES[state]} />}
      controls={
        awaitsAnswer(invitation, now) && (
          <Dismiss
            label={t(invitationWords.withdraw, { name: playerName })}
            action={t(invitationWords.withdrawAction)}
            busy={withdrawal.busy}
            run={() => withdrawal.run({ invitationId: id })}
          />
        )
      }
    />
  );
}
