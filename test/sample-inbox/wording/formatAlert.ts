import type { SampleBankAccount, SampleCard } from '../data/accounts';
import { AXIS_CARD_WORDING } from './axis';
import { formatHdfcBankAlert, HDFC_CARD_WORDING } from './hdfc';
import { formatIciciBankAlert, ICICI_CARD_WORDING } from './icici';
import { IDFC_FIRST_CARD_WORDING } from './idfcFirst';
import { SBI_CARD_WORDING } from './sbiCard';
import type { AlertFormatter, CardWording } from './wording';

const BANK_FORMATTERS: Record<SampleBankAccount['issuerId'], AlertFormatter> = {
  hdfc: formatHdfcBankAlert,
  icici: formatIciciBankAlert,
};

export const CARD_WORDINGS: Record<SampleCard['issuerId'], CardWording> = {
  axis: AXIS_CARD_WORDING,
  hdfc: HDFC_CARD_WORDING,
  icici: ICICI_CARD_WORDING,
  'idfc-first': IDFC_FIRST_CARD_WORDING,
  'sbi-card': SBI_CARD_WORDING,
};

export const formatAlert: AlertFormatter = (payment, balance) => {
  const { account, kind } = payment;
  if (account.type === 'bank') return BANK_FORMATTERS[account.issuerId](payment, balance);
  const wording = CARD_WORDINGS[account.issuerId];
  if (kind === 'refund') return wording.formatRefund(payment, balance);
  if (kind === 'fee') return wording.formatFee(payment, balance);
  if (kind === 'cardPayment') return wording.formatCardPayment(payment, balance);
  return wording.formatPurchase(payment, balance);
};
