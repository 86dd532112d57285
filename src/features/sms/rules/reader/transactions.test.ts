import { describe, expect, test } from 'vitest';

import { readMessage } from '../../../../../test/support/readMessage';

test('reads every field of a transfer', () => {
  expect(
    readMessage(
      'A/c XX3071 debited Rs.1,840.50 on 18-05-26 7:42 PM to TULSI GROCERS. UPI Ref 613800417265. Avl Bal Rs.9,159.50',
    ),
  ).toEqual({
    kind: 'transaction',
    account: { issuerId: 'dcb', type: 'bank', digits: '3071', isDebitCard: false },
    direction: 'debit',
    amount: 1_840_50,
    foreign: null,
    merchant: 'TULSI GROCERS',
    consumerNo: null,
    counterpartyDigits: null,
    ref: '613800417265',
    balance: 9_159_50,
    availableLimit: null,
    statedDate: '2026-05-18',
    statedTime: '19:42',
    statedKind: null,
    chargeType: null,
    channel: 'upi',
  });
});

describe('amount', () => {
  test.each([
    ['Rs.725', 725_00],
    ['Rs:725', 725_00],
    ['INR.72', 72_00],
    ['Rs INR 7,250', 7_250_00],
    ['₹1,07,250.5', 1_07_250_50],
    ['Rs 107,250.00', 1_07_250_00],
    ['725/-', 725_00],
    ['725', 725_00],
    ['725.10 INR', 725_10],
    ['Rs 725.000', 725_00],
    ['Rs .75', 75],
    ['?725.00', 725_00],
  ])('reads %s', (figure, amount) => {
    expect(readMessage(`A/c XX3071 is debited by ${figure} on 18-05-26`)).toMatchObject({ amount });
  });

  test('reads an amount joined to its verb', () => {
    expect(readMessage('Rs.725credited to A/cXX3071')).toMatchObject({
      amount: 725_00,
      account: { digits: '3071' },
    });
  });

  test.each([
    ['¥725', 'JPY'],
    ['฿725', 'THB'],
    ['AU$725', 'AUD'],
  ])('reads %s as %s', (figure, currency) => {
    expect(readMessage(`Spent ${figure} on Card XX5092 at KIOSK`)).toMatchObject({
      amount: null,
      foreign: { currency, amount: 725_00 },
    });
  });

  test('never reads an unknown currency symbol as rupees', () => {
    expect(readMessage('Spent ₩7,250 on Card XX5092 at KIOSK')).toMatchObject({ kind: 'unread' });
  });

  test('skips a balance that comes first', () => {
    expect(readMessage('Avl Bal Rs 4,000 in A/c XX3071 after a debit of Rs 725')).toMatchObject({
      amount: 725_00,
      balance: 4_000_00,
    });
  });

  test('skips the purchase that a waiver belongs to', () => {
    expect(
      readMessage('On your purchase of Rs 1,800, Rs 18 was credited to Credit Card XX5092'),
    ).toMatchObject({ amount: 18_00 });
  });

  test('never takes the limit for the rupee value of a foreign spend', () => {
    expect(
      readMessage('THB 950.00 spent on Card XX5092 at NIGHT MARKET. Avl Lmt Rs 61,000'),
    ).toMatchObject({
      amount: null,
      foreign: { currency: 'THB', amount: 950_00 },
      availableLimit: 61_000_00,
    });
  });

  test('keeps both currencies when both are stated', () => {
    expect(readMessage('USD 8.00 (Rs 702.40) spent on Card XX5092 at FONTSHOP')).toMatchObject({
      amount: 702_40,
      foreign: { currency: 'USD', amount: 8_00 },
    });
  });

  test.each([
    ['a decimal comma', 'EUR 12,50 spent on Card XX5092 at BACKEREI'],
    ['an unknown currency', 'QQQ 40.00 spent on Card XX5092 at SOUK. Avl Lmt Rs 61,000'],
    ['only a due figure', 'Total due of Rs 900 has been debited from A/c XX3071'],
  ])('leaves a message with %s unread', (_, body) => {
    expect(readMessage(body)).toEqual({ kind: 'unread', reason: 'unclear' });
  });

  test('leaves an amount over ₹1 crore unread', () => {
    expect(readMessage('Rs 1,00,00,000.01 credited to A/c XX3071')).toEqual({
      kind: 'unread',
      reason: 'overLimit',
    });
  });
});

