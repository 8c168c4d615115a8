import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { slotsIn } from '../../domain/freeTime';
import { USUAL_CLASS } from '../../domain/sessions';
import { useAnswer } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useRequestForm, type Picked } from '../../hooks/useRequestActions';
import { useT } from '../../hooks/useT';
import { classWords } from '../../i18n/classDetail';
import { requestWords as words } from '../../i18n/requests';
import { waitingWords } from '../../i18n/waitingList';
import { REQUEST_DURATIONS } from '../../types/availability';
import type { CoachLink } from '../../types/roster';
import { MessageButton } from '../messages/MessageButton';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { PickOne, Segments } from '../ui/Choices';
import { FormSheet } from '../ui/Forms';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { TextBox } from '../ui/TextBox';
import { OpenClasses } from './OpenClasses';
import { RequestLines } from './RequestLines';
import { SlotPicker } from './SlotPicker';

interface OpeningsProps {
  coach: CoachLink;
  onSent(): void;
}

/** What a player can ask one coach for: a free slot, or a class with room. */
export function Openings({ coach, onSent }: OpeningsProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const openings = useAnswer('classOpenings', { playerId: coach.id });
  const [wantsSpot, setWantsSpot] = useState(false);
  const [durationMin, setDurationMin] = useState(USUAL_CLASS.durationMin);
  const [picked, setPicked] = useState<Picked>();
  const { refusal } = openings;
  if (refusal?.code === 'archived') return <Note text={t(refusal.phrase, refusal.values)} />;

  const kinds = [
    { value: false, label: t(words.privateClass) },
    { value: true, label: t(words.joinClass) },
  ];
  const durations = REQUEST_DURATIONS.map((value) => ({ value, label: format.duration(value) }));

  function finish(): void {
    setPicked(undefined);
    toast(t(words.sent));
    onSent();
  }

  // The request may have been refused because the openings have changed.
  function pickAgain(): void {
    setPicked(undefined);
    openings.retry();
  }

  return (
    <>
      <Segments label={t(words.requestClass)} options={kinds} value={wantsSpot} onChange={setWantsSpot} />
      <Loaded live={openings}>
        {({ free, classes }) =>
          wantsSpot ? (
            <>
              <OpenClasses classes={classes} onPick={setPicked} />
              <Button
                kind="outline"
                icon="hourglass-outline"
                label={t(waitingWords.title)}
                onPress={() => navigation.navigate('WaitingList')}
              />
            </>
          ) : REQUEST_DURATIONS.every((minutes) => slotsIn(free, minutes).length === 0) ? (
            <Blank icon="time-outline" title={t(words.noFreeTime)} body={t(words.noTimeAtAllBody)}>
              <MessageButton userId={coach.coachId} label={t(classWords.messageCoach)} />
            </Blank>
          ) : (
            <>
              <PickOne label={t(words.duration)} options={durations} value={durationMin} onChange={setDurationMin} />
              <SlotPicker
                slots={slotsIn(free, durationMin)}
                value={picked?.start}
                onChange={(start) => setPicked(start ? { sessionId: null, title: '', start, durationMin } : undefined)}
              >
                <Blank icon="time-outline" title={t(words.noFreeTime)} body={t(words.noFreeTimeBody)} />
              </SlotPicker>
            </>
          )
        }
      </Loaded>
      {picked && <SendSheet coach={coach} picked={picked} onSent={finish} onClose={pickAgain} />}
    </>
  );
}

function SendSheet({ coach, picked, onSent, onClose }: OpeningsProps & { picked: Picked; onClose(): void }): ReactNode {
  const t = useT();
  const form = useRequestForm(coach.id, picked, onSent);
  return (
    <FormSheet title={t(words.requestClass)} form={form} submitLabel={t(words.send)} onClose={onClose}>
      <RequestLines request={picked} detail={coach.coachName} />
      <TextBox multiline label={t(words.note)} {...form.bind('note')} />
    </FormSheet>
  );
}
