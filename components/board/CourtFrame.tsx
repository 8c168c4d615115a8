import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { projectionInto, type Projection } from '../../domain/board/projection';
import { useCourtTurned } from '../../hooks/useCourtTurned';

/** Takes all the free room, and centres the largest court that fits it. */
export function CourtFrame({ children }: { children(projection: Projection): ReactNode }): ReactNode {
  const turned = useCourtTurned();
  const [box, setBox] = useState<{ width: number; height: number }>();
  // Every animation on the court restarts when this changes.
  const projection = useMemo(() => box && projectionInto(box, turned), [box, turned]);
  return (
    <View
      testID="court-frame"
      style={styles.frame}
      // A browser reports no size for a screen that is under another.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setBox(layout)}
    >
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{projection && children(projection)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch' },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
