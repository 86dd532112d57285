import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { attemptAsync } from 'es-toolkit';

import { yieldToEventLoop, type WorkOptions } from '../../../model/progress';
import { UserError } from '../../../model/userError';
import { REFUSALS } from '../data/refusals';
import { MAX_LINE_COUNT } from '../rules/limits';
import { createPdfLines } from '../rules/lines/createPdfLines';
import type { Line, StatementDocument } from '../rules/lines/document';
import { checkPdfStreams } from './checkPdfStreams';
import { extractGlyphLines } from './extractGlyphLines';
import { requirePdfLibrary } from './libraries';

/** The PDF needs a password, and none or a wrong one was given. */
export class PasswordError extends UserError {}

const TRAILER_BYTE_COUNT = 16_384;
/** A scanner app adds a line of its own, such as its name, to each page. */
const MAX_LINES_PER_SCANNED_PAGE = 1;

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
  checkPdfStreams(pdf);

  const pages = pdf.getPages();
  const lines: Line[] = [];
  for (const [index, page] of pages.entries()) {
    await yieldToEventLoop(options, index / pages.length);
    const [pageError, glyphLines] = await attemptAsync(() => extractGlyphLines(pdf, page));
    if (!glyphLines) throw new UserError(REFUSALS.damaged, { cause: pageError });
    lines.push(...createPdfLines(glyphLines, index + 1));
    if (lines.length > MAX_LINE_COUNT) throw new UserError(REFUSALS.tooManyRows);
  }
  if (lines.length <= pages.length * MAX_LINES_PER_SCANNED_PAGE) {
    throw new UserError(REFUSALS.scanned);
  }
  return { format: 'pdf', lines };
}
