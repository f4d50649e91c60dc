import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { renderPdf } from './render-pdf.ts';

async function renderPageTexts(blocks) {
  const pdf = await renderPdf({ title: 'Statement', locale: 'en', createdAt: new Date(0), blocks });
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}

test('prints Latin letters of every European language', async () => {
  const [pageText] = await renderPageTexts([{ type: 'paragraph', text: 'Müller Yılmaz Łukasz 12,50 €' }]);

  expect(pageText).toContain('Müller Yılmaz Łukasz 12,50 €');
});

test('transliterates characters that the font lacks', async () => {
  const [pageText] = await renderPageTexts([{ type: 'paragraph', text: '北京' }]);

  expect(pageText).toContain('BeiJing');
});

test('repeats the column titles on each page of a table', async () => {
  const rows = Array.from({ length: 40 }, (_, index) => [`Row ${index}`]);

  const pageTexts = await renderPageTexts([
    { type: 'table', columns: [{ title: 'Merchant', weight: 1 }], rows },
  ]);

  expect(pageTexts).toEqual([expect.stringContaining('Merchant'), expect.stringContaining('Merchant')]);
});

test('continues a field that is taller than a page', async () => {
  const value = `${'line\n'.repeat(100)}last line`;

  const pageTexts = await renderPageTexts([{ type: 'fields', fields: [['Note', value]] }]);

  expect(pageTexts.at(-1)).toContain('last line');
});

test('numbers each page of a table', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => [`Row ${index}`]);

  const pageTexts = await renderPageTexts([{ type: 'table', columns: [{ title: '', weight: 1 }], rows }]);

  expect(pageTexts.map((text) => text.match(/Page \d+/g))).toEqual([['Page 1'], ['Page 2'], ['Page 3']]);
});

test('moves a note that does not fit to the next page as a whole', async () => {
  const pageFiller = { type: 'paragraph', text: 'line\n'.repeat(35) };

  const pageTexts = await renderPageTexts([
    pageFiller,
    { type: 'note', text: `first${'\nmiddle'.repeat(8)}\nlast` },
  ]);

  expect(pageTexts[1]).toMatch(/first[^]*last/);
});
