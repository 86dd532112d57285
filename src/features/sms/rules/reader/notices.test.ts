import { describe, expect, test } from 'vitest';

import { readMessage } from '../../../../../test/support/readMessage';

describe('statements', () => {
  test('reads a new statement', () => {
    expect(
      readMessage(
        'Statement dated 17-05-26 for Card XX5092: total due Rs 8,210.75, min due Rs 420, pay by 06-06-26',
      ),
    ).toEqual({
      kind: 'statement',
      account: { issuerId: 'dcb', type: 'card', digits: '5092', isDebitCard: false },
      isReminder: false,
      statementDate: '2026-05-17',
      dueDate: '2026-06-06',
      totalDue: 8_210_75,
      minimumDue: 420_00,
    });
  });

  test.each([
    ['Rs 8,210 is due on your Credit Card XX5092 by 6 Jun', '2026-06-06'],
    ['Payment of Rs 8,210 for Credit Card XX5092 is due tomorrow', '2026-05-19'],
    ['Amount due on Card XX5092 is Rs 8,210. Pay today', null],
  ])('reads the reminder "%s"', (body, dueDate) => {
    expect(readMessage(body)).toMatchObject({
      kind: 'statement',
      isReminder: true,
      totalDue: 8_210_00,
      dueDate,
    });
  });

  test.each(['Rs -310.00', 'INR Cr. 310.00', 'Rs 310.00 CR'])(
    'reads the credit balance %s as negative',
    (figure) => {
      expect(readMessage(`Statement for Card XX5092. Total due: ${figure}`)).toMatchObject({
        totalDue: -310_00,
      });
    },
  );
});

describe('mandates', () => {
  test.each([
    'Rs 249 will be debited from A/c XX3071 on 20-05-26 towards Tunebox',
    'AutoPay of Rs 249 for Tunebox is scheduled on 20-05-26',
    'Your payment of Rs 249 at Tunebox is due on 20-05-26 and will be charged to Credit Card XX5092',
  ])('reads "%s"', (body) => {
    expect(readMessage(body)).toMatchObject({
      kind: 'mandate',
      merchant: 'Tunebox',
      amount: 249_00,
      dueDate: '2026-05-20',
    });
  });

  test('takes no warning of a fee for a mandate', () => {
    expect(readMessage('A fee of Rs 249 will be debited from A/c XX3071 on 20-05-26').kind).toBe(
      'ignored',
    );
  });
});

describe('balances', () => {
  test('reads a balance with its date', () => {
    expect(readMessage('Balance in A/c XX3071 as on 17-05-26 is Rs 4,812.40')).toMatchObject({
      kind: 'balance',
      balance: 4_812_40,
      statedDate: '2026-05-17',
    });
  });

  test('reads an available limit', () => {
    expect(readMessage('Available limit on Credit Card XX5092 is Rs 61,000')).toMatchObject({
      kind: 'balance',
      availableLimit: 61_000_00,
    });
  });
});

describe('points', () => {
  test.each([
    ['1,250 reward points credited to Card XX5092', 'earned', null],
    ['Reward points balance on Card XX5092 is 1250', 'balance', null],
    ['1250 points on Card XX5092 will expire on 30-Jun-26', 'expiry', '2026-06-30'],
  ])('reads "%s"', (body, event, expiresOn) => {
    expect(readMessage(body)).toMatchObject({
      kind: 'points',
      account: { digits: '5092' },
      event,
      points: 1250,
      expiresOn,
    });
  });

  test('takes no offer for earned points', () => {
    expect(readMessage('Earn 1250 bonus points with Card XX5092').kind).toBe('ignored');
  });
});

describe('billers', () => {
  const sender = 'VM-BESCOM-S';

  test('reads a bill', () => {
    expect(
      readMessage(
        'Your May electricity bill for Consumer No 7300418826 is Rs 1,465. Due date 02-06-26',
        { sender },
      ),
    ).toEqual({
      kind: 'bill',
      provider: 'BESCOM',
      consumerNo: '7300418826',
      amount: 1_465_00,
      dueDate: '2026-06-02',
    });
  });

  test('reads a receipt', () => {
    expect(
      readMessage('Receipt no 99120045: Rs 1,465 received for Account ID 7300418826', { sender }),
    ).toEqual({
      kind: 'billPaid',
      provider: 'BESCOM',
      consumerNo: '7300418826',
      amount: 1_465_00,
      dueDate: null,
    });
  });

  test('skips a coupon before the amount payable', () => {
    expect(
      readMessage('Your bill is ready, with a Rs 75 coupon. Amount payable Rs 1,465', { sender }),
    ).toMatchObject({ amount: 1_465_00 });
  });

  test('reads a bill that a bank passes on', () => {
    expect(readMessage('Your Hilltop Gas bill of Rs 830 is due on 28-05-26')).toMatchObject({
      kind: 'bill',
      provider: 'Hilltop Gas',
    });
  });

  test.each([
    'Rs 1,465 debited from A/c XX3071 on 18-05-26',
    'Your bill payment of Rs 1,465 failed on 18-05-26',
    'Get Rs 75 back when you pay your bill by 28-05-26',
  ])('ignores "%s"', (body) => {
    expect(readMessage(body, { sender }).kind).toBe('ignored');
  });
});
