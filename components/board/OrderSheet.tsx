import type { ReactNode } from 'react';
import { orderRange, withOrder } from '../../domain/board/paths';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import { common } from '../../i18n/common';
import { targetName } from '../../utils/boardLabels';
import { Button } from '../ui/Button';
import { RowPanel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { StepperRow } from '../ui/Stepper';
import { Txt } from '../ui/Txt';

/** The action order of every path in the step. */
export function OrderSheet({ editing, onClose }: { editing: BoardEditing; onClose(): void }): ReactNode {
  const t = useT();
  const { step } = editing;
  const hasPaths = step.paths.length > 0;
  return (
    <Sheet title={t(boardWords.order)} onClose={onClose} footer={<Button label={t(common.done)} onPress={onClose} />}>
      <Txt tone="muted">{t(hasPaths ? boardWords.orderHint : boardWords.noPaths)}</Txt>
      {hasPaths && (
        <RowPanel>
          {step.paths.map(({ itemId, order }, pathIndex) => (
            <StepperRow
              key={pathIndex}
              title={targetName(t, step, { itemId, pathIndex })}
              value={order}
              {...orderRange(step, pathIndex)}
              onChange={(wanted) => editing.editStep(withOrder(step, pathIndex, wanted))}
            />
          ))}
        </RowPanel>
      )}
    </Sheet>
  );
}
