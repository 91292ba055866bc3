import { withByteOrderMark } from '@earlybell/domain/byte-order-mark';
import type { CsvFile } from '@earlybell/domain/contract/shapes';
import { MS_PER_MINUTE } from '@earlybell/domain/instant';

/** Downloads the file. */
export async function saveCsv({ fileName, text }: CsvFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([withByteOrderMark(text)], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  // A browser may ask its user first, and read the file only then.
  setTimeout(() => URL.revokeObjectURL(link.href), MS_PER_MINUTE);
}
