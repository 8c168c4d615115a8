import type { ReactNode } from 'react';
import type { ExerciseSearch } from '../../domain/exercises';
import { toggled } from '../../domain/lists';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';
import { DIFFICULTIES } from '../../types/library';
import type { Level } from '../../types/roster';
import { Chip, ChipStrip } from '../ui/Chip';
import { SearchBox } from '../ui/SearchBox';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

export function ExerciseFilters({ value, onChange, levels }: Binding<ExerciseSearch> & { levels: Level[] }): ReactNode {
  const t = useT();
  const { difficulties, levelIds } = value;
  return (
    <Column gap="xs">
      <SearchBox label={t(libraryWords.search)} value={value.text} onChange={(text) => onChange({ ...value, text })} />
      <Column gap="none">
        <ChipStrip>
          {levels.map(({ id, name, colour }) => (
            <Chip
              key={id}
              label={name}
              dot={colour}
              selected={levelIds.includes(id)}
              onPress={() => onChange({ ...value, levelIds: toggled(levelIds, id) })}
            />
          ))}
        </ChipStrip>
        <Line gap="xs" role="group" aria-label={t(libraryWords.difficulty)}>
          <Txt kind="chip" tone="muted" grow>
            {t(libraryWords.difficulty)}
          </Txt>
          {DIFFICULTIES.map((difficulty) => (
            <Chip
              key={difficulty}
              label={String(difficulty)}
              selected={difficulties.includes(difficulty)}
              onPress={() => onChange({ ...value, difficulties: toggled(difficulties, difficulty) })}
            />
          ))}
        </Line>
      </Column>
    </Column>
  );
}
