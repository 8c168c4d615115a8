import type { ReactNode } from 'react';
import { placeLabel, statusOf } from '../../domain/sessions';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { classWords } from '../../i18n/classDetail';
import { common } from '../../i18n/common';
import type { Session } from '../../types/classes';
import type { Level } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { Badge, Dot } from '../ui/Badge';
import { Note } from '../ui/Note';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** What a class is, when and where, and whether it is still on. */
export function ClassHeading({ session, level }: { session: Session; level?: Level }): ReactNode {
  const t = useT();
  const format = useFormat();
  const status = statusOf(session, useNow());
  const isCanceled = status === 'canceled';
  const kind = dotted(level?.name, session.seriesId && t(classWords.weekly));
  return (
    <>
      <Column gap="xs">
        {kind ? (
          <Line>
            {level && <Dot colour={level.colour} />}
            <Txt kind="secondary">{kind}</Txt>
          </Line>
        ) : null}
        <Line>
          <Txt kind="title" role="heading" aria-level={2} struck={isCanceled} tone={isCanceled ? 'muted' : 'text'}>
            {session.title}
          </Txt>
          {isCanceled && <Badge tone="danger" label={t(common.canceled)} />}
          {status === 'done' && <Badge label={t(classWords.done)} />}
        </Line>
        <Txt tone="muted">{`${format.day(session.start)}, ${format.timeRange(session)}`}</Txt>
        {session.place && <Txt tone="muted">{placeLabel(session.place)}</Txt>}
      </Column>
      {session.cancelReason ? <Note icon="chatbox-ellipses-outline" text={session.cancelReason} /> : null}
    </>
  );
}
