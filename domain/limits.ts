/** Past any of these, the answer is a quick refusal. */
export const limits = {
  jsonBytes: 100 * 1024,
  fileBytes: 20 * 1024 * 1024,
  fileRows: 100_000,
  nameLength: 200,
  noteLength: 2_000,
  pageDefault: 50,
  pageMost: 200,
  yearsAhead: 2,
  daysBack: 90,
  daysInPosting: 200,
} as const;

export const FILE_TOO_LARGE = `A file can be ${limits.fileBytes / 2 ** 20} MB at most.`;
