import {after, afterEach, before, beforeEach} from 'node:test';
import * as photos from '../support/photos';
import {ok, startServer} from './support';

// Importing this starts a server for the test file, and gives each test an empty pool and a new owner.
export let server, photo, owner, visitor;
before(async () => {
  server = await startServer({config: {accountRequestsPerMinute: 1e9}});
  photo = await photos.jpeg();
  visitor = await server.signIn();
});
beforeEach(async () => {
  owner = await server.signIn();
});
afterEach(() => owner.post('/pool/withdraw-all'));
after(() => server.close());

export const consent = (clientId: string, enabled: boolean, seen?: number) =>
  owner.put(`/clients/${clientId}/contribute`, {enabled, seen});

/** Every item that another practitioner sees right now. */
export async function visible(filter = '') {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = ok(await visitor.get(`/pool?${filter}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export async function pool(filter?: string) {
  await server.services.jobs.runDue();
  return visible(filter);
}

export async function contributor() {
  const {id} = await owner.addClient();
  ok(await consent(id, true));
  return id;
}
