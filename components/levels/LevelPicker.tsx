import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { levelWords } from '../../i18n/levels';
import type { Level } from '../../types/roster';
import { PickOne } from '../ui/Choices';

interface LevelPickerProps extends Binding<string | null> {
  label: string;
  levels: Level[];
  /** Leaves out "No level". */
  required?: boolean;
}

export function LevelPicker({ levels, required, ...field }: LevelPickerProps): ReactNode {
  const t = useT();
  const options = levels.map(({ id, name, colour }) => ({ value: id, label: name, dot: colour }));
  return (
    <PickOne {...field} options={required ? options : [...options, { value: null, label: t(levelWords.noLevel) }]} />
  );
}
