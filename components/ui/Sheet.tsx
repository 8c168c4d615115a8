import type { ReactNode } from 'react';
import { FeedbackLayer } from './FeedbackLayer';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** Render it while it is open: `{open && <Sheet … />}`. Toasts and questions show above it. */
export function Sheet(sheet: SheetProps): ReactNode {
  return <SheetFrame {...sheet} overlay={<FeedbackLayer />} />;
}
