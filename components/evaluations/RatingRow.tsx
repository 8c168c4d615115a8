import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { filledOnly } from '../../domain/evaluations';
import type { EvaluationForm } from '../../hooks/useEvaluationForm';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { evaluationWords as words } from '../../i18n/evaluations';
import { size, space } from '../../theme/tokens';
import type { Skill } from '../../types/evaluations';
import { Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { TextBox } from '../ui/TextBox';
import { Txt } from '../ui/Txt';
import { StarInput } from './Stars';

const NAME_WIDTH = 76;

interface RatingRowProps {
  skill: Skill;
  form: EvaluationForm;
  previous?: number;
}

/** One skill on one line. Its note takes room only once it is asked for. */
export function RatingRow({ skill: { id, name }, form, previous }: RatingRowProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const [asked, setAsked] = useState(false);
  const { stars, notes } = form.values;
  const hasNote = asked || id in form.initial.notes;
  // With large text the stars go under the name, which would otherwise break mid-word.
  const nameStyle = [styles.name, { minWidth: NAME_WIDTH * useWindowDimensions().fontScale }];
  const title = <Txt kind="strong">{name}</Txt>;

  return (
    <View style={styles.row}>
      <Line wrap gap="xs">
        {hasNote ? (
          <View style={nameStyle}>{title}</View>
        ) : (
          <Tap aria-label={t(words.addNoteOn, { skill: name })} onPress={() => setAsked(true)} style={nameStyle}>
            {title}
            <Txt kind="caption">+ {t(words.addNote)}</Txt>
          </Tap>
        )}
        <StarInput
          label={name}
          value={stars[id] ?? 0}
          previous={previous}
          onChange={(value) => form.change({ stars: filledOnly({ ...stars, [id]: value }) })}
        />
      </Line>
      {hasNote && (
        <View style={styles.note}>
          <TextBox
            multiline
            autoFocus={asked}
            label={t(words.noteOn, { skill: name })}
            value={notes[id] ?? ''}
            error={form.errorAt(`notes.${id}`)}
            onChange={(value) => form.change({ notes: filledOnly({ ...notes, [id]: value }) })}
            style={styles.noteText}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: { marginRight: -space.s, borderTopWidth: 1, borderTopColor: palette.inset },
  name: { flex: 1, minHeight: size.input, justifyContent: 'center', paddingVertical: space.xs },
  note: { paddingRight: space.s, paddingBottom: space.m },
  noteText: { minHeight: 72 },
}));
