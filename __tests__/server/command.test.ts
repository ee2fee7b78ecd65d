import assert from 'node:assert/strict';
import {mkdirSync, readdirSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {readConfig, settings} from '../../server/config';
import {jpeg, twelveMegapixelHeic} from '../support/photos';
import {runCommand, spawnServer} from './process';
import {newFolder, ok, refused, serverFor} from './support';

test('--help lists the commands and every setting', () => {
  const {status, output} = runCommand(['--help']);
  assert.equal(status, 0);
  for (const word of ['backup', 'restore', ...Object.keys(settings)]) {
    assert.ok(output.includes(word), word);
  }
  assert.equal(runCommand(['bakup', 'here']).status, 1);
});

test('a bad setting is refused by name, without its value', () => {
  const cases = [
    [{PORT: 'eighty'}, /^PORT must be a whole number/],
    [{PORT: '70000'}, /^PORT /],
    [{PUBLIC_URL: 'palms.example.com'}, /^PUBLIC_URL must be an address/],
    [
      {DATABASE_URL: 'mysql://me:hunter2@db/palms'},
      /^DATABASE_URL (?!.*hunter2)/,
    ],
    [
      {SMTP_URL: 'smtp://mail.example.com'},
      /^MAIL_FROM is needed with SMTP_URL/,
    ],
    [{S3_BUCKET: 'palms'}, /^S3_ENDPOINT is needed with S3_BUCKET/],
    [{TRUST_PROXY: 'true'}, /^TRUST_PROXY /],
    [{RATE_LIMIT_PER_MINUTE: '0'}, /^RATE_LIMIT_PER_MINUTE /],
  ];
  for (const [env, message] of cases) {
    assert.throws(() => readConfig(env), {message});
  }
  assert.equal(readConfig({PORT: ''}).port, 4680);
});

test('a port in use or a folder that cannot be made stops the start, by name', async t => {
  const {port} = new URL((await serverFor(t)).url);
  const inUse = runCommand([], {PORT: port, DATA_DIR: newFolder()});
  assert.equal(inUse.status, 1);
  assert.match(inUse.output, /PORT \d+.*in use/);
  const noFolder = runCommand([], {DATA_DIR: path.join(__filename, 'data')});
  assert.equal(noFolder.status, 1);
  assert.match(noFolder.output, /DATA_DIR/);
});

test('SIGTERM lets an upload finish, and leaves files that only their user can read', async t => {
  const dataDir = path.join(newFolder(), 'new');
  const server = await spawnServer({DATA_DIR: dataDir});
  t.after(() => server.kill());
  const user = await server.signIn();
  const client = await user.addClient();
  const slow = user.addImage(client.id, twelveMegapixelHeic());
  await user.addImage(client.id, await jpeg());

  assert.equal(await server.kill('SIGTERM'), 0);
  assert.equal((await slow).fields.height, 4032);
  const names = readdirSync(dataDir, {recursive: true});
  assert.ok(!names.includes('records.sqlite-wal'));
  for (const name of ['', ...names]) {
    assert.match(
      statSync(path.join(dataDir, name)).mode.toString(8),
      /00$/,
      name,
    );
  }
});

test('the browser build is served compressed, cached by name, under a strict policy', async t => {
  const webDir = path.join(newFolder(), 'web');
  mkdirSync(path.join(webDir, 'assets'), {recursive: true});
  writeFileSync(path.join(webDir, '../private.txt'), 'Private');
  for (const name of ['index.html', 'sw.js', 'assets/skia-ABCD1234.wasm']) {
    writeFileSync(path.join(webDir, name), name);
    writeFileSync(path.join(webDir, `${name}.gz`), gzipSync(name));
  }
  const server = await serverFor(t, {config: {webDir}});

  const page = await server.get('/?/client');
  assert.equal(String(ok(page)), 'index.html');
  assert.equal(page.headers.get('cache-control'), 'no-cache');
  assert.equal(page.headers.get('x-content-type-options'), 'nosniff');
  assert.equal(page.headers.get('referrer-policy'), 'no-referrer');
  assert.match(
    page.headers.get('content-security-policy'),
    /default-src 'none';script-src 'self' 'wasm-unsafe-eval';/,
  );
  assert.equal(
    (await server.get('/sw.js')).headers.get('cache-control'),
    'no-cache',
  );

  const {headers} = await server.get('/assets/skia-ABCD1234.wasm');
  assert.equal(headers.get('content-type'), 'application/wasm');
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.match(headers.get('cache-control'), /immutable/);

  const missing = await server.get('/assets/none.js');
  refused(missing, 404, 'not_found');
  assert.equal(missing.headers.get('cache-control'), 'no-store');
  assert.ok((await server.get('/..%2fprivate.txt')).status >= 400);
  const user = await server.signIn();
  const {headers: signedIn} = await user.get('/me');
  assert.equal(signedIn.get('cache-control'), 'no-store');
  assert.equal(signedIn.get('x-content-type-options'), 'nosniff');
  assert.match(signedIn.get('strict-transport-security'), /max-age/);
});
