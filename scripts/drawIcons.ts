// Draws the app's icons and splash: an attitude indicator whose airplane symbol is a check mark.
import sharp from 'sharp';

const CHECK = 'M-250 0H-130L-40 100 130-110';
const WING = 'M150 0H250';
const symbol = (color: string, width: number): string =>
  `<path d="${CHECK}${WING}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const bankMarks = [-60, -30, 0, 30, 60]
  .map((angle) => `<path d="M0-350V${angle === 0 ? -262 : -292}" transform="rotate(${angle})"/>`)
  .join('');

const dial = (color: string): string =>
  `<g fill="none" stroke="${color}" stroke-linecap="round"><circle r="364" stroke-width="32"/><g stroke-width="20">${bankMarks}</g></g>`;

const instrument = `
  <circle r="360" fill="#1E8FC0"/>
  <path d="M-360 0A360 360 0 0 0 360 0Z" fill="#6B4423"/>
  <path d="M-360 0H360" stroke="#E8EEF4" stroke-width="12"/>
  ${dial('#E8EEF4')}${symbol('#0C131A', 88)}${symbol('#F5B942', 56)}`;

const ground = '<rect x="-512" y="-512" width="1024" height="1024" fill="#0C131A"/>';
const silhouette = dial('#FFF') + symbol('#FFF', 64);
/** Android crops an adaptive icon to its middle two thirds. */
const inSafeZone = (art: string): string => `<g transform="scale(0.72)">${art}</g>`;

const pictures: [path: string, size: number, art: string][] = [
  ['assets/icon.png', 1024, ground + instrument],
  ['assets/adaptive-icon.png', 1024, inSafeZone(instrument)],
  ['assets/monochrome-icon.png', 1024, inSafeZone(silhouette)],
  ['assets/notification-icon.png', 96, silhouette],
  ['assets/splash.png', 1024, instrument],
  ['public/icons/192.png', 192, ground + instrument],
  ['public/icons/512.png', 512, ground + instrument],
];

for (const [path, size, art] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${art}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`app/${path}`);
}
