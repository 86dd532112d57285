import { describe, expect, test } from 'vitest';

import { readMessage } from '../../../../../test/support/readMessage';

describe('a message that only looks like a transaction', () => {
  test.each([
    ['failed', 'Txn of Rs 640 at KIOSK on Card XX5092 was declined. Avl Lmt Rs 200'],
    ['failed', 'Rs 640 could not be debited from A/c XX3071'],
    ['failed', 'Cheque for Rs 640 deposited in A/c XX3071 has been returned'],
    ['failed', 'No amount has been debited from A/c XX3071 for the txn of Rs 640'],
    ['failed', 'Txn of Rs 640 on Card XX5092 was not completed. Amount debited, if any, is safe'],
    ['failed', 'Txn of Rs 640 at KIOSK on Card XX5092: Insuff funds. Bal Rs 200'],
    ['notYetMoved', 'Cheque No. 1204 for Rs 640 deposited in A/c XX3071. It will clear soon'],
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
    ['untrackedAccount', 'Rs 64 paid at Hill Plaza via FASTag. Wallet Bal Rs 200'],
    ['untrackedAccount', 'Rs 640 received towards your Loan A/c XX6610'],
    ['notice', 'Mandate for Rs 640 to KIOSK successfully created on A/c XX3071'],
    ['notice', 'You have spent Rs 6,400 on Card XX5092 this month'],
    ['notice', 'Perks worth Rs 640 have been added to Card XX5092'],
    ['notice', 'Rs 6,400 has been added to the credit limit of Card XX5092'],
    ['notice', 'We have sent the slip for Rs 640 on Card XX5092 to your email'],
    ['notice', 'Rs 64,000 credited in seconds to A/c XX3071! Apply today. T&C'],
    ['notice', 'The limit on Card XX5092 is now Rs 64,000'],
    ['notice', 'Please maintain a balance of Rs 6,400 in A/c XX3071'],
    ['noMoney', 'Your new cheque book is on its way'],
  ])('is ignored as %s: "%s"', (reason, body) => {
    expect(readMessage(body)).toEqual({ kind: 'ignored', reason });
  });
});

test.each([
  ['an unknown verb', 'We flagged a txn of Rs 640 at KIOSK on Card XX5092 on 18-05-26'],
  ['free prose', 'Scammers often text Rs 640 credited to your account'],
  ['a later predicate', 'The slip of Rs 640 debited from A/c XX3071 is attached'],
  ['no payment word', 'Just Rs 640 away from free snacks on Card XX5092 as on 18-05-26'],
  ['a tariff', 'Annual fee of Rs 640 is charged on Card XX5092'],
  ['an instruction', 'Please deposit Rs 640 in A/c XX3071. Bal Rs 200'],
  ['another subject', 'Closure of EMI for txn of Rs 640 at KIOSK on Card XX5092 on 18-05-26'],
  ['an unconverted remittance', 'USD 640 received for A/c XX3071 on 18-05-26'],
])('a message with %s is unread', (_description, body) => {
  expect(readMessage(body)).toEqual({ kind: 'unread', reason: 'unclear' });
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

  test.each([
    'A/c XX3071 debited Rs 640 on 18-05-26 -PENDING LOCKER RENT. Bal Rs 200',
    'Rs 640 debited from A/c XX3071. Info: INSUFFICIENT FUNDS. Bal Rs 200',
    'Rs 640 transferred from A/c XX3071 to:Chq Returned Chg. Bal Rs 200',
    'Cashback of Rs 640 for the festive offer has been credited to Card XX5092',
    'Refund of Rs 640 has been processed to Card XX5092 and will reflect in your statement',
  ])('is booked despite the cue in "%s"', (body) => {
    expect(readMessage(body)).toMatchObject({ kind: 'transaction', amount: 640_00 });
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

test.each([
  'Your O.T.P is 481516',
  'Your OTP is *481516*',
  'Your OTP is 48 15 16',
  'Your OTP is KQWPZM',
  'Key in 481516 to proceed',
  'Share 481516 with the agent',
  'Authorisation code: 481516. Do not share it',
])('a payment that ends in "%s" delivers a code', (ending) => {
  expect(readMessage(`Txn of Rs 640 at KIOSK on Card XX5092 on 18-05-26. ${ending}`)).toEqual({
    kind: 'ignored',
    reason: 'oneTimeCode',
  });
});

test('ignores a dynamic CVV as a one-time code', () => {
  expect(readMessage('Your dynamic CVV for txn of Rs 500 at AJIO on Card 6120 is 482')).toEqual({
    kind: 'ignored',
    reason: 'oneTimeCode',
  });
});
