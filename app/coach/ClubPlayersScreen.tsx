import { useState, type ReactNode } from 'react';
import { ClubPlayerList } from '../../components/clubs/ClubPlayerList';
import { ClubInviteSheet } from '../../components/clubs/ClubSheets';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useClubPlayers, useOwnedClub } from '../../hooks/useClubs';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { clubWords, memberWords } from '../../i18n/clubs';
import type { Club } from '../../types/clubs';

function Players({ club }: { club: Club }): ReactNode {
  const t = useT();
  const [inviting, setInviting] = useState(false);
  return (
    <Screen title={t(memberWords.players)} subtitle={club.name} width="form" fixed>
      <Loaded live={useClubPlayers(club.id)}>
        {(players) =>
          players.length > 0 ? (
            <ClubPlayerList clubId={club.id} players={players} />
          ) : (
            <Blank icon="people-outline" title={t(memberWords.noPlayersTitle)} body={t(memberWords.inviteHint)}>
              <Button kind="lime" label={t(clubWords.invite)} onPress={() => setInviting(true)} />
            </Blank>
          )
        }
      </Loaded>
      {inviting && <ClubInviteSheet club={club} onClose={() => setInviting(false)} />}
    </Screen>
  );
}

export function ClubPlayersScreen(): ReactNode {
  const t = useT();
  const { clubId } = useParams<'ClubPlayers'>();
  return (
    <Loaded live={useOwnedClub(clubId)} screenTitle={t(memberWords.players)}>
      {(club) => <Players club={club} />}
    </Loaded>
  );
}
