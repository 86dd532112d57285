// Prints what the app reads from a statement file, as JSON.
import '../src/model/configureArktype';

import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { REFUSALS } from '../src/features/statement-import/data/refusals';
import { loadDocument } from '../src/features/statement-import/formats/loadDocument';
import { listWarnings } from '../src/features/statement-import/rules/listWarnings';
import { readStatement } from '../src/features/statement-import/rules/readStatement';
import { UserError } from '../src/model/userError';

const USAGE = 'Usage: npm run read-statement -- [--password PASSWORD] FILE';

async function printStatement(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { password: { type: 'string' } },
    allowPositionals: true,
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new UserError(USAGE);

  const { size } = await stat(path);
  const file = {
    name: basename(path),
    byteCount: size,
    readBytes: async () => new Uint8Array(await readFile(path)),
  };
  const statement = await readStatement(await loadDocument(file, values));
  const { rows, failedRows, summary, account, layout, balanceCheck } = statement;
  if (rows.length + failedRows.length === 0) throw new UserError(REFUSALS.noTransactions);

  const output = {
    rows,
    failed: failedRows,
    summary: { issuer: account.issuerId, type: account.type, last4: account.digits, ...summary },
    columns: layout.columns.map(({ title, role }) => ({ title, role })),
    balanceCheck,
    warnings: listWarnings(statement),
  };
  console.log(JSON.stringify(output, null, 2));
}

printStatement().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
