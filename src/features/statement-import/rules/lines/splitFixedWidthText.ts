import { createCell, type Line, type TextLine } from './document';

const TAB_WIDTH = 8;

/** Words that are one space apart belong to one cell. */
const CELL_TEXT = /\S+(?:\s\S+)*/g;

function expandTabs(text: string): string {
  return text
    .split('\t')
    .reduce((result, part) => result + ' '.repeat(TAB_WIDTH - (result.length % TAB_WIDTH)) + part);
}

export function* splitFixedWidthText(textLines: readonly TextLine[]): Generator<Line> {
  for (const { text, number } of textLines) {
    const matches = expandTabs(text).matchAll(CELL_TEXT);
    const cells = [...matches].flatMap(
      (match) => createCell(match[0], match.index, match.index + match[0].length) ?? [],
    );
    yield { number, page: 1, top: number, height: 1, cells };
  }
}
