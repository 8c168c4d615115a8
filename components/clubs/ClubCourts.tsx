import { useState, type ReactNode } from 'react';
import { openCourts } from '../../domain/clubs';
import { useT } from '../../hooks/useT';
import { clubWords } from '../../i18n/clubs';
import type { Club, Court } from '../../types/clubs';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { CourtSheet } from './CourtSheet';

export function ClubCourts({ club, isOwner }: { club: Club; isOwner: boolean }): ReactNode {
  const t = useT();
  const [editing, setEditing] = useState<{ court?: Court }>();
  const courts = isOwner ? club.courts : openCourts(club);
  return (
    <Section
      title={t(clubWords.courts)}
      action={isOwner && <Button kind="link" label={t(clubWords.addCourt)} onPress={() => setEditing({})} />}
    >
      <RowPanel>
        {courts.map((court) => (
          <Row
            key={court.id}
            icon="tennisball-outline"
            title={court.name}
            tone={court.retired ? 'muted' : undefined}
            trailing={court.retired && <Badge label={t(clubWords.retired)} />}
            onPress={isOwner ? () => setEditing({ court }) : undefined}
          />
        ))}
        {courts.length === 0 && <Row tone="muted" title={t(clubWords.noCourts)} />}
      </RowPanel>
      {editing && <CourtSheet club={club} court={editing.court} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
