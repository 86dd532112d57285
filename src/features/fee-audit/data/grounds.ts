import type { Ground } from '../rules/finding';
import type { Provision } from './directions';

const REVERSAL_REQUEST = 'Please reverse this charge and the GST on it.';

/** What an email asks for on each ground, and the provisions that support it. */
export const GROUNDS: Record<Ground, { request: string; provisions: readonly Provision[] }> = {
  billingError: { request: REVERSAL_REQUEST, provisions: ['protestedBill'] },
  unconfirmed: {
    request:
      'Please reverse this charge and the GST on it, or show me that it was due or has already been credited.',
    provisions: ['protestedBill'],
  },
  undisclosed: {
    request:
      'Please show me where and when this charge was disclosed to me. If it was not, please reverse it and the GST on it.',
    provisions: ['consent', 'changeNotice', 'protestedBill'],
  },
  excessRate: {
    request:
      'Please reverse the excess and the GST on it. Please also show me where the rest was disclosed to me, or reverse that too.',
    provisions: ['consent', 'protestedBill'],
  },
  freeCard: { request: REVERSAL_REQUEST, provisions: ['freeCard', 'consent', 'protestedBill'] },
  waiverEarned: {
    request:
      'I have seen no reversal. Please reverse the fee and the GST on it, or send me your calculation of the eligible spend.',
    provisions: ['protestedBill'],
  },
  paidOnTime: { request: REVERSAL_REQUEST, provisions: ['lateFee', 'protestedBill'] },
  goodwill: {
    request:
      'I understand that this may be within the card’s terms, and ask you to reverse it as a gesture of goodwill.',
    provisions: [],
  },
};
