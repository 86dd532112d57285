import type { Reader } from '../../../db/reader';
import type { Writer } from '../../../db/writer';
import { mapInChunks, scaleProgress, type WorkOptions } from '../../../model/progress';
import { loadLedgerDraft } from '../queries/loadLedgerDraft';
import type { LedgerChanges } from '../rules/reconcile/ledgerDraft';
import { planRows } from '../rules/reconcile/planRows';
import { createRowSourceFactory } from '../rules/reconcile/rowSources';
import type { RowOutcome, StatementInput } from '../rules/statementRow';
import { applyChanges } from './applyChanges';

export interface StatementPlan {
  input: StatementInput;
  /** One for each of `input.rows`. */
  outcomes: RowOutcome[];
  changes: LedgerChanges;
  /** The number of rows that the connection had written when the plan was made. */
  writeCount: number;
}

async function getWriteCount(reader: Reader): Promise<number> {
  const [row] = await reader.selectRows<{ count: number }>('SELECT total_changes() AS count');
  return row?.count ?? 0;
}

/** Decides what importing `input` would change, and writes nothing. */
export async function planStatementRows(
  reader: Reader,
  input: StatementInput,
  options: WorkOptions = {},
): Promise<StatementPlan> {
  const createSource = createRowSourceFactory(input);
  const rows = await mapInChunks(
    input.rows,
    (row, index) => ({ source: createSource(row, index), direction: row.direction }),
    scaleProgress(options, 0, 0.1),
  );
  const draft = await loadLedgerDraft(reader, rows, scaleProgress(options, 0.1, 0.4));
  const outcomes = await planRows(draft, rows, input, scaleProgress(options, 0.4, 1));
  return { input, outcomes, changes: draft.getChanges(), writeCount: await getWriteCount(reader) };
}

/** Writes `plan`. When anything was written since it was made, such as an alert, plans again. */
export async function applyStatementPlan(
  writer: Writer,
  plan: StatementPlan,
): Promise<RowOutcome[]> {
  const isCurrent = plan.writeCount === (await getWriteCount(writer));
  const { changes, outcomes } = isCurrent ? plan : await planStatementRows(writer, plan.input);
  await applyChanges(writer, changes);
  return outcomes;
}
