import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { distance, nearest, onCourt } from '../domain/board/court';
import { lastOf } from '../domain/board/curves';
import { gripsOf, landing, sourcesOf, targetAt, type Grip } from '../domain/board/grips';
import { toCourt, type Projection } from '../domain/board/projection';
import { hapticTick } from '../services/haptics';
import { size } from '../theme/tokens';
import type { Point } from '../types/library';
import type { BoardEditing, BoardTool } from './useBoardEditing';

/** Pixels that a tap may wander before it is a drag. */
const TAP_SLOP = 4;
/** Metres between the points that a stroke keeps while it is drawn. */
const STROKE_SPACING = 0.08;
/** A dragged thing that jumps this many metres has snapped. */
const SNAP_FELT = 0.4;

/** A drag under way, and what it took hold of. */
export interface Hold {
  tool: BoardTool;
  grip: Grip | null;
}

export interface CourtGesture {
  gesture: ComposedGesture;
  /** React hears only of a drag's start and end. What changes in between is in the two shared values. */
  hold: Hold | null;
  dragged: SharedValue<Grip | null>;
  stroke: SharedValue<Point[]>;
}

export function useCourtGesture(editing: BoardEditing, projection: Projection): CourtGesture {
  const { step, tool, playback } = editing;
  const { magnetic } = editing.board;
  const resting = playback.mode === 'resting';
  const reach = size.target / 2 / projection.scale;
  const grips = tool === 'draw' ? sourcesOf(step) : gripsOf(step, editing.selected?.pathIndex);

  const [hold, setHold] = useState<Hold | null>(null);
  const touch = useSharedValue<{ at: Point; grip: Grip | null } | null>(null);
  const dragged = useSharedValue<Grip | null>(null);
  const stroke = useSharedValue<Point[]>([]);

  // Only once the drop has been rendered, or the item would jump back for a frame.
  useEffect(() => {
    if (!hold) dragged.set(null);
  }, [hold, step, dragged]);

  const rewind = (): void => playback.restAt(playback.stepIndex);
  const chooseAt = (point: Point): void => editing.choose(targetAt(step, point, reach));

  function finish(grip: Grip | null, points: Point[]): void {
    if (tool === 'draw') editing.draw(grip?.itemId ?? null, points);
    else if (grip) editing.drop(grip);
    setHold(null);
  }

  const pan = Gesture.Pan()
    .withTestId('court-pan')
    .maxPointers(1)
    .minDistance(TAP_SLOP)
    .onBegin((event) => {
      'worklet';
      const at = toCourt(projection, event);
      touch.set(resting ? { at, grip: nearest(grips, at, reach) ?? null } : null);
      if (!resting) scheduleOnRN(rewind);
    })
    .onStart(() => {
      'worklet';
      const first = touch.get();
      if (!first) return;
      stroke.set([onCourt(first.grip ?? first.at)]);
      scheduleOnRN(setHold, { tool, grip: first.grip });
    })
    .onUpdate((event) => {
      'worklet';
      const first = touch.get();
      const point = toCourt(projection, event);
      if (first && tool === 'draw') {
        const points = stroke.get();
        if (distance(lastOf(points), onCourt(point)) >= STROKE_SPACING) stroke.set(points.concat(onCourt(point)));
      } else if (first?.grip) {
        const { grip, at } = first;
        const place = landing(step, grip, { x: grip.x + point.x - at.x, y: grip.y + point.y - at.y }, magnetic);
        const jump = distance(place, dragged.get() ?? grip);
        if (jump > 0) dragged.set({ ...grip, ...place });
        if (magnetic && jump >= SNAP_FELT) scheduleOnRN(hapticTick);
      }
    })
    .onEnd((_, completed) => {
      'worklet';
      const first = touch.get();
      if (completed && first) scheduleOnRN(finish, tool === 'draw' ? first.grip : dragged.get(), stroke.get());
      else scheduleOnRN(setHold, null);
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onEnd((event) => {
      'worklet';
      if (touch.get()) scheduleOnRN(chooseAt, toCourt(projection, event));
    });

  return { gesture: Gesture.Race(pan, tap), hold, dragged, stroke };
}
