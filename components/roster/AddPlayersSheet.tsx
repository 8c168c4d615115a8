import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { playerWords as words } from '../../i18n/players';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { JoinLinkPanel } from './JoinLinkPanel';

export function AddPlayersSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const navigation = useNavigation();

  function open(screen: 'NewPlayer' | 'ImportPlayers'): void {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <Sheet title={t(words.addPlayers)} onClose={onClose}>
      <JoinLinkPanel />
      <RowPanel>
        <Row
          icon="person-add-outline"
          title={t(words.addByName)}
          subtitle={t(words.addByNameHint)}
          onPress={() => open('NewPlayer')}
        />
        <Row
          icon="document-text-outline"
          title={t(words.import)}
          subtitle={t(words.importHint)}
          onPress={() => open('ImportPlayers')}
        />
      </RowPanel>
    </Sheet>
  );
}
