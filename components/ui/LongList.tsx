import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface LongListProps<T> {
  data: T[];
  keyExtractor(item: T): string;
  renderItem(info: { item: T }): ReactElement;
  /** The list starts from its top when this changes. */
  filterKey?: string;
  onEndReached?(): void;
  ListEmptyComponent?: ReactElement;
  style?: ViewStyle;
  contentContainerStyle?: ViewStyle;
}

/** A list that draws only the rows in view. */
export function LongList<T>({ filterKey, ...list }: LongListProps<T>): ReactNode {
  const ref = useRef<FlashListRef<T>>(null);
  useEffect(() => void ref.current?.scrollToTop({ animated: false }), [filterKey]);
  return (
    <FlashList
      {...list}
      ref={ref}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
