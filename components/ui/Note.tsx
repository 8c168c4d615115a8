import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import type { Failure } from '../../hooks/useAction';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { corner, palettes, space, tint } from '../../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Line } from './Stack';
import { Txt } from './Txt';

const ICONS = {
  muted: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoteProps {
  text: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: { label: string; run(): unknown };
}

/** A tinted line that tells of a state: a hint, a warning, an error. */
export function Note({ text, tone = 'muted', icon, action }: NoteProps): ReactNode {
  // Only a browser reads an alert out by its role.
  useEffect(() => {
    if (tone === 'danger') AccessibilityInfo.announceForAccessibility(text);
  }, [tone, text]);
  // Daylight's own tones are too dark to make a clean tint.
  const backgroundColor = tint(palettes.dark[tone], 0.14);
  return (
    <Line role={tone === 'danger' ? 'alert' : 'status'} style={[styles.note, { backgroundColor }]}>
      <Icon name={icon ?? ICONS[tone]} size={18} tone={tone} />
      <Txt kind="secondary" tone={tone} grow style={styles.text}>
        {text}
      </Txt>
      {action && <Button kind="link" label={action.label} onPress={action.run} />}
    </Line>
  );
}

/** An action's inline error, with Retry where that may help. */
export function FailureNote({ failure }: { failure?: Failure }): ReactNode {
  const t = useT();
  if (!failure) return null;
  return (
    <Note
      tone="danger"
      text={failure.message}
      action={failure.retry && { label: t(common.retry), run: failure.retry }}
    />
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.m, borderRadius: corner.s },
  text: { paddingVertical: 10, fontWeight: '500' },
});
