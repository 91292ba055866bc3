/** A "no" that is the caller's to hear: `code` is for programs, `message` for people. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}

export const invalidField = (field: string, message: string): Refusal =>
  new Refusal(400, 'invalid', message, { [field]: message });

export const notFound = (thing: string): Refusal =>
  new Refusal(404, 'not_found', `That ${thing} could not be found.`);

export const ruleRefusal = (code: string, message: string): Refusal =>
  new Refusal(409, code, message);
