// Plain JavaScript, because a worker thread loads this file as it is.
import decode from 'heic-decode';
import {move, transferableSymbol, valueSymbol} from 'piscina';

// The decoder prints what is wrong with a damaged file, besides throwing.
console.log = () => {};

// Display P3 and sRGB share one curve between stored values and light.
const steps = 8191;
const toLight = Float32Array.from({length: 256}, (_, byte) => {
  const value = byte / 255;
  return (
    steps *
    (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
  );
});
const toByte = Uint8ClampedArray.from({length: steps + 1}, (_, step) => {
  const light = step / steps;
  return (
    255 *
    (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055)
  );
});
const stored = light => toByte[Math.round(Math.min(Math.max(light, 0), steps))];

/** The decoder drops the profile, and sharp cannot give one to raw pixels. */
function displayP3ToSrgb(pixels) {
  for (let at = 0; at < pixels.length; at += 4) {
    const red = toLight[pixels[at]];
    const green = toLight[pixels[at + 1]];
    const blue = toLight[pixels[at + 2]];
    pixels[at] = stored(1.22494 * red - 0.22494 * green);
    pixels[at + 1] = stored(1.04206 * green - 0.04206 * red);
    pixels[at + 2] = stored(1.09827 * blue - 0.01964 * red - 0.07863 * green);
  }
}

export default async function decodeHeic({buffer, displayP3}) {
  const {width, height, data} = await decode({buffer});
  if (displayP3) {
    displayP3ToSrgb(data);
  }
  return move({
    [transferableSymbol]: [data.buffer],
    [valueSymbol]: {width, height, data},
  });
}
