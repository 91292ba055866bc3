import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile({
  file,
}: DocumentPickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  if (!file) throw new Error('The browser did not hand over the file.');
  return new Uint8Array(await file.arrayBuffer());
}
