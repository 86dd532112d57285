import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { PickedFile } from '../../../device/files';
import type { WorkOptions } from '../../../model/progress';
import { UserError } from '../../../model/userError';
import { REFUSALS } from '../data/refusals';
import { MAX_FILE_BYTES } from '../rules/limits';
import type { StatementDocument } from '../rules/lines/document';
import { parseTextDocument } from '../rules/lines/parseTextDocument';
import { loadPdf } from './loadPdf';
import { checkWorkbookArchive, loadSpreadsheet } from './loadSpreadsheet';

const SIGNATURE_BYTE_COUNT = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const XLS_SIGNATURE = '\xd0\xcf\x11\xe0';
/** JPEG, PNG, GIF, WebP and HEIC. */
const IMAGE_SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftyp)/;
const BINARY_CONTENT = /\0[^\0]*\0/;
/** An HTML or XML table, which some banks name .xls. */
const MARKUP_TABLE = /<table[\s>]/i;

/** Chooses the format by the content of `file`, since banks give files misleading extensions. */
export async function loadDocument(
  file: PickedFile,
  options: WorkOptions & { password?: string } = {},
): Promise<StatementDocument> {
  if (file.byteCount > MAX_FILE_BYTES) throw new UserError(REFUSALS.tooLarge);
  const bytes = await file.readBytes();
  const signature = isomorphicDecode(bytes.subarray(0, SIGNATURE_BYTE_COUNT));

  if (IMAGE_SIGNATURE.test(signature)) throw new UserError(REFUSALS.photo);
  if (signature.startsWith(XLS_SIGNATURE)) return loadSpreadsheet(bytes, options);
  if (signature.startsWith(ZIP_SIGNATURE)) {
    checkWorkbookArchive(bytes);
    return loadSpreadsheet(bytes, options);
  }
  if (signature.includes('%PDF-')) return loadPdf(bytes, options);

  const text = legacyHookDecode(bytes);
  if (text.trim() === '') throw new UserError(REFUSALS.empty);
  if (BINARY_CONTENT.test(text.slice(0, SIGNATURE_BYTE_COUNT)))
    throw new UserError(REFUSALS.unsupported);
  const isMarkup = text.trimStart().startsWith('<') && MARKUP_TABLE.test(text);
  return isMarkup ? loadSpreadsheet(text.trimStart(), options) : parseTextDocument(text, options);
}
