import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MyCoachRow } from '../../components/roster/MyCoachRow';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { RowPanel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { useEntryClaims } from '../../hooks/useJoining';
import { mapLive } from '../../hooks/useLive';
import { useMyCoaches } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { joinWords as words } from '../../i18n/joining';
import { byId } from '../../domain/lists';

export function MyCoachesScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const claims = useEntryClaims().data ?? [];
  const coaches = mapLive(useMyCoaches(), (links) => [...byId([...claims, ...links]).values()]);
  return (
    <Screen
      title={t(words.myCoaches)}
      width="form"
      footer={
        <Button
          kind="lime"
          icon="qr-code-outline"
          label={t(words.joinCoach)}
          onPress={() => navigation.navigate('Join')}
        />
      }
    >
      <Loaded live={coaches}>
        {(links) =>
          links.length > 0 ? (
            <RowPanel>
              {links.map((link) => (
                <MyCoachRow key={link.id} link={link} />
              ))}
            </RowPanel>
          ) : (
            <Blank icon="people-outline" title={t(words.noCoachTitle)} body={t(words.noCoachBody)} />
          )
        }
      </Loaded>
    </Screen>
  );
}
