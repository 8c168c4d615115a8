import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT';
import { calendarWords } from '../../i18n/calendar';
import { size, space } from '../../theme/tokens';
import { FirstSteps } from '../accounts/FirstSteps';
import { Blank } from '../ui/Blank';

/** What a coach with no class sees in place of the calendar. `children` is the button that creates one. */
export function FirstClassPrompt({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <View>
        <Blank icon="calendar-outline" title={t(calendarWords.emptyTitle)} body={t(calendarWords.emptyBody)}>
          {children}
        </Blank>
      </View>
      <FirstSteps />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingBottom: space.xl,
  },
});
