/** The messages for files that cannot be imported. Each names the cause and the next step. */
export const REFUSALS = {
  empty: 'This file is empty. Download the statement again from your bank.',
  photo: 'This is a photo. Download the statement from your bank as a PDF, Excel or CSV file.',
  scanned:
    'This PDF is a scan, with no text to read. Use the PDF from your bank’s email, app or website.',
  unsupported: 'This is not a statement file. Choose a PDF, Excel or CSV file from your bank.',
  archive:
    'This is a ZIP file or another kind of document. Choose the PDF, Excel or CSV file itself.',
  damaged: 'This file is cut off or damaged. Download it again from your bank.',
  passwordMissing: 'This PDF is locked. Enter its password.',
  passwordWrong: 'That password is wrong. Check the capital letters, and your bank’s email.',
  lockedWorkbook:
    'This Excel file is locked. Open it in Excel or Sheets and save a copy without the password, or choose your bank’s PDF.',
  tooLarge: 'This file is over the limit of 20 MB. Download a shorter period.',
  tooLargeUnpacked:
    'This file is over the limit of 100 MB when unpacked. Download a shorter period.',
  tooManyRows: 'This file is over the limit of 10,000 rows. Download a shorter period.',
  noTransactions:
    'No transactions were found. Choose a statement that has a date and an amount on each row.',
};
