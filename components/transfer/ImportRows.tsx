import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { sideNames } from '../../i18n/common';
import { importCauses, importFieldNames, importWords as words } from '../../i18n/importing';
import type { ImportProblem, ImportRow } from '../../types/transfer';
import { dotted } from '../../utils/labels';
import { CheckRow } from '../ui/ChoiceRows';
import { Row } from '../ui/Row';

/** A new player, or a likely duplicate with a tick that brings them in anyway. */
export function ListedPlayerRow({
  item: { row, player, duplicate },
  ...kept
}: Binding<boolean> & { item: ImportRow }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { name, level, side, phone, email, birthDate } = player;
  const details = dotted(level, side && t(sideNames[side]), birthDate && format.date(birthDate), phone, email);
  if (!duplicate) return <Row title={name} subtitle={details} />;

  const place = t(words.row, { row });
  if (duplicate.exact)
    return (
      <Row title={name} subtitle={dotted(place, t(duplicate.row ? words.sameRow : words.samePlayer, duplicate))} />
    );
  const likeness = t(duplicate.row ? words.likeRow : words.likePlayer, duplicate);
  return <CheckRow title={name} subtitle={dotted(place, likeness, phone, email)} {...kept} />;
}

export function ProblemRow({ problem: { row, field, value, cause } }: { problem: ImportProblem }): ReactNode {
  const t = useT();
  return (
    <Row
      title={dotted(t(words.row, { row }), t(importFieldNames[field]))}
      subtitle={dotted(value, t(importCauses[cause]))}
    />
  );
}
