import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { projectionInto } from '../../domain/board/projection';
import { trailsOf } from '../../domain/board/trails';
import { itemColours, itemRadius } from '../../theme/court';
import type { BoardStep } from '../../types/library';
import { CourtDrawing } from './CourtDrawing';
import { Trails } from './Trails';

/** A small, still picture of a step. Its marks are heavier than the board's, or they would vanish. */
export function CourtThumbnail({ step, height = 72 }: { step?: BoardStep; height?: number }): ReactNode {
  const projection = projectionInto({ width: height, height }, false);
  return (
    <View style={{ width: projection.width, height }}>
      <CourtDrawing projection={projection}>
        {step && <Trails trails={trailsOf(step)} items={step.items} weight={2.2} />}
        {step?.items.map(({ id, kind, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={1.3 * itemRadius[kind]} fill={itemColours[kind]} />
        ))}
      </CourtDrawing>
    </View>
  );
}
