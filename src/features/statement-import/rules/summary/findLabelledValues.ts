import { maxBy } from 'es-toolkit';

import { SUMMARY_LABELS, type SummaryField } from '../../data/summaryLabels';
import { measureLineGap, measureOverlap, type Cell, type Line } from '../lines/document';

export interface LabelledValue {
  field: SummaryField;
  label: string;
  text: string;
  line: Line;
}

/** How far above its value the first line of a label can be, in line heights. */
const MAX_LABEL_GAP = 4;
const MAX_LINES_ABOVE = 8;
const FIELDS = Object.keys(SUMMARY_LABELS) as SummaryField[];
const INLINE_VALUE = /^([^:]{3,60}?)(?: ?:-? ?| (?=[\d₹`]|rs\b|inr\b))(.*\d.*)$/i;

function findField(label: string): SummaryField | undefined {
  const words = label
    .toLowerCase()
    .replace(/\(.*?\)|\b(?:in )?(?:rs|inr)\b/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  return FIELDS.find((field) => SUMMARY_LABELS[field].test(words));
}

function isValue(cell: Cell): boolean {
  return cell.kind !== 'text' || /^_?[\dx*• -]{8,}$/i.test(cell.text);
}

/** Splits a formula such as "Previous Balance - Payments = Total" into its terms. */
function splitFormula(cell: Cell): Cell[] {
  const characterWidth = (cell.right - cell.left) / cell.text.length;
  return [...cell.text.matchAll(/(?:(?! [-+] )[^=])+/g)].map(({ 0: text, index }) => {
    const left = cell.left + index * characterWidth;
    return { ...cell, text, left, right: left + text.length * characterWidth };
  });
}

/** The possible labels above `cell`, the one with the most wrapped lines first. */
function listLabelsAbove(cell: Cell, line: Line, linesAbove: readonly Line[]): string[] {
  const labels: string[] = [];
  for (const lineAbove of [...linesAbove].reverse()) {
    if (measureLineGap(lineAbove, line) > MAX_LABEL_GAP) break;
    const above = maxBy(lineAbove.cells.flatMap(splitFormula), (other) =>
      measureOverlap(other, cell),
    );
    if (!above || measureOverlap(above, cell) <= 0) continue;
    if (isValue(above)) break;
    labels.unshift(`${above.text} ${labels[0] ?? ''}`);
  }
  return labels;
}

/** Finds the values that have a known label above them, at their left or in their own cell. */
export function findLabelledValues(lines: readonly Line[]): LabelledValue[] {
  return lines.flatMap((line, lineIndex) =>
    line.cells.flatMap((cell, cellIndex): LabelledValue | [] => {
      const linesAbove = lines.slice(Math.max(0, lineIndex - MAX_LINES_ABOVE), lineIndex);
      const [, inlineLabel = '', inlineText = ''] = INLINE_VALUE.exec(cell.text) ?? [];
      const text = isValue(cell) ? cell.text : inlineText;
      const labels = isValue(cell)
        ? [...listLabelsAbove(cell, line, linesAbove), line.cells[cellIndex - 1]?.text ?? '']
        : [inlineLabel];
      for (const label of labels) {
        const field = findField(label);
        // "Minimum Payment Due" labels a date as well as an amount.
        if (field === 'minimumDue' && cell.kind === 'date')
          return { field: 'dueDate', label, text, line };
        if (field) return { field, label, text, line };
      }
      return [];
    }),
  );
}
