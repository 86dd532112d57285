import { difference, uniq } from 'es-toolkit';

import { listIssuerHeaders, listIssuers } from '../../../model/issuers';
import type { smsSettingsSchema } from '../../../model/settings/smsSettings';
import { BILLER_SENDERS } from '../data/billerSenders';

type AllowlistSettings = Pick<
  typeof smsSettingsSchema.infer,
  'addedHeaders' | 'removedHeaders' | 'areBillersEnabled'
>;

// Some phones omit the hyphen after the operator prefix: "VMHDFCBK".
const SENDER = /^(?:[A-Z]{2}-|[A-Z]{2}(?=[A-Z]{6}(?:-|$)))?([A-Z\d]{3,11})(?:-[STGP])?$/;

/** "VM-HDFCBK-S" gives "HDFCBK". Returns null for a phone number or a numeric short code. */
export function parseSenderHeader(sender: string): string | null {
  const header = SENDER.exec(sender.trim().toUpperCase())?.[1];
  return header !== undefined && /[A-Z]/.test(header) ? header : null;
}

/** The shipped headers with the user's changes applied. */
export function listAllowedHeaders(settings: AllowlistSettings): string[] {
  const issuerHeaders = listIssuers().flatMap(listIssuerHeaders);
  const billerHeaders = settings.areBillersEnabled
    ? BILLER_SENDERS.flatMap((biller) => biller.headers)
    : [];
  return difference(
    uniq([...issuerHeaders, ...billerHeaders, ...settings.addedHeaders]),
    settings.removedHeaders,
  );
}
