import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { askFirst } from '../../context/feedback';
import { useLeave } from '../../context/pane';
import { useCall } from '../../hooks/useCall';
import { useT } from '../../hooks/useT';
import { clubWords } from '../../i18n/clubs';
import type { Club } from '../../types/clubs';
import { Button } from '../ui/Button';

/** The owner closes the club, and any other member leaves it. */
export function ClubExitButton({ club, isOwner }: { club: Club; isOwner: boolean }): ReactNode {
  const t = useT();
  const { role } = useMe();
  const exit = useCall(isOwner ? 'closeClub' : 'leaveClub', { onDone: useLeave() });
  const [action, title, body] = isOwner
    ? [clubWords.close, clubWords.closeTitle, clubWords.closeBody]
    : [clubWords.leave, clubWords.leaveTitle, clubWords[`${role}LeaveBody`]];

  async function confirm(): Promise<void> {
    if (await askFirst({ title: t(title, { name: club.name }), body: t(body), action: t(action) }))
      await exit.run({ clubId: club.id });
  }

  return <Button kind="danger" label={t(action)} busy={exit.busy} onPress={confirm} />;
}
