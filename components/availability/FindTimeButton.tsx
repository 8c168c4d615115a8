import { useState, type ReactNode } from 'react';
import { useAnswer } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useParticipants } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { availabilityWords as words } from '../../i18n/availability';
import type { RankedSlot } from '../../types/availability';
import type { Instant } from '../../types/basics';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { NoOwnFreeTime } from './NoOwnFreeTime';

interface FindTimeProps {
  playerIds: string[];
  durationMin: number;
  onPick(start: Instant): void;
}

/** In the class editor: lists the slots that suit the coach and these players best. */
export function FindTimeButton(search: FindTimeProps): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="outline" small icon="sparkles-outline" label={t(words.findTime)} onPress={() => setOpen(true)} />
      {open && <FindTimeSheet {...search} onClose={() => setOpen(false)} />}
    </>
  );
}

function FindTimeSheet({ playerIds, durationMin, onPick, onClose }: FindTimeProps & { onClose(): void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const answer = useAnswer('findTimes', { playerIds, durationMin });
  const { data: players = [] } = useParticipants({ playerIds });

  function renderSlot({ start, freeIds, unavailableIds }: RankedSlot): ReactNode {
    const names = players.flatMap(({ id, name }) => (unavailableIds.includes(id) ? name : [])).join(', ');
    const counts = { free: freeIds.length, all: playerIds.length };
    const badge = <Badge tone={counts.free === counts.all ? 'success' : 'muted'} label={t(words.someFree, counts)} />;
    return (
      <Row
        key={start}
        title={format.dayTime(start)}
        subtitle={names && t(words.cannotCome, { names })}
        trailing={counts.free > 0 && badge}
        onPress={() => {
          onPick(start);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={t(words.findTime)} onClose={onClose}>
      <Loaded live={answer}>
        {(slots) =>
          slots.length > 0 ? (
            <>
              <Txt kind="secondary">{t(words.findTimeHint)}</Txt>
              <RowPanel>{slots.map(renderSlot)}</RowPanel>
            </>
          ) : (
            <NoOwnFreeTime onClose={onClose} />
          )
        }
      </Loaded>
    </Sheet>
  );
}
