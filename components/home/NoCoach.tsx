import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEntryClaims } from '../../hooks/useJoining';
import { useT } from '../../hooks/useT';
import { homeWords } from '../../i18n/calendar';
import { joinWords } from '../../i18n/joining';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';

/** Home for a player who has yet to join a coach, or to be confirmed by one. */
export function NoCoach(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const claim = useEntryClaims().data?.[0];
  if (claim) return <Blank icon="hourglass-outline" title={claim.coachName} body={t(joinWords.waiting)} />;
  return (
    <Blank icon="qr-code-outline" title={t(joinWords.noCoachTitle)} body={t(homeWords.noCoachBody)}>
      <Button kind="lime" label={t(joinWords.joinCoach)} onPress={() => navigation.navigate('Join')} />
    </Blank>
  );
}
