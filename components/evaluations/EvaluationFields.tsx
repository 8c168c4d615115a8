import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { askFirst } from '../../context/feedback';
import { isSaved, skillsToRate, starsBefore } from '../../domain/evaluations';
import { useCall } from '../../hooks/useCall';
import type { EvaluationForm } from '../../hooks/useEvaluationForm';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { common, sideNames } from '../../i18n/common';
import { evaluationWords as words } from '../../i18n/evaluations';
import { skillWords } from '../../i18n/skills';
import type { Evaluation, Skill } from '../../types/evaluations';
import type { Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';
import { Column } from '../ui/Stack';
import { TextBox } from '../ui/TextBox';
import { Txt } from '../ui/Txt';
import { WhenBox } from '../ui/WhenBox';
import { RatingRow } from './RatingRow';
import { SharedNote } from './SharedNote';

/** An evaluation, saved or new, with all that editing it needs. */
export interface Evaluating {
  evaluation: Evaluation;
  player: Player;
  skills: Skill[];
  history: Evaluation[];
}

export function EvaluationFields({
  evaluation,
  player,
  skills,
  history,
  form,
}: Evaluating & { form: EvaluationForm }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const level = useLevelOf()(player.levelId);
  const deletion = useCall('deleteEvaluation', { onDone: form.reset });
  const previous = starsBefore(evaluation.date, skills, history);
  const toRate = skillsToRate(skills, evaluation);
  const blankError = form.errorAt('stars');

  async function remove(): Promise<void> {
    if (await askFirst({ title: t(words.deleteTitle), body: t(words.deleteBody), action: t(common.delete) }))
      await deletion.run({ evaluationId: evaluation.id });
  }

  return (
    <>
      <SharedNote evaluation={evaluation} />
      {blankError ? <Note tone="danger" text={blankError} /> : null}
      <Column gap="s">
        <RowPanel>
          <Row
            leading={<Portrait name={player.name} photoUrl={player.photoUrl} ring={level?.colour} />}
            title={player.name}
            subtitle={dotted(level?.name, player.side && t(sideNames[player.side]))}
          />
          {toRate.map((skill) => (
            <RatingRow key={skill.id} skill={skill} form={form} previous={previous[skill.id]} />
          ))}
        </RowPanel>
        {toRate.length > 0 ? (
          <Txt kind="caption">{t(words.hint)}</Txt>
        ) : (
          <Note
            text={t(skillWords.emptyTitle)}
            action={{ label: t(skillWords.add), run: () => navigation.navigate('Skills') }}
          />
        )}
      </Column>
      <TextBox multiline label={t(words.summary)} {...form.bind('summary')} />
      {!evaluation.sessionId && <WhenBox mode="date" label={t(words.date)} {...form.bind('day')} />}
      {isSaved(evaluation) && (
        <Button kind="danger" icon="trash-outline" label={t(words.delete)} busy={deletion.busy} onPress={remove} />
      )}
    </>
  );
}
