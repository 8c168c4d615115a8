import { useRef, type RefAttributes } from 'react';
import type { View, ViewProps } from 'react-native';
import { useDragSurface } from '../../hooks/useDragSurface';
import type { PagePoint } from './useBlockDrag';

const BEGINS_AT = 16;
const COUNTS_AT = 48;

/** Props for a view that turns a page when swiped sideways, unless something in it is being dragged: 1 is onwards. */
export function useSwipe(onSwipe?: (direction: 1 | -1) => void, isDragging = false): ViewProps & RefAttributes<View> {
  const start = useRef<PagePoint>({ pageX: 0, pageY: 0 });
  const isSwiping = useRef(false);
  return {
    ref: useDragSurface(() => isDragging || isSwiping.current),
    onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      start.current = { pageX, pageY };
      isSwiping.current = false;
      return false;
    },
    onMoveShouldSetResponder: ({ nativeEvent: { pageX, pageY } }) =>
      onSwipe !== undefined &&
      !isDragging &&
      Math.abs(pageX - start.current.pageX) > Math.max(BEGINS_AT, 2 * Math.abs(pageY - start.current.pageY)),
    onResponderGrant: () => {
      isSwiping.current = true;
    },
    onResponderRelease: ({ nativeEvent: { pageX } }) => {
      const moved = pageX - start.current.pageX;
      if (Math.abs(moved) > COUNTS_AT) onSwipe?.(moved < 0 ? 1 : -1);
    },
  };
}
