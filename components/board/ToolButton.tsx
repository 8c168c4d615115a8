import type { ReactNode } from 'react';
import { themed } from '../../hooks/usePalette';
import { corner, size, space, tint } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

export interface Tool {
  icon: IconName;
  label: string;
  /** Shown in place of the label, where that is long. */
  short?: string;
  /** Without it, the tool is disabled. */
  onPress?(): unknown;
  /** A `radio` is one of the ways to touch the court, and a `switch` is a setting. */
  role?: 'radio' | 'switch';
  on?: boolean;
}

export function ToolButton({ icon, label, short, onPress, role, on, named }: Tool & { named?: boolean }): ReactNode {
  const styles = useStyles();
  const tone = on ? (role === 'radio' ? 'onLime' : 'accent') : 'text';
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={on}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.tool, named && styles.named, on && role && styles[role]]}
    >
      <Icon name={icon} size={21} tone={tone} />
      {named && (
        <Txt kind="chip" tone={tone}>
          {short ?? label}
        </Txt>
      )}
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  tool: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: corner.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  named: { paddingHorizontal: space.m },
  radio: { borderColor: palette.lime, backgroundColor: palette.lime },
  switch: { borderColor: palette.accent, backgroundColor: tint(palette.lime, palette.isDark ? 0.12 : 0.45) },
}));
