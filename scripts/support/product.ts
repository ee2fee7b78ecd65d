import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {setTimeout as pause} from 'node:timers/promises';

const serverBundle = path.resolve(__dirname, '../../dist/server/main.js');
const PATIENCE_MILLISECONDS = 60_000;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The built server as users run it, on a throwaway folder. For browser tests, benchmarks and the demo. */
export async function startProduct(settings: Record<string, string> = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'palmistry-'));
  const port = settings.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const output: string[] = [];
  const listeners = new Set<(line: string) => void>();

  async function printed(pattern: (line: string) => boolean, from: number) {
    for (const end = Date.now() + PATIENCE_MILLISECONDS; Date.now() < end;) {
      const line = output.slice(from).findLast(pattern);
      if (line) {
        return line;
      }
      await pause(10);
    }
    throw new Error(
      `The server did not print what was awaited:\n${output.join('\n')}`,
    );
  }

  async function launch() {
    const from = output.length;
    // Only PATH is inherited, so that nobody's real database or mail is used.
    const child = spawn(process.execPath, [serverBundle], {
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'production',
        ...settings,
        PORT: port,
        DATA_DIR: dataDir,
      },
    });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        output.push(line);
        listeners.forEach(listener => listener(line));
      });
    }
    const exited = once(child, 'exit');
    await Promise.race([
      printed(line => line.includes(`:${port}`), from),
      exited.then(() =>
        Promise.reject(new Error(output.slice(from).join('\n'))),
      ),
    ]);
    return {child, exited};
  }

  let running = await launch();

  async function stop() {
    running.child.kill('SIGTERM');
    await running.exited;
  }

  return {
    url,
    dataDir,
    /** Every line that the server has printed. */
    output,
    onLine: (listener: (line: string) => void) => listeners.add(listener),
    pid: () => running.child.pid,
    stop,
    /** Starts again after `stop`, on the same folder and port. */
    async resume() {
      running = await launch();
    },
    /** Runs `ask`, and resolves with the sign-in code that it makes the server print. */
    async codeFor(email: string, ask: () => Promise<unknown>) {
      const from = output.length;
      await ask();
      const prefix = `Sign-in code for ${email}: `;
      const line = await printed(text => text.includes(prefix), from);
      return line.slice(line.indexOf(prefix) + prefix.length).slice(0, 6);
    },
    async remove() {
      await stop();
      await rm(dataDir, {recursive: true, force: true});
    },
  };
}

export type Product = Awaited<ReturnType<typeof startProduct>>;
