import { describe, expect, test } from 'vitest';

import { readMessage } from '../../../../../test/support/readMessage';

describe('merchant', () => {
  test.each([
    ['Rs 90 spent on Card XX5092 at R.K. Sweets Pvt. Ltd on 18-05-26', 'R.K. Sweets Pvt. Ltd'],
    [
      'Rs 90 spent on Card XX5092 on 18-May-26 on PAYGATE*Kiosk.in. Avl Lmt Rs 900',
      'PAYGATE*Kiosk.in',
    ],
    ['Spent Rs 90\nCard XX5092\n18-05-26\nTULSI GROCE\nAvl Lmt Rs 900', 'TULSI GROCE'],
    ['A/c XX3071 debited Rs 90; Irfan Dar credited', 'Irfan Dar'],
    ['A/c XX3071 debited Rs 90. Info: UPI/P2M/613800417265/TULSI/Some Bank', 'TULSI'],
    ['Rs 90 credited to A/c XX3071 for NEFT Cr-ABCD0001234-Irfan Dar-Rent', 'Irfan Dar'],
    ['Rs 90 sent from A/c XX3071 to rs2020.kiosk@okbank.Ref 613800417265', 'rs2020.kiosk@okbank'],
    ['GET FIT refund of Rs 90 credited to Card XX5092. Total due Rs 900', 'GET FIT'],
    ['Spent Rs 90\nCard XX5092\n18-05-26 10:15\nKIOSK, INC\nAvl Lmt Rs 900', 'KIOSK'],
    ['Rs 90 debited from A/c XX3071. Go to Help Desk', null],
    ['Rs 90 debited from A/c XX3071 for NEFT transaction', null],
    ['Rs 90 debited from A/c XX3071 on 18-05-26 - Hilltop Sahakari', null],
  ])('reads %j', (body, merchant) => {
    expect(readMessage(body)).toMatchObject({ merchant });
  });

  test.each([
    'Request Bakers',
    'BALANCE YOGA',
    'DUE SOUTH',
    'WILL POWER GYM',
    'Offer Zone',
    'CREDIT CORNER',
    'CITY CALL TAXI',
    'Drive In Cinema',
    'Tours and Payment Services',
    'IRFAN S/O YUSUF',
    'Mr. A K DAR',
    'H R T C',
  ])('is not misled by the keyword in %s', (merchant) => {
    expect(readMessage(`Card XX5092 was used at ${merchant} for Rs 90 on 18-05-26`)).toMatchObject({
      direction: 'debit',
      amount: 90_00,
      merchant,
    });
  });

  test('never holds a long run of the message', () => {
    expect(
      readMessage(`Rs 90 debited from A/c XX3071 at ${'Lorem Ipsum '.repeat(8)}`),
    ).toMatchObject({ merchant: null });
  });
});

describe('reference', () => {
  test.each(['Loan Ref 40417265', 'via UPI Toll free:18000001234'])(
    'is absent in "%s"',
    (ending) => {
      expect(readMessage(`Rs 90 debited from A/c XX3071 ${ending}`)).toMatchObject({ ref: null });
    },
  );

  test.each([
    ['(UPI Ref no. 613800417265)', '613800417265'],
    ['Txn ID: 7QK2M9ZD', '7QK2M9ZD'],
    ['via IMPS/613800417265', '613800417265'],
    ['Info: NEFT-ABCDN26138004172-IRFAN', 'ABCDN26138004172'],
  ])('reads "%s"', (ending, ref) => {
    expect(readMessage(`Rs 90 debited from A/c XX3071 ${ending}`)).toMatchObject({ ref });
  });

  test.each([
    'Mandate Ref No 613800417265',
    'UMRN ABCD7000613800417265',
    'Info: ACH/HOME FINANCE/613800417265',
    'Info: NEFT/ABCD0001234',
    'Ref 000000000000',
    'Call 180000417265',
  ])('takes none from "%s"', (ending) => {
    expect(readMessage(`Rs 90 debited from A/c XX3071. ${ending}`)).toMatchObject({ ref: null });
  });
});

describe('date and time', () => {
  test.each([
    '16-05-26',
    '16/5/2026',
    '2026-05-16',
    '16May26',
    '16 MAY 2026',
    'May 16, 2026',
    '16th May',
    '16-05',
    '5/16/26',
  ])('reads the date %s', (date) => {
    expect(readMessage(`Rs 90 debited from A/c XX3071 on ${date}`)).toMatchObject({
      statedDate: '2026-05-16',
    });
  });

  test.each([
    ['2026-05-18:09:05:41', '09:05:41'],
    ['18-MAY 19:05', '19:05'],
    ['18/05/26 at 12:05 am IST', '00:05'],
    ['18MAY at 06.05.41', '06:05:41'],
    ['18-05-26 25:61', null],
  ])('reads the time of %s', (moment, statedTime) => {
    expect(readMessage(`Rs 90 debited from A/c XX3071 on ${moment}`)).toMatchObject({
      statedDate: '2026-05-18',
      statedTime,
    });
  });

  test('puts a December date with no year in the year before a January arrival', () => {
    const receivedAt = Date.parse('2027-01-01T00:10:00+05:30');
    expect(readMessage('Rs 90 debited from A/c XX3071 on 31-Dec', { receivedAt })).toMatchObject({
      statedDate: '2026-12-31',
    });
  });

  test('reads the month first when that gives the day of arrival', () => {
    const receivedAt = Date.parse('2026-05-04T10:00:00+05:30');
    expect(readMessage('Rs 90 debited from A/c XX3071 on 05/04/26', { receivedAt })).toMatchObject({
      statedDate: '2026-05-04',
    });
  });

  test.each(['18-09-26', '31-04-26'])('drops the impossible date %s', (date) => {
    expect(readMessage(`Rs 90 debited from A/c XX3071 on ${date}`)).toMatchObject({
      statedDate: null,
    });
  });

  test.each([
    ['Txn of Rs 90 at KIOSK on 02-05-26 on Card XX5092 was reversed', null],
    ['Rs 90 refunded to Card XX5092 for your txn on 02-05-26', null],
    ['Rs 90 spent on Card XX5092 on 02-05-26 was refunded on 17-05-26', '2026-05-17'],
  ])('never dates "%s" by its purchase', (body, statedDate) => {
    expect(readMessage(body)).toMatchObject({ statedKind: 'refund', statedDate });
  });
});
