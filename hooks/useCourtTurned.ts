import { useWindowDimensions } from 'react-native';

/** The court lies on its side where that makes it larger: in a window that is wider than it is high. */
export function useCourtTurned(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
