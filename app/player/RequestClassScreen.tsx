import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Openings } from '../../components/availability/Openings';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { PickOne } from '../../components/ui/Choices';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useMyCoaches } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { requestWords as words } from '../../i18n/requests';

export function RequestClassScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const live = useMyCoaches();
  const [pickedId, setPickedId] = useState<string>();
  const coaches = [...(live.data ?? [])].sort((a, b) => a.coachName.localeCompare(b.coachName));
  const coach = coaches.find(({ id }) => id === pickedId) ?? coaches[0];
  const options = coaches.map(({ id, coachName }) => ({ value: id, label: coachName }));

  return (
    <Screen title={t(words.requestClass)} subtitle={coach?.coachName} width="form">
      {coaches.length > 1 && (
        <PickOne label={t(words.coach)} options={options} value={coach?.id} onChange={setPickedId} />
      )}
      <Loaded live={live}>
        {() =>
          coach ? (
            <Openings coach={coach} onSent={() => navigation.goBack()} />
          ) : (
            <Blank icon="person-add-outline" title={t(words.noCoach)} body={t(words.noCoachBody)}>
              <Button kind="lime" label={t(words.joinCoach)} onPress={() => navigation.navigate('Join')} />
            </Blank>
          )
        }
      </Loaded>
    </Screen>
  );
}
