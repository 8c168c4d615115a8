import type { ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { classWords } from '../../i18n/classDetail';
import type { Session } from '../../types/classes';
import { MessageButton } from '../messages/MessageButton';
import { DropOutButton } from '../seats/DropOutButton';
import { Line } from '../ui/Stack';

export function PlayerClassActions({ session }: { session: Session }): ReactNode {
  const t = useT();
  return (
    <Line wrap>
      <DropOutButton session={session} />
      <MessageButton userId={session.coachId} label={t(classWords.messageCoach)} />
    </Line>
  );
}
