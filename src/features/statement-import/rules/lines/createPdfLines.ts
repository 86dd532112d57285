import { median, sortBy } from 'es-toolkit';

import { createCell, type Line, type Span } from './document';

/** A glyph, or a run of glyphs, in points. */
export interface TextRun extends Span {
  text: string;
  fontSize: number;
}

export interface GlyphLine {
  /** The distance of the baseline from the top of the page. */
  top: number;
  /** In drawing order. */
  glyphs: TextRun[];
}

// Gaps are multiples of the font size.
const MIN_WORD_GAP = 0.15;
const MAX_WORD_GAP = 0.42;
/** The space of a monospaced font is 0.6 wide. */
const MAX_SPACE_GLYPH_GAP = 0.75;
const MAX_PREFIX_GAP = 2;
const MAX_KERNING = 0.3;
const LINE_HEIGHT = 1.2;
/** Text that is this many times the usual font size of its page is a watermark. */
const MIN_WATERMARK_SCALE = 4;

const AMOUNT_PREFIX = /^(?:\+|\+? ?(?:[₹`Cr]|Rs\.?))$/;

function getMaxGap(run: TextRun, hasSpaceGlyph: boolean): number {
  if (run.text.length <= 5 && AMOUNT_PREFIX.test(run.text)) return MAX_PREFIX_GAP;
  return hasSpaceGlyph ? MAX_SPACE_GLYPH_GAP : MAX_WORD_GAP;
}

/** Merges each run into the one before it, where it continues that one. */
function mergeRuns(runs: readonly TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  let hasSpaceGlyph = false;
  for (const run of runs) {
    if (run.text.trim() === '') {
      hasSpaceGlyph = true;
      continue;
    }
    const previous = mergedRuns.at(-1);
    const gap = previous ? (run.left - previous.right) / run.fontSize : Infinity;
    if (previous && gap > -MAX_KERNING && gap < getMaxGap(previous, hasSpaceGlyph)) {
      previous.text += gap > MIN_WORD_GAP ? ` ${run.text}` : run.text;
      previous.right = run.right;
    } else {
      mergedRuns.push({ ...run });
    }
    hasSpaceGlyph = false;
  }
  return mergedRuns;
}

/** Some PDFs imitate bold by drawing a text twice. */
function isOverprint(run: TextRun, previous: TextRun | undefined): boolean {
  return run.text === previous?.text && run.left - previous.left < MIN_WORD_GAP * run.fontSize;
}

/** A printed text file draws the borders of its table with characters. */
function removeBorders(glyphs: TextRun[]): TextRun[] {
  return glyphs[0]?.text === '|' ? glyphs.filter(({ text }) => text !== '|') : glyphs;
}

/** Rebuilds the cells of one page from the positions of its glyphs. */
export function createPdfLines(glyphLines: readonly GlyphLine[], page: number): Line[] {
  const usualFontSize = median(
    glyphLines.flatMap(({ glyphs }) => glyphs.map((glyph) => glyph.fontSize)),
  );
  const isContent = ({ fontSize }: TextRun) => fontSize < usualFontSize * MIN_WATERMARK_SCALE;
  return sortBy(glyphLines, ['top'])
    .map(({ top, glyphs }) => {
      // Merging in drawing order first keeps texts apart that overlap on the page.
      const drawnRuns = sortBy(mergeRuns(removeBorders(glyphs).filter(isContent)), ['left']);
      const runs = mergeRuns(
        drawnRuns.filter((run, index) => !isOverprint(run, drawnRuns[index - 1])),
      );
      const cells = runs.flatMap((run) => createCell(run.text, run.left, run.right) ?? []);
      return { page, top, cells, height: LINE_HEIGHT * median(runs.map((run) => run.fontSize)) };
    })
    .filter((line) => line.cells.length > 0)
    .map((line, index) => ({ ...line, number: index + 1 }));
}
