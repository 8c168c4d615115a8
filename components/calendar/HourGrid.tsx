import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeTouchEvent } from 'react-native';
import { inLanes, tappedMinute } from '../../domain/hourGrid';
import { wallTimeAt } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { useWide } from '../../hooks/useWide';
import { space } from '../../theme/tokens';
import { FLOATING_CLEARANCE } from '../ui/IconButton';
import { Txt } from '../ui/Txt';
import { DraggedBlock } from './DraggedBlock';
import { frameOf, HOUR_HEIGHT, MINUTE_HEIGHT, ruleColour, type GridBlock, type GridColumn } from './gridModel';
import { PlacedBlock } from './PlacedBlock';
import { distanceBetween, SLOP, useBlockDrag, type PagePoint } from './useBlockDrag';
import { useGridScroll } from './useGridScroll';
import { useSwipe } from './useSwipe';

interface HourGridProps {
  columns: GridColumn[];
  blocks: GridBlock[];
  /** Draws a line between columns. */
  divided?: boolean;
  /** `minute` starts the half hour that was tapped. */
  onPressEmpty?(column: number, minute: number): unknown;
  onSwipe?(direction: 1 | -1): void;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
/** A block narrower than this takes smaller text. */
const ROOMY_WIDTH = 84;

/** The hours of a day against some columns, such as days or courts. It fills a `fixed` screen and scrolls by itself. */
export function HourGrid({ columns, blocks, divided, onPressEmpty, onSwipe }: HourGridProps): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const { twelveHour } = useFormat();
  const axisWidth = wide ? 48 : twelveHour ? 34 : 22;
  const { width, edges, scroller } = useGridScroll(columns, blocks);
  const count = columns.length;
  const columnWidth = (width - axisWidth) / count;
  const { dragged, holding, handlers } = useBlockDrag(count, columnWidth, edges);
  const swipe = useSwipe(onSwipe, dragged !== undefined);

  return (
    <View {...swipe} style={[styles.grid, !wide && styles.toEdges]}>
      <View style={[styles.headings, { paddingLeft: axisWidth }]}>
        {columns.map(({ heading }, column) => (
          <View key={column} style={styles.heading}>
            {heading}
          </View>
        ))}
      </View>
      <ScrollView
        {...scroller}
        tabIndex={0}
        scrollEnabled={!dragged}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.hours}
      >
        <HourLines axisWidth={axisWidth} />
        <View {...handlers} style={[styles.canvas, { left: axisWidth }]}>
          {divided &&
            columns.map(({ key }, column) => (
              <View key={key} style={[styles.divider, { left: column * columnWidth }]} />
            ))}
          {onPressEmpty && (
            <EmptySpace
              onTap={({ locationX, locationY }) =>
                onPressEmpty(
                  Math.min(count - 1, Math.floor(locationX / columnWidth)),
                  tappedMinute(locationY / MINUTE_HEIGHT),
                )
              }
            />
          )}
          {inLanes(blocks).map((block) => (
            <PlacedBlock
              // Weekly classes recur in one place, so turning the page changes their words and draws nothing anew.
              key={`${block.column} ${block.from} ${block.lane}`}
              block={block}
              columnCount={count}
              dense={columnWidth / block.lanes < ROOMY_WIDTH}
              holding={holding}
            />
          ))}
          {columns.map(
            ({ key, now }, column) =>
              now !== undefined && (
                <View key={key} style={[frameOf({ column, from: now, to: now }, count), styles.now]} />
              ),
          )}
          {dragged && <DraggedBlock {...dragged} columnCount={count} dense={columnWidth < ROOMY_WIDTH} />}
        </View>
      </ScrollView>
    </View>
  );
}

function HourLines({ axisWidth }: { axisWidth: number }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const wide = useWide();
  const pattern = format.twelveHour ? (wide ? 'h A' : 'ha') : wide ? 'H:mm' : 'H';
  return (
    <View aria-hidden>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          <Txt kind="caption" allowFontScaling={false} style={[styles.hourLabel, { width: axisWidth }]}>
            {format.show(`2001-01-01T${wallTimeAt(hour * 60)}`, pattern)}
          </Txt>
          <View style={styles.rule} />
        </View>
      ))}
    </View>
  );
}

/** Reports where it was tapped, which a `Pressable` does not do on the web. */
function EmptySpace({ onTap }: { onTap(touch: NativeTouchEvent): unknown }): ReactNode {
  const start = useRef<PagePoint>({ pageX: 0, pageY: 0 });
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { pageX, pageY };
      }}
      onResponderRelease={({ nativeEvent }) =>
        distanceBetween(start.current, nativeEvent) <= SLOP && onTap(nativeEvent)
      }
    />
  );
}

const useStyles = themed((palette) => ({
  grid: { flex: 1, userSelect: 'none' },
  toEdges: { marginLeft: -space.s, marginRight: -space.m },
  headings: { flexDirection: 'row', paddingBottom: space.xs },
  heading: { flex: 1, minWidth: 0 },
  hours: { paddingTop: space.s, paddingBottom: FLOATING_CLEARANCE },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row' },
  hourLabel: { marginTop: -space.s, fontSize: 11 },
  rule: { flex: 1, height: 1, backgroundColor: ruleColour(palette) },
  divider: { position: 'absolute', width: 1, height: '100%', backgroundColor: ruleColour(palette) },
  canvas: { position: 'absolute', top: space.s, right: 0, height: HOURS.length * HOUR_HEIGHT },
  now: { height: 2, borderRadius: 1, backgroundColor: palette.accent, pointerEvents: 'none' },
}));
