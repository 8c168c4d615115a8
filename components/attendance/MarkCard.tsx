import type { ReactNode } from 'react';
import { turnout } from '../../domain/attendance';
import { useIsWaiting, useRecentMarks } from '../../hooks/useAttendance';
import { useOnline } from '../../hooks/useOnline';
import { themed, usePalette } from '../../hooks/usePalette';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { sideNames } from '../../i18n/common';
import { corner, space } from '../../theme/tokens';
import { ATTENDANCE, type Attendance, type Mark, type Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Column, Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { MARK_LOOKS } from './markLooks';

interface MarkCardProps {
  session: Session;
  player: Player;
  mark?: Mark;
  onMark(status: Attendance): unknown;
}

/** One participant with the four statuses. Tapping the chosen one again takes the mark back. */
export function MarkCard({ session, player, mark, onMark }: MarkCardProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const palette = usePalette();
  const levelOf = useLevelOf();
  const online = useOnline();
  const isWaiting = useIsWaiting(mark);
  const recent = turnout(useRecentMarks(session, player.id));

  return (
    <Panel style={styles.card}>
      <Line gap="m">
        <Portrait name={player.name} photoUrl={player.photoUrl} ring={levelOf(player.levelId)?.colour} />
        <Column gap="none" grow>
          <Txt kind="section" numberOfLines={2}>
            {player.name}
          </Txt>
          <Txt kind="secondary">
            {dotted(player.side && t(sideNames[player.side]), recent.count > 0 && t(attendanceWords.cameTo, recent))}
          </Txt>
        </Column>
        {isWaiting &&
          (online ? (
            <Icon name="cloud-upload-outline" size={16} tone="muted" />
          ) : (
            <Badge tone="warning" label={t(attendanceWords.waiting)} />
          ))}
      </Line>
      <Line role="radiogroup" aria-label={player.name} style={styles.statuses}>
        {ATTENDANCE.map((status) => {
          const chosen = mark?.status === status;
          const { icon, tone } = MARK_LOOKS[status];
          return (
            <Tap
              key={status}
              role="radio"
              aria-checked={chosen}
              onPress={() => onMark(chosen ? 'unmarked' : status)}
              style={[styles.status, chosen && { backgroundColor: palette[tone] }]}
            >
              {chosen && <Icon name={icon} size={15} tone="onSignal" />}
              <Txt kind="chip" tone={chosen ? 'onSignal' : 'text'} numberOfLines={1} style={styles.label}>
                {t(attendanceWords[status])}
              </Txt>
            </Tap>
          );
        })}
      </Line>
    </Panel>
  );
}

const useStyles = themed((palette) => ({
  card: { padding: space.m },
  statuses: { gap: 6 },
  status: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    paddingHorizontal: space.xs,
    borderRadius: corner.input,
    backgroundColor: palette.inset,
  },
  label: { fontSize: 13 },
}));
