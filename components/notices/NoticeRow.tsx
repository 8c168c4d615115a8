import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openPath } from '../../hooks/device';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { noticeWords } from '../../i18n/notices';
import { corner, space } from '../../theme/tokens';
import type { Notice, NoticeTopic } from '../../types/notices';
import { Badge } from '../ui/Badge';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

const ICONS: Record<NoticeTopic, IconName> = {
  class: 'calendar-outline',
  cancellation: 'close-circle-outline',
  reminder: 'alarm-outline',
  player: 'person-outline',
  message: 'chatbubble-outline',
  evaluation: 'star-outline',
  request: 'file-tray-outline',
  seat: 'tennisball-outline',
  club: 'business-outline',
  payment: 'wallet-outline',
};

/** Unlike the kit's row, it never clips its text. */
export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const format = useFormat();
  const { topic, title, body, link, createdAt, read } = notice;
  return (
    <Tap onPress={() => openPath(link)} style={styles.row}>
      <Column gap="xs" style={styles.aside}>
        <View style={styles.disc}>
          <Icon name={ICONS[topic]} tone={topic === 'cancellation' ? 'danger' : 'accent'} />
        </View>
        {!read && <Badge label={t(noticeWords.unread)} tone="accent" />}
      </Column>
      <Column gap="xs" grow>
        <Line top>
          <Txt kind="strong" grow>
            {title}
          </Txt>
          <Txt kind="caption">{format.time(createdAt)}</Txt>
        </Line>
        <Txt kind="secondary">{body}</Txt>
      </Column>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.s,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderTopColor: palette.inset,
  },
  disc: { padding: 10, borderRadius: corner.pill, backgroundColor: palette.inset },
  aside: { minWidth: 52, alignItems: 'center' },
}));
