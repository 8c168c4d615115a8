import type { ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { playersToImport, type ImportDraft } from '../../hooks/useImport';
import { useT } from '../../hooks/useT';
import { importWords as words } from '../../i18n/importing';
import type { Tone } from '../../theme/tokens';
import { DATE_ORDERS, type DateOrder, type ImportChoices } from '../../types/transfer';
import { FirstRows } from '../roster/FirstRows';
import { PickOne } from '../ui/Choices';
import { Note } from '../ui/Note';
import { Panel, Section } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { ColumnMapping } from './ColumnMapping';
import { ListedPlayerRow, ProblemRow } from './ImportRows';

interface ImportReviewProps {
  draft: ImportDraft;
  correct: Action<[ImportChoices]>;
  onToggleRow(row: number): void;
}

export function ImportReview({ draft, correct, onToggleRow }: ImportReviewProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { preview, choices, keptRows } = draft;
  const { rows, problems, unclearDate, sheetNames } = preview;
  const fresh = rows.filter(({ duplicate }) => !duplicate);
  const duplicates = rows.filter(({ duplicate }) => duplicate);
  const mayKeepSome = duplicates.some(({ duplicate }) => !duplicate?.exact);
  const usedLevels = new Set(playersToImport(draft).map(({ level }) => level));
  const newLevels = preview.newLevels.filter((name) => usedLevels.has(name));
  const amend = (changes: ImportChoices): void => void correct.run({ ...choices, ...changes });

  const listOf = (items: typeof rows): ReactNode => (
    <FirstRows items={items}>
      {(item) => (
        <ListedPlayerRow
          key={item.row}
          item={item}
          value={keptRows.includes(item.row)}
          onChange={() => onToggleRow(item.row)}
        />
      )}
    </FirstRows>
  );

  return (
    <>
      {sheetNames.length > 1 && (
        <PickOne
          label={t(words.sheet)}
          options={sheetNames.map((label, value) => ({ label, value }))}
          value={preview.sheet}
          onChange={(sheet) => void correct.run({ sheet })}
        />
      )}
      <Panel>
        <Line top>
          <Figure count={fresh.length} label={t(words.fresh)} tone="accent" />
          <Figure count={duplicates.length} label={t(words.duplicates)} tone="text" />
          <Figure count={problems.length} label={t(words.problems)} tone="warning" />
        </Line>
      </Panel>
      {rows.length + problems.length === 0 && <Note tone="warning" text={t(words.noNameColumn)} />}
      {unclearDate && (
        <Panel featured>
          <PickOne<DateOrder | undefined>
            label={t(words.whichDate, unclearDate)}
            hint={t(words.whichDateHint)}
            options={DATE_ORDERS.map((value) => ({ value, label: format.date(unclearDate[value]) }))}
            value={choices.dateOrder}
            onChange={(dateOrder) => amend({ dateOrder })}
          />
        </Panel>
      )}
      {newLevels.length > 0 && (
        <Note icon="podium-outline" text={t(words.newLevels, { names: newLevels.join(', ') })} />
      )}
      {problems.length > 0 && (
        <Section title={t(words.problems)} hint={t(words.problemsHint)}>
          <FirstRows items={problems}>
            {(problem) => <ProblemRow key={problem.row + problem.field} problem={problem} />}
          </FirstRows>
        </Section>
      )}
      {duplicates.length > 0 && (
        <Section title={t(words.duplicates)} hint={mayKeepSome ? t(words.duplicatesHint) : undefined}>
          {listOf(duplicates)}
        </Section>
      )}
      <ColumnMapping preview={preview} busy={correct.busy} onCorrect={amend} />
      {fresh.length > 0 && <Section title={t(words.fresh)}>{listOf(fresh)}</Section>}
    </>
  );
}

function Figure({ count, label, tone }: { count: number; label: string; tone: Tone }): ReactNode {
  return (
    <Column gap="none" grow accessible>
      <Txt kind="display" tone={count > 0 ? tone : 'muted'} centred>
        {count}
      </Txt>
      <Txt kind="caption" centred>
        {label}
      </Txt>
    </Column>
  );
}
