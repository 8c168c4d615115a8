import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { threadIdOf } from '../../domain/threads';
import { useCall } from '../../hooks/useCall';
import { useOnline } from '../../hooks/useOnline';
import { useT } from '../../hooks/useT';
import { useShowThread } from '../../hooks/useThreads';
import { messageWords } from '../../i18n/messages';
import { Button } from '../ui/Button';

/** A growing `Button` that opens the conversation with an account. Its label is "Message" unless given. */
export function MessageButton({ userId, label }: { userId: string; label?: string }): ReactNode {
  const t = useT();
  const me = useMe();
  const online = useOnline();
  const showThread = useShowThread();
  const opening = useCall('openThread', { onDone: showThread });
  const open = (): unknown => (online ? opening.run({ userId }) : showThread({ threadId: threadIdOf(me.id, userId) }));
  return <Button grow label={label ?? t(messageWords.message)} busy={opening.busy} onPress={open} />;
}
