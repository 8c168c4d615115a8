import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { wantedSessionId } from '../../domain/classRequests';
import { freeSeats } from '../../domain/sessions';
import { useCall } from '../../hooks/useCall';
import { useLiveRecord } from '../../hooks/useLive';
import { useAnnounceBooking, useClosingButton } from '../../hooks/useRequestActions';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { classRefusals } from '../../i18n/classRefusals';
import { sideNames } from '../../i18n/common';
import { requestWords as words } from '../../i18n/requests';
import type { ClassRequest } from '../../types/availability';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { FailureNote, Note } from '../ui/Note';
import { Panel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Column, Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { AcceptSheet, SuggestSheet } from './AnswerSheets';
import { RequestLines } from './RequestLines';

/** An open request, with the coach's answers. */
export function IncomingRequest({ request }: { request: ClassRequest }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const levelOf = useLevelOf();
  const { id: requestId, playerId, playerName, note, status } = request;
  const sessionId = wantedSessionId(request);
  const player = useLiveRecord('players', playerId).data;
  const session = useLiveRecord('sessions', sessionId).data;
  const seating = useCall('acceptRequest', { inline: true, onDone: useAnnounceBooking() });
  const decline = useClosingButton('declineRequest', request);
  const [sheet, setSheet] = useState<'accept' | 'suggest'>();

  const level = levelOf(player?.levelId ?? null);
  const count = session ? freeSeats(session) : 0;
  const aboutClass =
    session &&
    dotted(levelOf(session.levelId)?.name, t(count > 0 ? words.seatsLeft : classRefusals.classFull, { count }));
  const accept = (): unknown => (sessionId ? seating.run({ requestId, place: null }) : setSheet('accept'));

  return (
    <Panel role="group" aria-label={playerName}>
      <Tap onPress={() => navigation.navigate('PlayerProfile', { playerId })}>
        <Line gap="m">
          <Portrait name={playerName} photoUrl={player?.photoUrl} ring={level?.colour} />
          <Column gap="none" grow>
            <Txt kind="strong">{playerName}</Txt>
            <Txt kind="secondary">{dotted(level?.name, player?.side && t(sideNames[player.side]))}</Txt>
          </Column>
        </Line>
      </Tap>
      <RequestLines request={request} detail={aboutClass ?? undefined} />
      {note ? <Note icon="chatbubble-outline" text={note} /> : null}
      {status === 'pending' && <FailureNote failure={seating.failure} />}
      <Line wrap>
        <Button small grow kind="danger" {...decline} />
        <Button small grow label={t(words.suggest)} onPress={() => setSheet('suggest')} />
        {status === 'pending' && (
          <Button small grow kind="lime" label={t(words.accept)} busy={seating.busy} onPress={accept} />
        )}
      </Line>
      {sheet === 'accept' && <AcceptSheet request={request} onClose={() => setSheet(undefined)} />}
      {sheet === 'suggest' && <SuggestSheet request={request} onClose={() => setSheet(undefined)} />}
    </Panel>
  );
}
