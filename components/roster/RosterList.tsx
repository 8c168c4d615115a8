import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { Player } from '../../types/roster';

export interface RosterListProps {
  data: Player[];
  /** The list starts from its top when this changes. */
  filterKey: string;
  renderItem(info: { item: Player }): ReactElement;
  ListEmptyComponent: ReactElement;
  style: ViewStyle;
  contentContainerStyle: ViewStyle;
}

export function RosterList({ filterKey, ...list }: RosterListProps): ReactNode {
  const ref = useRef<FlashListRef<Player>>(null);
  useEffect(() => void ref.current?.scrollToTop({ animated: false }), [filterKey]);
  return (
    <FlashList
      {...list}
      ref={ref}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
