import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { NewClubSheet } from '../../components/clubs/ClubSheets';
import { MembershipRow } from '../../components/clubs/MembershipRow';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { RowPanel } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { useMe } from '../../context/account';
import { useMemberships } from '../../hooks/useClubs';
import { useT } from '../../hooks/useT';
import { clubWords as words } from '../../i18n/clubs';

export function ClubsScreen(): ReactNode {
  const t = useT();
  const { role } = useMe();
  const navigation = useNavigation();
  const [creating, setCreating] = useState(false);
  const isCoach = role === 'coach';

  const footer = (
    <>
      {isCoach && <Button kind="lime" icon="add" label={t(words.create)} onPress={() => setCreating(true)} />}
      <Button
        kind={isCoach ? 'plain' : 'lime'}
        icon="qr-code-outline"
        label={t(words.join)}
        onPress={() => navigation.navigate('Join')}
      />
    </>
  );

  return (
    <Screen title={t(words.title)} width="form" footer={footer}>
      <Loaded live={useMemberships()}>
        {(memberships) =>
          memberships.length > 0 ? (
            <RowPanel>
              {memberships.map((membership) => (
                <MembershipRow key={membership.id} membership={membership} />
              ))}
            </RowPanel>
          ) : (
            <Blank icon="business-outline" title={t(words.emptyTitle)} body={t(words[`${role}EmptyBody`])} />
          )
        }
      </Loaded>
      {creating && <NewClubSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
