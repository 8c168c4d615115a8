import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { importFieldNames, importWords as words } from '../../i18n/importing';
import { IMPORT_FIELDS, type ImportChoices, type ImportField, type ImportPreview } from '../../types/transfer';
import { Badge } from '../ui/Badge';
import { SwitchRow } from '../ui/ChoiceRows';
import { PickOne } from '../ui/Choices';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

interface ColumnMappingProps {
  preview: ImportPreview;
  busy: boolean;
  onCorrect(changes: ImportChoices): void;
}

export function ColumnMapping({ preview, busy, onCorrect }: ColumnMappingProps): ReactNode {
  const t = useT();
  const [openIndex, setOpenIndex] = useState<number>();
  const nameOf = (field: ImportField | null): string => t(field ? importFieldNames[field] : words.skipped);
  const columns = preview.columns.map((column, index) => ({
    ...column,
    index,
    title: column.header || t(words.column, { number: index + 1 }),
  }));
  const open = columns.find(({ index }) => index === openIndex);

  function assign(chosen: ImportField | null): void {
    onCorrect({ fields: columns.map(({ index, field }) => (index === openIndex ? chosen : field)) });
    setOpenIndex(undefined);
  }

  return (
    <Section title={t(words.columns)}>
      <RowPanel>
        {columns
          .filter(({ samples }) => samples.length > 0)
          .map(({ index, title, samples, field }) => (
            <Row
              key={index}
              title={title}
              subtitle={samples[0]}
              trailing={<Badge label={nameOf(field)} tone={field ? 'accent' : 'muted'} />}
              disabled={busy}
              onPress={() => setOpenIndex(index)}
            />
          ))}
        <SwitchRow
          title={t(words.hasHeader)}
          disabled={busy}
          value={preview.hasHeader}
          onChange={(hasHeader) => onCorrect({ hasHeader })}
        />
      </RowPanel>
      {open && (
        <Sheet title={open.title} onClose={() => setOpenIndex(undefined)}>
          <Txt tone="muted">{open.samples.join('\n')}</Txt>
          <PickOne
            label={t(words.columnHolds)}
            options={[...IMPORT_FIELDS, null].map((value) => ({ value, label: nameOf(value) }))}
            value={open.field}
            onChange={assign}
          />
        </Sheet>
      )}
    </Section>
  );
}
