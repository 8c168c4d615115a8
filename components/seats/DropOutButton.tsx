import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { PaneContext } from '../../context/pane';
import { isUpcoming } from '../../domain/sessions';
import { useDropOut } from '../../hooks/useDropOut';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { dropOutWords } from '../../i18n/dropOuts';
import type { Session } from '../../types/classes';
import { Button } from '../ui/Button';

/** A player's "I can't come". Nothing unless the class is upcoming. */
export function DropOutButton({ session }: { session: Session }): ReactNode {
  const t = useT();
  const now = useNow();
  const navigation = useNavigation();
  const pane = use(PaneContext);
  const dropOut = useDropOut({
    // The class is no longer theirs to see, and Home is where they can undo it.
    onDone() {
      pane?.close();
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
  });
  if (!isUpcoming(session, now)) return null;
  return <Button grow label={t(dropOutWords.cantCome)} busy={dropOut.busy} onPress={() => dropOut.run([session])} />;
}
