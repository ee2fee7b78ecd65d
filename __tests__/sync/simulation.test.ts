import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {simulate, simulationServer} from './simulation/run';

let server;
before(async () => (server = await simulationServer()));
after(() => server.close());

test('two phones lose nothing through drops, repeats, reordering, kills and wrong clocks', async () => {
  for (let seed = 1; seed <= 40; seed++) {
    await simulate(server, seed).catch(error => {
      throw new Error(`Seed ${seed}: ${error.message}`, {cause: error});
    });
  }
});

const withoutInBody = (name: string) => request =>
  request.method === 'PUT' && /json/.test(request.headers['Content-Type'])
    ? {
        ...request,
        body: JSON.stringify({...JSON.parse(request.body), [name]: undefined}),
      }
    : request;

const removedRules = {
  'an edit says what it replaces': withoutInBody('base'),
  'a deletion says what it has seen': request => ({
    ...request,
    url: request.url.replace(/\?seen=\d+/, ''),
  }),
};

for (const [rule, tamper] of Object.entries(removedRules)) {
  test(`the simulation fails without the rule that ${rule}`, () =>
    assert.rejects(async () => {
      for (let seed = 1; seed <= 1_000; seed++) {
        await simulate(server, seed, tamper);
      }
    }, /Saved values were lost/));
}
