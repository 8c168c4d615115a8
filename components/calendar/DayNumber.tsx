import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import { corner } from '../../theme/tokens';
import type { PlainDate } from '../../types/basics';
import { Txt } from '../ui/Txt';

interface DayNumberProps {
  date: PlainDate;
  isToday: boolean;
  isChosen?: boolean;
}

export function DayNumber({ date, isToday, isChosen }: DayNumberProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isChosen && styles.chosen, isToday && styles.today]}>
      <Txt kind="strong" tone={isToday ? 'onLime' : 'text'} maxFontSizeMultiplier={1.2}>
        {Number(date.slice(8))}
      </Txt>
    </View>
  );
}

const useStyles = themed((palette) => ({
  disc: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  chosen: { borderWidth: 2, borderColor: palette.accent },
  today: { backgroundColor: palette.lime },
}));
