import type { ReactNode } from 'react';
import { withType } from '../../domain/board/items';
import { useT } from '../../hooks/useT';
import { boardWords, stepTypeNames } from '../../i18n/board';
import { STEP_TYPES, type BoardStep } from '../../types/library';
import { Segments } from '../ui/Choices';

/** Makes a step a game situation or a basket drill. */
export function TypeChoice({ step, onChange }: { step: BoardStep; onChange(step: BoardStep): unknown }): ReactNode {
  const t = useT();
  return (
    <Segments
      label={t(boardWords.type)}
      options={STEP_TYPES.map((value) => ({ value, label: t(stepTypeNames[value]) }))}
      value={step.type}
      onChange={(type) => onChange(withType(step, type))}
    />
  );
}
