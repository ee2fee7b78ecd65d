import type {FastifyRequest} from 'fastify';
import ipaddr from 'ipaddr.js';
import {withCommas} from '../../rules/limits';
import {identify} from '../features/auth/tokens';
import {minute} from '../rates';
import {accountDeleted, Refusal} from '../refusal';

/** Who may call a route. A route that says nothing needs a sign-in. */
export type Access =
  /** Anyone, counted by address. */
  | 'public'
  /** Anyone, uncounted: the browser build's files and the health check. */
  | 'open'
  /** A sign-in, or a token of an account that has been deleted. */
  | 'evenDeleted';

export const signedOut = () =>
  new Refusal(401, 'signed_out', 'Sign in again to continue.');

/** An IPv6 subscriber has a whole network, so only the first eight bytes count. */
const networkOf = (address: string) =>
  ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : 'unknown';

/** Runs before every route, so that a new one is closed until it says otherwise. */
export async function guard(request: FastifyRequest) {
  const {services} = request.server;
  const {access} = request.routeOptions.config;
  if (access === 'open' || request.is404) {
    return;
  }
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller =
    access !== 'public' && token
      ? await identify(services, token, 'access')
      : undefined;

  const {accountRequestsPerMinute, addressRequestsPerMinute} = services.config;
  const [key, max] = caller
    ? [`account:${caller.accountId}`, accountRequestsPerMinute]
    : [`address:${networkOf(request.ip)}`, addressRequestsPerMinute];
  const message = `The limit is ${withCommas(max)} requests a minute.`;
  await services.rates.count({key, max, perMs: minute, message});

  if (access === 'public') {
    return;
  }
  if (!caller) {
    throw signedOut();
  }
  if (caller.deleted && access !== 'evenDeleted') {
    throw accountDeleted();
  }
  request.accountId = caller.accountId;
}
