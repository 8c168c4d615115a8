import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { hoursWords } from '../../i18n/availability';
import { requestWords } from '../../i18n/requests';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';

/** For a coach's sheet that has no time to offer. It closes the sheet on the way to the working hours. */
export function NoOwnFreeTime({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const navigation = useNavigation();

  function openWorkingHours(): void {
    onClose();
    navigation.navigate('WorkingHours');
  }

  return (
    <Blank icon="time-outline" title={t(requestWords.noFreeTime)} body={t(requestWords.noOwnFreeTime)}>
      <Button label={t(hoursWords.title)} onPress={openWorkingHours} />
    </Blank>
  );
}
