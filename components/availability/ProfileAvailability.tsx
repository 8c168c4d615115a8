import type { ReactNode } from 'react';
import type { PlayerTimes } from '../../domain/availability';
import { grouped } from '../../domain/lists';
import { rangesOf } from '../../domain/weeklyHours';
import { usePlayerTimes } from '../../hooks/useAvailability';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { availabilityWords as words } from '../../i18n/availability';
import type { Player } from '../../types/roster';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { Panel, Section } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { blockLabel } from './blockLabel';
import { ZoneNote } from './ZoneNote';

/** A profile's section on when the player is free. Only someone with an account can have said. */
export function ProfileAvailability({ player: { userId, name } }: { player: Player }): ReactNode {
  return userId ? <AccountAvailability userId={userId} name={name} /> : null;
}

function AccountAvailability({ userId, name }: { userId: string; name: string }): ReactNode {
  const t = useT();
  const live = usePlayerTimes(userId);
  return (
    <Section title={t(words.title)}>
      <Loaded live={live} compact>
        {(times) => <TimesSummary {...times} name={name} />}
      </Loaded>
    </Section>
  );
}

function TimesSummary({ weekly, blocks, name }: PlayerTimes & { name: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const days = grouped(rangesOf(weekly), ({ weekday }) => weekday);
  return (
    <>
      {weekly && days.size > 0 ? (
        <Panel>
          {format.weekdays
            .filter((weekday) => days.has(weekday))
            .map((weekday) => (
              <Line key={weekday} top>
                <Txt grow>{format.weekday(weekday, 'dddd')}</Txt>
                <Column gap="none">
                  {days.get(weekday)?.map(({ from, to }) => (
                    <Txt key={from} tone="muted">{`${format.wallTime(from)}–${format.wallTime(to)}`}</Txt>
                  ))}
                </Column>
              </Line>
            ))}
          <ZoneNote zone={weekly.zone} />
        </Panel>
      ) : (
        <Note icon="time-outline" text={t(words.notShared, { name })} />
      )}
      {blocks.map((block, index) => (
        <Note
          key={index}
          tone="warning"
          icon="remove-circle-outline"
          text={`${t(words.unavailable)}: ${blockLabel(format, block)}`}
        />
      ))}
    </>
  );
}
