import type { ReactNode } from 'react';
import { ask } from '../../context/feedback';
import { useCall } from '../../hooks/useCall';
import { useCoachedClubs } from '../../hooks/useClubs';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { closureWords as words } from '../../i18n/closures';
import type { Closure } from '../../types/classes';
import { dotted } from '../../utils/labels';
import { rangeLabel } from '../../utils/rangeLabel';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

export function ClosureRow({ closure }: { closure: Closure }): ReactNode {
  const t = useT();
  const dates = rangeLabel(closure, useFormat());
  const clubs = useCoachedClubs().data;
  const reopening = useCall('reopenRange');
  const label = t(words.reopen);
  const place = closure.clubId && clubs && (clubs.find(({ id }) => id === closure.clubId)?.name ?? t(words.formerClub));

  async function reopen(): Promise<void> {
    if (await ask({ title: t(words.reopenTitle), body: t(words.reopenBody), options: [{ value: true, label }] }))
      await reopening.run({ closureId: closure.id });
  }

  return (
    <Row
      title={dates}
      subtitle={dotted(closure.reason, place)}
      controls={
        <Button kind="link" label={label} spokenLabel={dotted(label, dates)} busy={reopening.busy} onPress={reopen} />
      }
    />
  );
}
