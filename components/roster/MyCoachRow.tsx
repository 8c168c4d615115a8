import type { ReactNode } from 'react';
import { askFirst } from '../../context/feedback';
import { useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { joinWords as words } from '../../i18n/joining';
import type { CoachLink, EntryClaim } from '../../types/roster';
import { Button } from '../ui/Button';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';

/** One of a player's coaches, or one who has yet to confirm them. */
export function MyCoachRow({ link }: { link: CoachLink | EntryClaim }): ReactNode {
  const t = useT();
  const format = useFormat();
  const leaving = useCall('leaveCoach');
  const hasJoined = 'joinedAt' in link;
  const title = t(words.leaveNamed, { name: link.coachName });

  const leave = async (): Promise<unknown> =>
    (await askFirst({ title, body: hasJoined ? t(words.leaveBody) : undefined, action: t(words.leave) })) &&
    leaving.run({ playerId: link.id });

  return (
    <Row
      leading={<Portrait name={link.coachName} />}
      title={link.coachName}
      subtitle={hasJoined ? t(words.since, { date: format.date(link.joinedAt) }) : t(words.waiting)}
      controls={
        <Button small kind="danger" label={t(words.leave)} spokenLabel={title} busy={leaving.busy} onPress={leave} />
      }
    />
  );
}
