import { createCell, type Line } from './document';

const TAB_WIDTH = 8;
const MAX_LINE_LENGTH = 2000;
/** Words that are one space apart belong to one cell. */
const CELL_TEXT = /\S+(?: \S+)*/g;

function expandTabs(text: string): string {
  return text
    .split('\t')
    .reduce((result, part) => result + ' '.repeat(TAB_WIDTH - (result.length % TAB_WIDTH)) + part);
}

export function* splitFixedWidthText(textLines: readonly string[]): Generator<Line> {
  for (const [index, textLine] of textLines.entries()) {
    if (!textLine) continue;
    const matches = expandTabs(textLine.slice(0, MAX_LINE_LENGTH)).matchAll(CELL_TEXT);
    const cells = [...matches].flatMap(
      (match) => createCell(match[0], match.index, match.index + match[0].length) ?? [],
    );
    yield { number: index + 1, page: 1, top: index, height: 1, cells };
  }
}
