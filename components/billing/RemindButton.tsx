import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { toast } from '../../context/feedback';
import { isReachable } from '../../domain/seats/rules';
import { currentTime } from '../../hooks/device';
import type { PlayerStanding } from '../../hooks/useBilling';
import { useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useShare } from '../../hooks/useShare';
import { useT } from '../../hooks/useT';
import { billingWords as words } from '../../i18n/billing';
import { common } from '../../i18n/common';
import { invitationWords } from '../../i18n/invitations';
import type { Currency, ReminderTopic } from '../../types/billing';
import { balanceReminder } from '../../utils/balanceReminder';
import { Button } from '../ui/Button';

interface RemindButtonProps {
  player: PlayerStanding;
  topic: ReminderTopic;
  currency: Currency;
}

/** Sends a reminder in one tap. For a player whom no notice reaches, it hands the same words to the share sheet. */
export function RemindButton({ player, topic, currency }: RemindButtonProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { zone } = useMe();
  const { share } = useShare();
  const reminder = useCall('remindOfBalance', {
    onDone: ({ heldUntil }) =>
      toast(heldUntil ? t(invitationWords.sentLater, { time: format.time(heldUntil) }) : t(words.reminded)),
  });
  const sends = isReachable(player);
  const wording = (): string => t(balanceReminder(topic, player.standing, { currency, zone, now: currentTime() }).body);
  return (
    <Button
      small
      label={t(sends ? words.remind : common.share)}
      spokenLabel={t(sends ? words.remindNamed : words.shareNamed, { name: player.name })}
      busy={reminder.busy}
      onPress={() => (sends ? reminder.run({ playerId: player.id, topic }) : share(wording()))}
    />
  );
}
