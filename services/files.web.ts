import type { EncodedFile } from '../types/basics';

/** Hands a file to the user, as a download. */
export async function offerFile({ name, mimeType, base64 }: EncodedFile): Promise<void> {
  Object.assign(document.createElement('a'), { download: name, href: `data:${mimeType};base64,${base64}` }).click();
}
