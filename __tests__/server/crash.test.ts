import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {setTimeout as pause} from 'node:timers/promises';
import {day} from '../../server/rates';
import {grainyJpeg} from '../support/photos';
import {eventually, spawnServer} from './process';
import {
  asPractitioner,
  form,
  newStorage,
  ok,
  serverFor,
  times,
} from './support';

const kills = Number(process.env.KILLS ?? 8);

test(`${kills} SIGKILLs during writes and uploads lose nothing that was acknowledged`, async t => {
  const env = {...(await newStorage()), RATE_LIMIT_PER_MINUTE: '1000000'};
  const photo = await grainyJpeg({width: 400, height: 300});
  const acknowledged = new Map();
  const note = row => acknowledged.set(row.id, row) && row;
  let signIn;

  async function work(user) {
    for (;;) {
      const client = note(await user.addClient({name: randomUUID()}));
      const image = note(await user.addImage(client.id, photo));
      note(await user.addLine(image.id));
      note(await user.addEvent(client.id));
      note(ok(await user.put(`/clients/${client.id}/face`, form({}, photo))));
      const doomed = await user.addImage(client.id, photo);
      note(ok(await user.delete(`/images/${doomed.id}`)));
    }
  }

  for (let kill = 0; kill < kills; kill++) {
    const server = await spawnServer(env);
    t.after(() => server.kill());
    signIn ??= await server.signIn();
    const {refreshToken, practitioner} = signIn;
    signIn = {
      practitioner,
      ...ok(await server.post('/auth/refresh', {refreshToken})),
    };
    const enough = acknowledged.size + 10;
    const stopped = times(6, () =>
      work(asPractitioner(server.url, signIn)).catch(error => error),
    );
    await eventually(() => acknowledged.size > enough);
    await pause((kill * 37) % 250);
    await server.kill();
    // A broken connection is the only way for a writer to stop.
    (await stopped).forEach(error =>
      assert.equal(error.name, 'TypeError', error),
    );
  }

  const server = await serverFor(t, {env});
  const user = asPractitioner(server.url, signIn);
  const rows = new Map((await user.pullAll()).map(row => [row.id, row]));
  for (const row of acknowledged.values()) {
    const kept = rows.get(row.id);
    assert.ok(kept?.seq >= row.seq, `lost ${row.kind}`);
    assert.equal(kept.deleted, row.deleted);
    assert.equal(kept.fields.name, row.fields.name);
  }
  const keys = [...rows.values()]
    .map(({fields}) => fields.storageKey ?? fields.facePhotoKey)
    .filter(Boolean);
  const whole = ok(await user.get(`/files/${keys[0]}`));
  assert.ok(whole.length > photo.length - 100);
  for (const key of keys) {
    assert.ok(ok(await user.get(`/files/${key}`)).equals(whole));
    ok(await user.get(`/files/${key}?size=thumb`));
  }

  server.advance(day);
  await server.services.jobs.runDue();
  const files = await server.services.files.list(user.id);
  assert.equal(files.length, keys.length * 2, 'files without a row remain');
  t.diagnostic(
    `${acknowledged.size} acknowledged records, ${keys.length} photos`,
  );
});
