import type { ReactNode } from 'react';
import { placeLabel } from '../../domain/sessions';
import { useNow } from '../../hooks/useNow';
import { useNextClassesOf } from '../../hooks/useUpcomingClasses';
import type { Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { ClassesAhead } from '../home/ComingUp';

/** A profile's section of the classes that the player is booked in. */
export function NextClasses({ player }: { player: Player }): ReactNode {
  const now = useNow();
  const { data: sessions = [] } = useNextClassesOf(player, now);
  return (
    <ClassesAhead sessions={sessions} now={now} summaryOf={({ title, place }) => dotted(title, placeLabel(place))} />
  );
}
