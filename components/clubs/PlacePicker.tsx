import type { ReactNode } from 'react';
import type { PlaceChoice } from '../../types/classes';
import type { Span } from '../../types/basics';

/** A form field for club and court, showing which courts are free. Nothing for a coach with no club. */
export function PlacePicker(_props: {
  value: PlaceChoice;
  onChange(value: PlaceChoice): void;
  span: Span;
  sessionId?: string;
}): ReactNode {
  return null;
}
