/** The code in the newest email to this address, or nothing if none has come. */
export const lastCode = ({ mails }: { mails: { to: string; text?: string }[] }, email: string) =>
  mails.findLast(({ to }) => to === email)?.text?.match(/\b\d{6}\b/)?.[0] ?? '';
