import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ask } from '../../context/feedback';
import { withFeed } from '../../domain/board/paths';
import type { BoardEditing, BoardTool } from '../../hooks/useBoardEditing';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { boardWords as words, itemNames } from '../../i18n/board';
import { common } from '../../i18n/common';
import { size, space } from '../../theme/tokens';
import type { Phrase } from '../../types/basics';
import type { ItemKind } from '../../types/library';
import type { IconName } from '../ui/Icon';
import { OrderSheet } from './OrderSheet';
import { ToolButton, type Tool } from './ToolButton';

/** Beside the court on a phone, in two columns if one is too long. Above it on a computer, with names. */
export function ToolRail({ editing }: { editing: BoardEditing }): ReactNode {
  const t = useT();
  const wide = useWide();
  const [ordering, setOrdering] = useState(false);
  const [height, setHeight] = useState(Infinity);
  const { board, step } = editing;

  async function addPerson(): Promise<void> {
    const kind = await ask<ItemKind>({
      title: t(words.addPerson),
      options: [
        { value: 'home', label: t(words.home) },
        { value: 'away', label: t(words.away) },
        { value: 'coach', label: t(itemNames.coach) },
      ],
    });
    if (kind) editing.add(kind);
  }

  const touching = (tool: BoardTool, icon: IconName): Tool => ({
    icon,
    label: t(words[tool]),
    role: 'radio',
    on: editing.tool === tool,
    onPress: () => editing.setTool(tool),
  });
  const adding = (kind: ItemKind, icon: IconName, label: Phrase): Tool => ({
    icon,
    label: t(label),
    short: t(itemNames[kind]),
    onPress: () => editing.add(kind),
  });
  const tools: Tool[] = [
    touching('move', 'hand-left-outline'),
    touching('draw', 'analytics-outline'),
    { ...adding('home', 'person-add-outline', words.addPerson), onPress: addPerson },
    adding('ball', 'tennisball-outline', withFeed(step) ? words.feedBall : words.addBall),
    adding('cone', 'triangle-outline', words.addCone),
    adding('basket', 'basket-outline', words.addBasket),
    { icon: 'list-outline', label: t(words.order), onPress: () => setOrdering(true) },
    {
      icon: 'magnet-outline',
      label: t(words.magnet),
      role: 'switch',
      on: board.magnetic,
      onPress: () => editing.edit({ ...board, magnetic: !board.magnetic }),
    },
    { icon: 'arrow-undo-outline', label: t(common.undo), onPress: editing.undo },
    { icon: 'arrow-redo-outline', label: t(words.redo), onPress: editing.redo },
  ];

  const isShort = height < tools.length * (size.target + space.xs);
  const toolbar = (
    <View
      role="toolbar"
      aria-label={t(words.tools)}
      style={wide ? styles.row : [styles.column, isShort && styles.twoColumns]}
    >
      {tools.map((tool) => (
        <ToolButton key={tool.icon} {...tool} named={wide} />
      ))}
    </View>
  );
  return (
    <>
      {wide ? (
        toolbar
      ) : (
        <ScrollView
          style={styles.rail}
          contentContainerStyle={styles.filling}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {toolbar}
        </ScrollView>
      )}
      {ordering && <OrderSheet editing={editing} onClose={() => setOrdering(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0 },
  filling: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.s },
  column: { flexGrow: 1, width: size.input, maxHeight: 640, justifyContent: 'space-between', gap: space.xs },
  twoColumns: { width: 2 * size.target + space.xs, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
});
