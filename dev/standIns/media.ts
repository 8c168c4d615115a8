import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { randomId } from '../../services/ids';
import type { MediaStore } from '../../types/adapters';

const inDocumentFolder: MediaStore = {
  async put({ uri }) {
    const source = new File(uri);
    const copy = new File(Paths.document, randomId() + source.extension);
    await source.copy(copy);
    return copy.uri;
  },
  async remove(url) {
    // A photo that was picked on another device has no file here.
    if (url.startsWith(Paths.document.uri)) new File(url).delete();
  },
};

const asDataUrls: MediaStore = {
  async put({ uri }) {
    const blob = await (await fetch(uri)).blob();
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = reject;
      reader.readAsDataURL(blob);
    });
  },
  // The URL is the whole file, so forgetting it removes it.
  remove: () => Promise.resolve(),
};

export const createLocalMedia = (): MediaStore => (Platform.OS === 'web' ? asDataUrls : inDocumentFolder);
