import type { ReactNode } from 'react';
import { ExcludedPlayers } from '../../components/seats/ExcludedPlayers';
import { SwitchRow } from '../../components/ui/ChoiceRows';
import { PickOne, type Choice } from '../../components/ui/Choices';
import { FormScreen } from '../../components/ui/Forms';
import { Loaded } from '../../components/ui/Loaded';
import { RowPanel, Section } from '../../components/ui/Panel';
import { Column, Line } from '../../components/ui/Stack';
import { StepperRow } from '../../components/ui/Stepper';
import { Txt } from '../../components/ui/Txt';
import { WhenBox } from '../../components/ui/WhenBox';
import { useMe } from '../../context/account';
import { toast } from '../../context/feedback';
import { useLeave } from '../../context/pane';
import { useFormat } from '../../hooks/useFormat';
import { useInviteRules, useInviteRulesForm } from '../../hooks/useSeats';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { inviteRulesWords as words } from '../../i18n/inviteRules';
import { SEAT_LIMITS, type InviteRules } from '../../types/seats';

const ANSWER_MINUTES = [30, 60, 120, 360, 1440];
const NOTICE_HOURS = [0, 1, 2, 6, 24];
const CUT_OFF_HOURS = [0, 6, 12, 24, 48];

export function InviteRulesScreen(): ReactNode {
  const t = useT();
  return (
    <Loaded live={useInviteRules()} screenTitle={t(words.title)}>
      {(rules) => <RulesForm rules={rules} />}
    </Loaded>
  );
}

function RulesForm({ rules }: { rules: InviteRules }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { zone } = useMe();
  const leave = useLeave();
  const form = useInviteRulesForm(rules, () => {
    toast(t(common.saved));
    leave();
  });
  const inHours = (value: number): Choice<number> => ({
    value,
    label: value ? format.duration(value * 60) : t(common.none),
  });
  return (
    <FormScreen title={t(words.title)} form={form}>
      <Column gap="s">
        <RowPanel>
          <SwitchRow icon="flash-outline" title={t(words.autoFill)} {...form.bind('autoFill')} />
        </RowPanel>
        <Txt kind="caption">{t(words.autoFillHint, { days: SEAT_LIMITS.autoFillDays })}</Txt>
      </Column>
      <Section title={t(words.howMany)}>
        <RowPanel>
          <StepperRow title={t(words.maxAtOnce)} min={1} max={SEAT_LIMITS.atOnce} {...form.bind('maxAtOnce')} />
          <StepperRow title={t(words.maxPerClass)} min={1} max={SEAT_LIMITS.perClass} {...form.bind('maxPerClass')} />
          <StepperRow
            title={t(words.maxPerPlayerDay)}
            min={1}
            max={SEAT_LIMITS.perPlayerDay}
            {...form.bind('maxPerPlayerDay')}
          />
        </RowPanel>
      </Section>
      <Section title={t(words.quiet)} hint={t(words.quietHint, { zone })}>
        <Line gap="m" top>
          <WhenBox grow mode="time" label={t(words.quietFrom)} {...form.bind('quietFrom')} />
          <WhenBox grow mode="time" label={t(words.quietTo)} {...form.bind('quietTo')} />
        </Line>
      </Section>
      <ExcludedPlayers {...form.bind('excludedPlayerIds')} />
      <Section title={t(words.timing)}>
        <PickOne label={t(words.leastNotice)} options={NOTICE_HOURS.map(inHours)} {...form.bind('leastNoticeHours')} />
        <PickOne
          label={t(words.answerTime)}
          options={ANSWER_MINUTES.map((value) => ({ value, label: format.duration(value) }))}
          {...form.bind('answerMinutes')}
        />
      </Section>
      <Section title={t(words.dropOuts)}>
        <PickOne
          label={t(words.cutOff)}
          hint={t(words.cutOffHint)}
          options={CUT_OFF_HOURS.map(inHours)}
          {...form.bind('cutOffHours')}
        />
      </Section>
    </FormScreen>
  );
}
