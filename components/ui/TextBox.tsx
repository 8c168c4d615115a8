import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { usePalette } from '../../hooks/usePalette';
import { Labelled, useInputStyles, type Labels } from './Labelled';

export interface TextBoxProps extends Labels, Binding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  /** A control inside the box, such as "Show". */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, hint, error, grow, onChange, trailing, style, ...input }: TextBoxProps): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={error} grow={grow}>
      <View style={[styles.box, Boolean(error) && styles.wrong, focused && styles.focused]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.text, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
