import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { ask } from '../../context/feedback';
import { partnerIn } from '../../domain/threads';
import { useSending } from '../../hooks/useConversation';
import { allLive, mapLive, useLiveRecord, type Live } from '../../hooks/useLive';
import { useMessageWindow, type PagedWindow } from '../../hooks/useMessageWindow';
import { useBlock, useUnblock } from '../../hooks/useModeration';
import { useT } from '../../hooks/useT';
import { useBlocks } from '../../hooks/useThreads';
import { messageWords, moderationWords as words } from '../../i18n/messages';
import type { Block, Message, Thread } from '../../types/messages';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ReportSheet } from './ReportSheet';

interface OpenThreadProps {
  thread: Thread;
  blocks: Block[];
  window: Live<PagedWindow>;
  messageId?: string;
}

function OpenThread({ thread, blocks, window, messageId }: OpenThreadProps): ReactNode {
  const t = useT();
  const partner = partnerIn(thread, useMe().id);
  const sending = useSending(thread.id, window.data);
  const block = useBlock(partner);
  const unblock = useUnblock();
  const [reporting, setReporting] = useState<Message[]>();
  const { name } = partner;
  const heading = { title: name, subtitle: `@${partner.username}` };

  if (blocks.some(({ blockedId }) => blockedId === partner.id))
    return (
      <Screen {...heading}>
        <Blank icon="ban-outline" title={t(words.hiddenTitle)} body={t(words.blockEffect)}>
          <Button label={t(words.unblock)} busy={unblock.busy} onPress={() => unblock.run(partner.id)} />
        </Blank>
      </Screen>
    );

  const theirs = window.data?.messages.filter(({ authorId }) => authorId === partner.id) ?? [];
  const report = (): void => setReporting(theirs);
  const defences: { label: string; value(): unknown; destructive?: boolean }[] = [
    { label: t(words.block), value: block.run, destructive: true },
    ...(theirs.length > 0 ? [{ label: t(words.report), value: report }] : []),
  ];
  const openMenu = async (): Promise<unknown> =>
    (await ask({ title: name, body: t(words.blockEffect), options: defences }))?.();

  const renderMessages = (loaded: PagedWindow): ReactNode =>
    loaded.messages.length + sending.outgoing.length > 0 ? (
      <MessageList
        key={loaded.jumps}
        threadId={thread.id}
        partner={partner}
        window={loaded}
        sending={sending}
        messageId={loaded.jumps === 0 ? messageId : undefined}
      />
    ) : (
      <Blank icon="chatbubble-outline" title={t(messageWords.firstTitle)} body={t(messageWords.firstBody, { name })} />
    );

  return (
    <Screen
      {...heading}
      fixed
      actions={<IconButton icon="ellipsis-horizontal" label={t(words.menu)} onPress={openMenu} />}
      footer={<Composer threadId={thread.id} sending={sending} />}
    >
      {thread.areStrangers && thread.starterId === partner.id && (
        <Panel>
          <Txt centred>{t(words.stranger, { name })}</Txt>
          <Line>
            {defences.map(({ label, value, destructive }) => (
              <Button key={label} small grow kind={destructive ? 'danger' : 'plain'} label={label} onPress={value} />
            ))}
          </Line>
        </Panel>
      )}
      <Loaded live={window}>{renderMessages}</Loaded>
      {reporting && (
        <ReportSheet
          threadId={thread.id}
          partner={partner}
          messages={reporting}
          block={block}
          onClose={() => setReporting(undefined)}
        />
      )}
    </Screen>
  );
}

/** A thread as a whole screen, or as the pane beside the list. Give it a key of both its props. */
export function Conversation({ threadId, messageId }: { threadId: string; messageId?: string }): ReactNode {
  const t = useT();
  const window = useMessageWindow(threadId, messageId);
  const parts = allLive(useLiveRecord('threads', threadId), useBlocks());
  return (
    <Loaded
      live={mapLive(parts, ([thread, blocks]) => thread && { thread, blocks })}
      screenTitle={t(messageWords.conversation)}
    >
      {(loaded) => <OpenThread {...loaded} window={window} messageId={messageId} />}
    </Loaded>
  );
}
