import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Projection } from '../../domain/board/projection';
import type { BoardEditing } from '../../hooks/useBoardEditing';
import { useCourtGesture } from '../../hooks/useCourtGesture';
import { useDragSurface } from '../../hooks/useDragSurface';
import { ItemTargets } from './ItemTargets';
import { LiveArrows } from './LiveArrows';
import { PathHandles } from './PathHandles';
import { Scene } from './Scene';

export function EditableScene({ editing, projection }: { editing: BoardEditing; projection: Projection }): ReactNode {
  const { board, step, playback } = editing;
  const { gesture, hold, dragged, stroke } = useCourtGesture(editing, projection);
  const surface = useDragSurface();
  const isIdle = playback.mode === 'resting' && !hold;
  return (
    <GestureDetector gesture={gesture}>
      <View ref={surface} collapsable={false}>
        <Scene
          board={board}
          playback={playback}
          projection={projection}
          held={hold?.tool === 'move' ? hold.grip : null}
          dragged={dragged}
        >
          {hold && <LiveArrows hold={hold} dragged={dragged} stroke={stroke} step={step} projection={projection} />}
          {isIdle && <PathHandles editing={editing} projection={projection} />}
        </Scene>
        {isIdle && <ItemTargets editing={editing} projection={projection} />}
      </View>
    </GestureDetector>
  );
}
