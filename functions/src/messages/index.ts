import type { messagesCalls, MessagesRecords } from '../../../types/messages';
import type { Subject } from '../core/subject';
import { messageGroup } from './group';
import { reportMessage } from './moderation';
import { privacy } from './privacy';
import { findUser, introduceToCoach, openThread, openThreadByUsername, renameMember } from './threads';
import { messageSent, threadRead, userBlocked } from './unread';

export const messages: Subject<MessagesRecords, typeof messagesCalls> = {
  calls: { findUser, openThread, openThreadByUsername, messageGroup, reportMessage },
  on: { accountEdited: renameMember, playerJoined: introduceToCoach },
  triggers: { messageSent, threadRead, userBlocked },
  privacy,
};
