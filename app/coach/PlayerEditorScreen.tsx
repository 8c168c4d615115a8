import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PlayerFields } from '../../components/roster/PlayerFields';
import { FormScreen } from '../../components/ui/Forms';
import { Loaded } from '../../components/ui/Loaded';
import { toast } from '../../context/feedback';
import { openPath } from '../../hooks/device';
import { useLiveRecord } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { usePlayerForm } from '../../hooks/usePlayerEditing';
import { useT } from '../../hooks/useT';
import { playerWords as words } from '../../i18n/players';
import type { Player } from '../../types/roster';

export function NewPlayerScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const form = usePlayerForm(undefined, () => {
    toast(t(words.added), { action: { label: t(words.addAnother), run: () => openPath('/players/new') } });
    navigation.goBack();
  });
  return (
    <FormScreen title={t(words.newPlayer)} form={form}>
      <PlayerFields form={form} />
    </FormScreen>
  );
}

export function EditPlayerScreen(): ReactNode {
  const t = useT();
  const player = useLiveRecord('players', useParams<'EditPlayer'>().playerId);
  return (
    <Loaded live={player} screenTitle={t(words.editPlayer)}>
      {(loaded) => <PlayerEditor player={loaded} />}
    </Loaded>
  );
}

function PlayerEditor({ player }: { player: Player }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const form = usePlayerForm(player, () => navigation.goBack());
  return (
    <FormScreen title={t(words.editPlayer)} subtitle={player.name} form={form}>
      <PlayerFields form={form} hasAccount={player.userId !== null} />
    </FormScreen>
  );
}
