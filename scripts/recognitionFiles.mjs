import { cpSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

// A browser loads one of the two engines. Every browser that can run the app has SIMD, so the plain one is left out.
const FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  'tesseract.js-core/LICENSE',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Puts Tesseract among the web app's own files. Left to itself, it would fetch them from a CDN. */
export function copyRecognitionFiles() {
  for (const file of FILES) {
    cpSync(path.join(root, 'node_modules', file), path.join(root, 'public', 'ocr', path.basename(file)));
  }
}
