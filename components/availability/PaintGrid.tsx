import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore } from 'zustand';
import { toggled } from '../../domain/lists';
import { wallTimeAt } from '../../domain/time';
import { cellAt, painted, type Cell, type GridPoint } from '../../domain/weekGrid';
import { hapticTick } from '../../hooks/device';
import { useDragSurface } from '../../hooks/useDragSurface';
import type { Binding } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { size, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

const ROW_HEIGHT = size.target;
const HEADER_HEIGHT = 22;
/** Less than a scroll view waits for, so that a drag on the grid paints rather than scrolls. */
const DRAG_DISTANCE = 6;

/** Some hours of every weekday. A tap flips one cell, and a drag fills or clears a rectangle. */
export function PaintGrid({ hours, value, onChange }: { hours: number[] } & Binding<Cell[]>): ReactNode {
  const format = useFormat();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [preview, setPreview] = useState<Cell[]>();
  // Gesture events can follow each other faster than React renders.
  const [stroke] = useState(() => createStore(() => ({ from: { row: 0, column: 0 }, dragged: false })));
  const surface = useDragSurface(() => stroke.getState().dragged);
  const grid = hours.map((hour) => format.weekdays.map((weekday) => cellAt(weekday, hour)));
  const dayNames = format.weekdays.map((weekday) => format.weekday(weekday, 'dddd'));
  const hourNames = hours.map((hour) => format.wallTime(wallTimeAt(hour * 60)));

  const pointAt = ({ x, y }: { x: number; y: number }): GridPoint => ({
    row: Math.floor(y / ROW_HEIGHT),
    column: Math.floor((7 * x) / width),
  });

  function change(cells: Cell[]): void {
    hapticTick();
    onChange(cells);
  }

  // A browser also clicks the cell on which a drag began.
  function press(cell: Cell): void {
    if (!stroke.getState().dragged) change(toggled(value, cell));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_DISTANCE)
    .onBegin((touch) => stroke.setState({ from: pointAt(touch), dragged: false }))
    .onStart(() => stroke.setState({ dragged: true }))
    .onUpdate((touch) => setPreview(painted(value, grid, stroke.getState().from, pointAt(touch))))
    .onEnd((touch, completed) => {
      if (completed) change(painted(value, grid, stroke.getState().from, pointAt(touch)));
      setPreview(undefined);
      setTimeout(() => stroke.setState({ dragged: false }));
    });

  return (
    <Line top gap="none" style={styles.frame}>
      <View aria-hidden style={styles.hours}>
        {hourNames.map((name) => (
          <Txt key={name} kind="caption" maxFontSizeMultiplier={1.2} style={styles.hour}>
            {name.replace(':00 ', ' ')}
          </Txt>
        ))}
      </View>
      <View style={styles.equal}>
        <Line aria-hidden top gap="none" style={styles.days}>
          {format.weekdays.map((weekday) => (
            <Txt key={weekday} kind="caption" centred grow maxFontSizeMultiplier={1.2}>
              {format.weekday(weekday)}
            </Txt>
          ))}
        </Line>
        <GestureDetector gesture={drag}>
          <View ref={surface} collapsable={false} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {grid.map((cells, row) => (
              <Line key={row} gap="none">
                {cells.map((cell, column) => {
                  const isFree = (preview ?? value).includes(cell);
                  return (
                    <Tap
                      key={cell}
                      role="checkbox"
                      aria-checked={isFree}
                      aria-label={`${dayNames[column]} ${hourNames[row]}`}
                      onPress={() => press(cell)}
                      style={styles.cell}
                    >
                      <View style={[styles.face, isFree && styles.free]}>
                        {isFree && <Icon name="checkmark" size={16} tone="onLime" />}
                      </View>
                    </Tap>
                  );
                })}
              </Line>
            ))}
          </View>
        </GestureDetector>
      </View>
    </Line>
  );
}

const useStyles = themed((palette) => ({
  frame: { flex: 1, marginRight: -2 },
  equal: { flex: 1 },
  days: { height: HEADER_HEIGHT },
  hours: { paddingTop: HEADER_HEIGHT, paddingRight: space.xs },
  hour: { height: ROW_HEIGHT, paddingTop: space.xs, textAlign: 'right', fontVariant: ['tabular-nums'] },
  cell: { flex: 1, height: ROW_HEIGHT, padding: 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    // The tick comes and goes under the finger, and a browser drops a drag whose element has gone.
    pointerEvents: 'none',
  },
  free: { borderColor: palette.accent, backgroundColor: palette.lime },
}));
