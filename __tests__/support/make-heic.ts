// Remakes the HEIC files in files/. Needs heif-enc (Debian's libheif-examples):
//   npx tsx __tests__/support/make-heic.ts
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';
import {gpsJpeg} from './photos';

function encode(jpeg: Buffer) {
  const folder = mkdtempSync(join(tmpdir(), 'heic-'));
  const [source, target] = [join(folder, 'in.jpg'), join(folder, 'out.heic')];
  writeFileSync(source, jpeg);
  execFileSync('heif-enc', ['-q', '40', source, '-o', target]);
  const file = readFileSync(target);
  rmSync(folder, {recursive: true});
  return file;
}

/** heif-enc 1.15 writes no rotation, so the optional `pixi` property is made into one. */
function turnedClockwise(file: Buffer) {
  file.write('irot\x03', file.indexOf('pixi'), 'latin1');
  return file;
}

const keep = (name: string, file: Buffer) =>
  writeFileSync(join(__dirname, 'files', name), file);

async function main() {
  const onItsSide = sharp(await gpsJpeg())
    .rotate(-90)
    .keepExif()
    .withMetadata({orientation: 6});
  keep('turned.heic', turnedClockwise(encode(await onItsSide.toBuffer())));
  keep(
    '12-megapixels.heic',
    encode(await gpsJpeg({width: 3024, height: 4032})),
  );
}

void main();
