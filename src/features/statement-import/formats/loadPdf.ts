import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import type { PDFPage } from '@libpdf/core';
import { attempt, attemptAsync } from 'es-toolkit';

import { yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import { UserError } from '../../../model/userError';
import { REFUSALS } from '../data/refusals';
import { MAX_LINE_COUNT } from '../rules/limits';
import { createPdfLines, type GlyphLine } from '../rules/lines/createPdfLines';
import type { Line, StatementDocument } from '../rules/lines/document';
import { requirePdfLibrary } from './libraries';

/** The PDF needs a password, and none or a wrong one was given. */
export class PasswordError extends UserError {}

const TRAILER_BYTE_COUNT = 16_384;
/** A scanner app adds a line of its own, such as its name, to each page. */
const MAX_LINES_PER_SCANNED_PAGE = 1;

function extractGlyphLines(page: PDFPage): GlyphLine[] {
  const { lines, width, height } = page.extractText();
  const pageSize = Math.max(width, height);
  return lines
    .filter((line) => line.baseline >= 0 && line.baseline <= pageSize)
    .map((line) => ({
      top: height - line.baseline,
      glyphs: line.spans
        .flatMap((span) => span.chars)
        // The library inserts spaces of its own, whose `sequenceIndex` is not an integer.
        .filter(({ bbox, sequenceIndex }) => Number.isInteger(sequenceIndex) && bbox.x >= 0)
        .sort((first, second) => (first.sequenceIndex ?? 0) - (second.sequenceIndex ?? 0))
        .map(({ char, bbox, fontSize }) => ({
          text: char,
          left: bbox.x,
          right: bbox.x + bbox.width,
          fontSize,
        })),
    }));
}

export async function loadPdf(
  bytes: Uint8Array,
  { password, ...options }: WorkOptions & { password?: string },
): Promise<StatementDocument> {
  // The library would recover the first pages of a truncated file without an error.
  const hasTrailer = isomorphicDecode(bytes.subarray(-TRAILER_BYTE_COUNT)).includes('%%EOF');
  if (!hasTrailer) throw new UserError(REFUSALS.damaged);

  const { PDF } = requirePdfLibrary();
  const [error, pdf] = await attemptAsync(() => PDF.load(bytes, { credentials: password }));
  if (!pdf) throw new UserError(REFUSALS.damaged, { cause: error });
  if (pdf.isEncrypted && !pdf.isAuthenticated) {
    throw new PasswordError(password ? REFUSALS.passwordWrong : REFUSALS.passwordMissing);
  }

  const pages = pdf.getPages();
  const lines: Line[] = [];
  for (const [index, page] of pages.entries()) {
    await yieldToEventLoop(options, index / pages.length);
    const [pageError, glyphLines] = attempt(() => extractGlyphLines(page));
    if (!glyphLines) throw new UserError(REFUSALS.damaged, { cause: pageError });
    lines.push(...createPdfLines(glyphLines, index + 1));
    if (lines.length > MAX_LINE_COUNT) throw new UserError(REFUSALS.tooManyRows);
  }
  if (lines.length <= pages.length * MAX_LINES_PER_SCANNED_PAGE) {
    throw new UserError(REFUSALS.scanned);
  }
  return { format: 'pdf', lines };
}
