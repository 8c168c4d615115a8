import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { EvaluationFields, type Evaluating } from '../../components/evaluations/EvaluationFields';
import { FormScreen } from '../../components/ui/Forms';
import { Loaded } from '../../components/ui/Loaded';
import { useMe } from '../../context/account';
import { toast } from '../../context/feedback';
import { newEvaluation, sharedEvaluationPath } from '../../domain/evaluations';
import { currentTime, openPath, randomId } from '../../hooks/device';
import { useEvaluationForm } from '../../hooks/useEvaluationForm';
import { useEvaluations } from '../../hooks/useEvaluations';
import { useFormat } from '../../hooks/useFormat';
import { allLive, mapLive, useLiveRecord } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { useSkills } from '../../hooks/useSkills';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { evaluationWords as words } from '../../i18n/evaluations';
import type { Evaluation } from '../../types/evaluations';
import { dotted } from '../../utils/labels';

/** A new evaluation, from a profile. */
export function EvaluatePlayerScreen(): ReactNode {
  const coachId = useMe().id;
  const { playerId } = useParams<'EvaluatePlayer'>();
  const [fresh] = useState(() => ({ id: randomId(), date: currentTime() }));
  return <WithSources evaluation={newEvaluation({ ...fresh, coachId, playerId })} />;
}

export function EditEvaluationScreen(): ReactNode {
  const title = useT()(words.evaluate);
  const navigation = useNavigation();
  const live = useLiveRecord('evaluations', useParams<'EditEvaluation'>().evaluationId);
  const [existed, setExisted] = useState(false);
  if (live.data && !existed) setExisted(true);

  // Leaving only once the form has gone means that its edits raise no question.
  const isDeleted = useIsFocused() && existed && live.data === null;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  return (
    <Loaded live={live} screenTitle={title}>
      {(evaluation) => <WithSources evaluation={evaluation} />}
    </Loaded>
  );
}

function WithSources({ evaluation }: { evaluation: Evaluation }): ReactNode {
  const t = useT();
  const live = mapLive(
    allLive(useLiveRecord('players', evaluation.playerId), useSkills(), useEvaluations(evaluation.playerId)),
    ([player, skills, history]) => player && { player, skills, history },
  );
  return (
    <Loaded live={live} screenTitle={t(words.evaluate)}>
      {(sources) => <Editor {...sources} evaluation={evaluation} />}
    </Loaded>
  );
}

function Editor(evaluating: Evaluating): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const { evaluation, history } = evaluating;
  const form = useEvaluationForm(evaluation, history, () => {
    const share = (): void => openPath(`${sharedEvaluationPath(evaluation.id)}/share`);
    toast(t(common.saved), { action: { label: t(common.share), run: share } });
    navigation.goBack();
  });
  return (
    <FormScreen title={t(words.evaluate)} subtitle={dotted(evaluation.title, format.day(evaluation.date))} form={form}>
      <EvaluationFields {...evaluating} form={form} />
    </FormScreen>
  );
}
