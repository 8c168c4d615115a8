import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isMarked } from '../../domain/attendance';
import { freeSeats } from '../../domain/sessions';
import { useSessionMarks } from '../../hooks/useAttendance';
import { useIsDue } from '../../hooks/useIsDue';
import { themed, usePalette } from '../../hooks/usePalette';
import { useLevelOf, useParticipants } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { classWords as words } from '../../i18n/classDetail';
import { sideNames } from '../../i18n/common';
import { playerWords } from '../../i18n/players';
import { corner } from '../../theme/tokens';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { MarkBadge } from '../attendance/MarkBadge';
import { RecentMarks } from '../attendance/RecentMarks';
import { CoachDropOutButton } from '../seats/CoachDropOutButton';
import { Dot } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** Who is in a class: each with their mark, or until then with how their last classes went. */
export function ClassParticipants({ session, onAdd }: { session: Session; onAdd?(): void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const levelOf = useLevelOf();
  const isDue = useIsDue();
  const participants = useParticipants(session);
  const marks = useSessionMarks(session);
  // A series that grew from this class took in all its players, however they came to it.
  const hasRegulars = session.seriesId !== null && session.seriesId !== session.id;

  function renderPlayer(player: Player): ReactNode {
    const mark = marks.get(player.id);
    const isGuest = hasRegulars && session.guestIds.includes(player.id);
    const portrait = (
      <View>
        <Portrait name={player.name} photoUrl={player.photoUrl} ring={levelOf(player.levelId)?.colour} />
        {isDue(player) && <View role="img" aria-label={t(words.due)} style={styles.due} />}
      </View>
    );
    return (
      <Row
        key={player.id}
        leading={portrait}
        title={player.name}
        subtitle={dotted(player.side && t(sideNames[player.side]), isGuest && t(words.guest))}
        trailing={isMarked(mark) ? <MarkBadge mark={mark} /> : <RecentMarks session={session} playerId={player.id} />}
        controls={<CoachDropOutButton session={session} player={player} />}
        onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
      />
    );
  }

  return (
    <Section
      title={t(words.players, { taken: session.playerIds.length, capacity: session.capacity })}
      action={
        onAdd && freeSeats(session) > 0 && <Button kind="link" label={t(playerWords.addPlayers)} onPress={onAdd} />
      }
    >
      <Loaded live={participants} compact>
        {(players) => players.length > 0 && <RowPanel>{players.map(renderPlayer)}</RowPanel>}
      </Loaded>
      {participants.data?.some(isDue) && (
        <Line aria-hidden>
          <Dot colour={palette.warning} />
          <Txt kind="caption">{t(words.due)}</Txt>
        </Line>
      )}
    </Section>
  );
}

const useStyles = themed((palette) => ({
  due: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.warning,
  },
}));
