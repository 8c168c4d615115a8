import { useState, type ReactNode } from 'react';
import { unique } from '../../domain/lists';
import { placeLabel } from '../../domain/sessions';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { closureWords as words } from '../../i18n/closures';
import { common } from '../../i18n/common';
import type { Session } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Txt } from '../ui/Txt';

const FIRST_SHOWN = 10;

export function CancellationPreview({ sessions }: { sessions: Session[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (sessions.length === 0) return <Note text={t(words.noClasses)} />;

  const players = unique(sessions.flatMap(({ playerIds }) => playerIds));
  return (
    <>
      <Txt kind="secondary">{t(words.playersAffected, { count: players.length })}</Txt>
      <RowPanel>
        {sessions.slice(0, shown).map(({ id, title, start, place }) => (
          <Row
            key={id}
            title={title}
            subtitle={dotted(format.nearDayTime(start, now), placeLabel(place))}
            trailing={start < now && <Badge tone="warning" label={t(words.started)} />}
          />
        ))}
      </RowPanel>
      {sessions.length > shown && <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown * 3)} />}
    </>
  );
}
