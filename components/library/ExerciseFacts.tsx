import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { useLevels } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';
import { space } from '../../theme/tokens';
import { DIFFICULTIES, type Exercise } from '../../types/library';
import { Dot } from '../ui/Badge';
import { Panel } from '../ui/Panel';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** An exercise's difficulty, levels and description. */
export function ExerciseFacts({ exercise: { difficulty, levelIds, description } }: { exercise: Exercise }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const levels = (useLevels().data ?? []).filter(({ id }) => levelIds.includes(id));
  return (
    <Panel>
      <Line wrap style={styles.facts}>
        <Line>
          <View style={styles.bars}>
            {DIFFICULTIES.map((bar) => (
              <View key={bar} style={[styles.bar, { height: 4 + 2 * bar }, bar <= difficulty && styles.filled]} />
            ))}
          </View>
          <Txt kind="chip">{t(libraryWords.difficultyOf, { value: difficulty })}</Txt>
        </Line>
        {levels.map(({ id, name, colour }) => (
          <Line key={id}>
            <Dot colour={colour} />
            <Txt kind="chip">{name}</Txt>
          </Line>
        ))}
        {levelIds.length === 0 && <Txt kind="secondary">{t(libraryWords.anyLevel)}</Txt>}
      </Line>
      {description ? <Txt tone="muted">{description}</Txt> : null}
    </Panel>
  );
}

const useStyles = themed((palette) => ({
  facts: { columnGap: space.l },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 2, backgroundColor: palette.border },
  filled: { backgroundColor: palette.accent },
}));