describe('direction', () => {
  test.each([
    'Rs 300 Dr from A/c XX3071 and Cr to kiosk@okbank. Ref 613800417265',
    'Your A/c XX3071 is debited for Rs 300 and A/c XX8840 is credited',
    'Irfan Dar has received Rs 300 from your A/c XX3071',
    'Txn of Rs 300 on Card XX3071 at KIOSK on 18-05-26',
    'Thanks for paying Rs 300 from A/c XX3071 to KIOSK',
    'Thank you for using Card XX3071 for Rs 300 at KIOSK',
    "You've grabbed snacks for Rs 300 at KIOSK on card ending 3071",
    'Rs 300 spent at KIOSK on Credit Card XX3071 of Irfan Dar',
    'Rs 300 added to your goal from A/c XX3071',
    'Rs 300 loaded to your wallet using Card XX3071',
    'A late fee of Rs 300 was added to your Credit Card XX3071',
  ])('is debit in "%s"', (body) => {
    expect(readMessage(body)).toMatchObject({ direction: 'debit', account: { digits: '3071' } });
  });

  test.each([
    'A/c XX8840 is debited and your A/c XX3071 is credited with Rs 300',
    'Irfan Dar has sent Rs 300 to your A/c XX3071',
    'Rs 300 debited from A/c XX3071 has been reversed',
    'Your payment of Rs 300 at KIOSK failed. It was refunded to A/c XX3071',
    'Rs 300 was debited from A/c XX3071 in error. It has been reversed',
    'Thank you for your payment of Rs 300 towards Credit Card XX3071 from A/c XX8840',
    'Interest of Rs 300 paid on your A/c XX3071',
    'Thank you for your payment of Rs 300 towards your Credit Card XX3071',
    'आपके खाते XX3071 में Rs 300 जमा किए गए।',
  ])('is credit in "%s"', (body) => {
    expect(readMessage(body)).toMatchObject({ direction: 'credit', account: { digits: '3071' } });
  });

  test.each([
    'Cashback of Rs 300 on Credit Card XX3071 has been reversed',
    'Your payment of Rs 300 towards Credit Card XX3071 has been reversed',
    'Auto debit of Rs 300 for your Credit Card XX3071 was successful',
    'Rs 300 spent at KIOSK on Card XX3071, surcharge waived',
    'Transaction of Rs 300 on A/c XX3071. Ref 613800417265',
    'Rs 300 from A/c XX3071 was credited to A/c XX8840',
  ])('is left to the user in "%s"', (body) => {
    expect(readMessage(body)).toEqual({ kind: 'unread', reason: 'unclear' });
  });

  test('is credit when a card issuer names the bank account that paid it', () => {
    const body = 'Payment of Rs 300 made from A/c XX8840 for your card XX3071';
    expect(readMessage(body, { sender: 'VM-AMEXIN' })).toMatchObject({
      direction: 'credit',
      account: { digits: '3071' },
    });
  });
});

