import type { Writer } from '../../../db/writer';
import { mapInChunks } from '../../../model/progress';
import type { Notice } from '../../../model/records/notice';
import { loadLedgerDraft } from '../queries/loadLedgerDraft';
import { getAlertId, type AlertOutcome, type CapturedAlert } from '../rules/capturedAlert';
import { createAlertSource } from '../rules/reconcile/createAlertSource';
import { planAlert } from '../rules/reconcile/planAlert';
import { planNotice } from '../rules/reconcile/planNotice';
import { applyChanges } from './applyChanges';

interface RecordOptions {
  /** The status of new transactions. One that fits several accounts is always pending. */
  status: 'pending' | 'saved';
  /** Aborts planning, before anything is written. */
  signal?: AbortSignal;
}

/** Records `alerts` in order, with the same result as one call for each. */
export async function recordAlerts(
  writer: Writer,
  alerts: readonly CapturedAlert[],
  { status, signal }: RecordOptions,
): Promise<AlertOutcome[]> {
  const probes = alerts.flatMap((captured) => {
    const { alert } = captured;
    return alert.kind === 'transaction'
      ? { source: createAlertSource(captured, alert), direction: alert.direction }
      : [];
  });
  const draft = await loadLedgerDraft(writer, probes, { signal });
  const storedNotices = await writer.getByIds(
    'notices',
    alerts.filter(({ alert }) => alert.kind !== 'transaction').map(getAlertId),
  );
  const noticeIds = new Set(storedNotices.map(({ id }) => id));
  const newNotices: Notice[] = [];

  const outcomes = await mapInChunks(
    alerts,
    (captured): AlertOutcome => {
      const { alert } = captured;
      if (alert.kind === 'transaction') return planAlert(draft, captured, alert, status);
      const noticeId = getAlertId(captured);
      if (noticeIds.has(noticeId)) return { result: 'duplicate', transactionId: null };
      noticeIds.add(noticeId);
      newNotices.push(planNotice(draft, captured, alert));
      return { result: 'notice', transactionId: null };
    },
    { signal },
  );

  await writer.insertRecords('notices', newNotices);
  await applyChanges(writer, draft.getChanges());
  return outcomes;
}
