import type { IncomingSms } from '../../fakes/fakePhone';

export const EXAMPLE_MESSAGES = {
  'UPI payment': {
    sender: 'VM-HDFCBK-S',
    body: 'Sent Rs.450.00\nFrom HDFC Bank A/C *4417\nTo SWIGGY\nRef 700812345671',
  },
} satisfies Record<string, IncomingSms>;
