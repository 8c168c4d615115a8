import type { ReactNode } from 'react';
import { currentInvitations } from '../../domain/seats/rules';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useMyDropOuts, useMyInvitations, useMyWaitingPlaces } from '../../hooks/useSeats';
import { useT } from '../../hooks/useT';
import { dropOutWords } from '../../i18n/dropOuts';
import { waitingWords } from '../../i18n/waitingList';
import { dotted } from '../../utils/labels';
import { InvitationCard } from './InvitationCard';
import { RowSection } from './RowSection';
import { DropOutRow, WaitingRow } from './SeatRows';

/** On a player's Home: invitations, drop-outs that can be undone, and waiting-list places. */
export function MySeats(): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { data: invitations = [] } = useMyInvitations();
  const { data: dropOuts = [] } = useMyDropOuts();
  return (
    <>
      {currentInvitations(invitations, now).map((invitation, index) => (
        <InvitationCard key={invitation.id} invitation={invitation} main={index === 0} />
      ))}
      <RowSection title={t(dropOutWords.missing)}>
        {dropOuts.map((dropOut) => (
          <DropOutRow
            key={dropOut.id}
            dropOut={dropOut}
            title={format.dayTime(dropOut.start)}
            subtitle={dotted(dropOut.title, dropOut.place)}
          />
        ))}
      </RowSection>
      <MyWaitingPlaces />
    </>
  );
}

export function MyWaitingPlaces(): ReactNode {
  const t = useT();
  const format = useFormat();
  const { data: places = [] } = useMyWaitingPlaces();
  return (
    <RowSection title={t(waitingWords.mine)}>
      {places.map((place) => (
        <WaitingRow
          key={place.id}
          place={place}
          title={format.dayTime(place.start)}
          subtitle={dotted(place.title, place.place)}
        />
      ))}
    </RowSection>
  );
}
