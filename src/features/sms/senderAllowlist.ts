import { difference, sortBy, union, without } from 'es-toolkit';

import type { AppContext } from '../../db/appContext';
import type { Reader } from '../../db/reader';
import { getSettings, updateSettings } from '../../db/settings';
import { DAY_MS } from '../../model/dates';
import { findIssuerByHeader, listIssuerHeaders, listIssuers } from '../../model/issuers';
import type { SmsSettings } from '../../model/settings/smsSettings';
import { UserError } from '../../model/userError';
import { publishAllowedHeaders } from './capture/captureConfig';
import { BILLER_SENDERS } from './data/billerSenders';
import { scanInbox } from './inbox/scanInbox';
import { parseSenderHeader } from './rules/senders';

/** Long enough to find the notice of every bill that is still open. */
const BILLER_LOOKBACK_MS = 60 * DAY_MS;

export interface SenderGroup {
  name: string;
  headers: readonly string[];
  isAllowed: boolean;
  isCustom: boolean;
}

/** The user's own senders, then each issuer's. */
export async function listSenderGroups(reader: Reader): Promise<SenderGroup[]> {
  const { addedHeaders, removedHeaders } = await getSettings(reader, 'sms');
  const issuerGroups = listIssuers().map((issuer) => {
    const headers = listIssuerHeaders(issuer);
    const isAllowed = difference(headers, removedHeaders).length > 0;
    return { name: issuer.name, headers, isAllowed, isCustom: false };
  });
  return [
    ...addedHeaders.map((name) => ({ name, headers: [name], isAllowed: true, isCustom: true })),
    ...sortBy(issuerGroups, [({ name }) => name.toLowerCase()]),
  ];
}

async function changeAllowlist(
  context: AppContext,
  getChanges: (settings: SmsSettings) => Partial<SmsSettings>,
): Promise<void> {
  await context.database.write(async (writer) => {
    await updateSettings(writer, 'sms', getChanges(await getSettings(writer, 'sms')));
  });
  await publishAllowedHeaders(context);
}

export function setIssuerHeadersAllowed(
  context: AppContext,
  { headers, isAllowed }: Pick<SenderGroup, 'headers' | 'isAllowed'>,
): Promise<void> {
  return changeAllowlist(context, ({ removedHeaders }) => ({
    removedHeaders: isAllowed
      ? difference(removedHeaders, headers)
      : union(removedHeaders, headers),
  }));
}

export async function addSender(context: AppContext, sender: string): Promise<void> {
  const header = parseSenderHeader(sender);
  if (header === null) {
    throw new UserError('Enter a sender ID such as VM-HDFCBK. Phone numbers are never read.');
  }
  await changeAllowlist(context, ({ addedHeaders, removedHeaders }) => ({
    addedHeaders: findIssuerByHeader(header) ? addedHeaders : union(addedHeaders, [header]),
    removedHeaders: without(removedHeaders, header),
  }));
}

export function removeCustomSender(context: AppContext, header: string): Promise<void> {
  return changeAllowlist(context, ({ addedHeaders }) => ({
    addedHeaders: without(addedHeaders, header),
  }));
}

/** Enabling also reads the billers' recent messages. */
export async function setBillerSendersEnabled(
  context: AppContext,
  { isEnabled }: { isEnabled: boolean },
): Promise<void> {
  const { clock, permissions, sms } = context.device;
  await changeAllowlist(context, () => ({ areBillersEnabled: isEnabled }));
  if (!isEnabled || !sms.isSupported || !(await permissions.isGranted('sms'))) return;
  const billerHeaders = new Set<string | null>(BILLER_SENDERS.flatMap(({ headers }) => headers));
  await scanInbox(context, {
    since: clock.getNow() - BILLER_LOOKBACK_MS,
    until: clock.getNow(),
    status: 'saved',
    includesMessage: ({ sender }) => billerHeaders.has(parseSenderHeader(sender)),
  });
}
