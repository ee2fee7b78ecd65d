// Redraws the phone icons and launch images from logo/logo.svg.
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const android = 'android/app/src/main/res/mipmap-xxxhdpi';
const ios = 'ios/Palmistry/Images.xcassets';

async function write(file: string, image: Sharp) {
  await mkdir(path.dirname(file), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(file);
}

async function drawIcons() {
  const logo = await readFile('logo/logo.svg', 'utf8');
  const draw = (svg: string, size: number) =>
    sharp(Buffer.from(svg), {density: 300}).resize(size);
  const hand = logo.replace(/<rect[^>]*>/, '');
  const square = logo.replace(/ rx="\d+"/, '');
  // Launchers mask an adaptive icon down to its middle two thirds.
  const inset = hand.replace(/viewBox="[^"]*"/, 'viewBox="-128 -128 768 768"');

  await write(`${android}/ic_launcher.png`, draw(logo, 192));
  await write(`${android}/ic_launcher_foreground.png`, draw(inset, 432));
  // The App Store refuses an icon with an alpha channel.
  await write(
    `${ios}/AppIcon.appiconset/icon.png`,
    draw(square, 1024).removeAlpha(),
  );
  await write(`${ios}/LaunchLogo.imageset/logo.png`, draw(hand, 480));
}

void drawIcons();
