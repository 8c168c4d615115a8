import type { MediaStore } from '../../types/adapters';

export const createLocalMedia = (): MediaStore | undefined => undefined;
