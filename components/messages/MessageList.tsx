import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useMe } from '../../context/account';
import type { Partner } from '../../domain/threads';
import { dateOf } from '../../domain/time';
import { useReading, useReadMarker, type Sending, type ShownMessage } from '../../hooks/useConversation';
import { useFormat } from '../../hooks/useFormat';
import type { PagedWindow } from '../../hooks/useMessageWindow';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useT } from '../../hooks/useT';
import { useUnreadByThread } from '../../hooks/useUnreadMessageCount';
import { messageWords as words } from '../../i18n/messages';
import { size, space } from '../../theme/tokens';
import { DAY, type Instant } from '../../types/basics';
import { Spinner } from '../ui/Blank';
import { IconButton } from '../ui/IconButton';
import { Txt } from '../ui/Txt';
import { Bubble } from './Bubble';

/** As a share of the list's height: this near the end, a new message scrolls into view. */
const NEAR_END = 0.3;
/** Older days are named with their year. */
const RECENT = 180 * DAY;

interface MessageListProps {
  threadId: string;
  partner: Partner;
  window: PagedWindow;
  sending: Sending;
  /** The message to open at. */
  messageId?: string;
}

export function MessageList({ threadId, partner, window, sending, messageId }: MessageListProps): ReactNode {
  const t = useT();
  const me = useMe();
  const now = useNow();
  const format = useFormat();
  const online = useOnline();
  const list = useRef<FlashListRef<ShownMessage>>(null);
  const { messages, hasOlder, hasNewer } = window;
  const [openAt] = useState(() => messages.findIndex(({ id }) => id === messageId));
  const [isAway, setAway] = useState(false);
  const seenUpTo = useReadMarker(threadId, partner.id) ?? 0;
  const unread = useUnreadByThread()[threadId];
  useReading(threadId, messages);

  const shown: ShownMessage[] = hasNewer ? messages : [...messages, ...sending.outgoing];
  const myLatest = messages.filter(({ authorId }) => authorId === me.id).at(-1);

  const showEnd = (): void => (hasNewer ? window.jumpToEnd() : list.current?.scrollToEnd({ animated: true }));
  const followOwn = useEffectEvent(showEnd);
  const sendingId = sending.outgoing.filter(({ state }) => state === 'sending').at(-1)?.id;
  useEffect(() => {
    if (sendingId) followOwn();
  }, [sendingId]);

  // The keyboard shortens the list from below, which would hide the message that is being answered.
  const keepEnd = useEffectEvent(() => !isAway && !hasNewer && showEnd());
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => keepEnd());
    return () => subscription.remove();
  }, []);

  const watchScroll: ScrollViewProps['onScroll'] = ({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }) => setAway(contentSize.height - contentOffset.y > layoutMeasurement.height * (1 + NEAR_END));

  const dayOf = (message?: ShownMessage): string | undefined => message && dateOf(message.sentAt, format.zone);
  const dayName = (time: Instant): string => (now - time > RECENT ? format.date(time) : format.nearDay(time, now));

  const renderMessage: ListRenderItem<ShownMessage> = ({ item, index }) => {
    const isMine = item.authorId === me.id;
    // The first one loaded may be in the middle of its day.
    const startsDay = dayOf(item) !== dayOf(shown[index - 1]) && (index > 0 || !hasOlder);
    const receipt = item.sentAt <= seenUpTo ? 'seen' : 'sent';
    return (
      <>
        {startsDay && (
          <Txt kind="label" tone="muted" centred style={styles.day}>
            {dayName(item.sentAt)}
          </Txt>
        )}
        <Bubble
          message={item}
          author={isMine ? me.name : partner.name}
          isMine={isMine}
          highlighted={item.id === messageId}
          receipt={item === myLatest ? receipt : undefined}
          sending={sending}
        />
      </>
    );
  };

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        role="log"
        aria-label={t(words.conversation)}
        tabIndex={0}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={renderMessage}
        initialScrollIndex={openAt < 0 ? undefined : openAt}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : NEAR_END,
        }}
        onStartReached={() => window.load('hasOlder')}
        onEndReached={() => window.load('hasNewer')}
        onStartReachedThreshold={0.5}
        onScroll={watchScroll}
        ListHeaderComponent={<View style={styles.edge}>{hasOlder && online && <Spinner />}</View>}
        ListFooterComponent={hasNewer && online ? <Spinner /> : null}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {(isAway || hasNewer) && (
        <View style={styles.toLatest}>
          <IconButton icon="chevron-down" label={t(words.toLatest)} count={unread} onPress={showEnd} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  day: { paddingTop: space.l, paddingBottom: space.s },
  // Its height never changes, since the list keeps its place by its rows alone.
  edge: { height: size.target, justifyContent: 'center' },
  toLatest: { position: 'absolute', right: 0, bottom: space.s },
});
