import { withByteOrderMark } from '@earlybell/domain/byte-order-mark';
import type { CsvFile } from '@earlybell/domain/contract/shapes';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the file in the phone's share sheet. */
export async function saveCsv({ fileName, text }: CsvFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(withByteOrderMark(text));
  await shareAsync(file.uri, {
    dialogTitle: fileName,
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}
