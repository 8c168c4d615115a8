import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stepAfter, withStepAfter } from '../../domain/board/steps';
import { useBoardEditing } from '../../hooks/useBoardEditing';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { boardHints, boardWords as words, stepTypeNames } from '../../i18n/board';
import { space } from '../../theme/tokens';
import type { Board } from '../../types/library';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { BoardLayout } from './BoardLayout';
import { BoardOptions } from './BoardOptions';
import { CaptionBox } from './CaptionBox';
import { CourtFrame } from './CourtFrame';
import { EditableScene } from './EditableScene';
import { FullScreenBoard } from './FullScreenBoard';
import { PlaybackPanel } from './PlaybackPanel';
import { SelectionBar } from './SelectionBar';
import { StepList } from './StepList';
import { StepStrip } from './StepStrip';
import { ToolRail } from './ToolRail';

interface BoardEditorProps extends Binding<Board> {
  title: string;
  /** The form that holds the board has edits, so leaving asks first. */
  dirty: boolean;
  /** The header's button that ends the editing. */
  finish: ReactNode;
  onBack?(): void;
  /** Notes above the court. */
  children?: ReactNode;
}

/** The tactical board, as a whole screen. */
export function BoardEditor({ title, dirty, finish, onBack, children, ...binding }: BoardEditorProps): ReactNode {
  const t = useT();
  const wide = useWide();
  const navigation = useNavigation();
  const editing = useBoardEditing(binding);
  const [arranging, setArranging] = useState(false);
  const [fullScreen, setFullScreen] = useState(false);
  const { board, step, playback, selected, tool } = editing;
  const { stepIndex } = playback;
  useDiscardGuard(dirty);

  // On an iPhone, a stroke to the right would otherwise swipe the screen away.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const addStep = (): boolean =>
    editing.edit(withStepAfter(board, stepIndex, stepAfter(step)), { stepIndex: stepIndex + 1 });
  function openFullScreen(): void {
    playback.restAt(stepIndex);
    setFullScreen(true);
  }

  const showsCourt = wide || !arranging;
  const toolHint = boardHints[tool === 'move' ? tool : step.type];
  const actions = (
    <>
      <BoardOptions editing={editing} />
      {finish}
    </>
  );
  const court = (
    <>
      {showsCourt && (
        <CourtFrame>{(projection) => <EditableScene editing={editing} projection={projection} />}</CourtFrame>
      )}
      {!wide && showsCourt && <ToolRail editing={editing} />}
      {arranging && (
        <View style={wide ? styles.beside : styles.filling}>
          <StepList editing={editing} onPicked={wide ? undefined : () => setArranging(false)} />
        </View>
      )}
    </>
  );
  return (
    <Screen title={title} subtitle={t(stepTypeNames[step.type])} actions={actions} onBack={onBack} width="full" fixed>
      {children}
      {wide && <ToolRail editing={editing} />}
      <View style={styles.editor}>
        <BoardLayout court={court}>
          {showsCourt && (
            <Txt kind="caption" centred={wide} numberOfLines={1}>
              {t(playback.mode === 'resting' ? toolHint : boardHints.playing)}
            </Txt>
          )}
          <Line gap="xs">
            <StepStrip count={playback.stepCount} current={stepIndex} onPick={playback.restAt} />
            <IconButton icon="add" tone="accent" label={t(words.addStep)} onPress={addStep} />
            <View style={styles.filling} />
            <IconButton
              icon={arranging ? 'close' : 'layers-outline'}
              label={t(arranging ? words.closeSteps : words.arrangeSteps)}
              onPress={() => setArranging(!arranging)}
            />
          </Line>
          <PlaybackPanel playback={playback} onFullScreen={openFullScreen} crowded={Boolean(selected)}>
            {selected ? <SelectionBar editing={editing} selected={selected} /> : <CaptionBox editing={editing} />}
          </PlaybackPanel>
        </BoardLayout>
      </View>
      {fullScreen && <FullScreenBoard title={title} board={board} onClose={() => setFullScreen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, paddingBottom: space.m },
  beside: { width: 360 },
  filling: { flex: 1 },
});
