import type { CatalogueEntry } from '../catalogueEntry';
import {
  defineCap,
  defineCashback,
  defineLounge,
  definePoints,
  defineUnlock,
} from '../termBuilders';

const SITE = 'https://www.idfcfirst.bank.in';

const IDFC_FIRST = {
  issuerId: 'idfc-first',
  sourceUrl: `${SITE}/content/dam/idfcfirstbank/pdf/credit-card/MITC-Document-Customer.pdf`,
  checkedOn: '2026-10-18',
  forexMarkupPercent: 0,
  supportsUpi: false,
  excludedCategories: ['fuel', 'loans'],
} satisfies Partial<CatalogueEntry>;

const UTILITY_RULE = defineCashback(0.125, {
  categories: ['utilities', 'insurance'],
  merchants: ['IRCTC', 'FASTag'],
  isOverride: true,
});

// The data set gives only the rupee value of these cards' points.
const LIFETIME_FREE = {
  ...IDFC_FIRST,
  annualFee: 0,
  isLifetimeFree: true,
  rules: [
    defineCashback(1.25, { categories: ['dining', 'travel'] }),
    UTILITY_RULE,
    defineCashback(0.375),
  ],
  excludesAbroad: true,
  omissions: 'Points are shown as their rupee value. Leaves out the birthday rate.',
} satisfies Partial<CatalogueEntry>;

const POWER = {
  ...IDFC_FIRST,
  sourceUrl: `${SITE}/credit-card/hpcl-power-fuel-credit-card`,
  supportsUpi: true,
  excludedCategories: ['insurance', 'loans'],
  excludesAbroad: true,
  pointValuesByUse: { Rewards: 25 },
  omissions: 'Leaves out Happy Coins in HP Pay, and FASTag recharges in the bank’s app.',
} satisfies Partial<CatalogueEntry>;

const LOUNGE_UNLOCK = defineUnlock(20_000, 'previousMonth');

export const IDFC_FIRST_CARDS: CatalogueEntry[] = [
  { ...LIFETIME_FREE, id: 'idfc-first-millennia', name: 'IDFC FIRST Millennia' },
  {
    ...LIFETIME_FREE,
    id: 'idfc-first-classic',
    name: 'IDFC FIRST Classic',
    checkedOn: '2026-10-19',
  },
  {
    ...LIFETIME_FREE,
    id: 'idfc-first-select',
    name: 'IDFC FIRST Select',
    domesticLounge: defineLounge(1, 'quarter', LOUNGE_UNLOCK),
  },
  {
    ...LIFETIME_FREE,
    id: 'idfc-first-wealth',
    name: 'IDFC FIRST Wealth',
    domesticLounge: defineLounge(1, 'quarter', LOUNGE_UNLOCK),
    internationalLounge: defineLounge(1, 'quarter', LOUNGE_UNLOCK),
  },
  {
    ...IDFC_FIRST,
    id: 'idfc-first-wow',
    name: 'IDFC FIRST WOW!',
    annualFee: 0,
    isLifetimeFree: true,
    rules: [UTILITY_RULE, defineCashback(0.5)],
    omissions: 'Points are shown as their rupee value.',
  },
  {
    ...IDFC_FIRST,
    id: 'idfc-first-mayura',
    name: 'IDFC FIRST Mayura',
    checkedOn: '2026-10-20',
    annualFee: 5_999,
    domesticLounge: defineLounge(4, 'quarter', LOUNGE_UNLOCK),
    internationalLounge: defineLounge(4, 'quarter', LOUNGE_UNLOCK),
    rules: [
      definePoints(3, 150, { categories: ['rent', 'education', 'wallet', 'government'] }),
      definePoints(1, 150, {
        categories: ['utilities', 'insurance'],
        merchants: ['IRCTC', 'FASTag'],
      }),
      definePoints(5, 150),
    ],
    pointValuesByUse: { 'Flights and hotels': 50, 'Vouchers and products': 25 },
    omissions:
      'Leaves out double points past ₹20,000 a month and on your birthday, and the bonus on bookings in the bank’s app.',
  },
  {
    ...POWER,
    id: 'idfc-first-power',
    name: 'IDFC FIRST Power (HPCL)',
    annualFee: 199,
    waiverSpendTarget: 50_000,
    rules: [
      definePoints(21, 150, { merchants: ['HPCL'], cap: defineCap(700, 'points', 'cycle') }),
      definePoints(15, 150, {
        categories: ['grocery', 'utilities'],
        cap: defineCap(400, 'points', 'cycle'),
      }),
      definePoints(2, 150),
    ],
  },
  {
    ...POWER,
    id: 'idfc-first-power-plus',
    name: 'IDFC FIRST Power+ (HPCL)',
    annualFee: 499,
    waiverSpendTarget: 1_50_000,
    domesticLounge: defineLounge(1, 'quarter', LOUNGE_UNLOCK),
    rules: [
      definePoints(30, 150, { merchants: ['HPCL'], cap: defineCap(2_400, 'points', 'cycle') }),
      definePoints(30, 150, {
        categories: ['grocery', 'utilities'],
        cap: defineCap(400, 'points', 'cycle'),
      }),
      definePoints(3, 150),
    ],
  },
];
