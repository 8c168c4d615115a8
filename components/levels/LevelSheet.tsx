import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLevelForm } from '../../hooks/useLevelEditing';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { levelWords } from '../../i18n/levels';
import { corner, size } from '../../theme/tokens';
import { LEVEL_COLOURS, type Level } from '../../types/roster';
import { FormSheet } from '../ui/Forms';
import { Icon } from '../ui/Icon';
import { Labelled } from '../ui/Labelled';
import { Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { TextBox } from '../ui/TextBox';

export function LevelSheet({ level, levels, onClose }: { level?: Level; levels: Level[]; onClose(): void }): ReactNode {
  const t = useT();
  const form = useLevelForm(level, levels, onClose);
  return (
    <FormSheet title={t(level ? levelWords.edit : levelWords.add)} form={form} onClose={onClose}>
      <TextBox label={t(common.name)} {...form.bind('name')} autoFocus={!level} onSubmitEditing={form.submit} />
      <Labelled label={t(levelWords.colour)}>
        <Line wrap role="radiogroup" aria-label={t(levelWords.colour)}>
          {LEVEL_COLOURS.map((colour, index) => (
            <Tap
              key={colour}
              role="radio"
              aria-label={`${t(levelWords.colour)} ${index + 1}`}
              aria-checked={colour === form.values.colour}
              onPress={() => form.change({ colour })}
              style={[styles.swatch, { backgroundColor: colour }]}
            >
              {colour === form.values.colour && <Icon name="checkmark" size={24} tone="onLime" />}
            </Tap>
          ))}
        </Line>
      </Labelled>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
