import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as pause} from 'node:timers/promises';
import {caller, codeIn, signInAt} from './support';

const root = path.join(__dirname, '../..');
const command = [process.execPath, '--import', 'tsx', 'server/main.ts'];
const options = (env: Record<string, string>) => ({
  cwd: root,
  env: {PATH: process.env.PATH, PORT: '0', ...env},
});

/** Runs the command line to its end. */
export function runCommand(args: string[], env = {}) {
  const {status, stdout, stderr} = spawnSync(
    command[0],
    [...command.slice(1), ...args],
    {...options(env), encoding: 'utf8'},
  );
  return {status, output: stdout + stderr};
}

/** Resolves with the first truthy value that `look` gives. */
export async function eventually(look: () => unknown) {
  for (const end = Date.now() + 120_000; Date.now() < end; await pause(10)) {
    const found = await look();
    if (found) {
      return found;
    }
  }
  throw new Error(`Never true: ${look}`);
}

/** The server in a process of its own. `before` is a shell command to run first. */
export async function spawnServer(env: Record<string, string>, before = ':') {
  const child = spawn(
    'sh',
    ['-c', `${before} && exec "$@"`, 'sh', ...command],
    options(env),
  );
  const log: string[] = [];
  for (const input of [child.stdout, child.stderr]) {
    createInterface({input}).on('line', line => log.push(line));
  }
  const exited = once(child, 'close');
  const url = await eventually(() => {
    if (child.exitCode !== null) {
      throw new Error(log.join('\n'));
    }
    return /running at (\S+)/.exec(log.join('\n'))?.[1];
  });
  const codeFor = (email: string) => eventually(() => codeIn(log, email));
  return {
    ...caller(url),
    url,
    log,
    pid: child.pid,
    codeFor,
    signIn: (email?: string) => signInAt(url, codeFor, email),
    /** Resolves with the exit code. */
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
