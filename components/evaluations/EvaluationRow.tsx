import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { hasUnsentEdits } from '../../domain/evaluations';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { progressWords } from '../../i18n/evaluations';
import { sharingWords } from '../../i18n/sharing';
import type { Evaluation } from '../../types/evaluations';
import { dotted } from '../../utils/labels';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

export function EvaluationRow({ evaluation }: { evaluation: Evaluation }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const date = useFormat().date(evaluation.date);
  const { id: evaluationId, title, stars, share } = evaluation;
  const badge = hasUnsentEdits(evaluation) ? (
    <Badge tone="warning" label={t(sharingWords.edited)} />
  ) : (
    <Badge tone="success" label={t(sharingWords.shared)} />
  );
  return (
    <Row
      title={date}
      subtitle={dotted(title, t(progressWords.skillsRated, { count: Object.keys(stars).length }))}
      trailing={share && badge}
      onPress={() => navigation.navigate('EditEvaluation', { evaluationId })}
      controls={
        <IconButton
          kind="bare"
          icon="share-outline"
          tone="muted"
          label={t(sharingWords.shareDated, { date })}
          onPress={() => navigation.navigate('ShareEvaluation', { evaluationId })}
        />
      }
    />
  );
}
