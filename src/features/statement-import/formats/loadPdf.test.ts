import { deflateSync } from 'node:zlib';

import { PDF, PdfName } from '@libpdf/core';
import { expect, test } from 'vitest';

import { readTestStatement } from '../../../../test/support/readTestStatement';
import { CARD_PAGE, createPdf } from '../../../../test/support/statementFiles';
import { REFUSALS } from '../data/refusals';
import { MAX_UNPACKED_BYTES } from '../rules/limits';

const loadCardPdf = async () => PDF.load(await createPdf([CARD_PAGE]));
const readRows = async (pdf) => (await readTestStatement(await pdf.save())).rows;

test.each([90, 180, 270] as const)('reads a page that is rotated by %i degrees', async (angle) => {
  const uprightPdf = await loadCardPdf();
  const pdf = PDF.create();
  const page = pdf.addPage({ width: 900, height: 900 });
  page.drawPage(await pdf.embedPage(uprightPdf, 0), {
    rotate: { angle, origin: { x: 450, y: 450 } },
  });
  page.setRotation(angle);

  expect(await readRows(pdf)).toEqual(await readRows(uprightPdf));
});

test('ignores a watermark across the rows', async () => {
  const pdf = await loadCardPdf();
  pdf
    .getPage(0)
    ?.drawText('COPY 2027 COPY 2027', { x: 110, y: 630, size: 44, rotate: { angle: 8 } });

  expect(await readRows(pdf)).toEqual(await readRows(await loadCardPdf()));
});

test('refuses a stream over the unpacked limit', async () => {
  const pdf = await loadCardPdf();
  const data = new Uint8Array(deflateSync(new Uint8Array(MAX_UNPACKED_BYTES + 1)));
  pdf
    .getPage(0)
    ?.dict.set('Contents', pdf.createStream({ Filter: PdfName.of('FlateDecode') }, data));

  await expect(readRows(pdf)).rejects.toThrow(REFUSALS.tooLargeUnpacked);
});
