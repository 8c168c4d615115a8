import { useState, type ReactNode } from 'react';
import { ClassEvaluationStep } from '../../components/evaluations/ClassEvaluationStep';
import { Blank } from '../../components/ui/Blank';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useLeave } from '../../context/pane';
import { mayHaveCome, newClassEvaluation } from '../../domain/evaluations';
import { useSessionMarks } from '../../hooks/useAttendance';
import { useEvaluations, useSessionEvaluations } from '../../hooks/useEvaluations';
import { useFormat } from '../../hooks/useFormat';
import { allLive, useLiveRecord } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { useParticipants } from '../../hooks/useRoster';
import { useSkills } from '../../hooks/useSkills';
import { useT } from '../../hooks/useT';
import { evaluationWords as words } from '../../i18n/evaluations';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { dotted } from '../../utils/labels';

export function EvaluateClassScreen(): ReactNode {
  const title = useT()(words.evaluate);
  const { sessionId } = useParams<'EvaluateClass'>();
  return (
    <Loaded live={useLiveRecord('sessions', sessionId)} screenTitle={title}>
      {(session) => <ThoseWhoCame session={session} />}
    </Loaded>
  );
}

function ThoseWhoCame({ session }: { session: Session }): ReactNode {
  const t = useT();
  const marks = useSessionMarks(session);
  const participants = useParticipants(session);
  const [first, ...others] = participants.data?.filter(({ id }) => mayHaveCome(marks.get(id))) ?? [];
  if (first) return <Steps session={session} players={[first, ...others]} />;
  return (
    <Screen title={t(words.evaluate)} width="form">
      <Loaded live={participants}>
        {() => <Blank icon="people-outline" title={t(words.nobodyTitle)} body={t(words.nobodyBody)} />}
      </Loaded>
    </Screen>
  );
}

function Steps({ session, players }: { session: Session; players: [Player, ...Player[]] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const leave = useLeave();
  const [playerId, setPlayerId] = useState<string>();
  const player = players.find(({ id }) => id === playerId) ?? players[0];
  const live = allLive(useSkills(), useSessionEvaluations(session), useEvaluations(player.id));
  // Read ahead, so that the next step shows at once.
  useEvaluations((players[players.indexOf(player) + 1] ?? player).id);

  return (
    <Loaded live={live} screenTitle={t(words.evaluate)}>
      {([skills, saved, history]) => (
        <ClassEvaluationStep
          key={player.id}
          {...{ player, players, skills, history }}
          subtitle={dotted(format.dayTime(session.start), session.title)}
          evaluation={saved.find((one) => one.playerId === player.id) ?? newClassEvaluation(session, player.id)}
          evaluatedIds={saved.map((one) => one.playerId)}
          onStep={(id) => (id ? setPlayerId(id) : leave())}
        />
      )}
    </Loaded>
  );
}
