import { useWindowDimensions } from 'react-native';
import { size } from '../theme/tokens';

/** Whether the window is a computer's: a sidebar, and lists beside their detail. */
export const useWide = (): boolean => useWindowDimensions().width >= size.desktop;
