import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import yauzl from 'yauzl';

/** Returns the bytes of each entry, by name. */
export async function readZip(bytes) {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  const entries = new Map();
  for await (const entry of zipFile.eachEntry()) {
    entries.set(entry.fileName, await buffer(await zipFile.openReadStreamPromise(entry)));
  }
  return entries;
}

/** Returns the header's fields, and each booking as values by column title. */
export function readExtf(bytes) {
  const text = iconv.decode(bytes, 'windows-1252');
  const [header] = parse(text, { delimiter: ';', to: 1 });
  return { header, rows: parse(text, { delimiter: ';', from_line: 2, columns: true }) };
}

export function readCsv(bytes, delimiter = ',') {
  return parse(bytes, { bom: true, delimiter, columns: true });
}
