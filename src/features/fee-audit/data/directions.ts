import type { IsoDate } from '../../../model/dates';
import type { Issuer } from '../../../model/issuers';

/** The rules that an email may cite, in our own words. */
export const PROVISIONS = {
  protestedBill:
    'A bill that the holder protests must be explained, with evidence where it applies, within 30 days',
  consent:
    'No charge may be levied unless it was indicated when the card was issued or explicitly agreed to',
  changeNotice: 'A change in charges applies only after at least one month’s notice',
  freeCard: 'A card issued free of charge may carry no hidden charges',
  lateFee: 'A late fee may be levied only when a payment is more than three days past due',
};
export type Provision = keyof typeof PROVISIONS;

interface Directions {
  regulatoryClasses: readonly Issuer['regulatoryClass'][];
  effectiveFrom: IsoDate;
  title: string;
  /** Absent when it is unconfirmed. */
  reference?: string;
  /** Only numbers that were read in a copy of the text. */
  paragraphs?: Partial<Record<Provision, string>>;
}

const MASTER_DIRECTION_2022 = {
  effectiveFrom: '2022-07-01',
  title:
    'Reserve Bank of India’s Master Direction – Credit Card and Debit Card – Issuance and Conduct Directions, 2022',
  reference: 'RBI/2022-23/92',
};

/** Newest first. */
export const DIRECTIONS: readonly Directions[] = [
  {
    regulatoryClasses: ['commercialBank'],
    effectiveFrom: '2025-11-28',
    title:
      'Reserve Bank of India (Commercial Banks – Credit Cards and Debit Cards: Issuance and Conduct) Directions, 2025',
    reference: 'RBI/DOR/2025-26/155',
    paragraphs: {
      protestedBill: '25',
      consent: '76',
      changeNotice: '23(7)',
      freeCard: '23(8)',
      lateFee: '23(5)',
    },
  },
  {
    regulatoryClasses: ['nonBank'],
    effectiveFrom: '2025-11-28',
    title:
      'Reserve Bank of India (Non-Banking Financial Companies – Credit Cards: Issuance and Conduct) Directions, 2025',
    reference: 'RBI/DOR/2025-26/348',
  },
  {
    regulatoryClasses: ['smallFinanceBank'],
    effectiveFrom: '2025-11-28',
    title:
      'Reserve Bank of India (Small Finance Banks – Credit Cards and Debit Cards: Issuance and Conduct) Directions, 2025',
  },
  {
    ...MASTER_DIRECTION_2022,
    regulatoryClasses: ['commercialBank'],
    paragraphs: { protestedBill: '10(b)', lateFee: '9(b)(v)' },
  },
  { ...MASTER_DIRECTION_2022, regulatoryClasses: ['nonBank', 'smallFinanceBank'] },
];
