import type { PushSender } from '../../types/adapters';

export const recordingPush: PushSender | undefined = undefined;
