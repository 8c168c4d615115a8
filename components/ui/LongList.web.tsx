import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './LongList';

/** In a browser, FlashList's recycled rows scramble the Tab order. */
export function LongList<T>({ filterKey, ...list }: LongListProps<T>): ReactNode {
  return <FlatList key={filterKey} {...list} initialNumToRender={12} windowSize={7} />;
}
