import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { evaluationWords } from '../../i18n/evaluations';
import type { Session } from '../../types/classes';
import { Button } from '../ui/Button';

/** A growing `Button`: "Evaluate". */
export function EvaluateClassButton({ session }: { session: Session }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  if (session.status === 'canceled' || session.playerIds.length === 0) return null;
  return (
    <Button
      grow
      label={t(evaluationWords.evaluate)}
      onPress={() => navigation.navigate('EvaluateClass', { sessionId: session.id })}
    />
  );
}
