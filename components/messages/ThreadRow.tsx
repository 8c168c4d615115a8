import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { partnerIn } from '../../domain/threads';
import { dateOf } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { themed, usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { messageWords as words } from '../../i18n/messages';
import { space } from '../../theme/tokens';
import type { Instant } from '../../types/basics';
import type { Thread } from '../../types/messages';
import { dotted } from '../../utils/labels';
import { Count } from '../ui/Badge';
import { Portrait } from '../ui/Portrait';
import { Column, Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

interface ThreadRowProps {
  thread: Thread;
  unread: number;
  now: Instant;
  /** It is open beside the list. */
  selected: boolean;
  onPress(): void;
}

export function ThreadRow({ thread, unread, now, selected, onPress }: ThreadRowProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const { id, name, photoUrl } = partnerIn(thread, useMe().id);
  if (!thread.last) return null;

  const { authorId, text, sentAt } = thread.last;
  const preview = authorId === id ? text : t(words.fromMe, { text });
  const isToday = dateOf(sentAt, format.zone) === dateOf(now, format.zone);
  const when = isToday ? format.time(sentAt) : format.nearDay(sentAt, now);
  return (
    <Tap
      aria-label={dotted(name, unread > 0 && t(words.unread, { count: unread }), preview, when)}
      onPress={onPress}
      style={styles.row}
    >
      <Portrait name={name} photoUrl={photoUrl} ring={selected ? palette.accent : undefined} />
      <Column gap="none" grow>
        <Line>
          <Txt kind="section" tone={selected ? 'accent' : 'text'} numberOfLines={1} grow>
            {name}
          </Txt>
          <Txt kind="caption" tone={unread > 0 ? 'accent' : 'muted'}>
            {when}
          </Txt>
        </Line>
        <Line style={styles.second}>
          <Txt kind="secondary" tone={unread > 0 ? 'text' : 'muted'} numberOfLines={1} grow>
            {preview}
          </Txt>
          <Count value={unread} />
        </Line>
      </Column>
    </Tap>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderBottomColor: palette.inset,
  },
  second: { marginTop: 2 },
}));
