import type { PushGateway } from '../../types/adapters';

export const createLocalPush = (): PushGateway | undefined => undefined;
