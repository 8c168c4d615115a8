import type { ReactNode } from 'react';
import { spanFrom } from '../../domain/freeTime';
import { useFormat } from '../../hooks/useFormat';
import type { Picked } from '../../hooks/useRequestActions';
import { useT } from '../../hooks/useT';
import { requestStatuses, requestWords as words } from '../../i18n/requests';
import type { Translate } from '../../i18n/translate';
import type { Tone } from '../../theme/tokens';
import type { ClassRequest, RequestStatus } from '../../types/availability';
import { dotted } from '../../utils/labels';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const TONES: Record<RequestStatus, Tone> = {
  pending: 'muted',
  countered: 'warning',
  accepted: 'success',
  declined: 'danger',
  withdrawn: 'muted',
};

export const wishLabel = (t: Translate, { title }: Picked): string =>
  title ? t(words.spotIn, { title }) : t(words.privateClass);

export function RequestBadge({ status }: { status: RequestStatus }): ReactNode {
  return <Badge tone={TONES[status]} label={useT()(requestStatuses[status])} />;
}

interface RequestLinesProps {
  request: Picked & Partial<Pick<ClassRequest, 'counterStart' | 'proposedStart'>>;
  /** Such as the other person's name. */
  detail?: string;
}

/** When a request is for, and what it asks. */
export function RequestLines({ request, detail }: RequestLinesProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const { start, durationMin, counterStart, proposedStart } = request;
  return (
    <Column gap="xs">
      <Txt kind="section">{`${format.day(start)}, ${format.timeRange(spanFrom(start, durationMin))}`}</Txt>
      <Txt kind="secondary">{dotted(wishLabel(t, request), detail)}</Txt>
      {counterStart && proposedStart ? (
        <Txt kind="secondary">{t(words.firstAsked, { when: format.dayTime(proposedStart) })}</Txt>
      ) : null}
    </Column>
  );
}
