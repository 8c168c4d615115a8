import { useState, type ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { useT } from '../../hooks/useT';
import { groupWords } from '../../i18n/messages';
import type { Session } from '../../types/classes';
import { Button } from '../ui/Button';
import { GroupMessageSheet } from './GroupMessageSheet';

/** A growing `Button`: "Message the group". */
export function MessageGroupButton({ session }: { session: Session }): ReactNode {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const open = (): void =>
    session.playerIds.length > 0 ? setOpen(true) : toast(t(groupWords.nobody), { isError: true });
  return (
    <>
      <Button grow label={t(groupWords.title)} onPress={open} />
      {isOpen && <GroupMessageSheet session={session} onClose={() => setOpen(false)} />}
    </>
  );
}
