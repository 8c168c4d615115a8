import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { within } from '../../domain/board/court';
import { useDragSurface } from '../../hooks/useDragSurface';
import { themed } from '../../hooks/usePalette';
import type { Playback } from '../../hooks/usePlayback';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import { corner, size } from '../../theme/tokens';

const THUMB = 14;
const KEY_JUMP_MS = 250;

/** Shows how far the board has played, and takes it anywhere by a drag, the arrow keys or a screen reader. */
export function Scrubber({ playback }: { playback: Playback }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { time, duration, pause, stepIndex } = playback;
  const [travel, setTravel] = useState(1);
  const [focused, setFocused] = useState(false);
  const surface = useDragSurface();

  function jump(milliseconds: number): void {
    pause();
    time.set(within(time.get() + milliseconds, 0, duration));
  }
  const keys = {
    arrowleft: () => jump(-KEY_JUMP_MS),
    arrowright: () => jump(KEY_JUMP_MS),
    home: () => jump(-duration),
    end: () => jump(duration),
  };
  useShortcuts(focused ? keys : {}, { inDialogs: true });

  const seek = ({ x }: { x: number }): void => {
    'worklet';
    time.set(within((x - THUMB / 2) / travel, 0, 1) * duration);
  };
  const drag = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => {
      'worklet';
      scheduleOnRN(pause);
      seek(event);
    })
    .onUpdate(seek);

  // Transforms, since a changing width would lay the screen out again on every frame.
  const fill = useAnimatedStyle(() => ({ transform: [{ translateX: (time.get() / duration - 1) * travel }] }));
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: (time.get() / duration) * travel }] }));

  return (
    <GestureDetector gesture={drag}>
      <View
        ref={surface}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t(boardWords.position)}
        aria-valuemin={1}
        aria-valuemax={playback.stepCount}
        aria-valuenow={stepIndex + 1}
        aria-valuetext={t(boardWords.step, { number: stepIndex + 1 })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'increment' ? playback.stepForward() : playback.stepBack()
        }
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - THUMB))}
        style={styles.target}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { width: travel }, fill]} />
        </View>
        <Animated.View style={[styles.thumb, thumb]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((palette) => ({
  target: { flex: 1, height: size.target, justifyContent: 'center', borderRadius: corner.s, cursor: 'pointer' },
  track: {
    height: 4,
    marginHorizontal: THUMB / 2,
    overflow: 'hidden',
    borderRadius: corner.pill,
    backgroundColor: palette.border,
  },
  fill: { flex: 1, backgroundColor: palette.accent },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: corner.pill,
    backgroundColor: palette.accent,
  },
}));
