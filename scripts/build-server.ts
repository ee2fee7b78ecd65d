import path from 'node:path';
import {buildSync} from 'esbuild';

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
