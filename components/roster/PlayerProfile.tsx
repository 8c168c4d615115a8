import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAttendanceRate } from '../../hooks/useAttendance';
import { useCall } from '../../hooks/useCall';
import { useEntryClaims } from '../../hooks/useJoining';
import { useLiveRecord } from '../../hooks/useLive';
import { useSeemsUnused } from '../../hooks/usePlayerEditing';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { sideNames } from '../../i18n/common';
import { levelWords } from '../../i18n/levels';
import { detailNames, playerProfileWords as words, playerWords } from '../../i18n/players';
import type { Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { ClassHistory } from '../attendance/ClassHistory';
import { ProfileAvailability } from '../availability/ProfileAvailability';
import { ProfileBalance } from '../billing/ProfileBalance';
import { ProfileEvaluationButtons } from '../evaluations/ProfileEvaluationButtons';
import { ProfileProgress } from '../evaluations/ProfileProgress';
import { MessageButton } from '../messages/MessageButton';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { Panel, Section } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Screen } from '../ui/Screen';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { ClaimCard } from './ClaimCard';
import { ContactCard } from './ContactCard';
import { ManagePlayer } from './ManagePlayer';
import { MoveSuggestion } from './MoveAccount';
import { NextClasses } from './NextClasses';

/** A whole screen on a phone, and the pane beside the list on a computer. */
export function PlayerProfile({ playerId }: { playerId: string }): ReactNode {
  const t = useT();
  const player = useLiveRecord('players', playerId);
  return (
    <Loaded live={player} screenTitle={t(words.title)}>
      {(loaded) => <Profile key={loaded.id} player={loaded} />}
    </Loaded>
  );
}

function Profile({ player }: { player: Player }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const claim = useEntryClaims().data?.find(({ id }) => id === player.id);
  const seemsUnused = useSeemsUnused(player);
  const edit = (): void => navigation.navigate('EditPlayer', { playerId: player.id });
  return (
    <Screen
      title={t(words.title)}
      actions={<IconButton icon="create-outline" label={t(playerWords.editPlayer)} onPress={edit} />}
    >
      <Hero player={player} />
      {claim && <ClaimCard claim={claim} player={player} />}
      {player.userId !== null && seemsUnused && <MoveSuggestion player={player} />}
      {player.archived ? (
        <ArchivedNote player={player} />
      ) : (
        <Line wrap>
          <ProfileEvaluationButtons player={player} />
          {player.userId ? <MessageButton userId={player.userId} /> : null}
        </Line>
      )}
      {!player.archived && player.levelId === null && (
        <Note icon="podium-outline" text={t(levelWords.noneYet)} action={{ label: t(levelWords.set), run: edit }} />
      )}
      <ProfileProgress player={player} />
      <ContactCard player={player} onEdit={edit} />
      <GameNotes player={player} />
      <ProfileBalance player={player} />
      <NextClasses player={player} />
      <ClassHistory player={player} />
      <ProfileAvailability player={player} />
      <ManagePlayer player={player} isClaimed={claim !== undefined} seemsUnused={seemsUnused} />
    </Screen>
  );
}

function Hero({ player }: { player: Player }): ReactNode {
  const t = useT();
  const level = useLevelOf()(player.levelId);
  const percent = useAttendanceRate(player);
  return (
    <Panel>
      <Line gap="m">
        <Portrait name={player.name} photoUrl={player.photoUrl} ring={level?.colour} diameter={64} />
        <Column gap="none" grow>
          <Txt kind="title" role="heading" aria-level={2}>
            {player.name}
          </Txt>
          <Txt kind="secondary">
            {dotted(level?.name ?? t(levelWords.noLevel), player.side && t(sideNames[player.side]))}
          </Txt>
          {percent !== undefined && <Txt kind="secondary">{t(words.attendance, { percent })}</Txt>}
        </Column>
      </Line>
    </Panel>
  );
}

function ArchivedNote({ player }: { player: Player }): ReactNode {
  const t = useT();
  const archiving = useCall('archivePlayer');
  const restore = { label: t(words.restore), run: () => archiving.run({ playerId: player.id, archived: false }) };
  return <Note icon="archive-outline" text={t(words.isArchived)} action={restore} />;
}

function GameNotes({ player }: { player: Player }): ReactNode {
  const t = useT();
  return (
    <Section title={t(words.game)} hint={t(words.gameHint)}>
      <Panel>
        {(['strengths', 'weaknesses'] as const).map((part) => (
          <Column key={part} gap="xs">
            <Txt kind="chip" tone="muted">
              {t(detailNames[part])}
            </Txt>
            <Txt tone={player[part] ? 'text' : 'muted'}>{player[part] || t(words.nothingNoted)}</Txt>
          </Column>
        ))}
      </Panel>
    </Section>
  );
}
