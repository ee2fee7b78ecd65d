const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {mkdtempSync, openSync, readFileSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {setTimeout: pause} = require('node:timers/promises');

/** One real server for the whole run. Tests read sign-in codes from its log. */
module.exports = async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'palmistry-jest-'));
  const log = path.join(folder, 'log');
  const output = openSync(log, 'a');
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/main.ts'],
    {
      env: {
        PATH: process.env.PATH,
        PORT: '0',
        DATA_DIR: path.join(folder, 'data'),
      },
      stdio: ['ignore', output, output],
    },
  );
  const exited = once(server, 'exit');
  global.stopServer = async () => {
    server.kill();
    await exited;
    rmSync(folder, {recursive: true, force: true});
  };

  let url;
  while (!url) {
    await pause(50);
    const printed = readFileSync(log, 'utf8');
    if (server.exitCode !== null) {
      throw new Error(`The server did not start:\n${printed}`);
    }
    url = /http:\/\/[\w.]+:\d+/.exec(printed)?.[0];
  }
  Object.assign(process.env, {TEST_SERVER_URL: url, TEST_SERVER_LOG: log});
};
