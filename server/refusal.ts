/** An answer of `{code, message}`, whose message is written for the person who asked. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Also the answer for what belongs to another account. */
export const notFound = () =>
  new Refusal(404, 'not_found', 'There is nothing at this address.');

export const accountDeleted = () =>
  new Refusal(410, 'account_deleted', 'This account has been deleted.');
