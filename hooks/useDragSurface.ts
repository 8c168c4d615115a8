import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/**
 * A ref for a view that handles drags itself. Chromium takes a quick drag for a fling even where nothing scrolls,
 * and spends the next tap on stopping it, unless the drag's moves are canceled.
 */
export function useDragSurface(isDragging: () => boolean = () => true): RefObject<View | null> {
  const ref = useRef<View>(null);
  const isOurs = useEffectEvent(isDragging);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as HTMLElement | null;
    const claim = (move: TouchEvent): void => void (move.cancelable && isOurs() && move.preventDefault());
    element?.addEventListener('touchmove', claim, { passive: false });
    return () => element?.removeEventListener('touchmove', claim);
  }, []);

  return ref;
}
