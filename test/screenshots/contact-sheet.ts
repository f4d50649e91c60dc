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

/** Each row is as high as its highest screenshot. */
async function renderSheet(screenshots, columnCount) {
  const sizes = await Promise.all(screenshots.map(({ image }) => sharp(image).metadata()));
  const cellWidth = Math.max(...sizes.map(({ width }) => width)) + GAP;

  const layers = [];
  let top = GAP;
  let bottom = GAP;
  for (const [index, { name, image }] of screenshots.entries()) {
    const columnIndex = index % columnCount;
    if (columnIndex === 0) top = bottom;
    bottom = Math.max(bottom, top + LABEL_HEIGHT + sizes[index].height + GAP);
    const left = GAP + columnIndex * cellWidth;
    layers.push(
      { input: await renderLabel(name), left, top },
      { input: image, left, top: top + LABEL_HEIGHT },
    );
  }
  const width = GAP + Math.min(columnCount, screenshots.length) * cellWidth;
  return sharp({ create: { width, height: bottom, channels: 3, background: BACKGROUND } }).composite(layers);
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
