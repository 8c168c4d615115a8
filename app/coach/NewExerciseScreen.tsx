import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ExerciseForm } from '../../components/library/ExerciseForm';
import { useWide } from '../../hooks/useWide';

export function NewExerciseScreen(): ReactNode {
  const wide = useWide();
  const navigation = useNavigation();

  function show(exerciseId: string): void {
    if (wide) navigation.navigate('Tabs', { screen: 'Library', params: { exerciseId } }, { pop: true });
    else navigation.dispatch(StackActions.replace('Exercise', { exerciseId }));
  }

  return <ExerciseForm onSaved={show} />;
}
