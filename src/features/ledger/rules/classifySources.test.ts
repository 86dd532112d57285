import { describe, expect, it } from 'vitest';

import { classifySources } from './classifySources';

function classifyRow(description, direction, isCard) {
  const context = { direction, isCard, hasCashAccount: false, learnedCategories: new Map() };
  return classifySources([{ description, kind: null }], context);
}

describe('a card debit', () => {
  it.each([
    ['FUEL SURCHARGE', 'fuelSurcharge'],
    ['1.5% on all DCC Transaction (Ref# ST1200450078)', 'dccMarkup'],
    ['SURCHARGE ON FUEL TRANSACTION', 'fuelSurcharge'],
    ['DCC Markup', 'dccMarkup'],
    ['Consolidated FCY Markup Fee', 'forexMarkup'],
    ['Forgn Curr Markup DB (excl tax 12.10)', 'forexMarkup'],
    ['Foreign Currency Transaction Fee', 'forexMarkup'],
    ['Issuer Markup Assessment', 'forexMarkup'],
    ['IGST-VPS2700011122233-RATE 18.0 -27', 'gst'],
    ['SGST-CI@9%', 'gst'],
    ['GST on annual fee', 'gst'],
    ['Annual fee incl GST', 'annualFee'],
    ['Renewal Membership Fee', 'annualFee'],
    ['First Year Membership Fee', 'annualFee'],
    ['Fee - Late Payment', 'lateFee'],
    ['Fin Charge on Retail', 'interest'],
    ['Debit Interest', 'interest'],
    ['MER EMI ,INT NBR:04,00000011122233', 'emiInterest'],
    ['Interest Amount Amortization - <2/9>CROMA', 'emiInterest'],
    ['VIJAY SALES EMI 2/9 INTEREST', 'emiInterest'],
    ['Cash Advance Fee', 'other'],
    ['Overlimit Fee', 'other'],
    ['Fee on Utility Transaction', 'other'],
  ])('%s is a fee of type %s', (description, chargeType) => {
    expect(classifyRow(description, 'debit', true)).toMatchObject({ kind: 'fee', chargeType });
  });

  it.each([
    ['OFFUS EMI,PRIN NB:05,00000011122233', 'emiPrincipal'],
    ['FP EMI 03/09(EXCL TAX 20.00)', 'emiPrincipal'],
    ['Principal Amount Amortization - <2/9>CROMA', 'emiPrincipal'],
    ['SmartEMI Principal 2/9', 'emiPrincipal'],
    ['EMI - VIJAY SALES - PRINCIPAL', 'emiPrincipal'],
    ['THE PRINCIPAL GREEN VALLEY SCHOOL', 'purchase'],
    ['REVERSAL OF PAYMENT', 'cardPayment'],
    ['REVERSAL OF CASHBACK', 'cashback'],
    ['EMI CONVERSION REVERSAL', 'emiPrincipal'],
    ['AMAZON PRIME MEMBERSHIP FEE', 'purchase'],
    ['GREEN VALLEY SCHOOL ANNUAL FEE', 'purchase'],
    ['GST ROAD FUELS CHENNAI', 'purchase'],
  ])('%s is of kind %s', (description, kind) => {
    expect(classifyRow(description, 'debit', true).kind).toBe(kind);
  });
});

it.each([
  ['Petro Surcharge Waiver', { kind: 'refund', chargeType: 'fuelSurcharge', category: 'fuel' }],
  ['Fuel Cashback Rebates', { kind: 'refund', chargeType: 'fuelSurcharge' }],
  ['SGST-Rev-CI@9%', { kind: 'refund', chargeType: 'gst' }],
  ['Reversal of late payment fee', { kind: 'refund', chargeType: 'lateFee' }],
  ['DCC REVERSAL', { kind: 'refund', chargeType: 'dccMarkup' }],
  ['FEE WAIVER', { kind: 'refund', chargeType: 'other' }],
  ['CHARGES REVERSED', { kind: 'refund', chargeType: 'other' }],
  ['BPPY CC PAYMENT DP0110002223334', { kind: 'cardPayment' }],
  ['Autodebit Payment Recd.', { kind: 'cardPayment' }],
  ['NETBANKING TRANSFER (Ref# 0000000111222333)', { kind: 'cardPayment' }],
  ['10% Swiggy Cashback', { kind: 'cashback' }],
  ['AGGREGATOR-EMI-OFFUSCREDIT', { kind: 'emiPrincipal' }],
  ['Pay with Points Credit', { kind: 'cashback' }],
  ['NETFLIX AUTOPAY', { kind: 'refund', merchant: 'Netflix' }],
  ['MYNTRA BANGALORE', { kind: 'refund', merchant: 'Myntra' }],
  ['REFUND MYNTRA', { kind: 'refund', merchant: 'Myntra' }],
])('classifies the card credit %s', (description, expected) => {
  expect(classifyRow(description, 'credit', true)).toMatchObject(expected);
});

it.each([
  ['ATW-512345XXXXXX5566-S1AB1234-PUNE', { kind: 'purchase', category: 'cash' }],
  ['ATM WDL CHARGES', { kind: 'fee' }],
  ['SMS ALERT CHARGES FOR JUN', { kind: 'fee' }],
  ['CC 000512345XXXXXX4821 AUTOPAY SI-TAD', { kind: 'cardPayment' }],
  ['BIL/ONL/000111222333/SBI CARDS', { kind: 'cardPayment' }],
  ['KOTAK CARD PAYMENT', { kind: 'cardPayment' }],
  ['CRD-PMNT-5123XXXXXX4821', { kind: 'cardPayment' }],
  ['DEBIT CARD PAYMENT MEDPLUS', { kind: 'purchase' }],
  ['ACH D- INDIAN CLEARING CORP-11223344', { kind: 'investment' }],
  ['UPI/P2M/616612340001/SIP N BITE CAFE/YESB', { kind: 'purchase' }],
  ['UPI/P2A/616612340001/IRA MENON/SBIN/late fee', { kind: 'purchase' }],
  ['GST PAYMENT CPIN 26060011122233', { kind: 'purchase' }],
])('classifies the bank debit %s', (description, expected) => {
  expect(classifyRow(description, 'debit', false)).toMatchObject(expected);
});

it.each([
  ['NEFT CR-HSBC0000002-AMAZON-SALARY JUN', 'income'],
  ['Int.Pd:1122334455:01-04-2026 to 30-06-2026', 'income'],
  ['ITD TAX REFUND 2026-27', 'income'],
  ['CREDIT CARD BILL REVERSAL', 'cardPayment'],
  ['REV-UPI-616612340001-SWIGGY', 'refund'],
])('gives the bank credit %s the kind %s', (description, kind) => {
  expect(classifyRow(description, 'credit', false).kind).toBe(kind);
});
