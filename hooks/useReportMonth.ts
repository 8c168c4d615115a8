import { useState } from 'react';
import { dateOf, monthStartOf } from '../domain/time';
import { currentTime } from '../services/adapters';
import type { PlainDate, Zone } from '../types/basics';
import { useFormat } from './useFormat';

/** The month that a report is about, on the device's calendar. It starts as the current one. */
export function useReportMonth(): [{ month: PlainDate; zone: Zone }, (month: PlainDate) => void] {
  const { zone } = useFormat();
  const [month, setMonth] = useState(() => monthStartOf(dateOf(currentTime(), zone)));
  return [{ month, zone }, setMonth];
}
