import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { EncodedFile } from '../types/basics';

/** Hands a file to the user, through the share sheet. */
export async function offerFile({ name, mimeType, base64 }: EncodedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType });
}
