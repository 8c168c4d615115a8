import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { useLanguage } from '../../hooks/useT';
import { corner } from '../../theme/tokens';
import type { HoursShare } from '../../types/clubs';
import { decimalHours } from '../../utils/hours';
import { Panel } from '../ui/Panel';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** A bar for each share. Screen readers get the table beside it instead. */
export function HoursChart({ shares }: { shares: HoursShare[] }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const longest = Math.max(1, ...shares.map(({ minutes }) => minutes));
  return (
    <Panel aria-hidden>
      {shares.map(({ id, name, minutes }) => (
        <Column key={id} gap="xs">
          <Line>
            <Txt kind="chip" grow numberOfLines={1}>
              {name}
            </Txt>
            <Txt kind="secondary">{decimalHours(minutes, language)} h</Txt>
          </Line>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * minutes) / longest}%` }]} />
          </View>
        </Column>
      ))}
    </Panel>
  );
}

const useStyles = themed((palette) => ({
  track: { borderRadius: corner.pill, backgroundColor: palette.inset },
  bar: { height: 10, borderRadius: corner.pill, backgroundColor: palette.accent },
}));
