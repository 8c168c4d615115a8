import type { DocumentPickerAsset } from 'expo-document-picker';

/** The picker's own `base64` option would read a huge file before its size could be refused. */
export const base64Of = ({ file }: DocumentPickerAsset): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file ?? new Blob());
  });
