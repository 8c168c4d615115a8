import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import type { ClassRequest } from '../../types/availability';
import { dotted } from '../../utils/labels';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { RequestBadge, wishLabel } from './RequestLines';

/** Requests that need nothing more. An accepted one opens its class. */
export function ClosedRequests({ requests }: { requests: ClassRequest[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const isCoach = useMe().role === 'coach';

  function renderRequest(request: ClassRequest): ReactNode {
    const { id, start, status, sessionId, playerName, coachName } = request;
    return (
      <Row
        key={id}
        title={format.dayTime(start)}
        subtitle={dotted(wishLabel(t, request), isCoach ? playerName : coachName)}
        trailing={<RequestBadge status={status} />}
        onPress={
          status === 'accepted' && sessionId ? () => navigation.navigate('ClassDetail', { sessionId }) : undefined
        }
      />
    );
  }

  return <RowPanel>{requests.map(renderRequest)}</RowPanel>;
}
