import type { ReactNode } from 'react';
import { draftSpan, startFields } from '../../domain/classDraft';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useLevels, usePlayers } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { classWords } from '../../i18n/classDetail';
import { editorWords as words } from '../../i18n/classEditor';
import { common } from '../../i18n/common';
import type { ClassDraft } from '../../types/classDraft';
import { CLASS_LIMITS } from '../../types/classes';
import { FindTimeButton } from '../availability/FindTimeButton';
import { PlacePicker } from '../clubs/PlacePicker';
import { LevelPicker } from '../levels/LevelPicker';
import { ExercisePicker } from '../library/ExercisePicker';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Line } from '../ui/Stack';
import { StepperRow } from '../ui/Stepper';
import { TextBox } from '../ui/TextBox';
import { WhenBox } from '../ui/WhenBox';
import { ParticipantPicker } from './ParticipantPicker';
import { RepeatFields } from './RepeatFields';

const DURATION_STEP = 15;

/** The class editor's fields. Without `sessionId` the class is new, and may be made to repeat. */
export function ClassFields({ form, sessionId }: { form: Form<ClassDraft>; sessionId?: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const roster = usePlayers();
  const { data: levels = [] } = useLevels();
  const { playerIds, capacity, durationMin, levelId } = form.values;
  const span = draftSpan(form.values, format.zone);

  return (
    <>
      <TextBox
        label={t(words.title)}
        placeholder={t(words.titleExample)}
        autoFocus={!sessionId}
        enterKeyHint="done"
        {...form.bind('title')}
      />
      <Line top>
        <WhenBox mode="date" grow label={t(common.date)} {...form.bind('date')} />
        <WhenBox mode="time" grow label={t(words.time)} {...form.bind('time')} />
      </Line>
      <RowPanel>
        <StepperRow
          title={t(words.duration)}
          min={CLASS_LIMITS.minMinutes}
          max={CLASS_LIMITS.maxMinutes}
          step={DURATION_STEP}
          shown={format.duration(durationMin)}
          {...form.bind('durationMin')}
        />
        <StepperRow
          title={t(words.capacity)}
          min={Math.max(1, playerIds.length)}
          max={CLASS_LIMITS.capacity}
          {...form.bind('capacity')}
        />
      </RowPanel>
      {!sessionId && <RepeatFields form={form} span={span} />}
      {span && <PlacePicker {...form.bind('place')} span={span} sessionId={sessionId} failure={form.failure} />}
      {levels.length > 0 && <LevelPicker label={t(words.level)} levels={levels} {...form.bind('levelId')} />}
      <Section title={t(classWords.players, { taken: playerIds.length, capacity })}>
        <Loaded live={roster} compact>
          {(players) => (
            <ParticipantPicker form={form} roster={players} levels={levels} span={span} sessionId={sessionId} />
          )}
        </Loaded>
        <FindTimeButton
          playerIds={playerIds}
          durationMin={durationMin}
          onPick={(start) => form.change(startFields(start, format.zone))}
        />
      </Section>
      <ExercisePicker {...form.bind('exerciseIds')} levelId={levelId} />
    </>
  );
}
