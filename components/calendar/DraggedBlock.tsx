import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_MINUTES, type GridPlace } from '../../domain/hourGrid';
import { wallTimeAt } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { corner, space, tint } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import { BlockFace } from './BlockFace';
import { frameOf, heightOf, MINUTE_HEIGHT, type GridBlock } from './gridModel';

interface DraggedBlockProps {
  block: GridBlock;
  place: GridPlace;
  columnCount: number;
  dense: boolean;
}

/** A block where it would land, with its times clear of the finger. Its veil keeps the drop from counting as a click. */
export function DraggedBlock({ block, place, columnCount, dense }: DraggedBlockProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const times = [place.from, place.to].map((minute) => format.wallTime(wallTimeAt(minute % DAY_MINUTES)));
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil]}>
      <View style={[frameOf(place, columnCount), styles.lifted]}>
        <BlockFace block={{ ...block, selected: true }} height={heightOf(place)} dense={dense} />
      </View>
      <View style={[styles.above, { top: Math.max(0, place.from * MINUTE_HEIGHT - space.xl) }]}>
        <View style={{ flex: place.column }} />
        <Txt kind="caption" tone="onLime" style={styles.times}>
          {times.join('–')}
        </Txt>
        <View style={{ flex: columnCount - 1 - place.column }} />
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  veil: { backgroundColor: tint(palette.background, 0.35) },
  lifted: { borderRadius: space.s, backgroundColor: palette.background, boxShadow: '0 6px 16px rgba(0,0,0,0.35)' },
  above: { flexDirection: 'row' },
  times: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: corner.s,
    fontWeight: '700',
    backgroundColor: palette.lime,
  },
}));
