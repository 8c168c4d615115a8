import type { ReactNode } from 'react';
import { useReadOutsideInbox } from '../../hooks/useNotices';
import { useArrivedPush, usePushRegistration } from '../../hooks/usePush';
import { PushBanner } from './PushBanner';

/** Registers the device for push, and shows and opens what arrives. */
export function PushBridge(): ReactNode {
  usePushRegistration();
  useReadOutsideInbox();
  const push = useArrivedPush();
  return push && <PushBanner key={push.id} push={push} />;
}
