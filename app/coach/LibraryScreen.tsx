import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyLibrary } from '../../components/library/EmptyLibrary';
import { ExerciseList } from '../../components/library/ExerciseList';
import { ExerciseView } from '../../components/library/ExerciseView';
import { TabScreen } from '../../components/shell/TabScreen';
import { Blank } from '../../components/ui/Blank';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { SplitView } from '../../components/ui/SplitView';
import { useExercises } from '../../hooks/useExercises';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { tabNames } from '../../i18n/common';
import { libraryWords as words } from '../../i18n/library';

export function LibraryScreen(): ReactNode {
  const t = useT();
  const wide = useWide();
  const navigation = useNavigation();
  const tab = useNavigation<NavigationProp<ReactNavigation.TabParamList, 'Library'>>();
  const openId = useParams<'Library'>().exerciseId;
  const library = useExercises();
  const count = library.data?.length;

  const showBeside = (exerciseId?: string): void => tab.setParams({ exerciseId });
  const open = (exerciseId: string): void =>
    wide ? showBeside(exerciseId) : navigation.navigate('Exercise', { exerciseId });
  const create = (): void => navigation.navigate('NewExercise');
  const prompt = count !== 0 && <Blank icon="play-outline" title={t(words.chooseTitle)} body={t(words.chooseBody)} />;

  return (
    <SplitView
      narrow="list"
      detail={openId ? <ExerciseView exerciseId={openId} onSwitch={showBeside} /> : prompt}
      onClose={() => showBeside()}
    >
      <TabScreen
        title={t(tabNames.Library)}
        subtitle={count === undefined ? undefined : t(words.count, { count })}
        actions={count !== 0 && <IconButton kind="lime" icon="add" label={t(words.create)} onPress={create} />}
        fixed
      >
        <Loaded live={library}>
          {(exercises) =>
            exercises.length > 0 ? (
              <ExerciseList exercises={exercises} openId={wide ? openId : undefined} onOpen={open} />
            ) : (
              <EmptyLibrary onCreate={create} />
            )
          }
        </Loaded>
      </TabScreen>
    </SplitView>
  );
}
