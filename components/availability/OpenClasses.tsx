import { useState, type ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import type { Picked } from '../../hooks/useRequestActions';
import { useMyRequests } from '../../hooks/useRequests';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { requestWords as words } from '../../i18n/requests';
import type { OpenClass } from '../../types/availability';
import { MINUTE } from '../../types/basics';
import { dotted } from '../../utils/labels';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Line } from '../ui/Stack';
import { RequestBadge } from './RequestLines';

const PAGE = 20;

/** A coach's classes with room, to ask for a spot in. */
export function OpenClasses({ classes, onPick }: { classes: OpenClass[]; onPick(picked: Picked): void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { data: requests = [] } = useMyRequests();
  const [myLevelOnly, setMyLevelOnly] = useState(true);
  const [shown, setShown] = useState(PAGE);
  if (classes.length === 0) return <Blank icon="people-outline" title={t(words.noRoom)} body={t(words.noRoomBody)} />;

  const suitable = classes.filter(({ suitsMe }) => suitsMe);
  const canNarrow = suitable.length > 0 && suitable.length < classes.length;
  const listed = canNarrow && myLevelOnly ? suitable : classes;

  function renderClass({ id, title, start, end, levelName, place, freeSeats }: OpenClass): ReactNode {
    const durationMin = (end - start) / MINUTE;
    const isAsked = requests.some(({ sessionId, status }) => sessionId === id && status === 'pending');
    return (
      <Row
        key={id}
        title={`${format.day(start)}, ${format.timeRange({ start, end })}`}
        subtitle={dotted(title, levelName, t(words.seatsLeft, { count: freeSeats }), place)}
        trailing={isAsked && <RequestBadge status="pending" />}
        onPress={isAsked ? undefined : () => onPick({ sessionId: id, title, start, durationMin })}
      />
    );
  }

  return (
    <>
      {canNarrow && (
        <Line>
          <Chip label={t(words.myLevel)} selected={myLevelOnly} onPress={() => setMyLevelOnly(!myLevelOnly)} />
        </Line>
      )}
      <RowPanel>{listed.slice(0, shown).map(renderClass)}</RowPanel>
      {listed.length > shown && (
        <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
