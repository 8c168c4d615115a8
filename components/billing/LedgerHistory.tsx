import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { askFirst } from '../../context/feedback';
import { isDeletable } from '../../domain/billing/entries';
import { useLedger, useMoney } from '../../hooks/useBilling';
import { useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { billingWords as words, effectNames, outcomeNames } from '../../i18n/billing';
import { common } from '../../i18n/common';
import type { Translate } from '../../i18n/translate';
import type { LedgerEntry } from '../../types/billing';
import { termsLabel } from '../../utils/billingLabels';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';

const PAGE = 20;

export function LedgerHistory({ coachId, playerId }: { coachId: string; playerId: string }): ReactNode {
  const t = useT();
  const [limit, setLimit] = useState(PAGE);
  // The shorter list stays in view while the longer one loads.
  const shorter = useLedger(coachId, playerId, Math.max(PAGE, limit - PAGE));
  const longer = useLedger(coachId, playerId, limit);
  const isGrowing = longer.status === 'loading';
  return (
    <Section title={t(words.history)}>
      <Loaded live={isGrowing ? shorter : longer} compact>
        {(entries) =>
          entries.length > 0 ? (
            <>
              <RowPanel>
                {entries.map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
              </RowPanel>
              {(isGrowing || entries.length === limit) && (
                <Button
                  kind="link"
                  label={t(common.showMore)}
                  busy={isGrowing}
                  onPress={() => setLimit(limit + PAGE)}
                />
              )}
            </>
          ) : (
            <Note text={t(words.noHistory)} />
          )
        }
      </Loaded>
    </Section>
  );
}

function wordsFor(
  entry: LedgerEntry,
  t: Translate,
  money: (amount: number) => string,
): Record<'title' | 'detail' | 'value', string> {
  const plain = { detail: entry.note, value: money(entry.amount) };
  switch (entry.kind) {
    case 'class': {
      const value = entry.effect === 'charged' ? plain.value : t(effectNames[entry.effect]);
      return { title: entry.note, detail: t(outcomeNames[entry.outcome]), value };
    }
    case 'terms':
      return { ...plain, title: t(words.newTerms), value: termsLabel(entry.terms, t, money) };
    case 'pack':
      return { ...plain, title: t(words.packOf, { count: entry.classes }) };
    default:
      return { ...plain, title: t(words[entry.kind]) };
  }
}

function EntryRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const t = useT();
  const isCoach = useMe().role === 'coach';
  const deletion = useCall('deleteLedgerEntry');
  const { title, detail, value } = wordsFor(entry, t, useMoney(entry.coachId));
  const day = useFormat().show(entry.date, 'D MMM YYYY');
  const summary = dotted(title, value, day);

  async function remove(): Promise<void> {
    if (await askFirst({ title: t(words.deleteTitle), body: summary, action: t(common.delete) }))
      await deletion.run({ entryId: entry.id });
  }

  return (
    <Row
      title={title}
      subtitle={dotted(day, detail)}
      value={value}
      tone={entry.kind === 'payment' ? 'success' : undefined}
      controls={
        isCoach &&
        isDeletable(entry) && (
          <IconButton
            kind="bare"
            icon="trash-outline"
            tone="muted"
            label={`${t(common.delete)}: ${summary}`}
            busy={deletion.busy}
            onPress={remove}
          />
        )
      }
    />
  );
}
