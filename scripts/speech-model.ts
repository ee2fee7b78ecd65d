import {exec, execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {
  mkdir,
  mkdtemp,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

// Moonshine tiny (English, MIT) comes inside its makers' package. The package's
// dependencies run downloads of their own, so only its tarball is taken.
const moonshine = {
  spec: '@moonshine-ai/moonshine-js@0.1.29',
  sha512:
    'Gx1B3mJcbM68ihSy/LyJEuEkGq7sYMqTb04zNdcIeidU0URVlSmXP0GyiQOTTAqDZQXlIC7k+bky+FdXk0UPlg==',
};
const MODEL_IN_TARBALL = 'package/dist/model/tiny/quantized';
const LICENCE_IN_TARBALL = 'package/LICENSE';
const VOCABULARY_SIZE = 32_768;
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

/** Moonshine's vocabulary is Llama's, padded; sherpa-onnx reads it as base64 bytes and an id. */
async function tokenTable(): Promise<string> {
  const {vocabById} = (await import('llama-tokenizer-js')).default;
  return Array.from({length: VOCABULARY_SIZE}, (_, id) => {
    const token = vocabById[id] ?? `<unused${id}>`;
    const byte = /^<0x(\w\w)>$/.exec(token)?.[1];
    const bytes = byte ? Buffer.from(byte, 'hex') : Buffer.from(token);
    return `${bytes.toString('base64')} ${id}\n`;
  }).join('');
}

async function download(spec: string, into: string): Promise<string> {
  const {stdout} = await promisify(exec)(
    `npm pack "${spec}" --ignore-scripts --fetch-retries 0 --loglevel error --pack-destination "${into}"`,
    {timeout: DOWNLOAD_TIMEOUT_MS},
  );
  return path.join(into, stdout.trim());
}

async function install(folder: string, source: typeof moonshine) {
  await mkdir(path.dirname(folder), {recursive: true});
  // Beside its destination, so that one rename puts the whole model in place.
  const scratch = await mkdtemp(`${folder}-`);
  try {
    const tarball = await download(source.spec, scratch);
    const hash = createHash('sha512').update(await readFile(tarball));
    if (hash.digest('base64') !== source.sha512) {
      throw new Error(`${source.spec} does not match its recorded hash.`);
    }
    await promisify(execFile)(
      'tar',
      ['-xzf', path.basename(tarball), MODEL_IN_TARBALL, LICENCE_IN_TARBALL],
      {cwd: scratch},
    );
    const model = path.join(scratch, MODEL_IN_TARBALL);
    await writeFile(path.join(model, 'tokens.txt'), await tokenTable());
    await rename(
      path.join(scratch, LICENCE_IN_TARBALL),
      path.join(model, 'LICENSE'),
    );
    await rename(model, folder);
  } finally {
    await rm(scratch, {recursive: true, force: true});
  }
}

/**
 * Puts the English speech model beside the other build output, unless it is there.
 * Resolves to whether it is; the product runs without it, so this never rejects.
 */
export async function setUpSpeechModel(
  folder = path.resolve('dist/speech-model'),
  source = moonshine,
): Promise<boolean> {
  if (existsSync(folder)) {
    return true;
  }
  console.log('Setting up the English speech model (21 MB)…');
  try {
    await install(folder, source);
    return true;
  } catch (error) {
    console.warn(
      `Dictation is off, because its model could not be set up. The next start tries again.\n${(error as Error).message}`,
    );
    return false;
  }
}
