import { loadDocument } from '../../src/features/statement-import/formats/loadDocument';
import {
  readStatement,
  type ReadingChoices,
} from '../../src/features/statement-import/rules/readStatement';
import { createPickedFile } from './statementFiles';

/** `content` is the bytes of a file, its text or its lines. `amounts` are paise, negative for debits. */
export async function readTestStatement(
  content: string | string[] | Uint8Array,
  choices?: ReadingChoices,
) {
  const file = createPickedFile(Array.isArray(content) ? `${content.join('\n')}\n` : content);
  const statement = await readStatement(await loadDocument(file), choices);
  return {
    ...statement,
    dates: statement.rows.map((row) => row.date),
    descriptions: statement.rows.map((row) => row.description),
    amounts: statement.rows.map((row) => (row.direction === 'debit' ? -row.amount : row.amount)),
  };
}
