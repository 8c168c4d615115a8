import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isUntouched } from '../../domain/board/items';
import { stepOf } from '../../domain/board/steps';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { libraryWords } from '../../i18n/library';
import { corner } from '../../theme/tokens';
import type { Board } from '../../types/library';
import { CourtThumbnail } from '../board/CourtThumbnail';
import { TypeChoice } from '../board/TypeChoice';
import { Icon } from '../ui/Icon';
import { Labelled } from '../ui/Labelled';
import { Panel } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

const STEPS_PICTURED = 3;

/** The exercise form's way into the board. Until something is drawn, it also offers the two ways to start. */
export function DiagramField({ value: board, onChange, onOpen }: Binding<Board> & { onOpen(): void }): ReactNode {
  const t = useT();
  const first = stepOf(board, 0);
  return (
    <Labelled label={t(libraryWords.diagram)}>
      {board.steps.length === 1 && isUntouched(first) && (
        <TypeChoice step={first} onChange={(step) => onChange({ ...board, steps: [step] })} />
      )}
      <Tap aria-label={t(libraryWords.editDiagram)} onPress={onOpen} style={styles.target}>
        <Panel style={styles.card}>
          <Line gap="xs">
            {board.steps.slice(0, STEPS_PICTURED).map((step, index) => (
              <CourtThumbnail key={index} step={step} height={88} />
            ))}
          </Line>
          <Column gap="none" grow>
            <Txt kind="strong">{t(libraryWords.editDiagram)}</Txt>
            <Txt kind="secondary">{t(libraryWords.stepCount, { count: board.steps.length })}</Txt>
          </Column>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Panel>
      </Tap>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: corner.l },
  card: { flexDirection: 'row', alignItems: 'center' },
});
