import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Grip } from '../../domain/board/grips';
import { orderRange, withLob, withOrder } from '../../domain/board/paths';
import { DIRECTIONS } from '../../domain/board/projection';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { useLanguage, useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { boardWords as words, nudgeNames } from '../../i18n/board';
import { common } from '../../i18n/common';
import { space } from '../../theme/tokens';
import { placeName, targetName } from '../../utils/boardLabels';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const ARROWS = { left: 'arrow-back', up: 'arrow-up', down: 'arrow-down', right: 'arrow-forward' } as const;

interface SelectionProps {
  editing: BoardEditing;
  selected: Grip;
}

function PathControls({ editing: { step, editStep }, selected: { itemId, pathIndex = 0 } }: SelectionProps): ReactNode {
  const t = useT();
  const { order = 1, lob = false } = step.paths[pathIndex] ?? {};
  const { min, max } = orderRange(step, pathIndex);
  const label = t(words.order);
  return (
    <>
      <Line gap="xs">
        <IconButton
          icon="remove"
          label={t(common.decrease, { label })}
          disabled={order <= min}
          onPress={() => editStep(withOrder(step, pathIndex, order - 1))}
        />
        <Txt kind="chip" aria-live="polite" style={styles.order}>{`${label} ${order}`}</Txt>
        <IconButton
          icon="add"
          label={t(common.increase, { label })}
          disabled={order >= max}
          onPress={() => editStep(withOrder(step, pathIndex, order + 1))}
        />
      </Line>
      {step.items.some(({ id, kind }) => id === itemId && kind === 'ball') && (
        <Chip label={t(words.lob)} selected={lob} onPress={() => editStep(withLob(step, pathIndex, !lob))} />
      )}
    </>
  );
}

function ItemControls({ editing, selected }: SelectionProps): ReactNode {
  const t = useT();
  return (
    <>
      <Line gap="xs">
        {DIRECTIONS.map((direction) => (
          <IconButton
            key={direction}
            icon={ARROWS[direction]}
            label={t(nudgeNames[direction])}
            onPress={() => editing.nudge(selected, direction)}
          />
        ))}
      </Line>
      {editing.step.items.some(({ id, kind }) => id === selected.itemId && kind !== 'cone') && (
        <IconButton
          icon="analytics-outline"
          label={t(words.addPath)}
          onPress={() => editing.addPath(selected.itemId)}
        />
      )}
    </>
  );
}

/** What can be done with the selected item or path. */
export function SelectionBar({ editing, selected }: SelectionProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const wide = useWide();
  const Controls = selected.pathIndex === undefined ? ItemControls : PathControls;
  const controls = (
    <Line style={styles.controls}>
      <Controls editing={editing} selected={selected} />
    </Line>
  );
  return (
    <View>
      <Line gap="xs">
        <Column gap="none" grow aria-live="polite" style={styles.name}>
          <Txt kind="strong" numberOfLines={1}>
            {targetName(t, editing.step, selected)}
          </Txt>
          <Txt kind="caption" numberOfLines={1}>
            {placeName(t, language, selected)}
          </Txt>
        </Column>
        {wide && controls}
        <IconButton
          kind="bare"
          icon="trash-outline"
          tone="danger"
          label={t(common.remove)}
          onPress={() => editing.remove(selected)}
        />
        <IconButton kind="bare" icon="close" tone="muted" label={t(words.deselect)} onPress={() => editing.choose()} />
      </Line>
      {!wide && controls}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingLeft: space.xs },
  controls: { justifyContent: 'space-between' },
  order: { paddingHorizontal: space.xs },
});
