import { useEffect, useState, type ReactNode } from 'react';
import { addDays } from '../../domain/time';
import { useSessions } from '../../hooks/useSessions';
import type { PlainDate } from '../../types/basics';

/** The first screen loads undisturbed. Someone who has turned one page soon turns another. */
const DELAY_MS = { first: 1200, later: 150 };

/** Shows nothing: it loads the weeks on either side of a date, so that turning the page waits for no answer. */
export function NearbyWeeks({ date, isWanted }: { date: PlainDate; isWanted: boolean }): ReactNode {
  const [settled, setSettled] = useState<PlainDate>();
  const delay = settled ? DELAY_MS.later : DELAY_MS.first;
  useEffect(() => {
    if (!isWanted) return undefined;
    const timer = setTimeout(() => setSettled(date), delay);
    return () => clearTimeout(timer);
  }, [date, isWanted, delay]);
  return settled ? <Listening from={addDays(settled, -7)} /> : null;
}

function Listening({ from }: { from: PlainDate }): ReactNode {
  useSessions(from, 15);
  return null;
}
