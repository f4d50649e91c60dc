import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { REGULAR_FONT } from '@corporate-card/server/pdf/pdf-theme';
import sharp from 'sharp';

export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

const BACKGROUND = '#C9CDC4';
const GAP = 16;
const LABEL_HEIGHT = 28;
const ROW_COUNT = 2;

function renderLabel(name) {
  return sharp({ text: { text: name, font: 'Inter 16', fontfile: REGULAR_FONT, rgba: true } })
    .png()
    .toBuffer();
}

async function renderSheet(screenshots, columnCount) {
  const sizes = await Promise.all(screenshots.map(({ image }) => sharp(image).metadata()));
  const cellWidth = Math.max(...sizes.map(({ width }) => width)) + GAP;
  const cellHeight = Math.max(...sizes.map(({ height }) => height)) + LABEL_HEIGHT + GAP;

  const layers = [];
  for (const [index, { name, image }] of screenshots.entries()) {
    const left = GAP + (index % columnCount) * cellWidth;
    const top = GAP + Math.floor(index / columnCount) * cellHeight;
    layers.push(
      { input: await renderLabel(name), left, top },
      { input: image, left, top: top + LABEL_HEIGHT },
    );
  }
  const width = GAP + Math.min(columnCount, screenshots.length) * cellWidth;
  const height = GAP + Math.ceil(screenshots.length / columnCount) * cellHeight;
  return sharp({ create: { width, height, channels: 3, background: BACKGROUND } }).composite(layers);
}

/** Replaces `screenshots/<directoryName>` with numbered contact sheets, and the single images in `states`. */
export async function writeContactSheets(directoryName, screenshots, columnCount) {
  const directory = path.join(OUTPUT_DIRECTORY, directoryName);
  await rm(directory, { recursive: true, force: true });
  await mkdir(path.join(directory, 'states'), { recursive: true });
  for (const { name, image } of screenshots) {
    await writeFile(path.join(directory, 'states', `${name.replaceAll(/\W+/g, '-')}.png`), image);
  }

  const sheetSize = columnCount * ROW_COUNT;
  for (let index = 0; index * sheetSize < screenshots.length; index++) {
    const sheet = await renderSheet(
      screenshots.slice(index * sheetSize, (index + 1) * sheetSize),
      columnCount,
    );
    await sheet.toFile(path.join(directory, `sheet-${index + 1}.png`));
  }
}
