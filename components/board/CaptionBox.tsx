import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import { size, space } from '../../theme/tokens';
import { BOARD_LIMITS } from '../../types/library';
import { Icon } from '../ui/Icon';
import { useInputStyles } from '../ui/Labelled';
import { Txt } from '../ui/Txt';

const COUNTED_FROM = 0.8 * BOARD_LIMITS.caption;

export function CaptionBox({ editing: { step, playback, editStep } }: { editing: BoardEditing }): ReactNode {
  const t = useT();
  const input = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[input.box, styles.box, focused && input.focused]}>
      <TextInput
        aria-label={t(boardWords.caption)}
        placeholder={t(boardWords.captionPrompt)}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        enterKeyHint="done"
        maxLength={BOARD_LIMITS.caption}
        value={step.caption}
        onChangeText={(caption) => editStep({ ...step, caption }, `caption ${playback.stepIndex}`)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={input.text}
      />
      {focused && step.caption.length >= COUNTED_FROM && (
        <Txt kind="caption">{`${step.caption.length}/${BOARD_LIMITS.caption}`}</Txt>
      )}
      {!focused && <Icon name="pencil-outline" size={16} tone="muted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: size.target, marginHorizontal: -6, paddingHorizontal: space.s, borderColor: 'transparent' },
});
