import {
  createCompanyWithPurchase,
  createTestImage,
  createTestPdf,
  createTestReceipt,
} from '@corporate-card/test/support/receipts';
import { useTestServer } from '@corporate-card/test/support/server';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { listTransactionReceipts } from './receipt-queries.ts';

const server = useTestServer();
let holder, transaction;

beforeEach(async () => {
  ({ holder, transaction } = await createCompanyWithPurchase(server));
});

async function getImageMetadata(path) {
  return sharp((await holder.get(path)).body).metadata();
}

describe.each(['thumbnail', 'pages/1'])('GET /receipts/:id/%s', (suffix) => {
  test('turns a rotated photo upright', async () => {
    const content = await createTestImage({ width: 200, height: 100 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { id } = await createTestReceipt(holder, { transaction, content });

    expect(await getImageMetadata(`/receipts/${id}/${suffix}`)).toMatchObject({ width: 100, height: 200 });
  });

  test('omits the location of a photo', async () => {
    const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 33/1 0/1' } };
    const content = await createTestImage().withExif(location).jpeg().toBuffer();
    const { id } = await createTestReceipt(holder, { transaction, content });

    expect((await getImageMetadata(`/receipts/${id}/${suffix}`)).exif).toBeUndefined();
  });

  test('draws the text of a PDF that does not embed its font', async () => {
    const { id } = await createTestReceipt(holder, { transaction, content: await createTestPdf() });

    const { channels } = await sharp((await holder.get(`/receipts/${id}/${suffix}`)).body).stats();

    expect(channels[0].min).toBeLessThan(100);
  });
});

describe('a PDF of 3 pages', () => {
  async function createThreePageReceipt() {
    return createTestReceipt(holder, { transaction, content: await createTestPdf({ pageCount: 3 }) });
  }

  test('has a pageCount of 3', async () => {
    expect((await createThreePageReceipt()).pageCount).toBe(3);
  });

  test.each([
    { pageNumber: 3, status: 200 },
    { pageNumber: 4, status: 404 },
  ])('responds with $status for page $pageNumber', async ({ pageNumber, status }) => {
    const { id } = await createThreePageReceipt();

    expect((await holder.get(`/receipts/${id}/pages/${pageNumber}`)).status).toBe(status);
  });
});

test('serves a page that was rendered before without reading the receipt again', async () => {
  const { id } = await createTestReceipt(holder, { transaction });
  const [{ storagePath }] = await listTransactionReceipts(server.context.database, transaction.id);
  const { body: firstPage } = await holder.get(`/receipts/${id}/pages/1`);
  await server.context.fileStorage.deleteFile(storagePath);

  expect(await holder.get(`/receipts/${id}/pages/1`)).toMatchObject({ status: 200, body: firstPage });
});
