const OPENING_CHARACTERS = 200;

/** The start of a note on one line, so that a long one costs a list nothing. */
export const opening = (note: string) =>
  note
    .trimStart()
    .slice(0, OPENING_CHARACTERS)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/\s+/g, ' ');
