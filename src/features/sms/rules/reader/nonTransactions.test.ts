import { describe, expect, test } from 'vitest';

import { readMessage } from '../../../../../test/support/readMessage';

describe('a message that only looks like a transaction', () => {
  test.each([
    ['failed', 'Txn of Rs 640 at KIOSK on Card XX5092 was declined. Avl Lmt Rs 200'],
    ['failed', 'Rs 640 could not be debited from A/c XX3071'],
    ['failed', 'Cheque for Rs 640 deposited in A/c XX3071 has been returned'],
    ['notYetMoved', 'Refund of Rs 640 initiated on Card XX5092'],
    ['notYetMoved', 'Your refund of Rs 640 is processed. It will be credited to Card XX5092 soon'],
    ['notYetMoved', 'Did you attempt a txn of Rs 640 at KIOSK on Card XX5092?'],
    ['notYetMoved', 'Txn of Rs 640 at KIOSK on Card XX5092 on 18-05-26. Was this you?'],
    ['notice', 'Mandate of Rs 640 for KIOSK was approved on A/c XX3071. RRN 613800417265'],
    ['request', 'You have received a collect request for Rs 640 from KIOSK'],
    ['hold', 'Rs 640 is blocked in A/c XX3071 on 18-05-26'],
    ['offer', 'Get Rs 640 credited to A/c XX3071 when a friend joins'],
    ['offer', 'Rs 6,400 spent at KIOSK on Card XX5092 is eligible for EMI'],
    ['offer', 'Your txn of Rs 6,400 on Card XX5092 was converted to EMI on 18-05-26'],
    ['confirmation', 'NEFT of Rs 640 was credited to the beneficiary on 18-05-26'],
    ['confirmation', 'Rs 640 credited to A/c XX8840 of Irfan Dar. UTR ABCDN26138004172'],
    ['untrackedAccount', 'Toll of Rs 64 paid from FASTag XX6610 at Hill Plaza'],
    ['untrackedAccount', 'Rs 640 received towards your Loan A/c XX6610'],
    ['notice', 'Mandate for Rs 640 to KIOSK successfully created on A/c XX3071'],
    ['notice', 'You have spent Rs 6,400 on Card XX5092 this month'],
    ['notice', 'The limit on Card XX5092 is now Rs 64,000'],
    ['notice', 'Please maintain a balance of Rs 6,400 in A/c XX3071'],
    ['noMoney', 'Your new cheque book is on its way'],
  ])('is ignored as %s: "%s"', (reason, body) => {
    expect(readMessage(body)).toEqual({ kind: 'ignored', reason });
  });
});

test('a message whose verb is unknown books nothing', () => {
  expect(readMessage('We flagged a txn of Rs 640 at KIOSK on Card XX5092 on 18-05-26')).toEqual({
    kind: 'unread',
    reason: 'unclear',
  });
});

describe('a real alert', () => {
  test.each([
    'Never share your OTP or PIN.',
    'We never ask for your OTP, report callers on 1930.',
    'Keep your OTP safe. Not you? SMS BLOCK 5092 to 5670000.',
    'Paid without OTP. Auth code 481516.',
    'Convert it to EMIs of Rs 110 and get Rs 50 off. T&C apply.',
    'If the payment failed, Rs 640 will be reversed.',
    'You earned 12 reward points.',
  ])('survives the ending "%s"', (ending) => {
    expect(readMessage(`Rs 640 spent on Card XX5092 at KIOSK. ${ending}`)).toMatchObject({
      direction: 'debit',
      amount: 640_00,
      merchant: 'KIOSK',
    });
  });

  test('survives styled letters', () => {
    expect(readMessage('Rs 640 𝘀𝗽𝗲𝗻𝘁 on 𝗖𝗮𝗿𝗱 5092 at KIOSK')).toMatchObject({
      direction: 'debit',
      account: { digits: '5092' },
    });
  });

  test('is unread in a language that the reader lacks', () => {
    expect(readMessage('உங்கள் கணக்கு XX3071 Rs 640 வரவு')).toEqual({
      kind: 'unread',
      reason: 'unclear',
    });
  });
});
