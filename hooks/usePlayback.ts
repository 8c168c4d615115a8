import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { stepIndexAt, timesOf, type StepTimes } from '../domain/board/timeline';
import type { Board } from '../types/library';

/** `resting` is at the start of a step, where it can be edited. */
type Mode = 'resting' | 'playing' | 'paused';

export interface Playback {
  /** Changes every frame without React, which hears only of a new step. */
  time: SharedValue<number>;
  duration: number;
  stepIndex: number;
  stepCount: number;
  stepTimes: StepTimes;
  mode: Mode;
  speed: number;
  loops: boolean;
  setSpeed(speed: number): void;
  setLoops(loops: boolean): void;
  play(): void;
  pause(): void;
  /** Plays one step and holds its end. */
  playStep(index: number): void;
  restAt(index: number): void;
  stepBack(): void;
  stepForward(): void;
}

export function usePlayback(board: Board, { autoplay = false } = {}): Playback {
  const navigation = useNavigation();
  const reducedMotion = useReducedMotion();
  const time = useSharedValue(0);
  // The step that plays alone. It changes together with the time, before the next frame can compare the two.
  const solo = useSharedValue<StepTimes | null>(null);
  const [mode, setMode] = useState<Mode>(autoplay && !reducedMotion ? 'playing' : 'resting');
  const [shownIndex, setShownIndex] = useState(0);
  const [speed, setSpeed] = useState(1);
  const [loops, setLoops] = useState(false);

  const times = useMemo(() => timesOf(board), [board]);
  const stepIndex = Math.min(shownIndex, times.length - 1);
  const stepTimes = times[stepIndex] as StepTimes;
  const duration = times.at(-1)?.end ?? 0;

  const clock = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const { start, end } = solo.get() ?? { start: 0, end: duration };
    const next = time.get() + (timeSincePreviousFrame ?? 0) * speed;
    if (next < end) return time.set(next);
    // A step's own end already belongs to the next step.
    time.set(loops ? start : end - 1);
    if (!loops) scheduleOnRN(setMode, 'paused');
  }, false);

  useAnimatedReaction(
    () => stepIndexAt(times, time.get()),
    (index) => {
      if (mode !== 'resting' && index !== stepIndex) scheduleOnRN(setShownIndex, index);
    },
  );

  useEffect(() => clock.setActive(mode === 'playing'), [clock, mode]);
  useEffect(() => {
    if (mode === 'resting') time.set(stepTimes.start);
  }, [mode, stepTimes.start, time]);
  useEffect(() => navigation.addListener('blur', () => setMode('resting')), [navigation]);

  function goTo(index: number, newMode: Mode, alone = false): void {
    const target = times[index] ?? null;
    if (target) time.set(target.start);
    solo.set(alone ? target : null);
    setShownIndex(index);
    setMode(newMode);
  }

  function play(): void {
    if (time.get() >= duration - 1) return goTo(0, 'playing');
    solo.set(null);
    setMode('playing');
  }

  const modeAfterSkip = mode === 'playing' ? mode : 'resting';

  function stepForward(): void {
    if (stepIndex < times.length - 1) return goTo(stepIndex + 1, modeAfterSkip);
    time.set(duration);
    setMode('paused');
  }

  return {
    time,
    duration,
    stepIndex,
    stepCount: times.length,
    stepTimes,
    mode,
    speed,
    loops,
    setSpeed,
    setLoops,
    play,
    pause: () => setMode('paused'),
    playStep: (index) => goTo(index, 'playing', true),
    restAt: (index) => goTo(index, 'resting'),
    stepBack: () => goTo(mode === 'paused' ? stepIndex : Math.max(0, stepIndex - 1), modeAfterSkip),
    stepForward,
  };
}
