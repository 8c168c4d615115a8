import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { arrowsAlong, linesMovedBy } from '../../domain/board/arrows';
import type { Projection } from '../../domain/board/projection';
import { isPerson } from '../../domain/board/trails';
import type { CourtGesture, Hold } from '../../hooks/useCourtGesture';
import type { BoardStep } from '../../types/library';
import { CourtLayer } from './CourtDrawing';
import { shaftLook } from './Trails';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LiveArrowsProps extends Pick<CourtGesture, 'dragged' | 'stroke'> {
  hold: Hold;
  step: BoardStep;
  projection: Projection;
}

/** The stroke that is being drawn, or the paths that a drag is changing. */
export function LiveArrows({ hold: { tool, grip }, dragged, stroke, step, projection }: LiveArrowsProps): ReactNode {
  const { shrink } = projection;
  const arrows = useDerivedValue(() => {
    if (tool === 'draw') return arrowsAlong([stroke.get()], shrink);
    return arrowsAlong(grip ? linesMovedBy(step, dragged.get() ?? grip) : [], shrink);
  });
  const shafts = useAnimatedProps(() => ({ d: arrows.get().shafts }));
  const heads = useAnimatedProps(() => ({ d: arrows.get().heads }));

  const person = step.items.find((item) => item.id === grip?.itemId && isPerson(item));
  const look = shaftLook({ kind: person?.kind ?? 'ball' }, shrink);
  return (
    <CourtLayer projection={projection}>
      <AnimatedPath animatedProps={shafts} {...look} />
      <AnimatedPath animatedProps={heads} fill={look.stroke} />
    </CourtLayer>
  );
}
