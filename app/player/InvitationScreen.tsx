import type { ReactNode } from 'react';
import { InvitationCard } from '../../components/seats/InvitationCard';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useLiveRecord } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { invitationWords } from '../../i18n/invitations';

export function InvitationScreen(): ReactNode {
  const t = useT();
  const invitation = useLiveRecord('seatInvitations', useParams<'Invitation'>().invitationId);
  return (
    <Screen title={t(invitationWords.invitation)} width="form">
      <Loaded live={invitation}>{(loaded) => <InvitationCard invitation={loaded} main />}</Loaded>
    </Screen>
  );
}
