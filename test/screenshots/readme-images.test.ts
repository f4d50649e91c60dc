import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { seedDemo } from '@corporate-card/dev/demo/seed-demo';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import buildWebApp from '../support/build-web-app.ts';
import { useWebApp, waitForText } from '../support/web-app.ts';
import { getDemoUser } from './demo-data.ts';
import { usePhonePreview } from './phone/phone-preview.ts';

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../docs/images');
const MAX_IMAGE_BYTES = 400_000;
const BACKGROUND = '#DADDD5';
const PHONE = { locale: 'en', colorScheme: 'light', width: 390, height: 844, deviceScaleFactor: 2 };

function roundCorners(image, { width, height, radius }) {
  const mask = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}"/></svg>`;
  return sharp(image)
    .resize(width, height)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}

/** Composites `images` in one row, and returns the file's size in bytes. */
async function writeImage(fileName, images, frame) {
  const { width, height, gap } = frame;
  const layers = [];
  for (const [index, image] of images.entries()) {
    layers.push({ input: await roundCorners(image, frame), left: gap + index * (width + gap), top: gap });
  }
  const canvas = { width: gap + images.length * (width + gap), height: height + 2 * gap };
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  const { size } = await sharp({ create: { ...canvas, channels: 3, background: BACKGROUND } })
    .composite(layers)
    .png({ palette: true, effort: 10 })
    .toFile(path.join(IMAGE_DIRECTORY, fileName));
  return size;
}

describe.runIf(process.env.README_IMAGES)('the phone app', async () => {
  const { server, openPhone } = await usePhonePreview();
  beforeAll(() => seedDemo(server));

  test('fits into phone.png', async () => {
    const images = [];
    const addScreenshot = ({ image }) => images.push(image);

    const phone = await openPhone(PHONE, await getDemoUser(server, 'Lena'), addScreenshot);
    await phone.captureScreen('Home');
    await phone.openTab('transactions');
    await phone.captureScreen('Transactions');
    await phone.press(/^Taxi Hamburg/);
    await phone.captureScreen('TransactionDetail');
    const adminPhone = await openPhone(PHONE, await getDemoUser(server, 'Mara'), addScreenshot);
    await adminPhone.openTab('cashback');
    await adminPhone.captureScreen('Cashback');
    await adminPhone.page.emulateMedia({ colorScheme: 'dark' });
    await adminPhone.openTab('admin');
    await adminPhone.captureScreen('Admin');

    const size = await writeImage('phone.png', images, { width: 468, height: 1013, radius: 54, gap: 36 });
    expect(size).toBeLessThan(MAX_IMAGE_BYTES);
  });
});

describe.runIf(process.env.README_IMAGES)('the web app', async () => {
  beforeAll(() => buildWebApp());
  const { server, openPage } = await useWebApp();
  beforeAll(() => seedDemo(server));

  test('fits into web.png', async () => {
    await server.runJobs();
    const user = await getDemoUser(server, 'Mara');
    const page = await openPage('/month-end?status=ready', {
      user,
      viewport: { width: 1360, height: 840 },
      deviceScaleFactor: 2,
    });
    await page.getByRole('table').waitFor();
    await waitForText(page, 'bookings to export');
    const image = await page.screenshot({ caret: 'initial' });

    const size = await writeImage('web.png', [image], { width: 2040, height: 1260, radius: 24, gap: 36 });
    expect(size).toBeLessThan(MAX_IMAGE_BYTES);
  });
});
