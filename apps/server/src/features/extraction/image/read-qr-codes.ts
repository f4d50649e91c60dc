import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { encodePortableGraymap, type GrayImage } from './gray-image.ts';

// Without wasmBinary, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

export async function readQrCodes(image: GrayImage): Promise<string[]> {
  const results = await readBarcodes(encodePortableGraymap(image), {
    formats: ['QRCodeModel2'],
    tryInvert: false,
    maxNumberOfSymbols: 4,
  });
  return results.filter((result) => result.isValid).map((result) => result.text);
}
