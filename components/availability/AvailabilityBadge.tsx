import type { ReactNode } from 'react';
import { fitOf, isBookedDuring } from '../../domain/availability';
import { dateOf } from '../../domain/time';
import { usePlayerTimes } from '../../hooks/useAvailability';
import { useFormat } from '../../hooks/useFormat';
import { useSessions } from '../../hooks/useSessions';
import { useT } from '../../hooks/useT';
import { availabilityWords as words } from '../../i18n/availability';
import type { Span } from '../../types/basics';
import type { Player } from '../../types/roster';
import { Badge } from '../ui/Badge';

interface AvailabilityBadgeProps {
  player: Player;
  span: Span;
  /** The class being edited, which does not count as a booking. */
  sessionId?: string;
}

/** In the class editor: whether a player is free, unavailable or already booked. Nothing if unknown. */
export function AvailabilityBadge({ player, span, sessionId }: AvailabilityBadgeProps): ReactNode {
  const t = useT();
  const { data: sessions = [] } = useSessions(dateOf(span.start, useFormat().zone), 1);
  const others = sessions.filter(({ id }) => id !== sessionId);
  if (isBookedDuring(span, player.id, others)) return <Badge tone="warning" label={t(words.booked)} />;
  return player.userId ? <FitBadge userId={player.userId} span={span} /> : null;
}

function FitBadge({ userId, span }: { userId: string; span: Span }): ReactNode {
  const t = useT();
  const fit = fitOf(usePlayerTimes(userId).data, span);
  return fit === 'unknown' ? null : <Badge tone={fit === 'free' ? 'success' : 'danger'} label={t(words[fit])} />;
}
