import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { freeSeats, isUpcoming } from '../../domain/sessions';
import { useLiveRecord } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useInviteRules, useSeatRecords } from '../../hooks/useSeats';
import { useT } from '../../hooks/useT';
import { dropOutWords } from '../../i18n/dropOuts';
import { invitationWords } from '../../i18n/invitations';
import { waitingWords } from '../../i18n/waitingList';
import type { Session } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { RowSection } from './RowSection';
import { DropOutRow, InvitationRow, WaitingRow } from './SeatRows';

/** On a class, for its coach: "Fill the seat", invitations, the waiting list and drop-outs. */
export function FillSeat({ session }: { session: Session }): ReactNode {
  const t = useT();
  const upcoming = isUpcoming(session, useNow());
  const dropOuts = useSeatRecords('dropOuts', session);
  return (
    <>
      {upcoming && freeSeats(session) > 0 && <FreeSeats session={session} />}
      {upcoming && <Queue session={session} />}
      <RowSection title={t(dropOutWords.notComing)}>
        {dropOuts.map((dropOut) => (
          <DropOutRow key={dropOut.id} dropOut={dropOut} title={dropOut.playerName} />
        ))}
      </RowSection>
    </>
  );
}

function FreeSeats({ session }: { session: Session }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const autoFill = useInviteRules().data?.autoFill;
  const search = useLiveRecord('seatSearches', autoFill ? session.id : null).data;
  return (
    <RowPanel>
      <Row
        icon={search ? 'flash-outline' : 'person-add-outline'}
        title={t(invitationWords.fill)}
        subtitle={dotted(
          t(invitationWords.seatsFree, { count: freeSeats(session) }),
          search && t(invitationWords.searching),
        )}
        onPress={() => navigation.navigate('FillSeat', { sessionId: session.id })}
      />
    </RowPanel>
  );
}

function Queue({ session }: { session: Session }): ReactNode {
  const t = useT();
  const invitations = useSeatRecords('seatInvitations', session);
  const waiting = useSeatRecords('waitingPlaces', session);
  return (
    <>
      <RowSection title={t(invitationWords.invitations)}>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </RowSection>
      <RowSection title={t(waitingWords.title)}>
        {waiting.map((place) => (
          <WaitingRow key={place.id} place={place} title={place.playerName} />
        ))}
      </RowSection>
    </>
  );
}
