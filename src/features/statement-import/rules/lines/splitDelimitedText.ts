import { escapeRegExp } from 'es-toolkit';
import Papa from 'papaparse';

import { createGridLine, type Line, type TextLine } from './document';

/** A quoted field spans this many lines at most, so that a stray quote cannot consume the file. */
const MAX_LINES_PER_RECORD = 12;
/** Starting the parser costs more than parsing one line. */
const LINES_PER_BATCH = 100;

/** Returns null when the quotes are malformed. */
function parseRecords(textLines: readonly TextLine[], delimiter: string): string[][] | null {
  // A quote opens a field only as its first character, but banks pad it or write ="…".
  const quotePrefix = new RegExp(`(^|${escapeRegExp(delimiter)})(?: {1,40}|=)"(?=[^"]*")`, 'gm');
  const csvText = textLines
    .map(({ text }) => `${text}\n`)
    .join('')
    .replace(quotePrefix, '$1"');
  const { data, errors } = Papa.parse<string[]>(csvText, { delimiter, newline: '\n' });
  return errors.length === 0 ? data.slice(0, -1) : null;
}

function hasOddQuoteCount({ text }: TextLine): boolean {
  return text.split('"').length % 2 === 0;
}

/** Reads the record that starts at `firstLine`. Malformed quotes count as text. */
function parseRecord(firstLine: TextLine, nextLines: readonly TextLine[], delimiter: string) {
  const closingIndex = hasOddQuoteCount(firstLine) ? nextLines.findIndex(hasOddQuoteCount) : -1;
  const recordLines = [firstLine, ...nextLines.slice(0, closingIndex + 1)];
  const [fields, extraRecord] = parseRecords(recordLines, delimiter) ?? [];
  if (fields && !extraRecord) return { fields, lineCount: recordLines.length };
  return { fields: firstLine.text.split(delimiter), lineCount: 1 };
}

function createLine({ number, text }: TextLine, fields: readonly string[]): Line {
  const values = text.includes('="')
    ? fields.map((field) => field.replace(/^="(.*)"$/, '$1'))
    : fields;
  return Object.assign(createGridLine(values, number, 1), { fieldCount: fields.length });
}

export function* splitDelimitedText(
  textLines: readonly TextLine[],
  delimiter: string,
): Generator<Line> {
  let nextIndex = 0;
  for (const [index, textLine] of textLines.entries()) {
    if (index < nextIndex) continue;
    if (index % LINES_PER_BATCH === 0) {
      const batch = textLines.slice(index, index + LINES_PER_BATCH);
      const records = parseRecords(batch, delimiter);
      if (records?.length === batch.length) {
        yield* batch.map((line, offset) => createLine(line, records[offset] ?? []));
        nextIndex = index + batch.length;
        continue;
      }
    }
    const nextLines = textLines.slice(index + 1, index + MAX_LINES_PER_RECORD);
    const { fields, lineCount } = parseRecord(textLine, nextLines, delimiter);
    yield createLine(textLine, fields);
    nextIndex = index + lineCount;
  }
}
