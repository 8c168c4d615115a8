import { useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';

/** Set where a screen is shown beside its list, on a computer. */
export const PaneContext = createContext<{ close(): void } | null>(null);

/** Leaves the screen: closes its pane, or goes back. */
export function useLeave(): () => void {
  const pane = use(PaneContext);
  const navigation = useNavigation();
  return () => (pane ? pane.close() : navigation.goBack());
}
