#!/usr/bin/env node
import './smallHeap';
import {parseArgs} from 'node:util';
import {buildApp} from './app';
import {backUp} from './backup/backup';
import {restore} from './backup/restore';
import {readConfig, settings, type Config} from './config';

const help = `Palmistry Client Records: the server and the app's browser build.

Usage:
  palmistry-records                  Start the server
  palmistry-records backup FOLDER    Copy all records and photos to a new folder.
                                     The server can keep running.
  palmistry-records restore FOLDER   Fill the store from a backup. Add --replace
                                     if the store already holds accounts.

Settings, as environment variables:
${Object.entries(settings)
  .map(([name, {description}]) => `  ${name.padEnd(23)}${description}`)
  .join('\n')}`;

/** How long requests under way may take to finish once the server is told to stop. */
const graceMs = 10_000;

async function serve(config: Config) {
  const app = await buildApp(config);
  try {
    await app.listen({port: config.port, host: config.host});
  } catch (cause) {
    await app.close();
    const place = `HOST ${config.host}, PORT ${config.port}`;
    throw new Error(`The server cannot listen on ${place}.`, {cause});
  }
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      setInterval(() => app.server.closeIdleConnections(), 100).unref();
      setTimeout(() => app.server.closeAllConnections(), graceMs).unref();
      app.close().catch(fail);
    });
  }
  console.log(`Palmistry Client Records is running at ${app.listeningOrigin}`);
  if (!config.publicUrl && ['0.0.0.0', '::'].includes(config.host)) {
    console.log('Set PUBLIC_URL, or clients cannot open their intake links.');
  }
  if (!config.mail) {
    console.log('Mail is not set up, so sign-in codes appear here.');
  }
}

const summary = (counts: Record<string, number>) =>
  Object.entries(counts)
    .map(([what, count]) => `${what}: ${count}`)
    .join(', ');

async function main() {
  const {values, positionals} = parseArgs({
    options: {help: {type: 'boolean', short: 'h'}, replace: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (values.help) {
    return console.log(help);
  }
  // Whatever this process writes is private to the user who runs it.
  process.umask(0o077);
  const config = readConfig(process.env);
  const [command, folder = ''] = positionals;
  if (!command) {
    await serve(config);
  } else if (command === 'backup' && positionals.length === 2) {
    console.log(
      `Backed up to ${folder} (${summary(await backUp(config, folder))}).`,
    );
  } else if (command === 'restore' && positionals.length === 2) {
    const restored = await restore(config, folder, values);
    console.log(
      `Restored (${summary(restored)}). Everyone must sign in again.`,
    );
  } else {
    throw new Error(`That is not a command.\n\n${help}`);
  }
}

function fail(error: Error) {
  const cause = error.cause instanceof Error ? error.cause.message : '';
  console.error(`${error.message} ${cause}`.trim());
  process.exitCode = 1;
}

main().catch(fail);
