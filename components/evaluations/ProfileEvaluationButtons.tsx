import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEvaluations } from '../../hooks/useEvaluations';
import { useT } from '../../hooks/useT';
import { evaluationWords } from '../../i18n/evaluations';
import { sharingWords } from '../../i18n/sharing';
import type { Player } from '../../types/roster';
import { Button } from '../ui/Button';

/** Two growing `Button`s for a profile: a lime "Evaluate", and "Share evaluation", which opens the latest. */
export function ProfileEvaluationButtons({ player }: { player: Player }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const latest = useEvaluations(player.id).data?.[0];
  return (
    <>
      <Button
        grow
        kind="lime"
        icon="star"
        label={t(evaluationWords.evaluate)}
        onPress={() => navigation.navigate('EvaluatePlayer', { playerId: player.id })}
      />
      <Button
        grow
        label={t(sharingWords.title)}
        disabled={!latest}
        onPress={() => latest && navigation.navigate('ShareEvaluation', { evaluationId: latest.id })}
      />
    </>
  );
}
