import { escapeRegExp } from 'es-toolkit';
import Papa from 'papaparse';

import { MAX_COLUMN_COUNT } from '../limits';
import { createGridLine, type Line } from './document';

/** A quoted field spans this many lines at most, so that a stray quote cannot consume the file. */
const MAX_LINES_PER_RECORD = 12;

/** Returns null when the quotes of `recordText` are malformed or still open. */
function parseQuotedFields(recordText: string, delimiter: string): string[] | null {
  const { data, errors } = Papa.parse<string[]>(recordText, { delimiter, newline: '\n' });
  return errors.length === 0 && data.length === 1 ? (data[0] ?? null) : null;
}

/** `textLines` are the physical lines of the file. */
export function* splitDelimitedText(
  textLines: readonly string[],
  delimiter: string,
): Generator<Line> {
  // A quote opens a field only as its first character, but banks pad it or write ="…".
  const quotePrefix = new RegExp(`(^|${escapeRegExp(delimiter)})(?: {1,40}|=)"(?=[^"]*")`, 'g');

  function readRecord(startIndex: number): { fields: string[]; lineCount: number } {
    const firstLine = textLines[startIndex] ?? '';
    const maxLineCount = firstLine.includes('"') ? MAX_LINES_PER_RECORD : 0;
    for (let lineCount = 1; lineCount <= maxLineCount; lineCount++) {
      const recordText = textLines.slice(startIndex, startIndex + lineCount).join('\n');
      const unpaddedText = recordText.replace(quotePrefix, '$1"').replace(/" +$/, '"');
      const fields = parseQuotedFields(unpaddedText, delimiter);
      if (fields) return { fields, lineCount };
    }
    return { fields: firstLine.split(delimiter, MAX_COLUMN_COUNT), lineCount: 1 };
  }

  for (let index = 0; index < textLines.length; index++) {
    if (!textLines[index]) continue;
    const { fields, lineCount } = readRecord(index);
    const values = fields.map((field) => field.trim().replace(/^=?"(.*)"$/, '$1'));
    yield { ...createGridLine(values, index + 1, 1), fieldCount: fields.length };
    index += lineCount - 1;
  }
}
