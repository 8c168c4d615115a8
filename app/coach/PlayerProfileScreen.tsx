import type { ReactNode } from 'react';
import { PlayerProfile } from '../../components/roster/PlayerProfile';
import { useParams } from '../../hooks/useParams';

export function PlayerProfileScreen(): ReactNode {
  return <PlayerProfile playerId={useParams<'PlayerProfile'>().playerId} />;
}
