import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { ask } from '../../context/feedback';
import { moved } from '../../domain/lists';
import { hapticTick } from '../../hooks/device';
import { useDragSurface } from '../../hooks/useDragSurface';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { corner, size, space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Column, Line } from './Stack';
import { Tap } from './Tap';

interface SortableListProps<T> {
  items: T[];
  nameOf(item: T): string;
  /** Usually a `Row`. */
  renderItem(item: T): ReactNode;
  onReorder(items: T[]): unknown;
  header?: ReactElement;
  footer?: ReactElement;
}

const HOLD_MS = 120;

/** Fills a `fixed` screen. Holding a handle drags its row; pressing it offers up and down, for keyboards too. */
export function SortableList<T extends { id: string }>({
  items,
  nameOf,
  renderItem,
  onReorder,
  header,
  footer,
}: SortableListProps<T>): ReactNode {
  const t = useT();
  const styles = useStyles();
  const isLifted = useRef(false);
  const surface = useDragSurface(() => isLifted.current);

  async function nudge(item: T): Promise<void> {
    const from = items.findIndex(({ id }) => id === item.id);
    const options = [
      { value: from - 1, label: t(common.moveUp) },
      { value: from + 1, label: t(common.moveDown) },
    ];
    const to = await ask({ title: nameOf(item), options: options.filter(({ value }) => value in items) });
    if (to !== undefined) onReorder(moved(items, from, to));
  }

  const renderRow = ({ item, drag, isActive }: RenderItemParams<T>): ReactNode => (
    <Line gap="none" style={[styles.row, isActive && styles.lifted]}>
      <Tap
        aria-label={t(common.reorder, { name: nameOf(item) })}
        delayLongPress={HOLD_MS}
        onLongPress={drag}
        onPress={() => nudge(item)}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={24} tone="muted" />
      </Tap>
      <Column grow style={styles.overLine}>
        {renderItem(item)}
      </Column>
    </Line>
  );

  return (
    <View ref={surface} style={styles.list}>
      <DraggableFlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        onDragBegin={() => (isLifted.current = true)}
        onPlaceholderIndexChange={hapticTick}
        onDragEnd={({ data, from, to }) => {
          isLifted.current = false;
          if (from !== to) onReorder(data);
        }}
        keyboardShouldPersistTaps="handled"
        activationDistance={space.s}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListHeaderComponentStyle={styles.ends}
        ListFooterComponentStyle={styles.ends}
        containerStyle={styles.list}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  list: { flex: 1 },
  ends: { paddingBottom: space.m },
  row: {
    marginBottom: space.s,
    paddingRight: space.m,
    overflow: 'hidden',
    borderRadius: corner.m,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  lifted: { borderColor: palette.accent },
  handle: { width: size.button, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  overLine: { marginTop: -1 },
}));
