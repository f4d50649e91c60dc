import path from 'node:path';
import { CARD_FACES, COLORS } from '@corporate-card/core/design-tokens';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/assets');
const { physical, virtual } = CARD_FACES;

const BACK_CARD = '<rect x="-330" y="-262" width="600" height="378" rx="60" transform="rotate(-13)"';
const FRONT_CARD = '<rect x="-272" y="-128" width="600" height="378" rx="60" transform="rotate(5)"';
const NAME_LINE = '<path d="M-196 -48h150" transform="rotate(5)" stroke-width="34" stroke-linecap="round"';

const DEFINITIONS = `<defs>
  <linearGradient id="forest" x2="1" y2="1"><stop stop-color="${physical.gradientStart}"/><stop offset="1" stop-color="${physical.gradientEnd}"/></linearGradient>
  <linearGradient id="lime" x2="1" y2="1"><stop stop-color="${virtual.gradientStart}"/><stop offset="1" stop-color="${virtual.gradientEnd}"/></linearGradient>
  <clipPath id="front">${FRONT_CARD}/></clipPath>
  <mask id="silhouette">${BACK_CARD} fill="white"/>${FRONT_CARD} stroke="black" stroke-width="80"/>${FRONT_CARD} fill="white"/>${NAME_LINE} stroke="black"/></mask>
</defs>`;

function drawCards(backCardColor: string): string {
  const ellipses = [70, 130, 190, 250, 310].map(
    (radius) => `<ellipse rx="${radius * 1.3}" ry="${radius}" transform="translate(290 250) rotate(-40)"/>`,
  );
  return `${BACK_CARD} fill="${backCardColor}"/>${FRONT_CARD} fill="url(#lime)"/>
    <g clip-path="url(#front)" fill="none" stroke="${virtual.pattern}" stroke-opacity="0.22" stroke-width="7">${ellipses.join('')}</g>
    ${NAME_LINE} stroke="${virtual.text}"/>`;
}

const BACKGROUND = '<rect x="-512" y="-512" width="1024" height="1024" fill="url(#forest)"/>';
const SILHOUETTE =
  '<rect x="-512" y="-512" width="1024" height="1024" fill="white" mask="url(#silhouette)"/>';
const CARDS_ON_FOREST = drawCards(COLORS.dark.positive);

/** Android masks the adaptive and splash icons to a circle in the middle, so they are scaled down. */
const IMAGES = [
  { name: 'icon', size: 1024, scale: 1, content: BACKGROUND + CARDS_ON_FOREST },
  { name: 'adaptive-icon', size: 1024, scale: 0.66, content: CARDS_ON_FOREST },
  { name: 'monochrome-icon', size: 1024, scale: 0.66, content: SILHOUETTE },
  { name: 'splash-icon', size: 1024, scale: 1, content: drawCards(physical.gradientStart) },
  { name: 'notification-icon', size: 96, scale: 1.3, content: SILHOUETTE },
];

for (const { name, size, scale, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    ${DEFINITIONS}<g transform="scale(${scale})">${content}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
