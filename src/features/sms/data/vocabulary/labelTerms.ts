import { TRANSACTION } from './movementTerms';
import type { Term } from './term';

const ACCOUNT = 'a/c|ac|acc|acct|account|accnt';
const AMOUNT = 'amount|amt';
const AVAILABLE = 'available|avl|avbl|avlb|avlbl|avail|aval|avble|avb|avlble|avil|av';
const BALANCE = 'balance|bal';
const LIMIT = 'limit|lmt|lim';
const NUMBER = 'no|number|num|id|nbr';

export const LABEL_TERMS: readonly Term[] = [
  {
    tag: 'account',
    instrument: 'account',
    phrases: [`savings|saving|sb|current|ca|salary|od|nre|nro? ${ACCOUNT}`, 'savings no', 'sb'],
  },
  {
    tag: 'account',
    instrument: 'creditCard',
    phrases: [`credit|cr card|crd ${ACCOUNT}?`, `card ${ACCOUNT}`, 'creditcard|cc|supercard'],
  },
  { tag: 'account', instrument: 'creditCard', issuerId: 'bobcard', phrases: ['bobcard'] },
  { tag: 'account', instrument: 'creditCard', issuerId: 'onecard', phrases: ['onecard'] },
  { tag: 'account', instrument: 'creditCard', issuerId: 'sbi-card', phrases: ['sbi credit? card'] },
  {
    tag: 'account',
    instrument: 'debitCard',
    phrases: ['debit|atm|dr atm|debit? card', 'debitcard|drcard|sbidrcard|dc'],
  },
  { tag: 'account', instrument: 'card', phrases: ['card|crd'] },
  {
    tag: 'account',
    instrument: 'wallet',
    issuerId: 'amazon-pay',
    phrases: ['amazon pay balance|wallet|account'],
  },
  { tag: 'account', instrument: 'wallet', phrases: ['wallet', 'prepaid|forex|meal card'] },
  {
    tag: 'account',
    instrument: 'external',
    phrases: [`loan|principal|fastag|tag|demat|folio|policy ${ACCOUNT}|wallet?`],
  },
  {
    tag: 'account',
    instrument: 'external',
    kind: 'investment',
    phrases: [`fd|rd|ppf ${ACCOUNT}?`, `fixed|recurring|term deposit ${ACCOUNT}?`],
  },
  { tag: 'issuer', phrases: ['bank|sfb'] },
  { tag: 'numberLabel', phrases: ['no|number|num', 'ending|ends|endg with|in?'] },

  { tag: 'amountLabel', phrases: [`${AMOUNT}|sum`] },
  {
    tag: 'figureLabel',
    role: 'balance',
    phrases: [`total|tot|ledger|combined|closing|a/c|ac? ${BALANCE}`, 'acbal'],
  },
  {
    tag: 'figureLabel',
    role: 'availableBalance',
    phrases: [
      `total|tot? ${AVAILABLE} ${BALANCE}|${AMOUNT}`,
      `new|updated|current|curr|final|clear|clr|remaining|net|effective ${BALANCE}`,
      'available|avl|avbl|avlb|avlbl|avlbal|avblbal|availbal|clrbal',
    ],
  },
  { tag: 'figureLabel', role: 'limit', phrases: [LIMIT] },
  {
    tag: 'figureLabel',
    role: 'availableLimit',
    phrases: [
      `${AVAILABLE}|remaining|balance|bal|unused|updated credit|cr|card|crd|spend? ${LIMIT}`,
      `credit? ${LIMIT} ${AVAILABLE}|left|remaining`,
      `${AVAILABLE} credit`,
      'avllmt|avllimit',
    ],
  },
  {
    tag: 'figureLabel',
    role: 'totalDue',
    phrases: [
      `total|tot ${AMOUNT}|payment? due|dues|payable`,
      `${AMOUNT} due|payable`,
      `due|payable|overdue ${AMOUNT}`,
      `${AMOUNT} to be paid`,
      'statement balance',
      'tad',
    ],
  },
  {
    tag: 'figureLabel',
    role: 'minimumDue',
    phrases: [`minimum|min ${AMOUNT}|payment? due|dues|payable ${AMOUNT}?`],
  },
  { tag: 'figureLabel', role: 'total', phrases: [`total|tot ${AMOUNT}|payment|bill?`] },
  { tag: 'figureLabel', role: 'minimum', phrases: [`minimum|min ${AMOUNT}|payment?`, 'mad'] },
  {
    tag: 'figureLabel',
    role: 'outstanding',
    phrases: [`total|current|curr? outstanding|o/s|outstandings ${BALANCE}|${AMOUNT}?`],
  },
  {
    tag: 'figureLabel',
    role: 'other',
    phrases: [
      `total? credit|cr|cash|withdrawal|purchase|transfer|${TRANSACTION}? ${LIMIT}|limits`,
      `${AVAILABLE} cash ${LIMIT}`,
      `minimum|min|average|avg|unclear|uncleared ${BALANCE}|spend|purchase|order|${TRANSACTION}`,
      'upto|above|below|over|exceeding|max|maximum|every|unbilled|voucher|vouchers|coupon|evoucher',
      `keep|maintain|ensure|required|monthly|quarterly a|the? ${BALANCE}`,
      `${BALANCE} transfer|requirement`,
      'up to',
      'more|less than',
      'starting at|from?',
      'gift card|voucher',
    ],
  },

  {
    tag: 'referenceLabel',
    phrases: [
      `${TRANSACTION}? ref|reference|rrn|utr ${NUMBER}?`,
      'refno|refid|utrno|txnid|txnno|upiref',
    ],
  },
  {
    // These identify something other than one payment.
    tag: 'otherIdLabel',
    phrases: [
      `mandate|si|complaint|application|request ref|reference|id ${NUMBER}?`,
      `auth|approval|authorization|authorisation|appr|ifsc|ifs|promo|branch|merchant|error code`,
      `order|terminal|vehicle|cheque|chq|atm ${NUMBER}`,
      'si hub id',
      'umn|umrn|ifsc|id|sihub|tid|freq|frequency',
    ],
  },
  {
    tag: 'consumerLabel',
    phrases: [
      `consumer|cons|mobile|mob|phone ${NUMBER}?`,
      `customer|cust|ca|bp|k|rr|sc|service|connection|subscriber|relationship|meter ${NUMBER}`,
      'registered mobile|number',
      'crn',
    ],
  },
  { tag: 'partyLabel', phrases: ['vpa', 'upi id|handle', 'merchant|biller name?'] },
  {
    tag: 'beneficiary',
    phrases: ["beneficiary|beneficiary's|benef|benf|bene|payee|recipient name?"],
  },
  { tag: 'remitter', phrases: ['sender|remitter|payer name?'] },
  {
    tag: 'narrationLabel',
    phrases: ['info|narration|remarks|remark|desc|description|particulars'],
  },
  {
    tag: 'narrationCode',
    phrases: [
      'pur|trf|tfr|inw|inward|outward|mmt|bil|onl|vin|vps|ips|cms|mb|ib|ft|clg|inf|cam|ccw|tp|bd',
      'mob? tpft',
    ],
  },
];
