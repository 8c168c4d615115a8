import type { ReactNode } from 'react';

export function MyProfileScreen(): ReactNode {
  return null;
}
