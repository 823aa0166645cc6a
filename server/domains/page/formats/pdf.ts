import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { VerbosityLevel, getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readEvents } from '../events/read-events';
import { textOf } from '../outline';
import { type EventReading, type PageSetting, UnreadablePage } from '../reading';
import { combineReadings } from '../same-event';
import { type Piece, outlineOfSheet } from './pdf-outline';

const MOST_SHEETS = 20;
// Japanese fonts that are not embedded need these tables.
const CHARACTER_MAPS = join(dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json')), 'cmaps/');

export async function readPdf(bytes: Uint8Array, setting: PageSetting): Promise<EventReading> {
  const outline = (await readSheets(bytes)).flatMap(outlineOfSheet);
  if (!/[ぁ-んァ-ヶ一-龠]{2}/.test(textOf(outline))) throw new UnreadablePage('The PDF has no usable text.');
  return combineReadings([readEvents(outline, setting)]);
}

async function readSheets(bytes: Uint8Array): Promise<Piece[][]> {
  const task = getDocument({ data: new Uint8Array(bytes), cMapUrl: CHARACTER_MAPS, verbosity: VerbosityLevel.ERRORS });
  try {
    const document = await task.promise;
    const sheets: Piece[][] = [];
    for (let number = 1; number <= Math.min(document.numPages, MOST_SHEETS); number++) {
      const { items } = await (await document.getPage(number)).getTextContent();
      sheets.push(
        items.flatMap((item) => {
          if (!('str' in item) || item.str.trim() === '') return [];
          const [, , , , left = 0, baseline = 0] = item.transform as number[];
          return { text: item.str, left, right: left + item.width, baseline, size: item.height };
        }),
      );
    }
    return sheets;
  } finally {
    await task.destroy();
  }
}
