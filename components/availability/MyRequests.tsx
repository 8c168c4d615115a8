import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { isUnanswered } from '../../domain/classRequests';
import { without } from '../../domain/lists';
import { useCall } from '../../hooks/useCall';
import { useAnnounceBooking, useClosingButton } from '../../hooks/useRequestActions';
import { useMyRequests } from '../../hooks/useRequests';
import { useT } from '../../hooks/useT';
import { requestWords as words } from '../../i18n/requests';
import type { ClassRequest } from '../../types/availability';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { FailureNote } from '../ui/Note';
import { Panel, Section } from '../ui/Panel';
import { Line } from '../ui/Stack';
import { ClosedRequests } from './ClosedRequests';
import { RequestBadge, RequestLines } from './RequestLines';

const CLOSED_SHOWN = 3;

/** The section of a player's Home with their requests and "Request class". */
export function MyRequests(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const hasCoach = useMe().playerIds.length > 0;
  const live = useMyRequests();
  if (!hasCoach) return null;

  function renderRequests(requests: ClassRequest[]): ReactNode {
    const open = requests.filter(({ status }) => isUnanswered(status));
    const closed = without(requests, open).sort((a, b) => b.updatedAt - a.updatedAt);
    return (
      <>
        {open
          .filter(({ status }) => status === 'pending')
          .map((request) => (
            <OpenRequest key={request.id} request={request} />
          ))}
        {closed.length > 0 && <ClosedRequests requests={closed.slice(0, CLOSED_SHOWN)} />}
      </>
    );
  }

  return (
    <Section title={t(words.mine)}>
      <Loaded live={live} compact>
        {renderRequests}
      </Loaded>
      <Button
        kind="outline"
        icon="add"
        label={t(words.requestClass)}
        onPress={() => navigation.navigate('RequestClass')}
      />
    </Section>
  );
}

/** The requests that wait for the player's answer, which belong at the top of Home. */
export function SuggestedTimes(): ReactNode {
  const { data: requests = [] } = useMyRequests();
  return requests
    .filter(({ status }) => status === 'countered')
    .map((request) => <OpenRequest key={request.id} request={request} />);
}

function OpenRequest({ request }: { request: ClassRequest }): ReactNode {
  const t = useT();
  const { id: requestId, start, status, coachName } = request;
  const isCountered = status === 'countered';
  const accepting = useCall('acceptSuggestion', { inline: true, onDone: useAnnounceBooking() });
  const closing = useClosingButton(isCountered ? 'declineSuggestion' : 'withdrawRequest', request);
  return (
    <Panel featured={isCountered}>
      <Line>
        <RequestBadge status={status} />
      </Line>
      <RequestLines request={request} detail={coachName} />
      <FailureNote failure={accepting.failure} />
      <Line>
        <Button small grow {...closing} />
        {isCountered && (
          <Button
            small
            grow
            kind="lime"
            label={t(words.accept)}
            busy={accepting.busy}
            onPress={() => accepting.run({ requestId, start })}
          />
        )}
      </Line>
    </Panel>
  );
}
