import { dropWhile } from 'es-toolkit';

import type { Channel } from '../../../model/records/transaction';
import { BANK_CODES, TRANSFER_WORDS } from '../data/narrationWords';

export interface Narration {
  /** The field that names the other party. Empty when only a handle does. */
  payee: string;
  /** A UPI handle, in lower case. */
  handle: string | null;
  /** The remaining text fields, such as the payer's note. */
  remarks: string;
  channel: Channel | null;
}

const MAX_NARRATION_LENGTH = 300;
const RAIL =
  /^(?:(?:to|by|wdl|dep|rev|sent|transfer|tfr|trf|inb|ib|mb)[\s:/-]+){0,3}(upi(?:ar|ab|cc|out)?|neft|imps|rtgs|n?ach(?: ?[cd])?|ecs|mmt|bil|billpay|inf|tpt|funds? transfer|pos|pcd|vps|vin|ecom|me dc)(?![a-z])/i;
const PAYMENT_PHRASE = /^(?:(?:bill )?paid|payment|sent|received|refund)(?: to| from| -) /i;
/** Its slash is no field separator. */
const ACCOUNT_LABEL = /\ba\/c(?: no\b\.?)? ?(?=[x*\d])/gi;
const FIELD_SEPARATOR = /[-/*:|]/;
/** A reference, an IFSC or a masked card number. */
const IDENTIFIER = /\d{6}|\d[x*]{3}|[x*]{2}\d|^[a-z]{4}0[a-z\d]{6}$/i;
/** In this layout the field after the reference is the payer's note, and no field is a name. */
const NOTE_FIRST_LAYOUT = /^upi\/\d{12}\/[^/]*\/[^/]*@/i;

const RAIL_CHANNELS: Record<string, Channel | null> = {
  bil: 'online',
  billpay: 'online',
  ecom: 'online',
  'me dc': 'online',
  vin: 'online',
  // Banks write POS for a debit card's online payments too.
  pos: null,
  pcd: null,
  vps: 'inPerson',
};

function getRailChannel(rail: string): Channel | null {
  if (rail.startsWith('upi')) return 'upi';
  const channel = RAIL_CHANNELS[rail];
  return channel === undefined ? 'bankTransfer' : channel;
}

function isHandle(token: string): boolean {
  return /^[\w.-]+@[a-z]*$/i.test(token);
}

function findHandle(fields: readonly string[]): string | null {
  const field = fields.find((text) => text.includes('@'));
  return (
    field
      ?.split(/[\s()]/)
      .find(isHandle)
      ?.toLowerCase() ?? null
  );
}

function removeCodes(field: string): string {
  const tokens = field
    .split(field.includes('@') ? ' ' : /[ _]/)
    .filter((token) => !IDENTIFIER.test(token) && !token.includes('@'));
  const text = dropWhile(tokens, (token) => token === '' || TRANSFER_WORDS.has(token.toLowerCase()))
    .join(' ')
    .trim();
  return BANK_CODES.has(text.toLowerCase()) || /^[\d\s]*$/.test(text) ? '' : text;
}

function splitFields(text: string, rail: string): string[] {
  // After "POS " comes a card descriptor, whose hyphens and asterisks belong to the name.
  if (rail in RAIL_CHANNELS && !text.includes('/') && rail !== 'billpay') return [text];
  const isSlashSeparated = text.split('/').length > text.split('-').length;
  return text.split(isSlashSeparated ? '/' : FIELD_SEPARATOR);
}

/** Splits a payee from an alert, or a statement's narration, into its parts. */
export function parseNarration(description: string): Narration {
  const text = description.trim().slice(0, MAX_NARRATION_LENGTH).replace(PAYMENT_PHRASE, '');
  const [prefix, railText] = RAIL.exec(text) ?? [];
  if (prefix === undefined || railText === undefined) {
    const handle = findHandle([text]);
    if (handle === null) return { payee: text, handle, remarks: '', channel: null };
    return { payee: removeCodes(text.replace(/^vpa /i, '')), handle, remarks: '', channel: 'upi' };
  }

  const rail = railText.toLowerCase();
  const fields = splitFields(text.slice(prefix.length).replace(ACCOUNT_LABEL, ''), rail);
  const textFields = fields.map(removeCodes).filter((field) => field !== '');
  const payee = NOTE_FIRST_LAYOUT.test(text) ? '' : (textFields.shift() ?? '');
  return {
    payee,
    handle: findHandle(fields),
    remarks: textFields.join(' '),
    channel: getRailChannel(rail),
  };
}
