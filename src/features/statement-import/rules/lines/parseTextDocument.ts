import { maxBy } from 'es-toolkit';

import { yieldToEventLoop, type WorkOptions } from '../../../../model/progress';
import { UserError } from '../../../../model/userError';
import { REFUSALS } from '../../data/refusals';
import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from '../limits';
import {
  hasDateAndAmount,
  isRowCandidate,
  type Line,
  type StatementDocument,
  type TextLine,
} from './document';
import { splitDelimitedText } from './splitDelimitedText';
import { splitFixedWidthText } from './splitFixedWidthText';

/** In order of preference. Null stands for columns that are aligned with spaces. */
const DELIMITERS = ['~|~', ';', '~', ',', '\t', '|', null];
/** Converting CRLF twice doubles its CR. */
const LINE_BREAK = /\r{0,2}\n|\r/;
const SAMPLE_LINE_COUNT = 120;
const LINES_PER_CHUNK = 500;

function splitText(textLines: readonly TextLine[], delimiter: string | null): Iterable<Line> {
  return delimiter ? splitDelimitedText(textLines, delimiter) : splitFixedWidthText(textLines);
}

/** Counts the lines that split into a date and an amount. Other split lines only break ties. */
function scoreDelimiter(sample: readonly TextLine[], delimiter: string | null): number {
  const lines = [...splitText(sample, delimiter)].filter((line) => line.cells.length > 1);
  const wideLineCount = lines.filter((line) => line.cells.length > 2).length;
  const rowCount = lines.filter(delimiter ? hasDateAndAmount : isRowCandidate).length;
  const score = rowCount + wideLineCount / (sample.length + 1);
  // Tabs and padded fields split at runs of spaces too, but into the wrong columns.
  return delimiter ? score : score / 2;
}

/** Omits lines that hold only separators, of which a spreadsheet can save a million. */
function listTextLines(text: string): TextLine[] {
  const textLines: TextLine[] = [];
  text.split(LINE_BREAK).forEach((line, index) => {
    if (line === '' || !/[^\s,;~|]/.test(line)) return;
    if (textLines.length === MAX_LINE_COUNT) throw new UserError(REFUSALS.tooManyRows);
    textLines.push({ number: index + 1, text: line.slice(0, MAX_LINE_LENGTH) });
  });
  return textLines;
}

export async function parseTextDocument(
  text: string,
  options: WorkOptions,
): Promise<StatementDocument> {
  const textLines = listTextLines(text);
  const sample = textLines.slice(0, SAMPLE_LINE_COUNT);
  const delimiter = maxBy(DELIMITERS, (candidate) => scoreDelimiter(sample, candidate)) ?? null;

  const lines: Line[] = [];
  for (const line of splitText(textLines, delimiter)) {
    if (line.cells.length === 0) continue;
    lines.push(line);
    if (lines.length % LINES_PER_CHUNK === 0) {
      await yieldToEventLoop(options, lines.length / textLines.length);
    }
  }
  if (!delimiter) return { format: 'fixedWidth', lines };
  return { format: 'delimited', lines, isUnterminated: !/[\r\n]/.test(text.slice(-1)) };
}
