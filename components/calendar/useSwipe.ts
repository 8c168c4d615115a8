import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import type { PagePoint } from './useBlockDrag';

const BEGINS_AT = 16;
const COUNTS_AT = 48;

/** Props for a view that turns a page when swiped sideways: 1 is onwards. */
export function useSwipe(onSwipe?: (direction: 1 | -1) => void): ViewProps {
  const start = useRef<PagePoint>({ pageX: 0, pageY: 0 });
  return {
    onStartShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) => {
      start.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponder: ({ nativeEvent: { pageX, pageY } }) =>
      onSwipe !== undefined &&
      Math.abs(pageX - start.current.pageX) > Math.max(BEGINS_AT, 2 * Math.abs(pageY - start.current.pageY)),
    onResponderRelease: ({ nativeEvent: { pageX } }) => {
      const moved = pageX - start.current.pageX;
      if (Math.abs(moved) > COUNTS_AT) onSwipe?.(moved < 0 ? 1 : -1);
    },
  };
}
