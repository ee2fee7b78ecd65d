import {errorSchema} from '../../../rules/contract';
import {Problem} from '../../utils/problem';

/** A request that did not succeed. `status` is 0 when nothing answered. */
export class RequestProblem extends Problem {
  constructor(
    code: string,
    message: string,
    readonly status: number,
    /** The API itself said no, and would say so again. */
    readonly refused = false,
  ) {
    super(code, message);
  }
}

export const unreachable = (status = 0) =>
  new RequestProblem(
    'offline',
    'Can’t reach the server. Check your connection and try again.',
    status,
  );

export const signInNeeded = () =>
  new RequestProblem(
    'sign_in_needed',
    'Your sign-in has expired. Sign in again to continue.',
    0,
  );

/** Anything but the API's own error, such as a hotel's Wi-Fi page, counts as no connection. */
export function failureOf(status: number, body: unknown) {
  const {data: error} = errorSchema.safeParse(body);
  if (!error) {
    return unreachable(status);
  }
  const passing = status >= 500 || [401, 408, 429].includes(status);
  return new RequestProblem(error.code, error.message, status, !passing);
}

export const isRefusal = (
  error: unknown,
  ...statuses: number[]
): error is RequestProblem =>
  error instanceof RequestProblem &&
  error.refused &&
  error.code !== 'account_deleted' &&
  (statuses.length === 0 || statuses.includes(error.status));
