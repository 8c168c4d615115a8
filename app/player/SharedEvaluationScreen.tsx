import type { ReactNode } from 'react';
import { EvaluationCard } from '../../components/evaluations/EvaluationCard';
import { Blank } from '../../components/ui/Blank';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useSharedCopy } from '../../hooks/useEvaluations';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { sharingWords as words } from '../../i18n/sharing';

export function SharedEvaluationScreen(): ReactNode {
  const t = useT();
  const copies = useSharedCopy(useParams<'SharedEvaluation'>().evaluationId);
  return (
    <Screen title={t(words.evaluation)} width="form">
      <Loaded live={copies}>
        {([copy]) =>
          copy ? (
            <EvaluationCard view={copy} />
          ) : (
            <Blank icon="eye-off-outline" title={t(words.goneTitle)} body={t(words.goneBody)} />
          )
        }
      </Loaded>
    </Screen>
  );
}
