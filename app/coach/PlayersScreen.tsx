import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AddPlayersSheet } from '../../components/roster/AddPlayersSheet';
import { WaitingClaims } from '../../components/roster/ClaimCard';
import { PlayerList } from '../../components/roster/PlayerList';
import { PlayerProfile } from '../../components/roster/PlayerProfile';
import { TabScreen } from '../../components/shell/TabScreen';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { SplitView } from '../../components/ui/SplitView';
import { useIsDue } from '../../hooks/useIsDue';
import { useParams } from '../../hooks/useParams';
import { usePlayers } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { tabNames } from '../../i18n/common';
import { levelWords } from '../../i18n/levels';
import { playerWords as words } from '../../i18n/players';
import { dotted } from '../../utils/labels';

export function PlayersScreen(): ReactNode {
  const t = useT();
  const wide = useWide();
  const navigation = useNavigation();
  const selectedId = useParams<'Players'>().playerId;
  const roster = usePlayers();
  const isDue = useIsDue();
  const [adding, setAdding] = useState(false);
  const active = roster.data?.filter(({ archived }) => !archived);
  const dueCount = active?.filter(isDue).length ?? 0;
  const summary =
    active &&
    dotted(t(levelWords.players, { count: active.length }), dueCount > 0 && t(words.dueCount, { count: dueCount }));

  const showBeside = (playerId?: string): void =>
    navigation.navigate('Tabs', { screen: 'Players', params: { playerId } });
  const open = (playerId: string): void =>
    wide ? showBeside(playerId) : navigation.navigate('PlayerProfile', { playerId });

  const nobodyYet = (
    <Blank icon="people-outline" title={t(words.emptyTitle)} body={t(words.emptyBody)}>
      <Button kind="lime" label={t(words.invite)} onPress={() => setAdding(true)} />
      <Button label={t(words.addByName)} onPress={() => navigation.navigate('NewPlayer')} />
      <Button label={t(words.import)} onPress={() => navigation.navigate('ImportPlayers')} />
    </Blank>
  );
  const nobodyChosen = roster.data?.length !== 0 && (
    <Blank icon="person-outline" title={t(words.pickTitle)} body={t(words.pickBody)} />
  );

  return (
    <SplitView
      narrow="list"
      detail={selectedId ? <PlayerProfile playerId={selectedId} /> : nobodyChosen}
      onClose={showBeside}
    >
      <TabScreen
        title={t(tabNames.Players)}
        subtitle={summary}
        actions={<IconButton kind="lime" icon="add" label={t(words.addPlayers)} onPress={() => setAdding(true)} />}
        fixed
      >
        <WaitingClaims onOpen={open} />
        <Loaded live={roster}>
          {(players) =>
            players.length > 0 ? (
              <PlayerList players={players} selectedId={wide ? selectedId : undefined} onOpen={open} />
            ) : (
              nobodyYet
            )
          }
        </Loaded>
        {adding && <AddPlayersSheet onClose={() => setAdding(false)} />}
      </TabScreen>
    </SplitView>
  );
}
