import type { PDF, PdfObject, PdfStream } from '@libpdf/core';
import { attempt, sumBy } from 'es-toolkit';

import { UserError } from '../../../model/userError';
import { REFUSALS } from '../data/refusals';
import { MAX_UNPACKED_BYTES } from '../rules/limits';
import { requirePdfLibrary, requireZipLibrary } from './libraries';

/** Deflate expands its input 1,032 times at most. */
const MAX_COMPRESSION_RATIO = 1032;
const BYTES_PER_CHUNK = 4096;

/** Images are left out, since extracting text never decodes one. */
function listStreams(pdf: PDF): PdfStream[] {
  const { PdfArray, PdfDict, PdfRef, PdfStream } = requirePdfLibrary();
  // Iterating a Set also visits the items that the loop adds.
  const objects = new Set<PdfObject | null>([pdf.getCatalog()]);
  for (const object of objects) {
    if (object instanceof PdfRef) objects.add(attempt(() => pdf.getObject(object))[1]);
    if (object instanceof PdfArray) for (const item of object) objects.add(item);
    if (object instanceof PdfDict) for (const [, value] of object) objects.add(value);
  }
  return [...objects]
    .filter((object) => object instanceof PdfStream)
    .filter((stream) => stream.getName('Subtype')?.value !== 'Image');
}

/** Inflates `data` without keeping the output, and stops soon after `maxByteCount`. */
function measureInflatedSize(data: Uint8Array, maxByteCount: number): number {
  const { Unzlib } = requireZipLibrary();
  let byteCount = 0;
  const inflater = new Unzlib((output) => (byteCount += output.length));
  for (let start = 0; start < data.length && byteCount <= maxByteCount; start += BYTES_PER_CHUNK) {
    // An error means that the stream is stored in another encoding.
    const [error] = attempt(() => inflater.push(data.subarray(start, start + BYTES_PER_CHUNK)));
    if (error) break;
  }
  return byteCount;
}

/** The library inflates each stream whole and has no limit, so the streams are measured first. */
export function checkPdfStreams(pdf: PDF): void {
  const streams = listStreams(pdf);
  const packedByteCount = sumBy(streams, ({ data }) => data.length);
  if (packedByteCount * MAX_COMPRESSION_RATIO <= MAX_UNPACKED_BYTES) return;

  let remainingByteCount = MAX_UNPACKED_BYTES;
  for (const { data } of streams) {
    remainingByteCount -= measureInflatedSize(data, remainingByteCount);
    if (remainingByteCount < 0) throw new UserError(REFUSALS.tooLargeUnpacked);
  }
}
