import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stepOf } from '../../domain/board/steps';
import { usePlayback } from '../../hooks/usePlayback';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { stepTypeNames } from '../../i18n/board';
import { size, space } from '../../theme/tokens';
import type { Board } from '../../types/library';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { BoardLayout } from './BoardLayout';
import { CourtFrame } from './CourtFrame';
import { PlaybackPanel } from './PlaybackPanel';
import { Scene } from './Scene';
import { StepStrip } from './StepStrip';

interface BoardViewerProps {
  board: Board;
  autoplay?: boolean;
  onFullScreen?(): void;
}

/** Plays a board in all the room that it is given. A step's chip plays that step alone. */
export function BoardViewer({ board, autoplay, onFullScreen }: BoardViewerProps): ReactNode {
  const t = useT();
  const wide = useWide();
  const playback = usePlayback(board, { autoplay });
  const { caption, type } = stepOf(board, playback.stepIndex);

  function openFullScreen(): void {
    playback.restAt(0);
    onFullScreen?.();
  }

  return (
    <BoardLayout
      court={
        <CourtFrame>{(projection) => <Scene board={board} playback={playback} projection={projection} />}</CourtFrame>
      }
    >
      <Line style={styles.steps}>
        <StepStrip count={playback.stepCount} current={playback.stepIndex} onPick={playback.playStep} />
      </Line>
      <PlaybackPanel playback={playback} onFullScreen={onFullScreen && openFullScreen}>
        <View style={styles.caption}>
          <Txt kind={wide ? 'section' : 'body'} tone={caption ? 'text' : 'muted'} aria-live="polite">
            {caption || t(stepTypeNames[type])}
          </Txt>
        </View>
      </PlaybackPanel>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  steps: { justifyContent: 'center' },
  caption: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.xs },
});
