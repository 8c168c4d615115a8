import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import isEqual from 'react-fast-compare';
import { draggedPlace, type GridPlace, type Grip } from '../../domain/hourGrid';
import { hapticTick } from '../../hooks/device';
import { MINUTE_HEIGHT, type GridBlock } from './gridModel';
import type { EdgeScroll } from './useGridScroll';

/** A hand that moves less than this is still clicking. */
export const SLOP = 6;
const SCROLL_EVERY_MS = 50;

export interface PagePoint {
  pageX: number;
  pageY: number;
}

export const distanceBetween = (a: PagePoint, b: PagePoint): number => Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);

export interface Hold extends PagePoint {
  block: GridBlock;
  grip: Grip;
}

export interface Holding {
  /** A mouse button went down on a block: moving now drags it. */
  grab(hold: Hold): void;
  /** A finger stayed on a block: it comes loose at once. */
  lift(hold: Hold): void;
}

interface BlockDrag {
  /** The block in the air, and where it would land. */
  dragged?: { block: GridBlock; place: GridPlace };
  holding: Holding;
  /** For the view around the blocks. */
  handlers: ViewProps;
}

const placeOf = ({ column, from, to }: GridPlace): GridPlace => ({ column, from, to });

/** One responder serves all of a grid's blocks, so that a busy week costs no more to draw for being movable. */
export function useBlockDrag(columnCount: number, columnWidth: number, edges: EdgeScroll): BlockDrag {
  const held = useRef<Hold>(undefined);
  /** Where the hand is, and where the grid was when it began to move. */
  const hand = useRef<PagePoint & { firstTop: number }>(undefined);
  const [dragged, setDragged] = useState<BlockDrag['dragged']>();

  function placeAt({ block, grip, pageX, pageY }: Hold, point: PagePoint): GridPlace {
    const scrolled = hand.current ? edges.topMinute() - hand.current.firstTop : 0;
    const minutes = (point.pageY - pageY) / MINUTE_HEIGHT + scrolled;
    return draggedPlace(block, grip, { columns: (point.pageX - pageX) / columnWidth, minutes }, columnCount);
  }

  const isAwayFromHold = ({ nativeEvent }: GestureResponderEvent): boolean =>
    held.current !== undefined && distanceBetween(held.current, nativeEvent) > SLOP;

  function follow({ pageX, pageY }: PagePoint): void {
    if (!held.current) return;
    hand.current = { pageX, pageY, firstTop: hand.current?.firstTop ?? edges.topMinute() };
    const place = placeAt(held.current, hand.current);
    if (isEqual(place, dragged?.place)) return;
    hapticTick();
    setDragged({ block: held.current.block, place });
  }

  // Only towards where the hand has gone, so that a block at an edge can still be dragged sideways.
  const scrollAtEdge = useEffectEvent(() => {
    if (!held.current || !hand.current) return;
    const travelled = hand.current.pageY - held.current.pageY;
    if (Math.abs(travelled) > 2 * SLOP) edges.nudge(hand.current.pageY, Math.sign(travelled));
    follow(hand.current);
  });
  const isDragging = dragged !== undefined;
  useEffect(() => {
    const timer = isDragging ? setInterval(() => scrollAtEdge(), SCROLL_EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [isDragging]);

  function letGo(): void {
    held.current = hand.current = undefined;
    setDragged(undefined);
  }

  function drop({ nativeEvent }: GestureResponderEvent): void {
    const hold = held.current;
    const place = hold && placeAt(hold, nativeEvent);
    letGo();
    if (place && !isEqual(place, placeOf(hold.block))) hold.block.onMove?.(place);
  }

  return {
    dragged,
    holding: {
      grab: (hold) => {
        held.current = hold;
      },
      lift: (hold) => {
        held.current = hold;
        hapticTick();
        setDragged({ block: hold.block, place: placeOf(hold.block) });
      },
    },
    handlers: {
      // A browser's context menu swallows the release that would have ended the last hold.
      onStartShouldSetResponderCapture: (event) => {
        if (isAwayFromHold(event)) letGo();
        return false;
      },
      onMoveShouldSetResponderCapture: isAwayFromHold,
      onResponderMove: ({ nativeEvent }) => follow(nativeEvent),
      onResponderRelease: drop,
      onResponderTerminationRequest: () => false,
      onResponderTerminate: letGo,
      // A hold that never moved ends without this view having become the responder.
      onTouchEnd: () => void setTimeout(letGo),
      onTouchCancel: letGo,
      onPointerUp: ({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && setTimeout(letGo),
    },
  };
}
