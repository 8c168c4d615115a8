import type { ReactNode } from 'react';

export function FinishSignUpScreen(): ReactNode {
  return null;
}
