import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export const copyText = (text: string): Promise<unknown> => setStringAsync(text);

/** Many desktop browsers have no share sheet. */
export const hasShareSheet = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

export const shareText = (message: string): Promise<unknown> =>
  Share.share({ message }).catch((error: Error) => {
    // A browser rejects when its sheet is dismissed.
    if (error.name !== 'AbortError') throw error;
  });
