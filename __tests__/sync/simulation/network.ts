import {setImmediate as tick} from 'node:timers/promises';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import type {Network, Request} from '../../support/platform';
import {hotelPage, serverError} from '../support';

/** A seeded source of choices. */
export function chance(seed: number) {
  const generator = xoroshiro128plus(seed);
  const below = (count: number) => uniformInt(generator, 0, count - 1);
  return {
    below,
    pick: <Item>(items: Item[]) =>
      items.length ? items[below(items.length)] : undefined,
    /** One of the keys, in proportion to its weight. */
    weighted(weights: Record<string, number>) {
      const entries = Object.entries(weights);
      let left = below(entries.reduce((sum, [, weight]) => sum + weight, 0));
      return entries.find(([, weight]) => (left -= weight) < 0)[0];
    },
  };
}

/** Holds every request and reply until the simulation decides its fate. */
export function unreliableNetwork(
  server,
  random,
  tamper = (request: Request) => request,
) {
  const inFlight: (() => unknown)[] = [];
  let reliable = true;

  async function serve(request: Request) {
    const {method, url, headers, body} = tamper(request);
    const reply = await server.app.inject({
      method,
      url,
      headers,
      payload: body,
    });
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: reply.rawPayload,
    };
  }

  const send: Network = request =>
    new Promise((resolve, reject) => {
      const fail = () => reject(new Error('connection lost'));
      const later = (move: () => unknown) => inFlight.push(move);
      const fates = {
        arrives: async () => resolve(await serve(request)),
        async slowReply() {
          const reply = await serve(request);
          later(() => resolve(reply));
        },
        dropped: fail,
        replyLost: () => serve(request).then(fail),
        // The phone gives up, and the request turns up long after its retry.
        arrivesLate() {
          later(() => serve(request));
          fail();
        },
        async repeated() {
          later(() => serve(request));
          resolve(await serve(request));
        },
        serverError: () => resolve(serverError()),
        hotelPage: () => resolve(hotelPage()),
      };
      const odds = {
        arrives: 30,
        slowReply: 5,
        dropped: 1,
        replyLost: 2,
        arrivesLate: 2,
        repeated: 2,
        serverError: 1,
        hotelPage: 1,
      };
      later(() => fates[reliable ? 'arrives' : random.weighted(odds)]());
    });

  /** Moves one message on, chosen at random, and lets the phones react. */
  async function step() {
    if (inFlight.length > 0) {
      await inFlight.splice(random.below(inFlight.length), 1)[0]();
    }
    await tick();
  }

  return {
    send,
    step,
    setReliable: (value: boolean) => (reliable = value),
    /** Keeps messages moving until the task is over and none is left. */
    async during<Result>(task: Promise<Result>) {
      let over = false;
      task.catch(() => {}).then(() => (over = true));
      while (!over || inFlight.length > 0) {
        await step();
      }
      return task;
    },
  };
}
