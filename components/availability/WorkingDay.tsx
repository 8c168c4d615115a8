import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggled, without } from '../../domain/lists';
import { enteredEnd, nextRange, storedEnd, withDayCopied } from '../../domain/workingHours';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import type { HoursForm } from '../../hooks/useWorkingHours';
import { hoursWords as words } from '../../i18n/availability';
import { common } from '../../i18n/common';
import { space } from '../../theme/tokens';
import { AVAILABILITY_LIMITS, type WeeklyRange } from '../../types/availability';
import type { Weekday } from '../../types/basics';
import { Button } from '../ui/Button';
import { CheckRow, SwitchRow } from '../ui/ChoiceRows';
import { IconButton } from '../ui/IconButton';
import { RowPanel } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { Column, Line } from '../ui/Stack';
import { WhenBox } from '../ui/WhenBox';

/** One weekday of the working hours: its switch, its ranges, and copying them to other days. */
export function WorkingDay({ weekday, form }: { weekday: Weekday; form: HoursForm }): ReactNode {
  const t = useT();
  const day = useFormat().weekday(weekday, 'dddd');
  const [copying, setCopying] = useState(false);
  const { week } = form.values;
  const ranges = week.filter((range) => range.weekday === weekday);
  const isOn = ranges.length > 0;

  const setWeek = (changed: WeeklyRange[]): void => form.change({ week: changed });
  const addRange = (): void => setWeek([...week, nextRange(weekday, week)]);
  const edit = (range: WeeklyRange, changes: Partial<WeeklyRange>): void =>
    setWeek(week.map((other) => (other === range ? { ...range, ...changes } : other)));

  return (
    <RowPanel role="group" aria-label={day} style={styles.day}>
      <SwitchRow
        title={day}
        subtitle={isOn ? undefined : t(words.dayOff)}
        value={isOn}
        onChange={(on) => (on ? addRange() : setWeek(without(week, ranges)))}
      />
      {isOn && (
        <Column gap="s">
          {ranges.map((range, index) => (
            <Line key={index} top style={styles.range}>
              <WhenBox
                grow
                mode="time"
                label={t(words.from)}
                value={range.from}
                onChange={(from) => edit(range, { from })}
              />
              <WhenBox
                grow
                mode="time"
                label={t(words.to)}
                value={enteredEnd(range.to)}
                error={form.errorAt(`week[${week.indexOf(range)}]`)}
                onChange={(to) => edit(range, { to: storedEnd(to) })}
              />
              {ranges.length > 1 && (
                <View style={styles.remove}>
                  <IconButton
                    kind="bare"
                    icon="close"
                    tone="muted"
                    label={t(words.removeRange)}
                    onPress={() => setWeek(without(week, [range]))}
                  />
                </View>
              )}
            </Line>
          ))}
          <Line wrap style={styles.links}>
            <Button
              kind="link"
              small
              icon="add"
              label={t(words.addRange)}
              disabled={ranges.length >= AVAILABILITY_LIMITS.rangesADay}
              onPress={addRange}
            />
            <Button kind="link" small icon="copy-outline" label={t(words.copy)} onPress={() => setCopying(true)} />
          </Line>
        </Column>
      )}
      {copying && (
        <CopyDaySheet
          source={weekday}
          onCopy={(targets) => setWeek(withDayCopied(week, weekday, targets))}
          onClose={() => setCopying(false)}
        />
      )}
    </RowPanel>
  );
}

interface CopyDaySheetProps {
  source: Weekday;
  onCopy(targets: Weekday[]): void;
  onClose(): void;
}

function CopyDaySheet({ source, onCopy, onClose }: CopyDaySheetProps): ReactNode {
  const t = useT();
  const format = useFormat();
  const [targets, setTargets] = useState<Weekday[]>([]);

  function copy(): void {
    onCopy(targets);
    onClose();
  }

  return (
    <Sheet
      title={t(words.copyTitle, { day: format.weekday(source, 'dddd') })}
      onClose={onClose}
      footer={<Button kind="lime" label={t(common.copy)} disabled={targets.length === 0} onPress={copy} />}
    >
      <RowPanel>
        {without(format.weekdays, [source]).map((weekday) => (
          <CheckRow
            key={weekday}
            title={format.weekday(weekday, 'dddd')}
            value={targets.includes(weekday)}
            onChange={() => setTargets(toggled(targets, weekday))}
          />
        ))}
      </RowPanel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Tight enough for two twelve-hour times on a small phone.
  day: { paddingHorizontal: space.m },
  range: { gap: 6 },
  remove: { marginTop: 29, marginLeft: -10, marginRight: -space.l },
  links: { justifyContent: 'space-between', marginHorizontal: -space.m, marginTop: -space.xs, marginBottom: space.xs },
});
