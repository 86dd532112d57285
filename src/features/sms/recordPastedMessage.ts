import type { AppContext } from '../../db/appContext';
import { UserError } from '../../model/userError';
import { recordAlerts } from '../ledger/actions/recordAlerts';
import type { AlertOutcome } from '../ledger/rules/capturedAlert';
import { captureAlert } from './rules/captureAlert';

const UNREAD_MESSAGES = {
  unclear: 'This message could not be read with certainty. Add the transaction by hand.',
  overLimit: 'The amount in this message is over the limit of ₹1 crore.',
};

export async function recordPastedMessage(
  { database, device }: AppContext,
  text: string,
): Promise<AlertOutcome> {
  const captured = captureAlert({ sender: '', body: text, receivedAt: device.clock.getNow() });
  if (!captured)
    throw new UserError('This message reports no payment or statement. Nothing was kept.');
  if (captured.alert.kind === 'unread') throw new UserError(UNREAD_MESSAGES[captured.alert.reason]);
  const [outcome] = await database.write((writer) =>
    recordAlerts(writer, [captured], { status: 'pending' }),
  );
  if (!outcome) throw new Error('recordAlerts returned no outcome');
  return outcome;
}
