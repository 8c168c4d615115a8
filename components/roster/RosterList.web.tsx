import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { RosterListProps } from './RosterList';

/** In a browser FlashList can stay blank after changing under another screen, and its recycled rows scramble the Tab order. */
export function RosterList({ filterKey, ...list }: RosterListProps): ReactNode {
  return <FlatList key={filterKey} {...list} initialNumToRender={12} windowSize={7} />;
}
