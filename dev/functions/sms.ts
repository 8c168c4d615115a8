import type { SmsSender } from '../../types/adapters';

export const recordingSms: SmsSender | undefined = undefined;
