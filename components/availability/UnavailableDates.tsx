import { useState, type ReactNode } from 'react';
import { useDropOut } from '../../hooks/useDropOut';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { useBlockForm, useRemoveBlock } from '../../hooks/useUnavailable';
import { hoursWords, availabilityWords as words } from '../../i18n/availability';
import { AVAILABILITY_LIMITS, type UnavailableBlock } from '../../types/availability';
import type { Session } from '../../types/classes';
import { SwitchRow } from '../ui/ChoiceRows';
import { FormSheet } from '../ui/Forms';
import { IconButton } from '../ui/IconButton';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Line } from '../ui/Stack';
import { WhenBox } from '../ui/WhenBox';
import { blockLabel } from './blockLabel';

/** A player's unavailable blocks. A new one offers to release the classes that it covers. */
export function UnavailableDates({ blocks }: { blocks: UnavailableBlock[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const removal = useRemoveBlock();
  const dropOut = useDropOut();
  const [adding, setAdding] = useState(false);
  const isAtLimit = blocks.length >= AVAILABILITY_LIMITS.blocks;

  function offerRelease(covered: Session[]): void {
    setAdding(false);
    void dropOut.run(covered);
  }

  return (
    <Section title={t(words.unavailable)}>
      <RowPanel>
        <Row
          icon="add"
          title={t(words.addBlock)}
          subtitle={isAtLimit ? t(words.tooManyBlocks, { limit: AVAILABILITY_LIMITS.blocks }) : t(words.addBlockHint)}
          disabled={isAtLimit}
          onPress={() => setAdding(true)}
        />
        {blocks.map((block) => (
          <Row
            key={block.id}
            title={blockLabel(format, block)}
            controls={
              <IconButton
                kind="bare"
                icon="trash-outline"
                tone="muted"
                label={t(words.removeBlock, { when: blockLabel(format, block) })}
                onPress={() => removal.run(block)}
              />
            }
          />
        ))}
      </RowPanel>
      {adding && <BlockSheet onSaved={offerRelease} onClose={() => setAdding(false)} />}
    </Section>
  );
}

function BlockSheet({ onSaved, onClose }: { onSaved(covered: Session[]): void; onClose(): void }): ReactNode {
  const t = useT();
  const form = useBlockForm(onSaved);
  const { allDay, lastDay } = form.values;
  return (
    <FormSheet title={t(words.addBlock)} form={form} onClose={onClose}>
      <RowPanel>
        <SwitchRow title={t(words.allDay)} {...form.bind('allDay')} />
      </RowPanel>
      <Line top>
        <WhenBox
          grow
          mode="date"
          label={t(words.firstDay)}
          {...form.bind('firstDay')}
          onChange={(firstDay) => form.change({ firstDay, lastDay: firstDay > lastDay ? firstDay : lastDay })}
        />
        {!allDay && <WhenBox grow mode="time" label={t(hoursWords.from)} {...form.bind('from')} />}
      </Line>
      <Line top>
        <WhenBox grow mode="date" label={t(words.lastDay)} {...form.bind('lastDay')} />
        {!allDay && <WhenBox grow mode="time" label={t(hoursWords.to)} {...form.bind('to')} />}
      </Line>
    </FormSheet>
  );
}
