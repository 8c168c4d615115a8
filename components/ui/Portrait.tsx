import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { corner, size } from '../../theme/tokens';
import { initialsOf } from '../../utils/labels';
import { Txt } from './Txt';

interface PortraitProps {
  name: string;
  photoUrl?: string | null;
  /** A level's colour, for a player. */
  ring?: string;
  diameter?: number;
}

/** A person's photo, or their initials. */
export function Portrait({ name, photoUrl, ring, diameter = size.target }: PortraitProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter }, ring ? { borderColor: ring } : null]}
    >
      <Txt kind="strong" allowFontScaling={false} style={{ fontSize: diameter * 0.34 }}>
        {initialsOf(name)}
      </Txt>
      {photoUrl ? <Image source={photoUrl} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = themed((palette) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
}));
