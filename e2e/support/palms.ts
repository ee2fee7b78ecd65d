import type {Page} from '@playwright/test';
import sharp from 'sharp';
import type {Size} from '../../rules/geometry';
import type {Editable, PhotoPoint} from '../../rules/records';
import type {Account} from '../../scripts/support/account';

export const portrait = {width: 900, height: 1200};

export const places = (...pairs: [number, number][]): PhotoPoint[] =>
  pairs.map(([x, y]) => ({x, y}));

/** Plain skin with these creases drawn in red. */
export function creasedPhoto(
  {width, height}: Size,
  ...creases: PhotoPoint[][]
) {
  const drawn = creases.map(
    crease =>
      `<polyline fill="none" stroke="#f00" stroke-width="${width / 30}" points="${crease.map(({x, y}) => `${x * width},${y * height}`).join(' ')}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#c9a07e"/>${drawn.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A right hand with a palm width of half the photo, and these lines. */
export async function addPalm(
  account: Account,
  fields: Partial<Editable<'image'>>,
  ...lines: Partial<Editable<'line'>>[]
) {
  const palmImageId = await account.addImage(
    {
      clientId:
        fields.clientId ?? (await account.addClient({name: 'Asha Rao'})),
      hand: 'right',
      reference: places([0.25, 0.9], [0.75, 0.9]),
      ...fields,
    },
    await creasedPhoto(portrait, ...lines.map(line => line.points ?? [])),
  );
  for (const line of lines) {
    await account.addLine({palmImageId, lineType: 'life', ...line});
  }
  return palmImageId;
}

/** The colour on the screen at a spot, named by its strongest channel. */
export async function colorAt(page: Page, {x, y}: {x: number; y: number}) {
  const clip = {x: Math.floor(x), y: Math.floor(y), width: 1, height: 1};
  const [red, green, blue] = await sharp(await page.screenshot({clip}))
    .raw()
    .toBuffer();
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < 12) {
    return 'grey';
  }
  return green > red ? 'life line' : green < 90 ? 'crease' : 'skin';
}

/** A line down the middle, 160% of `addPalm`'s palm width. */
export const upright = places([0.5, 0.2], [0.5, 0.8]);

export const savedLines = async (account: Account) =>
  (await account.rows('line')).map(row => row.fields);
