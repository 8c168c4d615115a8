import { BlocksRow } from '../../components/messages/BlocksRow';
import { messageWords, moderationWords, newThreadWords } from '../../i18n/messages';
import { BlocksScreen } from '../common/BlocksScreen';
import { NewThreadScreen } from '../common/NewThreadScreen';
import { ThreadScreen } from '../common/ThreadScreen';
import type { Area } from './route';

export type MessagesParams = {
  Thread: { threadId: string; messageId?: string };
  NewThread: undefined;
  Blocks: undefined;
};

export const messagesArea: Area<MessagesParams> = {
  routes: {
    Thread: { path: 'messages/:threadId', title: messageWords.conversation, screen: () => ThreadScreen },
    NewThread: { path: 'messages/new', title: newThreadWords.title, screen: () => NewThreadScreen },
    Blocks: { path: 'blocked', title: moderationWords.blocked, screen: () => BlocksScreen },
  },
  menu: [{ group: 'account', row: () => BlocksRow }],
};
