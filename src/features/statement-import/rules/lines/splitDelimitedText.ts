import { escapeRegExp } from 'es-toolkit';
import Papa from 'papaparse';

import { createGridLine, type Line, type TextLine } from './document';

/** A quoted field spans this many lines at most, so that a stray quote cannot consume the file. */
const MAX_LINES_PER_RECORD = 12;

function hasOddQuoteCount(text: string): boolean {
  return text.split('"').length % 2 === 0;
}

/** The number of lines from `startIndex` up to the one that closes its open quote. */
function countRecordLines(textLines: readonly TextLine[], startIndex: number): number {
  if (!hasOddQuoteCount(textLines[startIndex]?.text ?? '')) return 1;
  const following = textLines.slice(startIndex + 1, startIndex + MAX_LINES_PER_RECORD);
  const closingIndex = following.findIndex(({ text }) => hasOddQuoteCount(text));
  return closingIndex < 0 ? 1 : closingIndex + 2;
}

export function* splitDelimitedText(
  textLines: readonly TextLine[],
  delimiter: string,
): Generator<Line> {
  // A quote opens a field only as its first character, but banks pad it or write ="…".
  const quotePrefix = new RegExp(`(^|${escapeRegExp(delimiter)})(?: {1,40}|=)"(?=[^"]*")`, 'g');

  /** Returns null when the quotes are malformed. */
  function parseQuotedRecord(recordLines: readonly TextLine[]): string[] | null {
    const recordText = recordLines
      .map(({ text }) => text)
      .join('\n')
      .replace(quotePrefix, '$1"');
    const { data, errors } = Papa.parse<string[]>(`${recordText}\n`, { delimiter, newline: '\n' });
    const [fields = null, , extraRecord] = data;
    return errors.length === 0 && !extraRecord ? fields : null;
  }

  let nextIndex = 0;
  for (const [index, { text, number }] of textLines.entries()) {
    if (index < nextIndex) continue;
    const endIndex = index + countRecordLines(textLines, index);
    const quotedFields = text.includes('"')
      ? parseQuotedRecord(textLines.slice(index, endIndex))
      : null;
    if (quotedFields) nextIndex = endIndex;
    const fields =
      quotedFields?.map((field) => field.replace(/^="(.*)"$/, '$1')) ?? text.split(delimiter);
    yield Object.assign(createGridLine(fields, number, 1), { fieldCount: fields.length });
  }
}
