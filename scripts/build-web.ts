import {build, type BuildOptions} from 'esbuild';
import {createHash} from 'node:crypto';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

const outdir = 'dist/web';
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];

const options = {
  absWorkingDir: path.resolve(__dirname, '..'),
  outdir,
  write: false,
  bundle: true,
  minify: !process.env.READABLE,
  format: 'esm',
  target: ['es2022', 'chrome111', 'safari17', 'firefox115'],
  publicPath: '/',
  jsx: 'automatic',
  assetNames: 'assets/[name]-[hash]',
  chunkNames: 'assets/[name]-[hash]',
  alias: {
    'react-native': 'react-native-web',
    'react-native/Libraries/Image/AssetRegistry':
      'react-native-web/dist/modules/AssetRegistry',
  },
  resolveExtensions: [...extensions.map(end => `.web${end}`), ...extensions],
  loader: {'.js': 'jsx', '.ttf': 'file', '.png': 'file', '.wasm': 'file'},
  // Optional requires that browsers do without: Node's, in Emscripten's
  // loaders, and the icon library's font loader, since page.css has the font.
  external: ['fs', 'path', 'crypto', 'expo-font'],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.NODE_ENV': '"production"',
    'process.env': '{}',
  },
  logLevel: 'error',
} satisfies BuildOptions;

type Files = Map<string, Uint8Array>;

async function bundle(overrides: BuildOptions): Promise<Files> {
  const {outputFiles} = await build({...options, ...overrides, write: false});
  return new Map(
    outputFiles.map(file => [
      `/${path.relative(outdir, file.path).replaceAll(path.sep, '/')}`,
      file.contents,
    ]),
  );
}

/** SQLite looks for its WebAssembly beside the worker. */
async function databaseWorker() {
  const files = await bundle({
    entryPoints: {'database-worker': 'src/services/device/databaseWorker.ts'},
  });
  const wasm = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  return files.set('/sqlite3.wasm', await readFile(wasm));
}

async function page(files: Files) {
  const main = (end: string) =>
    [...files.keys()].find(
      name => name.startsWith('/assets/main-') && name.endsWith(end),
    );
  const template = await readFile('web/index.html', 'utf8');
  return Buffer.from(
    template.replace(
      '<!-- bundles -->',
      `<link rel="stylesheet" href="${main('.css')}" />
    <script type="module" src="${main('.js')}"></script>`,
    ),
  );
}

function serviceWorker(files: Files) {
  const hash = createHash('sha256');
  files.forEach(contents => hash.update(contents));
  const names = [...files.keys()].map(name => name.replace('index.html', ''));
  return bundle({
    entryPoints: ['web/sw.ts'],
    format: 'iife',
    define: {BUILD: JSON.stringify({id: hash.digest('hex'), files: names})},
  });
}

async function write(name: string, contents: Uint8Array) {
  const file = path.join(outdir, name);
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(file, contents);
  await writeFile(`${file}.gz`, await promisify(gzip)(contents));
}

async function buildWeb() {
  const files = await bundle({
    entryPoints: ['web/main.ts'],
    entryNames: 'assets/[name]-[hash]',
    splitting: true,
  });
  (await databaseWorker()).forEach((contents, name) =>
    files.set(name, contents),
  );
  files.set('/logo.svg', await readFile('logo/logo.svg'));
  files.set('/index.html', await page(files));
  const all = [...files, ...(await serviceWorker(files))];
  await rm(outdir, {recursive: true, force: true});
  await Promise.all(all.map(([name, contents]) => write(name, contents)));
}

void buildWeb();
