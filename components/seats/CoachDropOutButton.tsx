import type { ReactNode } from 'react';
import { isUpcoming } from '../../domain/sessions';
import { useDropOut } from '../../hooks/useDropOut';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { dropOutWords } from '../../i18n/dropOuts';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { IconButton } from '../ui/IconButton';

/** On a participant's row: the coach frees their seat. Nothing unless the class is upcoming. */
export function CoachDropOutButton({ session, player }: { session: Session; player: Player }): ReactNode {
  const t = useT();
  const now = useNow();
  const dropOut = useDropOut({ player });
  if (!isUpcoming(session, now)) return null;
  return (
    <IconButton
      kind="bare"
      icon="person-remove-outline"
      tone="muted"
      label={t(dropOutWords.playerCantCome, { name: player.name })}
      busy={dropOut.busy}
      onPress={() => dropOut.run([session])}
    />
  );
}
