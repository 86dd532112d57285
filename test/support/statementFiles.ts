import { utils, write, type BookType } from '@e965/xlsx';
import { PDF, Standard14Font } from '@libpdf/core';

import type { PickedFile } from '../../src/device/files';

export function createPickedFile(content: string | Uint8Array, name = 'statement'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createWorkbook(sheets: unknown[][][], bookType: BookType = 'xlsx'): Uint8Array {
  const workbook = utils.book_new();
  for (const rows of sheets)
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { UTC: true }));
  return new Uint8Array(write(workbook, { type: 'buffer', bookType }));
}

/** A text and its x position. A negative position is that of the right edge. */
type PdfText = [text: string, x: number];
/** A line of texts, or a number of points to add to the distance between two lines. */
type PdfLine = PdfText[] | number;

const FONT_SIZE = 8;
const LINE_PITCH = 16;
/** Brings the next line as close as the lines of one wrapped cell. */
export const WRAP = -6;
/** Brings the next line to half that distance: the offset of a cell that is centred beside two lines. */
export const HALF_WRAP = -11;

export async function createPdf(pages: PdfLine[][], password?: string): Promise<Uint8Array> {
  const pdf = PDF.create();
  const font = Standard14Font.of('Helvetica');
  for (const lines of pages) {
    const page = pdf.addPage({ size: 'a4' });
    let y = page.height - LINE_PITCH;
    for (const line of lines) {
      y -= typeof line === 'number' ? line : LINE_PITCH;
      for (const [text, position] of typeof line === 'number' ? [] : line) {
        const x = position < 0 ? -position - font.widthOfTextAtSize(text, FONT_SIZE) : position;
        page.drawText(text, { x, y, size: FONT_SIZE, font: 'Helvetica' });
      }
    }
  }
  if (password) pdf.setProtection({ userPassword: password, ownerPassword: `${password}-owner` });
  return pdf.save();
}

export const SAVINGS_TABLE = [
  ['Account No : 20458811907'],
  ['IFSC : FDRL0001442'],
  ['Date', 'Particulars', 'Withdrawal', 'Deposit', 'Balance'],
  ['02/01/2027', 'NEFT-BRIGHTLEAF LABS-SALARY', '', '84000.00', '96500.00'],
  ['04/01/2027', 'UPI/700412093318/ZOMATO', '412.50', '', '96087.50'],
  ['13/01/2027', 'UPI/KOCHI METRO', '40.00', '', '96047.50'],
  ['13/01/2027', 'UPI/KOCHI METRO', '40.00', '', '96007.50'],
];
export const SAVINGS_CSV = SAVINGS_TABLE.map((row) => `${row.join(',')}\n`).join('');

export const CARD_PASSWORD = 'RHEA2904';

export function createCardRow(date: string, description: string, amount: string): PdfText[] {
  return [
    [date, 30],
    [description, 110],
    [amount, -560],
  ];
}

// prettier-ignore
export const CARD_SUMMARY_LINES: PdfLine[] = [
  [['RBL Bank Credit Card Statement', 30], ['Card No: 5241 XXXX XXXX 7719', 400]],
  [['Statement Date', 30], ['Payment Due Date', 140], ['Credit Limit', 250], ['Previous Balance', 350], ['Total Amount Due', 460]],
  [['12/01/2027', 30], ['01/02/2027', 140], ['1,50,000.00', 250], ['6,000.00', 350], ['3,118.00', 460]],
  [['Opening Balance', 30], ['Earned', 140], ['Closing Balance', 250], ['Points expiring in next 30 days', 350]],
  [['900', 30], ['60', 140], ['960', 250], ['150', 350]],
  20,
  createCardRow('Date', 'Transaction Details', 'Amount (Rs.)'),
];

/** One page whose rows add up to its total due. */
export const CARD_PAGE: PdfLine[] = [
  ...CARD_SUMMARY_LINES,
  createCardRow('18/12/2026', 'DECATHLON SPORTS KOCHI IN', '2,528.00'),
  createCardRow('27/12/2026', 'PAYMENT RECEIVED', '6,000.00 Cr'),
  createCardRow('12/01/2027', 'ANNUAL FEE', '500.00'),
  createCardRow('12/01/2027', 'GST', '90.00'),
];
