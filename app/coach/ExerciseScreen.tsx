import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExerciseView } from '../../components/library/ExerciseView';
import { useParams } from '../../hooks/useParams';

export function ExerciseScreen(): ReactNode {
  const navigation = useNavigation();
  const params = useParams<'Exercise'>();
  return (
    <ExerciseView
      exerciseId={params.exerciseId}
      onSwitch={(exerciseId) => navigation.navigate('Exercise', { exerciseId })}
    />
  );
}
