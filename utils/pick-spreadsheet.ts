import { FILE_TOO_LARGE, limits } from '@earlybell/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './read-picked-file';

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Undefined when the picker is dismissed. */
export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  // Any type may be picked: systems disagree on a CSV's, and the server judges by the contents.
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > limits.fileBytes) throw new Error(FILE_TOO_LARGE);
  return { name: asset.name, bytes: await readPickedFile(asset) };
}
