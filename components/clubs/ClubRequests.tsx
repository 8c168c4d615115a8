import type { ReactNode } from 'react';
import { askFirst, toast } from '../../context/feedback';
import { useCall } from '../../hooks/useCall';
import { useClubRequests } from '../../hooks/useClubs';
import { useT } from '../../hooks/useT';
import { clubWords, memberWords } from '../../i18n/clubs';
import type { ClubMember } from '../../types/clubs';
import { dotted } from '../../utils/labels';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';

function RequestRow({ request: { clubId, userId, name, username, role } }: { request: ClubMember }): ReactNode {
  const t = useT();
  const approval = useCall('answerClubRequest', { onDone: () => toast(t(memberWords.approved, { name })) });
  const rejection = useCall('answerClubRequest');

  async function reject(): Promise<void> {
    if (await askFirst({ title: t(memberWords.rejectTitle, { name }), action: t(memberWords.rejectRequest) }))
      await rejection.run({ clubId, userId, approve: false });
  }

  const controls = (
    <>
      <IconButton
        icon="close"
        tone="danger"
        label={t(memberWords.reject, { name })}
        busy={rejection.busy}
        onPress={reject}
      />
      <IconButton
        icon="checkmark"
        tone="success"
        label={t(memberWords.approve, { name })}
        busy={approval.busy}
        onPress={() => approval.run({ clubId, userId, approve: true })}
      />
    </>
  );
  return (
    <Row
      leading={<Portrait name={name} />}
      title={name}
      subtitle={dotted(t(clubWords[role]), `@${username}`)}
      controls={controls}
    />
  );
}

export function ClubRequests({ clubId }: { clubId: string }): ReactNode {
  const t = useT();
  return (
    <Section title={t(memberWords.requests)}>
      <Loaded live={useClubRequests(clubId)} compact>
        {(requests) => (
          <RowPanel>
            {requests.map((request) => (
              <RequestRow key={request.id} request={request} />
            ))}
          </RowPanel>
        )}
      </Loaded>
    </Section>
  );
}
