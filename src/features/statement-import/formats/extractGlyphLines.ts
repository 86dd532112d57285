import type { PDF, PDFPage } from '@libpdf/core';

import type { GlyphLine } from '../rules/lines/createPdfLines';
import { requirePdfLibrary } from './libraries';

/** The library finds only horizontal lines, so a rotated page is drawn upright on a new one. */
async function drawUpright(pdf: PDF, page: PDFPage): Promise<PDFPage> {
  const uprightPdf = requirePdfLibrary().PDF.create();
  const sideLength = Math.max(page.width, page.height);
  const uprightPage = uprightPdf.addPage({ width: sideLength, height: sideLength });
  const origin = { x: sideLength / 2, y: sideLength / 2 };
  uprightPage.drawPage(await uprightPdf.embedPage(pdf, page.index), {
    rotate: { angle: -page.rotation, origin },
  });
  return uprightPage;
}

/** The glyphs that are on `page`, positioned from its top left corner. */
export async function extractGlyphLines(pdf: PDF, page: PDFPage): Promise<GlyphLine[]> {
  const uprightPage = page.rotation === 0 ? page : await drawUpright(pdf, page);
  const box = uprightPage.getCropBox();
  return uprightPage
    .extractText()
    .lines.map((line) => ({
      top: box.y + box.height - line.baseline,
      glyphs: line.spans
        .flatMap((span) => span.chars)
        // The library inserts spaces of its own, whose `sequenceIndex` is not an integer.
        .filter(({ bbox, sequenceIndex }) => Number.isInteger(sequenceIndex) && bbox.x >= box.x)
        .sort((first, second) => (first.sequenceIndex ?? 0) - (second.sequenceIndex ?? 0))
        .map(({ char, bbox, fontSize }) => ({
          text: char,
          left: bbox.x - box.x,
          right: bbox.x - box.x + bbox.width,
          fontSize,
        })),
    }))
    .filter(({ top }) => top >= 0 && top <= box.height);
}
