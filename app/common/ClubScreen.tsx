import type { ReactNode } from 'react';
import { ClubActions } from '../../components/clubs/ClubActions';
import { ClubCoaches } from '../../components/clubs/ClubCoaches';
import { ClubCourts } from '../../components/clubs/ClubCourts';
import { ClubExitButton } from '../../components/clubs/ClubExitButton';
import { ClubHeading } from '../../components/clubs/ClubHeading';
import { ClubManagement } from '../../components/clubs/ClubManagement';
import { ClubRequests } from '../../components/clubs/ClubRequests';
import { Loaded } from '../../components/ui/Loaded';
import { Panel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { useMe } from '../../context/account';
import { openCourts } from '../../domain/clubs';
import { useClub } from '../../hooks/useClubs';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { clubWords } from '../../i18n/clubs';
import type { Club } from '../../types/clubs';

function ClubDetail({ club }: { club: Club }): ReactNode {
  const me = useMe();
  const isOwner = club.ownerId === me.id;
  return (
    <>
      <Panel>
        <ClubHeading name={club.name} courtCount={openCourts(club).length} coachCount={club.coaches.length} />
      </Panel>
      {me.role === 'coach' && <ClubActions club={club} isOwner={isOwner} />}
      {isOwner && club.requestCount > 0 && <ClubRequests clubId={club.id} />}
      {isOwner && <ClubManagement club={club} />}
      <ClubCoaches club={club} isOwner={isOwner} />
      <ClubCourts club={club} isOwner={isOwner} />
      <ClubExitButton club={club} isOwner={isOwner} />
    </>
  );
}

export function ClubScreen(): ReactNode {
  const t = useT();
  const { clubId } = useParams<'Club'>();
  return (
    <Screen title={t(clubWords.club)} width="form">
      <Loaded live={useClub(clubId)}>{(club) => <ClubDetail club={club} />}</Loaded>
    </Screen>
  );
}
