import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { arrowsAlong } from '../../domain/board/arrows';
import { handlesOf } from '../../domain/board/grips';
import type { Projection } from '../../domain/board/projection';
import { itemsAtEnd, trailsOf } from '../../domain/board/trails';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { courtColours, itemColours } from '../../theme/court';
import { CourtLayer } from './CourtDrawing';

/** A glow on the selected path, with the points that can be dragged or the ends that can be drawn on from. */
export function PathHandles({ editing, projection }: { editing: BoardEditing; projection: Projection }): ReactNode {
  const { step, selected, tool } = editing;
  const { shrink } = projection;
  const trail = trailsOf(step)[selected?.pathIndex ?? -1];
  const ends = itemsAtEnd(step).filter(({ id }) => step.paths.some(({ itemId }) => itemId === id));
  return (
    <CourtLayer projection={projection}>
      {trail && (
        <Path
          d={arrowsAlong([trail.line], 0).shafts}
          stroke={itemColours[trail.kind]}
          strokeOpacity={0.25}
          strokeWidth={0.5 * shrink}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {tool === 'draw'
        ? ends.map(({ id, kind, x, y }) => (
            <Circle key={id} cx={x} cy={y} r={0.45 * shrink} fill={itemColours[kind]} fillOpacity={0.25} />
          ))
        : handlesOf(step, trail?.index).map(({ x, y, isNew }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={(isNew ? 0.2 : 0.28) * shrink}
              fill={isNew ? courtColours.turf : courtColours.line}
              stroke={isNew ? courtColours.line : courtColours.ink}
              strokeWidth={0.06 * shrink}
            />
          ))}
    </CourtLayer>
  );
}
