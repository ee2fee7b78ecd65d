import {Refusal} from './refusal';

const full = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
/** System, SQLite and PostgreSQL codes that say the storage failed, not the request. */
const outage =
  /^(E[A-Z_]+|SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)\w*|(08|53|57)\w{3})$/;

/** The PostgreSQL driver's own errors have no code. */
const lostConnection =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

const codeOf = (error: unknown) =>
  String((error as {code?: unknown} | null)?.code ?? '');

/** What to tell the app about a failure on the server's side. It retries all of them. */
export function refusalFor(error: unknown): Refusal {
  const code = codeOf(error);
  if (full.test(code)) {
    return new Refusal(
      507,
      'storage_full',
      "The server's disk is full. This can be saved there once it has room.",
    );
  }
  const isOutage =
    (outage.test(code) && !code.startsWith('ERR_')) ||
    (error instanceof Error && lostConnection.test(error.message));
  return isOutage
    ? new Refusal(
        503,
        'storage_unavailable',
        "The server's storage is not answering. Try again in a moment.",
      )
    : new Refusal(
        500,
        'server_error',
        'Something went wrong on the server. Try again in a moment.',
      );
}

/** A failure for the log: its kind and place. Never its message, which may quote a record. */
export function describeFault(error: unknown): string {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  if (error.cause) {
    return `${codeOf(error)} from ${describeFault(error.cause)}`.trim();
  }
  const frames = error.stack?.replace(error.message, '');
  const place = /^ +(at .+)$/m.exec(frames ?? '')?.[1];
  return [error.name, codeOf(error), place].filter(Boolean).join(' ');
}
