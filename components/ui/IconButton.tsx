import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { themed, usePalette } from '../../hooks/usePalette';
import { corner, size, space, type Tone } from '../../theme/tokens';
import { capped } from '../../utils/labels';
import { Count } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** `floating` sits over a list's bottom corner: end the list with `FLOATING_CLEARANCE` of padding. */
  kind?: 'round' | 'lime' | 'bare' | 'floating';
  tone?: Tone;
  count?: number;
  mostCounted?: number;
  busy?: boolean;
  disabled?: boolean;
}

export const FLOATING_CLEARANCE = size.input + 2 * space.l;

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'round',
  tone,
  count = 0,
  mostCounted,
  busy,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const shown = tone ?? (kind === 'lime' || kind === 'floating' ? 'onLime' : 'text');
  return (
    <Tap
      aria-label={count > 0 ? `${label}, ${capped(count, mostCounted)}` : label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.bare, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[shown]} />
      ) : (
        <Icon name={icon} size={kind === 'floating' ? 28 : 21} tone={shown} />
      )}
      <Count value={count} most={mostCounted} style={styles.count} />
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  bare: {
    width: size.target,
    height: size.target,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.border },
  lime: { backgroundColor: palette.lime },
  floating: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: size.input,
    height: size.input,
    backgroundColor: palette.lime,
    boxShadow: '0 4px 16px rgba(0,0,0,0.35)',
  },
  count: { position: 'absolute', top: -4, right: -4 },
}));
