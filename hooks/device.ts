/** The small device services that screens and components use as they are. */
export { adapters, currentTime } from '../services/adapters';
export { hapticTick } from '../services/haptics';
export { openPath } from '../services/heldLink';
export { randomId } from '../services/ids';
