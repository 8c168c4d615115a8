import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated } from 'react-native';
import { themed, usePalette } from '../../hooks/usePalette';
import { corner, size, space, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { springTo } from './motion';
import { Tap } from './Tap';
import { Txt } from './Txt';

const TONES = { lime: 'onLime', plain: 'text', outline: 'text', danger: 'danger', link: 'accent' } satisfies Record<
  string,
  Tone
>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  /** One `lime` a screen. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  /** Shares a line with its neighbours. */
  grow?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'plain',
  icon,
  busy,
  disabled,
  small,
  grow,
  spokenLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [scale] = useState(() => new Animated.Value(1));
  const tone = TONES[kind];
  return (
    <Tap
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      onPressIn={() => springTo(scale, 0.97)}
      onPressOut={() => springTo(scale, 1)}
      style={[styles.target, grow && styles.grow]}
    >
      <Animated.View
        style={[styles.face, styles[kind], small && styles.small, grow && styles.tight, { transform: [{ scale }] }]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          icon && <Icon name={icon} size={18} tone={tone} />
        )}
        <Txt kind={small ? 'chip' : 'strong'} tone={tone} centred>
          {label}
        </Txt>
      </Animated.View>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  target: { borderRadius: corner.l },
  grow: { flexGrow: 1, flexShrink: 1 },
  face: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderRadius: corner.l,
  },
  small: { minHeight: size.target, paddingHorizontal: 14 },
  tight: { paddingHorizontal: space.s },
  lime: { backgroundColor: palette.lime },
  plain: { backgroundColor: palette.inset },
  danger: { backgroundColor: palette.inset },
  outline: { borderWidth: 1, borderColor: palette.border },
  link: { minHeight: size.target, paddingHorizontal: space.s },
}));
