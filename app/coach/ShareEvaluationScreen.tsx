import { useState, type ReactNode } from 'react';
import { EvaluationCard } from '../../components/evaluations/EvaluationCard';
import { SharedNote } from '../../components/evaluations/SharedNote';
import { ShareFooter } from '../../components/evaluations/ShareFooter';
import { SwitchRow } from '../../components/ui/ChoiceRows';
import { Loaded } from '../../components/ui/Loaded';
import { Note } from '../../components/ui/Note';
import { RowPanel, Section } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { useMe } from '../../context/account';
import { showsNothing, viewOf } from '../../domain/evaluations';
import { useEarlierEvaluations } from '../../hooks/useEvaluations';
import { allLive, mapLive, useLiveRecord } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { useSkills } from '../../hooks/useSkills';
import { useT } from '../../hooks/useT';
import { sharingWords as words } from '../../i18n/sharing';
import type { Evaluation, ShareParts } from '../../types/evaluations';

/** Notes may have been written for the coach's own eyes, so they go only when asked. */
const USUAL_PARTS: ShareParts = { skills: true, notes: false, chart: true };
const PARTS = ['skills', 'notes', 'chart'] as const;

export function ShareEvaluationScreen(): ReactNode {
  const live = useLiveRecord('evaluations', useParams<'ShareEvaluation'>().evaluationId);
  return (
    <Loaded live={live} screenTitle={useT()(words.title)}>
      {(evaluation) => <Sharing key={evaluation.id} evaluation={evaluation} />}
    </Loaded>
  );
}

function Sharing({ evaluation }: { evaluation: Evaluation }): ReactNode {
  const t = useT();
  const coachName = useMe().name;
  const player = useLiveRecord('players', evaluation.playerId).data;
  const [parts, setParts] = useState(evaluation.share?.parts ?? USUAL_PARTS);
  const preview = mapLive(allLive(useSkills(), useEarlierEvaluations(evaluation)), ([skills, history]) =>
    viewOf(evaluation, parts, { coachName, skills, history }),
  );
  const canSend = preview.data !== undefined && !showsNothing(preview.data);

  return (
    <Screen
      title={t(words.title)}
      subtitle={player?.name}
      width="form"
      footer={player && <ShareFooter canSend={canSend} evaluation={evaluation} parts={parts} name={player.name} />}
    >
      <SharedNote evaluation={evaluation} />
      {player && !player.userId && <Note text={t(words.noAccount, { name: player.name })} />}
      <Section title={t(words.parts)}>
        <RowPanel>
          {PARTS.map((part) => (
            <SwitchRow
              key={part}
              title={t(words[part])}
              subtitle={t(words[`${part}Hint`])}
              value={parts[part]}
              onChange={(on) => setParts({ ...parts, [part]: on })}
            />
          ))}
        </RowPanel>
      </Section>
      <Section title={t(words.preview)}>
        <Loaded live={preview} compact>
          {(view) => (showsNothing(view) ? <Note text={t(words.nothingToShare)} /> : <EvaluationCard view={view} />)}
        </Loaded>
      </Section>
    </Screen>
  );
}
