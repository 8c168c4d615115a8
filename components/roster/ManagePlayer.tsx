import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { askFirst } from '../../context/feedback';
import { useLeave } from '../../context/pane';
import { useCall } from '../../hooks/useCall';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { playerProfileWords as words } from '../../i18n/players';
import type { Player } from '../../types/roster';
import type { IconName } from '../ui/Icon';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { JoinLinkPanel } from './JoinLinkPanel';
import { MoveAccountSheet } from './MoveAccount';

interface ManagePlayerProps {
  player: Player;
  /** Its personal link was used, and waits for the coach's answer. */
  isClaimed: boolean;
  seemsUnused: boolean;
}

export function ManagePlayer({ player, isClaimed, seemsUnused }: ManagePlayerProps): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'link' | 'move'>();
  const detaching = useCall('detachAccount');
  const archiving = useCall('archivePlayer');
  const deletion = useCall('deletePlayer', { onDone: useLeave() });
  const { id: playerId, name, email, archived } = player;
  const hasAccount = player.userId !== null;
  const mayInvite = !hasAccount && !isClaimed && !archived;
  const close = (): void => setSheet(undefined);
  if (sheet === 'link' && !mayInvite) setSheet(undefined);

  return (
    <Section title={t(words.manage)}>
      <RowPanel>
        <Row
          icon="calendar-outline"
          title={t(words.newClass)}
          disabled={archived}
          onPress={() => navigation.navigate('NewClass', { playerId })}
        />
        {mayInvite && (
          <Row
            icon="qr-code-outline"
            title={t(words.personalLink)}
            subtitle={t(words.personalLinkHint)}
            onPress={() => setSheet('link')}
          />
        )}
        {hasAccount && seemsUnused && (
          <Row
            icon="git-merge-outline"
            title={t(words.move)}
            subtitle={t(words.moveHint)}
            onPress={() => setSheet('move')}
          />
        )}
        {hasAccount && (
          <AskingRow
            icon="unlink-outline"
            title={t(words.detach)}
            body={t(words.detachBody, { email })}
            busy={detaching.busy}
            onConfirm={() => detaching.run({ playerId })}
          />
        )}
        {!archived && (
          <AskingRow
            icon="archive-outline"
            title={t(words.archive)}
            body={t(words.archiveBody, { name })}
            busy={archiving.busy}
            onConfirm={() => archiving.run({ playerId, archived: true })}
          />
        )}
        {!hasAccount && seemsUnused && (
          <AskingRow
            icon="trash-outline"
            title={t(words.delete)}
            body={t(words.deleteBody, { name })}
            busy={deletion.busy}
            onConfirm={() => deletion.run({ playerId })}
          />
        )}
      </RowPanel>
      {sheet === 'move' && <MoveAccountSheet player={player} onClose={close} />}
      {sheet === 'link' && (
        <Sheet title={t(words.personalLink)} onClose={close}>
          <JoinLinkPanel playerId={playerId} />
        </Sheet>
      )}
    </Section>
  );
}

interface AskingRowProps {
  icon: IconName;
  title: string;
  body: string;
  busy: boolean;
  onConfirm(): unknown;
}

function AskingRow({ icon, title, body, busy, onConfirm }: AskingRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Row
      icon={icon}
      tone="danger"
      title={title}
      chevron={false}
      disabled={busy}
      trailing={busy && <ActivityIndicator aria-hidden color={palette.danger} />}
      onPress={async () => (await askFirst({ title, body, action: title })) && onConfirm()}
    />
  );
}
