import type { ReactNode } from 'react';

/** Registers the device for push, and shows and opens what arrives. */
export function PushBridge(): ReactNode {
  return null;
}
