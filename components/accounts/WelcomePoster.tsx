import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteContext } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { signInWords } from '../../i18n/signIn';
import { corner, palettes, space, tint } from '../../theme/tokens';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { BrandMark } from './BrandMark';

/** The brand over the lines of a court. It is dark in both themes, like the app's icon. */
export function WelcomePoster({ large }: { large?: boolean }): ReactNode {
  const t = useT();
  return (
    <PaletteContext value={palettes.dark}>
      <View style={[styles.poster, large && styles.largePoster]}>
        <View aria-hidden style={[styles.court, large && styles.largeCourt]}>
          <View style={styles.serviceLines} />
          <View style={styles.centreLine} />
          <View style={styles.net} />
          <View style={styles.ball} />
        </View>
        <Line gap="m">
          <BrandMark size={large ? 52 : 40} />
          <Txt kind={large ? 'display' : 'title'} tone="accent">
            Canasto
          </Txt>
        </Line>
        <Column gap="s">
          <Txt kind="display" maxFontSizeMultiplier={1.3} style={large ? styles.largeHeadline : styles.headline}>
            {t(signInWords.headline)}
          </Txt>
          <Txt tone="muted" style={large ? styles.largePitch : styles.pitch}>
            {t(signInWords.pitch)}
          </Txt>
        </Column>
      </View>
    </PaletteContext>
  );
}

const { lime, raised, border } = palettes.dark;
const CHALK = tint(lime, 0.3);

const styles = StyleSheet.create({
  poster: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xl,
    padding: space.xl,
    overflow: 'hidden',
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: raised,
  },
  largePoster: { flex: 1, margin: space.l, padding: 2 * space.xl },
  headline: { lineHeight: 35 },
  largeHeadline: { fontSize: 56, lineHeight: 60, letterSpacing: -2 },
  pitch: { maxWidth: 260 },
  largePitch: { fontSize: 18, lineHeight: 26 },
  // It scales with the poster's height, so that it stays clear of the words on a short screen.
  court: {
    position: 'absolute',
    top: '13%',
    right: 0,
    height: '29%',
    aspectRatio: 2,
    borderWidth: 2,
    borderColor: CHALK,
    backgroundColor: tint(lime, 0.04),
    transform: [{ translateX: '24%' }, { rotate: '-28deg' }],
  },
  largeCourt: { height: '37%' },
  serviceLines: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '15.25%',
    right: '15.25%',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: CHALK,
  },
  centreLine: { position: 'absolute', top: '50%', left: '14.25%', right: '14.25%', height: 2, backgroundColor: CHALK },
  net: { position: 'absolute', left: '50%', top: '-4%', bottom: '-4%', width: 4, backgroundColor: tint(lime, 0.6) },
  ball: {
    position: 'absolute',
    left: '25%',
    top: '66%',
    width: '5%',
    aspectRatio: 1,
    borderRadius: corner.pill,
    backgroundColor: lime,
  },
});
