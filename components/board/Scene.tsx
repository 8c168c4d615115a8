import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { carriedBy, type Grip } from '../../domain/board/grips';
import type { Projection } from '../../domain/board/projection';
import { stepOf } from '../../domain/board/steps';
import { posesAt, posesWhileDragging, tracksOf } from '../../domain/board/timeline';
import { ordersOf, trailsOf } from '../../domain/board/trails';
import type { Playback } from '../../hooks/usePlayback';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import type { Board } from '../../types/library';
import { CourtDrawing } from './CourtDrawing';
import { OrderNumbers } from './OrderNumbers';
import { Piece } from './Piece';
import { Trails } from './Trails';

interface SceneProps {
  board: Board;
  playback: Playback;
  projection: Projection;
  /** What a drag took hold of. Its paths are left to the children, which draw them as they change. */
  held?: Grip | null;
  dragged?: SharedValue<Grip | null>;
  /** Layers between the paths and the items. */
  children?: ReactNode;
}

/** The court with the step that is showing. */
export function Scene({ board, playback, projection, held, dragged, children }: SceneProps): ReactNode {
  const t = useT();
  const { time, stepIndex, stepTimes, stepCount } = playback;
  const resting = playback.mode === 'resting';
  const step = stepOf(board, stepIndex);
  const tracks = tracksOf(board, stepIndex, stepTimes);
  const poses = useDerivedValue(() => {
    const grip = dragged?.get();
    return grip ? posesWhileDragging(step, grip) : posesAt(tracks, resting ? 0 : time.get());
  });

  const heldIds = held ? carriedBy(step, held) : [];
  const trails = trailsOf(step).filter(({ itemId }) => !heldIds.includes(itemId));
  // Where everything moves at once, numbers help only someone who is editing.
  const isNumbered = dragged !== undefined || ordersOf(step.paths).length > 1;
  return (
    <View
      accessible
      role="img"
      aria-label={t(boardWords.court, { number: stepIndex + 1, total: stepCount })}
      style={{ width: projection.width, height: projection.height }}
    >
      <CourtDrawing projection={projection}>
        <Trails trails={trails} items={step.items} weight={projection.shrink} />
      </CourtDrawing>
      {children}
      {isNumbered && <OrderNumbers trails={trails} items={step.items} projection={projection} />}
      {step.items.map(({ id, kind }) => (
        <Piece key={id} id={id} kind={kind} poses={poses} projection={projection} />
      ))}
    </View>
  );
}
