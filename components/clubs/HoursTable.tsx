import type { ReactNode } from 'react';
import { themed } from '../../hooks/usePalette';
import { useLanguage, useT } from '../../hooks/useT';
import { reportWords } from '../../i18n/reports';
import { size } from '../../theme/tokens';
import { totalOf } from '../../domain/clubs';
import type { HoursShare } from '../../types/clubs';
import { decimalHours } from '../../utils/hours';
import { RowPanel } from '../ui/Panel';
import { Line } from '../ui/Stack';
import { Txt, type TxtProps } from '../ui/Txt';

function TableRow({ cells: [name, ...figures], ...text }: TxtProps & { cells: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Line role="row" style={styles.row}>
      <Txt role="cell" {...text} grow numberOfLines={2}>
        {name}
      </Txt>
      {figures.map((figure, column) => (
        <Txt key={column} role="cell" {...text} style={styles.figure}>
          {figure}
        </Txt>
      ))}
    </Line>
  );
}

/** `heading` names the first column. */
export function HoursTable({ heading, shares }: { heading: string; shares: HoursShare[] }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const cellsOf = ({ name, classes, minutes }: HoursShare): string[] => [
    name,
    String(classes),
    decimalHours(minutes, language),
  ];
  return (
    <RowPanel role="table">
      <TableRow kind="caption" role="columnheader" cells={[heading, t(reportWords.classes), t(reportWords.hours)]} />
      {shares.map((share) => (
        <TableRow key={share.id} cells={cellsOf(share)} />
      ))}
      <TableRow kind="strong" cells={cellsOf(totalOf(shares, t(reportWords.total)))} />
    </RowPanel>
  );
}

const useStyles = themed((palette) => ({
  row: { minHeight: size.target, borderTopWidth: 1, borderTopColor: palette.inset },
  figure: { minWidth: 64, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
