import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './Labelled';

export function SearchBox({
  label,
  value,
  onChange,
  onSubmit,
}: Binding<string> & { label: string; onSubmit?(): void }): ReactNode {
  const t = useT();
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, focused && styles.focused]}>
      <Icon name="search-outline" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.text}
      />
      {value ? (
        <IconButton kind="bare" icon="close-circle" tone="muted" label={t(common.clear)} onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}
