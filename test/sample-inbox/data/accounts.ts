export interface SampleBankAccount {
  type: 'bank';
  issuerId: 'hdfc' | 'icici';
  sender: string;
  digits: string;
}

export interface SampleCard {
  type: 'card';
  issuerId: 'hdfc' | 'sbi-card' | 'icici' | 'axis' | 'idfc-first';
  sender: string;
  digits: string;
  limitRupees: number;
  /** The age of the latest statement, which fixes the card's statement day. */
  statementAgeDays: number;
  dueOffsetDays: number;
}

export type SampleAccount = SampleBankAccount | SampleCard;

export const SALARY_ACCOUNT: SampleBankAccount = {
  type: 'bank',
  issuerId: 'hdfc',
  sender: 'VM-HDFCBK-S',
  digits: '4417',
};
export const HOUSEHOLD_ACCOUNT: SampleBankAccount = {
  type: 'bank',
  issuerId: 'icici',
  sender: 'JD-ICICIT-S',
  digits: '562',
};

/** The card that is due soon. */
export const HDFC_CARD: SampleCard = {
  type: 'card',
  issuerId: 'hdfc',
  sender: 'JM-HDFCBK-S',
  digits: '8203',
  limitRupees: 4_00_000,
  statementAgeDays: 16,
  dueOffsetDays: 20,
};
export const SBI_CARD: SampleCard = {
  type: 'card',
  issuerId: 'sbi-card',
  sender: 'AX-SBICRD-S',
  digits: '5146',
  limitRupees: 1_80_000,
  statementAgeDays: 9,
  dueOffsetDays: 20,
};
export const ICICI_CARD: SampleCard = {
  type: 'card',
  issuerId: 'icici',
  sender: 'JX-ICICIT-S',
  digits: '7009',
  limitRupees: 2_50_000,
  statementAgeDays: 21,
  dueOffsetDays: 18,
};
export const AXIS_CARD: SampleCard = {
  type: 'card',
  issuerId: 'axis',
  sender: 'VK-AXISBK-S',
  digits: '3378',
  limitRupees: 1_50_000,
  statementAgeDays: 3,
  dueOffsetDays: 20,
};
export const IDFC_CARD: SampleCard = {
  type: 'card',
  issuerId: 'idfc-first',
  sender: 'CP-IDFCFB-S',
  digits: '6921',
  limitRupees: 3_00_000,
  statementAgeDays: 26,
  dueOffsetDays: 15,
};

export const CARDS = [HDFC_CARD, SBI_CARD, ICICI_CARD, AXIS_CARD, IDFC_CARD];
