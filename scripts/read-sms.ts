// Reads one {sender, body, receivedAt} JSON object a line from standard input, and prints what
// the app makes of each. See docs/messages.md.
import '../src/model/configureArktype';

import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { type } from 'arktype';

import type { Reading } from '../src/features/sms/rules/reader/reading';
import { readSms } from '../src/features/sms/rules/reader/readSms';
import { listAllowedHeaders, parseSenderHeader } from '../src/features/sms/rules/senders';
import { instantSchema } from '../src/model/dates';
import { DEFAULT_SMS_SETTINGS } from '../src/model/settings/smsSettings';

const parseLine = type('string.json.parse').to({
  sender: 'string',
  body: 'string',
  receivedAt: instantSchema.or(type('string.date').pipe((text) => Date.parse(text))),
});

/** Lifts the account and the money to the top level. The money is in rupees where they are stated. */
function flattenReading(reading: Reading): object {
  if (!('account' in reading)) return reading;
  const { account, ...fields } = reading;
  const { type: accountType, digits: last4, ...accountFields } = account;
  const isForeignOnly = reading.kind === 'transaction' && reading.amount === null;
  const money = isForeignOnly ? reading.foreign : { currency: 'INR' };
  return { ...fields, ...money, ...accountFields, accountType, last4 };
}

async function printReadings(): Promise<void> {
  const { values } = parseArgs({ options: { billers: { type: 'boolean', default: false } } });
  const allowedHeaders = new Set(
    listAllowedHeaders({ ...DEFAULT_SMS_SETTINGS, areBillersEnabled: values.billers }),
  );

  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin })) {
    lineNumber++;
    if (line.trim() === '') continue;
    const message = parseLine(line.trim());
    if (message instanceof type.errors) throw new Error(`line ${lineNumber}: ${message.summary}`);

    const isAllowed =
      message.sender === '' || allowedHeaders.has(parseSenderHeader(message.sender) ?? '');
    const answer = isAllowed
      ? flattenReading(readSms(message))
      : { kind: 'ignored', reason: 'senderNotAllowed' };
    console.log(JSON.stringify(answer));
  }
}

printReadings().catch((error: unknown) => {
  console.error(`read-sms: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
});
