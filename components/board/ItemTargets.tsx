import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { gripsOf, type Grip } from '../../domain/board/grips';
import { DIRECTIONS, toScreen, type Projection } from '../../domain/board/projection';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { useLanguage, useT } from '../../hooks/useT';
import { nudgeNames } from '../../i18n/board';
import { common } from '../../i18n/common';
import { itemColours } from '../../theme/court';
import { corner, size } from '../../theme/tokens';
import { placeName, targetName } from '../../utils/boardLabels';

const RING_METRES = 1.5;

/** A stop for the keyboard and the screen reader on each item and path's end. The selected item's shows as a ring. */
export function ItemTargets({ editing, projection }: { editing: BoardEditing; projection: Projection }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const { step, selected } = editing;
  const side = Math.max(size.target, RING_METRES * projection.shrink * projection.scale);
  const actions = [
    { name: 'activate' },
    ...DIRECTIONS.map((name) => ({ name, label: t(nudgeNames[name]) })),
    { name: 'remove', label: t(common.remove) },
  ];

  function act(grip: Grip, { nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const direction = DIRECTIONS.find((name) => name === actionName);
    if (direction) editing.nudge(grip, direction);
    else if (actionName === 'remove') editing.remove(grip);
    else editing.choose(grip);
  }

  return gripsOf(step).map((grip) => {
    const { x, y } = toScreen(projection, grip);
    const isRinged = grip.itemId === selected?.itemId && (grip.pathIndex ?? selected.pathIndex) === undefined;
    return (
      <View
        key={`${grip.itemId} ${grip.pathIndex}`}
        accessible
        role="button"
        tabIndex={0}
        aria-label={`${targetName(t, step, grip)}: ${placeName(t, language, grip)}`}
        accessibilityActions={actions}
        onAccessibilityAction={(event) => act(grip, event)}
        onFocus={() => editing.choose(grip)}
        style={[
          styles.target,
          { left: x - side / 2, top: y - side / 2, width: side, height: side },
          isRinged && styles.ring,
        ]}
      />
    );
  });
}

const styles = StyleSheet.create({
  // Touches go to the court's own gesture, which finds the nearest thing where several overlap.
  target: { position: 'absolute', borderRadius: corner.pill, pointerEvents: 'none' },
  ring: { borderWidth: 2, borderColor: itemColours.ball },
});
