import { createRequire } from 'node:module';
import path from 'node:path';
import Tesseract from 'tesseract.js';
import { encodePortableGraymap, type GrayImage } from './gray-image.ts';

export type OcrLanguage = 'deu' | 'eng';

export interface RecognizedText {
  text: string;
  /** Between 0 and 100. */
  confidence: number;
}

// A single block keeps a label at the left margin on the same line as its amount at the right margin.
const SEGMENTATION_MODES = { line: Tesseract.PSM.SINGLE_LINE, page: Tesseract.PSM.SINGLE_BLOCK };

// These threads end with the process that started them.
const ocrWorkers = new Map<OcrLanguage, Promise<Tesseract.Worker>>();

async function createOcrWorker(language: OcrLanguage): Promise<Tesseract.Worker> {
  const packagePath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}`);
  // Without langPath, tesseract.js downloads the language data from a CDN.
  const worker = await Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
    langPath: path.join(path.dirname(packagePath), '4.0.0_best_int'),
    cacheMethod: 'none',
    // A failed call rejects. Without a handler, tesseract.js also throws an uncaught exception.
    errorHandler: () => undefined,
  });
  await worker.setParameters({ tessedit_do_invert: '0', user_defined_dpi: '300', debug_file: '/dev/null' });
  return worker;
}

export async function recognizeText(
  image: GrayImage,
  language: OcrLanguage,
  layout: keyof typeof SEGMENTATION_MODES,
): Promise<RecognizedText> {
  const pendingWorker = ocrWorkers.get(language) ?? createOcrWorker(language);
  ocrWorkers.set(language, pendingWorker);
  const worker = await pendingWorker;
  await worker.setParameters({ tessedit_pageseg_mode: SEGMENTATION_MODES[layout] });
  const { data } = await worker.recognize(encodePortableGraymap(image));
  return { text: data.text.trim(), confidence: data.confidence };
}
