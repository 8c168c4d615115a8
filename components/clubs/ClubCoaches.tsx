import type { ReactNode } from 'react';
import { ask, askFirst } from '../../context/feedback';
import { useCall } from '../../hooks/useCall';
import { useRemoveMember } from '../../hooks/useClubs';
import { useT } from '../../hooks/useT';
import { clubWords, memberWords } from '../../i18n/clubs';
import type { Club } from '../../types/clubs';
import { Badge } from '../ui/Badge';
import { RowPanel, Section } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';

export function ClubCoaches({ club, isOwner }: { club: Club; isOwner: boolean }): ReactNode {
  const t = useT();
  const remove = useRemoveMember(club.id);
  const handing = useCall('handOverClub');

  async function handOver(userId: string, name: string): Promise<void> {
    const question = { title: t(clubWords.handOverTitle, { name }), body: t(clubWords.handOverBody) };
    if (await askFirst({ ...question, action: t(clubWords.handOver) })) await handing.run({ clubId: club.id, userId });
  }

  async function manage(userId: string, name: string): Promise<void> {
    const chosen = await ask({
      title: name,
      options: [
        { value: 'handOver', label: t(clubWords.handOver) },
        { value: 'remove', label: t(memberWords.remove), destructive: true },
      ],
    });
    if (chosen === 'handOver') await handOver(userId, name);
    if (chosen === 'remove') await remove({ userId, name, role: 'coach' });
  }

  return (
    <Section
      title={t(clubWords.coaches)}
      hint={isOwner && club.coaches.length > 1 ? t(clubWords.coachesHint) : undefined}
    >
      <RowPanel>
        {club.coaches.map(({ id, name }) => (
          <Row
            key={id}
            leading={<Portrait name={name} />}
            title={name}
            trailing={id === club.ownerId && <Badge label={t(clubWords.owner)} tone="accent" />}
            onPress={isOwner && id !== club.ownerId ? () => manage(id, name) : undefined}
          />
        ))}
      </RowPanel>
    </Section>
  );
}
