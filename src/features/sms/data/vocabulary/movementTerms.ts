import type { Term } from './term';

export const TRANSACTION = 'txn|trxn|tranx|trx|tran|trans|transaction|tx';
const CHARGE = 'fee|fees|charge|charges|chg|chgs|chrg|chrgs';

/** The `direction` of a `generalVerb` is a default: "sent to your account" is a credit. */
export const MOVEMENT_TERMS: readonly Term[] = [
  {
    tag: 'verb',
    direction: 'debit',
    phrases: [
      'debited|spent|deducted|charged|levied|recovered|executed|autodebited|debitted',
      'auto debited',
      'is|was dr',
      'has been dr',
      'has|had a debit',
    ],
  },
  { tag: 'verb', direction: 'debit', channel: 'atm', phrases: ['withdrawn|withdrew|w/d'] },
  { tag: 'verb', direction: 'debit', channel: 'inPerson', phrases: ['swiped'] },
  {
    tag: 'verb',
    direction: 'credit',
    phrases: ['credited|deposited|creditted', 'is|was cr', 'has been cr', 'has|had a credit'],
  },
  {
    tag: 'verb',
    direction: 'credit',
    kind: 'refund',
    phrases: ['refunded|reversed|recredited', 'waived off?', 'credited|added|sent|returned back'],
  },
  {
    tag: 'generalVerb',
    direction: 'debit',
    phrases: [
      'sent|paid|transferred|transfered|remitted|moved|swept|collected|used|billed',
      'for paying|using|spending',
    ],
  },
  {
    tag: 'generalVerb',
    direction: 'credit',
    phrases: [
      'received|recieved|recd|rcvd|added|loaded|reloaded|disbursed|delivered|landed',
      'sent|paid you',
      'topped up',
      'we got',
      'receipt of',
    ],
  },
  {
    tag: 'success',
    phrases: [
      'successful|successfully|successfull|success|processed|completed|done|made|approved',
      'confirmed|cleared|passed|honoured|posted|applied|adjusted|settled|imposed|given|effected',
      'went through',
      'thank you for',
      'thanks for',
    ],
  },
  { tag: 'initiated', phrases: ['initiated'] },

  {
    tag: 'noun',
    phrases: [TRANSACTION, 'payment|pymt|pmt|repayment|remittance', 'fund|funds|money? transfer'],
  },
  { tag: 'noun', direction: 'debit', phrases: ['debit|dr|purchase', 'spend of'] },
  { tag: 'noun', direction: 'debit', channel: 'atm', phrases: ['cash? withdrawal|wdl|withdrawl'] },
  { tag: 'noun', direction: 'debit', channel: 'upi', phrases: ['upi lite top|topup up?'] },
  { tag: 'noun', direction: 'credit', phrases: ['credit|cr', 'cash? deposit'] },
  {
    tag: 'noun',
    direction: 'credit',
    kind: 'refund',
    phrases: ['refund|reversal|waiver|chargeback|rev|rvsl'],
  },
  { tag: 'noun', direction: 'credit', kind: 'cashback', phrases: ['cashback', 'cash back'] },
  {
    tag: 'noun',
    kind: 'income',
    phrases: ['salary|pension|dividend|subsidy', 'income? tax refund'],
  },

  { tag: 'noun', chargeType: 'fuelSurcharge', phrases: ['fuel|petro|petrol? surcharge'] },
  {
    tag: 'noun',
    chargeType: 'dccMarkup',
    phrases: [`dcc markup? ${CHARGE}?`, `dynamic currency conversion markup? ${CHARGE}?`],
  },
  {
    tag: 'noun',
    chargeType: 'forexMarkup',
    phrases: [
      `forex|fx|fcy? markup ${CHARGE}?`,
      `forex|fx|fcy? mark up ${CHARGE}?`,
      `currency conversion ${CHARGE}?`,
      `foreign|cross currency transaction|txn|conversion? markup|${CHARGE}`,
    ],
  },
  {
    tag: 'noun',
    chargeType: 'annualFee',
    phrases: [`annual|renewal|joining|membership membership|card? ${CHARGE}`],
  },
  { tag: 'noun', chargeType: 'lateFee', phrases: [`late payment? ${CHARGE}`] },
  {
    tag: 'noun',
    chargeType: 'interest',
    phrases: [`interest ${CHARGE}?`, `finance ${CHARGE}`, 'int pd?'],
  },
  { tag: 'noun', chargeType: 'emiInterest', phrases: ['emi interest', 'interest on emi'] },
  { tag: 'noun', chargeType: 'gst', phrases: ['gst|igst|cgst|sgst', 'service tax'] },
  {
    tag: 'noun',
    chargeType: 'other',
    phrases: [
      `processing|service|return|bounce|decline|overlimit|maintenance? ${CHARGE}`,
      `sms alert|alerts? ${CHARGE}`,
      `over limit ${CHARGE}`,
      `cash advance ${CHARGE}`,
      `min|minimum|low bal|balance ${CHARGE}`,
      'penalty',
    ],
  },

  { tag: 'channel', channel: 'upi', phrases: ['bhim? upi lite?'] },
  { tag: 'channel', channel: 'atm', phrases: ['atm|nfs|nfscash|atw|nwd'] },
  { tag: 'channel', channel: 'inPerson', phrases: ['pos|contactless'] },
  { tag: 'channel', channel: 'online', phrases: ['ecom|ecommerce', 'e commerce'] },
  {
    tag: 'channel',
    channel: 'bankTransfer',
    phrases: [
      'neft|imps|rtgs|neftinward|ach|achcr|achdr|ecs|inft|tpt|netbanking|inb|cheque|chq',
      'net|internet|online|mobile|mob banking|bk',
    ],
  },
  {
    tag: 'topic',
    kind: 'investment',
    phrases: ['sip|nps', 'mutual fund|funds'],
  },
  {
    tag: 'topic',
    phrases: [
      'cash|money|funds|emi|installment|instalment|online|self|pay|paying|new|you',
      'recharge|generated|ready|reminder|earned|redeemed',
      'click|tap to pay',
    ],
  },
];
