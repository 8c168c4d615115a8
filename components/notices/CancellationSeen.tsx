import type { ReactNode } from 'react';
import { without } from '../../domain/lists';
import { dialable } from '../../domain/players';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useParticipants } from '../../hooks/useRoster';
import { useOpenOrCopy, useShare } from '../../hooks/useShare';
import { useT } from '../../hooks/useT';
import { seenWords as words } from '../../i18n/notices';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';

function UnawareRow({ player: { name, userId, email, notifyEmail, phone } }: { player: Player }): ReactNode {
  const t = useT();
  const withNoAccount = email && notifyEmail ? words.emailOnly : words.untold;
  const openOrCopy = useOpenOrCopy();
  const call = (): Promise<unknown> => openOrCopy(`tel:${dialable(phone)}`, phone);
  return (
    <Row
      title={name}
      subtitle={t(userId ? words.unopened : withNoAccount)}
      controls={phone ? <IconButton icon="call-outline" label={t(words.call, { name })} onPress={call} /> : null}
    />
  );
}

/** On a canceled class, for its coach: who has not yet seen the notice. */
export function CancellationSeen({ session }: { session: Session }): ReactNode {
  const t = useT();
  const now = useNow();
  const format = useFormat();
  const { share } = useShare();
  const playerIds = without(session.playerIds, session.cancelSeenBy);
  const unaware = useParticipants({ playerIds });

  if (session.status !== 'canceled' || session.end <= now || session.playerIds.length === 0) return null;
  if (playerIds.length === 0) return <Note tone="success" text={t(words.everyone)} />;
  const values = { title: session.title, when: format.dayTime(session.start), reason: session.cancelReason };
  return (
    <Section title={t(words.notYet, { count: playerIds.length })}>
      <Loaded live={unaware} compact>
        {(players) => (
          <RowPanel role="group" aria-label={t(words.notYet, { count: playerIds.length })}>
            {players.map((player) => (
              <UnawareRow key={player.id} player={player} />
            ))}
          </RowPanel>
        )}
      </Loaded>
      <Button icon="share-outline" label={t(words.share)} onPress={() => share(t(words.shared, values).trim())} />
    </Section>
  );
}
