import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { readMessage } from '../../../../../test/support/readMessage';
import { alertSchema } from '../../../../model/alert';
import { formatDecimal, formatRupees, MAX_AMOUNT, toPaise } from '../../../../model/money';

const FRAGMENTS =
  `Rs.450|INR 1,20,000.50|USD .5|Rs ${'9'.repeat(400)}|0|4821|613800417265|debited|credited|sent|reversed|will be|not|failed|A/c|Credit Card|XX3071|your|from|to|at|on|for|of|is|KIOSK|kiosk@okbank|UPI/|Ref|Info:|Avl Bal|Total due|bill|points|18-05-26|31 Feb|99/99/99|10:15|.|,|(|-|\n`.split(
    '|',
  );

const bodyArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc
    .tuple(
      fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 25, size: 'max' }),
      fc.constantFrom(' ', ''),
    )
    .map(([fragments, separator]) => fragments.join(separator)),
);

afterEach(() => {
  vi.unstubAllEnvs();
});

test('any text gives a valid alert or is ignored', () => {
  fc.assert(
    fc.property(bodyArbitrary, fc.constantFrom('VM-DCBBNK', 'VM-BESCOM', ''), (body, sender) => {
      const reading = readMessage(body, { sender });
      expect(reading.kind === 'ignored' || alertSchema.allows(reading)).toBe(true);
    }),
    { numRuns: 1500 },
  );
});

test('a message that delivers a code never yields a record', () => {
  const templates = fc.constantFrom(
    '{code} is your {name} for {payment}.',
    '{name} for {payment} is {code}.',
    'Use {code} as the {name} for {payment}.',
    '{payment}. {name}: {code}',
    '{payment}. Your {name} is {code}.',
    'Never share it, your {name} is {code}. {payment}',
    '{payment}. Do not share {name} {code} with anyone.',
  );
  const names = fc.constantFrom(
    'OTP',
    'One-Time Password',
    'verification code',
    'passcode',
    'code',
    'PIN',
  );
  const payments = fc.constantFrom(
    'txn of Rs 450 at KIOSK on Card XX5092',
    'Rs 450 debited from A/c XX3071 on 18-05-26',
    'Rs 450 to be debited from A/c XX3071',
    'total due Rs 450 on Credit Card XX5092',
  );
  fc.assert(
    fc.property(
      templates,
      names,
      payments,
      fc.stringMatching(/^\d{4,8}$/),
      (template, name, payment, code) => {
        const body = template
          .replace('{code}', code)
          .replace('{name}', name)
          .replace('{payment}', payment);
        expect(readMessage(body)).toEqual({ kind: 'ignored', reason: 'oneTimeCode' });
      },
    ),
  );
});

test('any amount is read back to the paisa', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT }).map(toPaise),
      fc.constantFrom('₹', 'Rs.', 'Rs ', 'INR'),
      fc.boolean(),
      (amount, currency, isGrouped) => {
        const digits = isGrouped ? formatRupees(amount).slice(1) : formatDecimal(amount);
        expect(readMessage(`A/c XX3071 debited ${currency}${digits}. Bal Rs 77.10`)).toMatchObject({
          amount,
        });
      },
    ),
    { numRuns: 1000 },
  );
});

test("a date with no year does not depend on the phone's time zone", () => {
  const readInZone = (timeZone: string, receivedAt: number) => {
    vi.stubEnv('TZ', timeZone);
    return ['31 Dec', '01-01', 'today'].map((date) =>
      readMessage(`Rs 90 debited from A/c XX3071 on ${date}`, { receivedAt }),
    );
  };
  const aroundNewYear = fc.integer({ min: Date.UTC(2026, 11, 29), max: Date.UTC(2027, 0, 3) });
  fc.assert(
    fc.property(
      aroundNewYear,
      fc.constantFrom('America/Los_Angeles', 'Pacific/Auckland'),
      (receivedAt, timeZone) => {
        expect(readInZone(timeZone, receivedAt)).toEqual(readInZone('Asia/Kolkata', receivedAt));
      },
    ),
  );
});
