import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useAnswer, useCall } from '../../hooks/useCall';
import { useMemberships } from '../../hooks/useClubs';
import { allLive } from '../../hooks/useLive';
import { useT } from '../../hooks/useT';
import { memberWords as words } from '../../i18n/clubs';
import type { ClubMember, ClubPreview } from '../../types/clubs';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { FailureNote, Note } from '../ui/Note';
import { Panel } from '../ui/Panel';
import { Txt } from '../ui/Txt';
import { ClubHeading } from './ClubHeading';

interface NextStepProps {
  token: string;
  club: ClubPreview;
  status?: ClubMember['status'];
}

function NextStep({ token, club: { clubId, ownerName }, status }: NextStepProps): ReactNode {
  const t = useT();
  const { role } = useMe();
  const navigation = useNavigation();
  const asking = useCall('askToJoinClub', { inline: true });

  if (status === 'requested') return <Note tone="success" text={t(words.askSent, { name: ownerName })} />;
  return status === 'member' ? (
    <>
      <Note tone="success" text={t(words.isMember)} />
      <Button kind="lime" label={t(words.openClub)} onPress={() => navigation.navigate('Club', { clubId })} />
    </>
  ) : (
    <>
      <Txt kind="secondary">{t(words[`${role}JoinBody`])}</Txt>
      {status === 'rejected' && <Note tone="warning" text={t(words.rejected)} />}
      <FailureNote failure={asking.failure} />
      <Button kind="lime" label={t(words.ask)} busy={asking.busy} onPress={() => asking.run({ token })} />
    </>
  );
}

/** Confirms a club's link, and asks to join it. */
export function ClubJoinCard({ token }: { token: string }): ReactNode {
  const t = useT();
  return (
    <Loaded live={allLive(useAnswer('previewClub', { token }), useMemberships())}>
      {([club, memberships]) => (
        <Panel featured>
          <ClubHeading {...club} />
          <Txt kind="strong">{t(words.runBy, { name: club.ownerName })}</Txt>
          <NextStep
            token={token}
            club={club}
            status={memberships.find(({ clubId }) => clubId === club.clubId)?.status}
          />
        </Panel>
      )}
    </Loaded>
  );
}
