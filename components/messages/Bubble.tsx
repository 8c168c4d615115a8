import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Sending, ShownMessage } from '../../hooks/useConversation';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { deliveryWords, messageWords } from '../../i18n/messages';
import { corner, space, tint } from '../../theme/tokens';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { LinkedText } from './LinkedText';

interface BubbleProps {
  message: ShownMessage;
  /** For screen readers, which cannot tell the two sides apart. */
  author: string;
  isMine: boolean;
  /** The message that a notification or a link was about. */
  highlighted: boolean;
  /** Shown on the reader's latest message. */
  receipt?: 'sent' | 'seen';
  sending: Sending;
}

export function Bubble({ message, author, isMine, highlighted, receipt, sending }: BubbleProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const format = useFormat();
  const { id, text, sentAt, classTitle, state } = message;
  const failure = state === 'failed' || state === 'refused' ? state : undefined;
  const progress = state === 'sending' ? state : receipt;
  return (
    <View style={[styles.place, isMine && styles.placeMine]}>
      <View
        role="article"
        aria-label={author}
        aria-current={highlighted}
        style={[
          styles.bubble,
          isMine ? styles.mine : styles.theirs,
          failure && styles.failed,
          highlighted && styles.lit,
        ]}
      >
        {classTitle ? (
          <Txt kind="caption" tone="accent">
            {t(messageWords.toClass, { title: classTitle })}
          </Txt>
        ) : null}
        <LinkedText text={text} />
        {failure ? (
          <Txt kind="caption" tone="danger" role="alert" style={styles.stamp}>
            {t(deliveryWords[failure])}
          </Txt>
        ) : (
          <Txt kind="caption" style={styles.stamp}>
            {dotted(highlighted ? format.dayTime(sentAt) : format.time(sentAt), progress && t(deliveryWords[progress]))}
          </Txt>
        )}
      </View>
      {failure && (
        <Line>
          <Button kind="link" label={t(common.delete)} onPress={() => sending.discard(id)} />
          <Button kind="link" icon="refresh" label={t(common.retry)} onPress={() => sending.send({ id, text })} />
        </Line>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  place: { alignItems: 'flex-start', paddingVertical: 3 },
  placeMine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: corner.l,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  mine: { backgroundColor: tint(palette.lime, palette.isDark ? 0.16 : 0.5), borderBottomRightRadius: 6 },
  theirs: { backgroundColor: palette.card, borderBottomLeftRadius: 6 },
  failed: { backgroundColor: 'transparent', borderColor: palette.danger, borderStyle: 'dashed' },
  lit: { borderColor: palette.accent },
  stamp: { alignSelf: 'flex-end', fontSize: 11 },
}));
