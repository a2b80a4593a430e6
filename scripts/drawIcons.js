// Redraws the app's icons: a house with a tick, in a camera's viewfinder.
import { mkdirSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { inRoot } from './lib/paths.js';

const BLUE = '#0369a1';

const glyph = (scale) => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke="#fff" stroke-width="7"
    stroke-linecap="round" stroke-linejoin="round">
    <path d="M-46-26v-11a9 9 0 0 1 9-9h11M26-46h11a9 9 0 0 1 9 9v11M46 26v11a9 9 0 0 1-9 9h-11M-26 46h-11a9 9 0 0 1-9-9v-11" opacity=".65"/>
    <path d="M0-29 27-7v33h-54v-33z"/>
    <path d="m-11 4 8 8 15-16"/>
  </g>`;
const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>`;
const svg = (body) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}</svg>`;

const square = svg(tile(0) + glyph(0.6));
const rounded = svg(tile(22) + glyph(0.68));

const ICONS = [
  ['assets/icon.png', 1024, square],
  // Android crops an adaptive icon to the middle two thirds.
  ['assets/adaptive-icon.png', 1024, svg(glyph(0.44))],
  ['assets/notification-icon.png', 96, svg(glyph(0.9))],
  ['assets/splash.png', 512, rounded],
  ['public/icons/icon-192.png', 192, square],
  ['public/icons/icon-512.png', 512, square],
];

mkdirSync(inRoot('mobile/public/icons'), { recursive: true });
writeFileSync(inRoot('mobile/public/icons/icon.svg'), `${rounded}\n`);
for (const [file, size, drawing] of ICONS) {
  await sharp(Buffer.from(drawing), { density: (72 * size) / 100 })
    .resize(size)
    .png({ palette: true })
    .toFile(inRoot('mobile', file));
}
