import type { AppContext } from '../../../db/appContext';
import { composeEmail } from '../rules/composeEmail';
import type { Flag } from '../rules/flags';
import { decideFlag } from './decideFlag';

async function markDrafted(context: AppContext, { decision }: Flag): Promise<void> {
  if (decision.status === 'open') await decideFlag(context, { id: decision.id, status: 'drafted' });
}

export async function copyEmail(context: AppContext, flag: Flag): Promise<void> {
  const { recipients, subject, body } = composeEmail(flag);
  const headers = [...recipients.map((address) => `To: ${address}`), `Subject: ${subject}`];
  await context.device.clipboard.copyText(`${headers.join('\n')}\n\n${body}`);
  await markDrafted(context, flag);
}

/** Opens the mail composer, or copies the email when the phone has no mail app. */
export async function draftEmail(context: AppContext, flag: Flag): Promise<'opened' | 'copied'> {
  // The composer resolves only when the user returns, and by then the app may have locked.
  await markDrafted(context, flag);
  if ((await context.device.mail.openComposer(composeEmail(flag))) === 'opened') return 'opened';
  await copyEmail(context, flag);
  return 'copied';
}
