// Plain JavaScript, because a worker thread loads this file as it is.
import decode from 'heic-decode';
import {move, transferableSymbol, valueSymbol} from 'piscina';

/** @param {Uint8Array} buffer */
export default async function decodeHeic(buffer) {
  const {width, height, data} = await decode({buffer});
  return move({
    [transferableSymbol]: [data.buffer],
    [valueSymbol]: {width, height, data},
  });
}
