import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useDraftText, type Sending } from '../../hooks/useConversation';
import { useOnline } from '../../hooks/useOnline';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { messageWords as words } from '../../i18n/messages';
import { corner, size } from '../../theme/tokens';
import { MESSAGE_LIMITS } from '../../types/messages';
import { IconButton } from '../ui/IconButton';
import { useInputStyles } from '../ui/Labelled';
import { Note } from '../ui/Note';
import { Line } from '../ui/Stack';

const isComputer = (): boolean => Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;

export function Composer({ threadId, sending }: { threadId: string; sending: Sending }): ReactNode {
  const t = useT();
  const input = useInputStyles();
  const palette = usePalette();
  const online = useOnline();
  const draft = useDraftText(threadId);
  const [focused, setFocused] = useState(false);
  const text = draft.value.trim();
  const isTooLong = text.length > MESSAGE_LIMITS.text;
  const isReady = text.length > 0 && !isTooLong;

  function send(): void {
    if (isReady && sending.send({ text })) draft.onChange('');
  }

  const sendOnEnter: TextInputProps['onKeyPress'] = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !isComputer()) return;
    event.preventDefault();
    send();
  };

  return (
    <>
      {isTooLong && <Note tone="danger" text={t(words.tooLong, { length: text.length, most: MESSAGE_LIMITS.text })} />}
      <Line style={styles.bar}>
        <View style={[input.box, styles.box, focused && input.focused, isTooLong && input.wrong]}>
          <TextInput
            multiline
            autoFocus={isComputer()}
            aria-label={t(words.write)}
            placeholder={t(words.write)}
            placeholderTextColor={palette.muted}
            keyboardAppearance={palette.isDark ? 'dark' : 'light'}
            value={draft.value}
            onChangeText={draft.onChange}
            onKeyPress={sendOnEnter}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[input.text, styles.text]}
          />
        </View>
        {/* With no connection it looks off but still answers, with the reason. */}
        <IconButton
          kind={online && isReady ? 'lime' : 'round'}
          icon={online ? 'arrow-up' : 'cloud-offline-outline'}
          tone={online ? undefined : 'muted'}
          label={t(common.send)}
          disabled={!isReady}
          onPress={send}
        />
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  box: { flex: 1, minHeight: size.target, borderRadius: corner.sheet },
  // A phone's input grows with its text by itself.
  text: { maxHeight: 140, paddingTop: 11, paddingBottom: 11, ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
