import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { openCourts } from '../../domain/clubs';
import { useCall } from '../../hooks/useCall';
import { useCoachedClubs } from '../../hooks/useClubs';
import { useT } from '../../hooks/useT';
import { clubWords, memberWords } from '../../i18n/clubs';
import { common } from '../../i18n/common';
import type { ClubMember } from '../../types/clubs';
import { dotted } from '../../utils/labels';
import { Count } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';

/** One of the user's clubs, or their request to join it. */
export function MembershipRow({ membership }: { membership: ClubMember }): ReactNode {
  const { clubId, clubName, userId, role, status } = membership;
  const t = useT();
  const navigation = useNavigation();
  const withdrawal = useCall('leaveClub');
  const club = useCoachedClubs().data?.find(({ id }) => id === clubId);
  const row = { leading: <Portrait name={clubName} />, title: clubName };

  if (status !== 'member') {
    const label = t(status === 'requested' ? memberWords.withdraw : common.remove);
    const button = { label, spokenLabel: dotted(label, clubName), busy: withdrawal.busy };
    return (
      <Row
        {...row}
        subtitle={t(memberWords[status])}
        controls={<Button kind="link" {...button} onPress={() => withdrawal.run({ clubId })} />}
      />
    );
  }

  const isOwner = club?.ownerId === userId;
  return (
    <Row
      {...row}
      subtitle={dotted(
        t(clubWords[isOwner ? 'owner' : role]),
        club && t(clubWords.courtCount, { count: openCourts(club).length }),
      )}
      trailing={isOwner && <Count value={club.requestCount} />}
      onPress={() => navigation.navigate('Club', { clubId })}
    />
  );
}
