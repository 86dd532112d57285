import type { Ground } from '../rules/finding';
import type { Provision } from './directions';

interface GroundTerms {
  /** `charge` is a noun phrase such as "the annual fee", so that no reader takes it for the purchase. */
  buildRequest: (charge: string) => string;
  provisions: readonly Provision[];
}

function buildReversalRequest(charge: string): string {
  return `Please reverse ${charge} and the GST on it.`;
}

/** What an email asks for on each ground, and the provisions that support it. */
export const GROUNDS: Record<Ground, GroundTerms> = {
  billingError: { buildRequest: buildReversalRequest, provisions: ['protestedBill'] },
  unconfirmed: {
    buildRequest: (charge) =>
      `Please reverse ${charge} and the GST on it, or show me that it was due or has already been credited.`,
    provisions: ['protestedBill'],
  },
  undisclosed: {
    buildRequest: (charge) =>
      `Please show me where and when ${charge} was disclosed to me. If it was not, please reverse it and the GST on it.`,
    provisions: ['consent', 'changeNotice', 'protestedBill'],
  },
  unexpectedRenewal: {
    buildRequest: (charge) =>
      `Please send me the card’s renewal date and your notice of ${charge}. If it was not due or not notified, please reverse it and the GST on it.`,
    provisions: ['changeNotice', 'consent', 'protestedBill'],
  },
  excessRate: {
    buildRequest: (charge) =>
      `Please reverse the excess and the GST on it. Please also show me where the rest of ${charge} was disclosed to me, or reverse that too.`,
    provisions: ['consent', 'protestedBill'],
  },
  freeCard: {
    buildRequest: buildReversalRequest,
    provisions: ['freeCard', 'consent', 'protestedBill'],
  },
  waiverEarned: {
    buildRequest: (charge) =>
      `I have seen no reversal. Please reverse ${charge} and the GST on it, or send me your calculation of the eligible spend.`,
    provisions: ['protestedBill'],
  },
  paidOnTime: { buildRequest: buildReversalRequest, provisions: ['lateFee', 'protestedBill'] },
  goodwill: {
    buildRequest: (charge) =>
      `I understand that ${charge} may be within the card’s terms, and ask you to reverse it as a gesture of goodwill.`,
    provisions: [],
  },
};
