/** An error whose message is written for the practitioner. */
export class Problem extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** What to show for anything thrown. */
export function messageOf(error: unknown): string {
  if (error instanceof Problem) {
    return error.message;
  }
  const detail = error instanceof Error ? ` (${error.message})` : '';
  return `Something went wrong on this device${detail}. Try again.`;
}

export const hasCode = (error: unknown, code: string) =>
  error instanceof Problem && error.code === code;
