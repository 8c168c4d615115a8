import { getDocumentAsync } from 'expo-document-picker';
import { importRefusals } from '../i18n/importing';
import { refusal } from '../types/contract';
import { IMPORT_LIMITS, MEGABYTE, type ImportSource } from '../types/transfer';
import { base64Of } from './pickedFile';

export function requireImportableSize(bytes: number): void {
  const limit = IMPORT_LIMITS.megabytes;
  if (bytes > limit * MEGABYTE) throw refusal(importRefusals, 'fileTooBig', { limit });
}

/** Resolves to nothing if the picker is dismissed. It offers every file, since apps give a CSV file many types. */
export async function pickImportFile(): Promise<{ name: string; source: ImportSource } | undefined> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;
  requireImportableSize(asset.size ?? 0);
  return { name: asset.name, source: { base64: await base64Of(asset), text: '' } };
}
