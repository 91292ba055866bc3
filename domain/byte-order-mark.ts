const MARK = '\uFEFF';

/** Excel reads a CSV file's accents properly only if the file starts with this mark. */
export const withByteOrderMark = (text: string): string =>
  text.startsWith(MARK) ? text : MARK + text;
