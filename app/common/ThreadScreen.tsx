import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Conversation } from '../../components/messages/Conversation';
import { useParams } from '../../hooks/useParams';
import { useShowThread } from '../../hooks/useThreads';
import { useWide } from '../../hooks/useWide';

/** Links to a message come here. On a computer it hands over to the pane beside the list. */
export function ThreadScreen(): ReactNode {
  const { threadId, messageId } = useParams<'Thread'>();
  const wide = useWide();
  const isFocused = useIsFocused();
  const showThread = useShowThread();

  const moveToPane = useEffectEvent(() => showThread({ threadId, messageId }));
  useEffect(() => {
    if (wide && isFocused) moveToPane();
  }, [wide, isFocused]);

  return !wide && <Conversation key={`${threadId}/${messageId}`} threadId={threadId} messageId={messageId} />;
}
