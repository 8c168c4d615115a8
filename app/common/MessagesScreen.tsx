import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Conversation } from '../../components/messages/Conversation';
import { ThreadRow } from '../../components/messages/ThreadRow';
import { TabScreen } from '../../components/shell/TabScreen';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { LongList } from '../../components/ui/LongList';
import { SplitView } from '../../components/ui/SplitView';
import { useMe } from '../../context/account';
import { useNow } from '../../hooks/useNow';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { useShowThread, useThreads } from '../../hooks/useThreads';
import { useUnreadByThread, useUnreadMessageCount } from '../../hooks/useUnreadMessageCount';
import { useWide } from '../../hooks/useWide';
import { tabNames } from '../../i18n/common';
import { messageWords as words, newThreadWords } from '../../i18n/messages';
import type { Thread } from '../../types/messages';

export function MessagesScreen(): ReactNode {
  const t = useT();
  const now = useNow();
  const wide = useWide();
  const { role } = useMe();
  const navigation = useNavigation();
  const { threadId, messageId } = useParams<'Messages'>();
  const threads = useThreads();
  const unread = useUnreadByThread();
  const count = useUnreadMessageCount();
  const showThread = useShowThread();

  const startNew = (): void => navigation.navigate('NewThread');
  const closePane = (): void => navigation.navigate('Tabs', { screen: 'Messages', params: {} });

  // A window that gets too narrow for the pane keeps its thread, as a screen.
  const crowdedOutId = useIsFocused() && !wide ? threadId : undefined;
  const moveToScreen = useEffectEvent((id: string) => {
    closePane();
    showThread({ threadId: id, messageId });
  });
  useEffect(() => {
    if (crowdedOutId) moveToScreen(crowdedOutId);
  }, [crowdedOutId]);

  const renderThread = ({ item }: { item: Thread }) => (
    <ThreadRow
      thread={item}
      unread={unread[item.id] ?? 0}
      now={now}
      selected={item.id === threadId}
      onPress={() => showThread({ threadId: item.id })}
    />
  );
  const nothingYet = (
    <Blank
      icon="chatbubbles-outline"
      title={t(words.emptyTitle)}
      body={t(role === 'coach' ? words.emptyForCoach : words.emptyForPlayer)}
    >
      <Button label={t(words.start)} onPress={startNew} />
    </Blank>
  );
  const detail = threadId ? (
    <Conversation key={`${threadId}/${messageId}`} threadId={threadId} messageId={messageId} />
  ) : (
    threads.data?.length !== 0 && (
      <Blank icon="chatbubble-outline" title={t(words.pickTitle)} body={t(words.pickBody)} />
    )
  );

  return (
    <SplitView narrow="list" detail={detail} onClose={closePane}>
      <TabScreen
        title={t(tabNames.Messages)}
        subtitle={threads.data?.length ? t(words.unread, { count }) : undefined}
        actions={<IconButton kind="lime" icon="create-outline" label={t(newThreadWords.title)} onPress={startNew} />}
        fixed
      >
        <Loaded live={threads}>
          {(all) =>
            all.length > 0 || threads.showMore ? (
              <LongList
                data={all}
                keyExtractor={({ id }) => id}
                renderItem={renderThread}
                onEndReached={threads.showMore}
              />
            ) : (
              nothingYet
            )
          }
        </Loaded>
      </TabScreen>
    </SplitView>
  );
}
