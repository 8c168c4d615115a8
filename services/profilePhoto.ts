import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ownProfileWords } from '../i18n/accountSettings';
import type { MediaStore } from '../types/adapters';
import { refusal } from '../types/contract';
import { adapters } from './adapters';
import { requireConnection } from './connection';
import { explain } from './failures';

const PHOTO_PIXELS = 256;

/** A small square from the middle. Drawing it anew also drops where and when it was taken. */
async function pickSquare(): Promise<string | undefined> {
  // The system's picker needs no permission to read the library.
  const [picked] =
    (await launchImageLibraryAsync({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] })).assets ?? [];
  if (!picked) return undefined;
  const edge = Math.min(picked.width, picked.height);
  const margin = (length: number): number => Math.floor((length - edge) / 2);
  const image = await ImageManipulator.manipulate(picked.uri)
    .crop({ originX: margin(picked.width), originY: margin(picked.height), width: edge, height: edge })
    .resize({ width: PHOTO_PIXELS })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri;
}

/** Resolves to the stored photo's URL, or to undefined if none was picked. */
export async function pickPhoto(media: MediaStore): Promise<string | undefined> {
  requireConnection();
  const uri = await pickSquare().catch(() => Promise.reject(refusal(ownProfileWords, 'unreadablePhoto')));
  return uri && media.put({ uri, mimeType: 'image/jpeg' });
}

/** A file that stays behind is reported, and stops nothing. */
export async function discardPhoto(url: string | null): Promise<void> {
  if (url) await adapters().media?.remove(url).catch(explain);
}
