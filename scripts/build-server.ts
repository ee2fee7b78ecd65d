import path from 'node:path';
import {buildSync} from 'esbuild';
import {setUpSpeechModel} from './speech-model';

const root = path.join(__dirname, '..');
const shared = {
  absWorkingDir: root,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
} as const;

buildSync({
  ...shared,
  entryPoints: ['server/main.ts'],
  outfile: 'dist/server/main.js',
});
buildSync({
  ...shared,
  format: 'esm',
  entryPoints: ['server/photos/heicWorker.mjs'],
  outfile: 'dist/server/heicWorker.mjs',
});
void setUpSpeechModel(path.join(root, 'dist/speech-model'));
