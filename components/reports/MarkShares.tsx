import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { corner } from '../../theme/tokens';
import { ATTENDANCE } from '../../types/classes';
import type { MonthFigures } from '../../types/reports';
import { MARK_LOOKS } from '../attendance/markLooks';
import { Dot } from '../ui/Badge';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** One bar divided among the kinds of mark, with their counts under it. */
export function MarkShares({ marks }: Pick<MonthFigures, 'marks'>): ReactNode {
  const t = useT();
  const palette = usePalette();
  const shares = ATTENDANCE.filter((status) => marks[status] > 0).map((status) => ({
    status,
    colour: palette[MARK_LOOKS[status].tone],
  }));
  return (
    <>
      <View style={styles.bar}>
        {shares.map(({ status, colour }) => (
          <View key={status} style={{ flex: marks[status], backgroundColor: colour }} />
        ))}
      </View>
      <Line wrap gap="m">
        {shares.map(({ status, colour }) => (
          <Line key={status} gap="xs">
            <Dot colour={colour} />
            <Txt kind="caption">
              {t(attendanceWords[status])} {marks[status]}
            </Txt>
          </Line>
        ))}
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: corner.pill, overflow: 'hidden' },
});
