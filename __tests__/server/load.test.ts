import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {limits} from '../../rules/limits';
import {jpeg, twelveMegapixelHeic} from '../support/photos';
import {spawnServer} from './process';
import {form, newStorage, times} from './support';

const onLinux = {skip: process.platform !== 'linux' && 'reads /proc'};

async function watchedPractice(t) {
  const server = await spawnServer({
    ...(await newStorage()),
    RATE_LIMIT_PER_MINUTE: '1000000',
  });
  t.after(() => server.kill());
  const user = await server.signIn();
  function assertUnderOneGigabyte() {
    const status = readFileSync(`/proc/${server.pid}/status`, 'utf8');
    const megabytes = Math.round(
      Number(/VmHWM:\s+(\d+)/.exec(status)[1]) * 1.024e-3,
    );
    t.diagnostic(`peak memory ${megabytes} MB`);
    assert.ok(megabytes < 1000, `${megabytes} MB`);
  }
  return {user, client: await user.addClient(), assertUnderOneGigabyte};
}

test(
  '20 HEIC uploads of 12 MP at once fit in 1 GB, while records keep saving',
  onLinux,
  async t => {
    const {user, client, assertUnderOneGigabyte} = await watchedPractice(t);
    let isUploading = true;
    const uploads = times(20, () =>
      user.addImage(client.id, twelveMegapixelHeic()),
    ).finally(() => (isUploading = false));
    let saves = 0;
    for (; isUploading; saves++) {
      await user.addClient({contextNotes: String(saves)}, client.id);
    }
    for (const {fields} of await uploads) {
      assert.equal(fields.width * fields.height, 3024 * 4032);
    }
    // Were decoding to block the server, about one save would get in for each photo.
    assert.ok(saves > 100, `${saves} saves`);
    assertUnderOneGigabyte();
  },
);

test(
  'a crowd of the largest uploads is stored or told to retry, in 1 GB',
  onLinux,
  async t => {
    const {user, client, assertUnderOneGigabyte} = await watchedPractice(t);
    const upload = form(
      {record: {clientId: client.id}},
      Buffer.concat([await jpeg()], limits.photoBytes),
    );
    const send = () => user.put(`/images/${randomUUID()}`, upload);
    const outcomes = (await times(80, send)).map(
      ({body}) => body.code ?? 'stored',
    );
    assert.ok(outcomes.includes('stored'));
    assert.deepEqual(
      outcomes.filter(each => !['stored', 'busy'].includes(each)),
      [],
    );
    assert.equal((await send()).status, 200);
    assertUnderOneGigabyte();
  },
);
