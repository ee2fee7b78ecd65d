import sharp from 'sharp';
import type {PhotoPoint} from '../rules/records';

// A right palm drawn on a 900 × 1200 sheet. The left is its mirror image.
const sheet = {width: 900, height: 1200};
type Spot = [x: number, y: number];
type Curve = [Spot, Spot, Spot, Spot];

const creases = {
  life: [
    [634, 700],
    [490, 735],
    [425, 900],
    [492, 1052],
  ],
  head: [
    [634, 688],
    [520, 690],
    [380, 742],
    [268, 836],
  ],
  heart: [
    [210, 690],
    [340, 690],
    [470, 655],
    [532, 572],
  ],
  fate: [
    [418, 1052],
    [398, 900],
    [420, 720],
    [452, 580],
  ],
} satisfies Record<string, Curve>;
export type DrawnLine = keyof typeof creases;

const fingers: {base: Spot; tip: Spot; width: number}[] = [
  {base: [252, 640], tip: [160, 310], width: 90},
  {base: [350, 580], tip: [308, 140], width: 102},
  {base: [460, 560], tip: [464, 85], width: 106},
  {base: [572, 590], tip: [630, 155], width: 104},
  {base: [590, 930], tip: [812, 610], width: 132},
];
const palm =
  'M292 1210C300 1130 306 1090 286 1040C226 940 196 800 206 630C250 540 380 500 470 498C550 498 610 520 626 570C630 640 634 720 668 748L724 850C690 950 630 1010 590 1062C574 1100 580 1150 588 1210Z';

export type Drawing = {
  hand: 'left' | 'right';
  skin: string;
  cloth: string;
  /** How much of the fate line has formed, from 0 to 1. */
  fate: number;
};

const mix = (a: Spot, b: Spot, share: number): Spot => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

function spotsAlong(line: DrawnLine, drawing: Drawing, count: number): Spot[] {
  const [a, b, c, d]: Curve = creases[line];
  return Array.from({length: count}, (_, index) => {
    const share = ((line === 'fate' ? drawing.fate : 1) * index) / (count - 1);
    const middle = mix(b, c, share);
    return mix(
      mix(mix(a, b, share), middle, share),
      mix(middle, mix(c, d, share), share),
      share,
    );
  });
}

const onPhoto = ([x, y]: Spot, {hand}: Drawing): PhotoPoint => ({
  x: hand === 'left' ? 1 - x / sheet.width : x / sheet.width,
  y: y / sheet.height,
});

/** The points that a practitioner would tap along a drawn crease. */
export const tracedPoints = (line: DrawnLine, drawing: Drawing) =>
  spotsAlong(line, drawing, 10).map(spot => onPhoto(spot, drawing));

export const palmWidth = (drawing: Drawing) => [
  onPhoto([207, 640], drawing),
  onPhoto([630, 640], drawing),
];

/** A finger's outline, narrowing to a round tip, and the creases across its joints. */
function finger({base, tip, width}: (typeof fingers)[number]) {
  const length = Math.hypot(tip[0] - base[0], tip[1] - base[1]);
  const turn = (Math.atan2(tip[0] - base[0], base[1] - tip[1]) * 180) / Math.PI;
  const [foot, top] = [width / 2, width * 0.39];
  const transform = `transform="translate(${base}) rotate(${turn})"`;
  const joints = (width > 120 ? [0.45, 0.74] : [0.17, 0.47, 0.5, 0.78])
    .map(share => `M${-top} ${-share * length}q${top} -7 ${2 * top} 0`)
    .join('');
  return {
    outline: `<path ${transform} d="M${-foot} 0Q${-foot} ${-length / 2} ${-top} ${-length}a${top} ${top * 1.15} 0 0 1 ${2 * top} 0Q${foot} ${-length / 2} ${foot} 0Z"/>`,
    joints: `<path ${transform} d="${joints}"/>`,
  };
}

function svgOf(drawing: Drawing) {
  const parts = fingers.map(finger);
  const lines = (Object.keys(creases) as DrawnLine[])
    .map(line => `<path d="M${spotsAlong(line, drawing, 40).join('L')}"/>`)
    .join('');
  const mirror =
    drawing.hand === 'left' ? `translate(${sheet.width}) scale(-1 1)` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sheet.width}" height="${sheet.height}">
    <filter id="round" color-interpolation-filters="sRGB">
      <feGaussianBlur in="SourceAlpha" stdDeviation="20" result="soft"/>
      <feFlood flood-color="#4a1d0c" flood-opacity=".62"/>
      <feComposite in2="soft" operator="out"/>
      <feComposite in2="SourceGraphic" operator="atop"/>
    </filter>
    <filter id="haze" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="30"/></filter>
    <filter id="fold"><feGaussianBlur stdDeviation="5"/></filter>
    <rect width="100%" height="100%" fill="${drawing.cloth}"/>
    <g transform="${mirror}">
      <g fill="${drawing.skin}" filter="url(#round)"><path d="${palm}"/>${parts.map(part => part.outline).join('')}</g>
      <g filter="url(#haze)">
        <ellipse cx="430" cy="780" rx="70" ry="110" fill="#4a1d0c" opacity=".12"/>
        <ellipse cx="570" cy="890" rx="50" ry="90" fill="#fff" opacity=".2"/>
        <ellipse cx="305" cy="900" rx="36" ry="90" fill="#fff" opacity=".16"/>
      </g>
      <g fill="none" stroke="#5b2410" stroke-linecap="round">
        <g stroke-width="12" opacity=".25" filter="url(#fold)">${lines}</g>
        <g stroke-width="3.5" opacity=".6">${lines}</g>
        <g stroke-width="2.5" opacity=".32">${parts.map(part => part.joints).join('')}<path d="M315 1085q125 22 255 0M312 1115q128 20 258 0"/></g>
      </g>
    </g>
  </svg>`;
}

/** A JPEG of nobody's hand. */
export const drawPalm = (drawing: Drawing) =>
  sharp(Buffer.from(svgOf(drawing)), {density: 96})
    .jpeg({quality: 88})
    .toBuffer();
