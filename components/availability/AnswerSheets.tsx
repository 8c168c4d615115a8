import { useState, type ReactNode } from 'react';
import { requestSpan } from '../../domain/classRequests';
import { slotsIn, spanFrom } from '../../domain/freeTime';
import { useAnswer, useCall } from '../../hooks/useCall';
import { useAnnounceBooking } from '../../hooks/useRequestActions';
import { useT } from '../../hooks/useT';
import { useUsualPlace } from '../../hooks/useUpcomingClasses';
import { requestWords as words } from '../../i18n/requests';
import type { ClassRequest } from '../../types/availability';
import type { Instant } from '../../types/basics';
import { PlacePicker } from '../clubs/PlacePicker';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { FailureNote } from '../ui/Note';
import { Sheet } from '../ui/Sheet';
import { NoOwnFreeTime } from './NoOwnFreeTime';
import { RequestLines } from './RequestLines';
import { SlotPicker } from './SlotPicker';

interface AnswerSheetProps {
  request: ClassRequest;
  onClose(): void;
}

/** Confirms a new class, with its court. It closes with its request's card. */
export function AcceptSheet({ request, onClose }: AnswerSheetProps): ReactNode {
  const t = useT();
  const [place, setPlace] = useState(useUsualPlace());
  const { run, busy, failure } = useCall('acceptRequest', { inline: true, onDone: useAnnounceBooking() });
  const footer = (
    <>
      <FailureNote failure={failure} />
      <Button kind="lime" label={t(words.accept)} busy={busy} onPress={() => run({ requestId: request.id, place })} />
    </>
  );
  return (
    <Sheet title={t(words.acceptTitle)} onClose={onClose} footer={footer}>
      <RequestLines request={request} detail={request.playerName} />
      <PlacePicker failure={failure} value={place} onChange={setPlace} span={requestSpan(request)} />
    </Sheet>
  );
}

/** Offers another time, out of those that the working hours and the other classes leave. */
export function SuggestSheet({ request, onClose }: AnswerSheetProps): ReactNode {
  const t = useT();
  const freeTime = useAnswer('myFreeTime', {});
  const [start, setStart] = useState<Instant>();
  const [place, setPlace] = useState(useUsualPlace());
  const { run, busy, failure } = useCall('suggestTime', { inline: true, onDone: onClose });
  const footer = (
    <>
      <FailureNote failure={failure} />
      <Button
        kind="lime"
        label={t(words.sendSuggestion)}
        busy={busy}
        disabled={!start}
        onPress={() => start && run({ requestId: request.id, start, place })}
      />
    </>
  );
  return (
    <Sheet title={t(words.suggest)} onClose={onClose} footer={footer}>
      <RequestLines request={request} detail={request.playerName} />
      <Loaded live={freeTime}>
        {(free) => (
          <SlotPicker
            slots={slotsIn(free, request.durationMin).filter((slot) => slot !== request.start)}
            near={request.start}
            value={start}
            onChange={setStart}
          >
            <NoOwnFreeTime onClose={onClose} />
          </SlotPicker>
        )}
      </Loaded>
      {start ? (
        <PlacePicker failure={failure} value={place} onChange={setPlace} span={spanFrom(start, request.durationMin)} />
      ) : null}
    </Sheet>
  );
}