describe('account', () => {
  test.each([
    ['A/c no. XXXX903071', '3071'],
    ['A/c ...3071', '3071'],
    ['Acct XX071', '071'],
    ['card ending 71', '71'],
    ['Card 5241XXXXXXXX3071', '3071'],
    ['Card 5241 XXXX XXXX 3071', '3071'],
    ['card (3071)', '3071'],
    ['card ** 63071', '3071'],
    ['Card XXXX30xx', null],
  ])('reads the digits of %s', (account, digits) => {
    expect(readMessage(`Rs 300 debited from ${account} on 18-05-26`)).toMatchObject({
      account: { digits },
    });
  });

  test.each([
    ['Avl Lmt Rs 900', 'card', false],
    ['Not you? SMS BLOCK CC 5092', 'card', false],
    ['Bal Rs 900', 'bank', true],
    ['Not you? SMS BLOCK DC 5092', 'bank', true],
    ['Thank you', null, false],
  ])('infers the type of a card from "%s"', (ending, type, isDebitCard) => {
    expect(readMessage(`Rs 300 spent on Card XX5092 at KIOSK. ${ending}`)).toMatchObject({
      account: { type, isDebitCard },
    });
  });

  test('infers a credit card from a card header', () => {
    expect(readMessage('Rs 300 spent on XX5092 at KIOSK', { sender: 'VM-RBLCRD' })).toMatchObject({
      account: { issuerId: 'rbl', type: 'card' },
    });
  });

  test("separates the other party's digits when they come first", () => {
    expect(readMessage('Rs 300 sent to A/c XX8840 from A/c XX3071')).toMatchObject({
      account: { digits: '3071' },
      counterpartyDigits: '8840',
    });
  });

  test('uses a header that the user added as the issuer', () => {
    expect(readMessage('Rs 300 debited from A/c XX3071', { sender: 'VM-MYCOOP' })).toMatchObject({
      account: { issuerId: 'MYCOOP' },
    });
  });

  test.each([
    ['Rs 300 sent to HDFC Life from Kotak Bank A/c XX3071', 'kotak'],
    ['Rs 300 spent on Amazon Pay ICICI Bank Card XX5092 at KIOSK', 'icici'],
    ['Rs 300 spent on your SBI Credit Card XX5092 at KIOSK', 'sbi-card'],
    ['Rs 300 debited from A/c XX3071. - Canara Bank', 'canara'],
    ['Rs 300 debited from A/c XX3071', 'unknown'],
  ])('finds the issuer of the pasted "%s"', (body, issuerId) => {
    expect(readMessage(body, { sender: '' })).toMatchObject({ account: { issuerId } });
  });
});

describe('balance', () => {
  test.each([
    ['Bal:812.40', 812_40],
    ['Bal-Rs.812.40 CR', 812_40],
    ['Balance is -812.40', -812_40],
    ['Bal Rs 812.40 Dr', -812_40],
    ['Total Bal Rs 5,000. Avl Bal Rs 812.40', 812_40],
  ])('reads "%s"', (ending, balance) => {
    expect(readMessage(`Rs 300 debited from A/c XX3071. ${ending}`)).toMatchObject({ balance });
  });

  test("takes a credit card's available balance as its limit", () => {
    expect(readMessage('Rs 300 spent on Credit Card XX5092. Avl bal Rs 900')).toMatchObject({
      balance: null,
      availableLimit: 900_00,
    });
  });
});

describe('kind', () => {
  test.each([
    ['Rs 300 from KIOSK refunded to Credit Card XX5092. Total due Rs 50', 'refund', null],
    ['Fuel surcharge of Rs 30 waived on Credit Card XX5092', 'refund', 'fuelSurcharge'],
    ['Cashback of Rs 30 credited to Credit Card XX5092', 'cashback', null],
    ['Payment of Rs 300 received on Credit Card XX5092', 'cardPayment', null],
    ['Rs 300 debited from A/c XX3071 towards Credit Card XX5092', 'cardPayment', null],
    ['Salary of Rs 300 credited to A/c XX3071', 'income', null],
    ['Rs 300 debited from A/c XX3071 for SIP', 'investment', null],
    ['Renewal fee of Rs 300 charged to Credit Card XX5092', 'fee', 'annualFee'],
    ['DCC markup of Rs 30 levied on Credit Card XX5092', 'fee', 'dccMarkup'],
    ['Rs 30 debited from A/c XX3071 as charges for a declined txn', 'fee', 'other'],
    ['Rs 300 sent from A/c XX3071 to HILLTOP SCHOOL FEES', null, null],
    ['A charge of Rs 300 was made on Credit Card XX5092 at KIOSK', null, null],
  ])('classifies "%s"', (body, statedKind, chargeType) => {
    expect(readMessage(body)).toMatchObject({ statedKind, chargeType });
  });
});

describe('channel', () => {
  test.each([
    ['Rs 300 withdrawn from A/c XX3071', 'atm'],
    ['Rs 300 sent from A/c XX3071 to kiosk@okbank', 'upi'],
    ['Rs 300 sent from A/c XX3071 via NEFT', 'bankTransfer'],
    ['Rs 300 debited from A/c XX3071. Try UPI Lite!', null],
  ])('reads "%s"', (body, channel) => {
    expect(readMessage(body)).toMatchObject({ channel });
  });
});
