import type { CatalogueEntry } from '../catalogueEntry';
import {
  defineCap,
  defineCashback,
  defineCategoryCaps,
  defineLounge,
  defineMilestone,
  definePoints,
  defineProgramCap,
  defineUnlock,
  UNLIMITED_LOUNGES,
} from '../termBuilders';

const SITE = 'https://www.icici.bank.in/personal-banking/cards/credit-card';

const ICICI = {
  issuerId: 'icici',
  checkedOn: '2026-10-19',
  waiverExcludedCategories: ['loans', 'rent', 'government', 'education'],
  forexMarkupPercent: 3.5,
  supportsUpi: false,
  excludedCategories: ['fuel', 'rent', 'wallet', 'loans'],
} satisfies Partial<CatalogueEntry>;

const AMAZON_PAY = {
  ...ICICI,
  sourceUrl: `${SITE}/amazon-pay-credit-card`,
  annualFee: 0,
  isLifetimeFree: true,
  waiverExcludedCategories: [],
  forexMarkupPercent: 1.99,
  excludedCategories: ['fuel', 'rent', 'education', 'government', 'jewellery', 'loans'],
  excludesAbroad: true,
  omissions: 'A bill paid through Amazon Pay shows 2% only when the bank’s alert names Amazon Pay.',
} satisfies Partial<CatalogueEntry>;

const AMAZON_PAY_RULES = [
  defineCashback(2, { merchants: ['Amazon Pay', 'Amazon Pay Bills'] }),
  defineCashback(1),
];

// ICICI counts government payments as utilities.
const UTILITY_RULE = definePoints(1, 100, { categories: ['utilities', 'government', 'insurance'] });

const PREMIUM_SPEND_CAPS = [
  defineProgramCap(80_000, 'spend', 'cycle', ['utilities', 'government']),
  ...defineCategoryCaps('spend', 'cycle', {
    insurance: 80_000,
    grocery: 40_000,
    transport: 20_000,
  }),
];

const LOUNGE_UNLOCK = defineUnlock(75_000, 'previousOffsetQuarter');

export const ICICI_CARDS: CatalogueEntry[] = [
  {
    ...AMAZON_PAY,
    id: 'amazon-pay-icici-prime',
    name: 'Amazon Pay ICICI (with Prime)',
    rules: [defineCashback(5, { merchants: ['Amazon', 'Amazon Fresh'] }), ...AMAZON_PAY_RULES],
  },
  {
    ...AMAZON_PAY,
    id: 'amazon-pay-icici',
    name: 'Amazon Pay ICICI (without Prime)',
    rules: [defineCashback(3, { merchants: ['Amazon', 'Amazon Fresh'] }), ...AMAZON_PAY_RULES],
  },
  {
    ...ICICI,
    id: 'icici-coral-rupay',
    name: 'ICICI Coral RuPay',
    sourceUrl: `${SITE}/coral-credit-card`,
    annualFee: 500,
    waiverSpendTarget: 1_50_000,
    domesticLounge: defineLounge(1, 'quarter', LOUNGE_UNLOCK),
    supportsUpi: true,
    rules: [UTILITY_RULE, definePoints(2, 100)],
    caps: [
      defineProgramCap(40_000, 'spend', 'cycle', ['utilities', 'government']),
      ...defineCategoryCaps('spend', 'cycle', {
        insurance: 40_000,
        grocery: 20_000,
        transport: 10_000,
      }),
    ],
    milestones: [defineMilestone(2_00_000, 'cardYear', 2_000, 'points')],
    omissions: 'Leaves out 1,000 bonus points for each ₹1 lakh past ₹2 lakh a year.',
  },
  {
    ...ICICI,
    id: 'icici-rubyx',
    name: 'ICICI Rubyx',
    sourceUrl: `${SITE}/rubyx-credit-card`,
    checkedOn: '2026-10-20',
    annualFee: 2_000,
    waiverSpendTarget: 3_00_000,
    domesticLounge: defineLounge(2, 'quarter', LOUNGE_UNLOCK),
    supportsUpi: true,
    rules: [definePoints(4, 100, { channel: 'abroad' }), UTILITY_RULE, definePoints(2, 100)],
    caps: PREMIUM_SPEND_CAPS,
    milestones: [defineMilestone(3_00_000, 'cardYear', 3_000, 'points')],
    omissions: 'Leaves out 1,500 bonus points for each ₹1 lakh past ₹3 lakh a year.',
  },
  {
    ...ICICI,
    id: 'icici-sapphiro',
    name: 'ICICI Sapphiro',
    sourceUrl: `${SITE}/sapphiro-card`,
    annualFee: 3_500,
    waiverSpendTarget: 6_00_000,
    domesticLounge: defineLounge(4, 'quarter', LOUNGE_UNLOCK),
    internationalLounge: defineLounge(2, 'year'),
    supportsUpi: true,
    rules: [definePoints(4, 100, { channel: 'abroad' }), UTILITY_RULE, definePoints(2, 100)],
    caps: PREMIUM_SPEND_CAPS,
    milestones: [defineMilestone(4_00_000, 'cardYear', 4_000, 'points')],
    omissions: 'Leaves out 2,000 bonus points for each ₹1 lakh past ₹4 lakh a year.',
  },
  {
    ...ICICI,
    id: 'icici-hpcl-super-saver',
    name: 'ICICI HPCL Super Saver',
    sourceUrl: `${SITE}/hpcl-super-saver/benefits`,
    checkedOn: '2026-10-29',
    annualFee: 500,
    waiverSpendTarget: 1_50_000,
    waiverExcludedCategories: [],
    domesticLounge: defineLounge(1, 'quarter', defineUnlock(75_000, 'previousQuarter')),
    rules: [
      defineCashback(4, { merchants: ['HPCL'], cap: defineCap(200, 'cashback', 'month') }),
      definePoints(20, 100, {
        categories: ['utilities', 'grocery'],
        cap: defineCap(400, 'points', 'month'),
      }),
      definePoints(2, 100),
    ],
    excludedCategories: [],
    omissions: 'Leaves out the higher rate at department stores.',
  },
  {
    ...ICICI,
    ...UNLIMITED_LOUNGES,
    id: 'icici-emeralde',
    name: 'ICICI Emeralde',
    sourceUrl: `${SITE}/emeralde-credit-card`,
    checkedOn: '2026-10-20',
    annualFee: 12_000,
    waiverSpendTarget: 10_00_000,
    forexMarkupPercent: 2,
    rules: [UTILITY_RULE, definePoints(4, 100)],
    caps: PREMIUM_SPEND_CAPS,
    omissions: 'Leaves out the birthday voucher.',
  },
  {
    ...ICICI,
    ...UNLIMITED_LOUNGES,
    id: 'icici-emeralde-private-metal',
    name: 'ICICI Emeralde Private Metal',
    sourceUrl: `${SITE}/emeralde-private-metal-credit-card`,
    annualFee: 12_499,
    waiverSpendTarget: 10_00_000,
    forexMarkupPercent: 2,
    rules: [definePoints(6, 200)],
    caps: defineCategoryCaps('points', 'cycle', {
      grocery: 1_000,
      utilities: 1_000,
      education: 1_000,
      insurance: 5_000,
    }),
    milestones: [defineMilestone(8_00_000, 'cardYear', 6_000, 'cashback')],
    excludedCategories: [...ICICI.excludedCategories, 'government'],
    pointValuesByUse: { 'Flights and hotels': 100, Products: 60, 'Statement credit': 40 },
    omissions: 'Leaves out the points for paying the fee. The yearly bonus is in flight vouchers.',
  },
  {
    ...ICICI,
    ...UNLIMITED_LOUNGES,
    id: 'icici-times-black',
    name: 'Times Black ICICI',
    sourceUrl: `${SITE}/times-black-icici-credit-card`,
    checkedOn: '2026-10-20',
    annualFee: 20_000,
    waiverSpendTarget: 25_00_000,
    forexMarkupPercent: 1.49,
    rules: [definePoints(2.5, null, { channel: 'abroad' }), definePoints(2, null)],
    caps: [
      defineProgramCap(5_000, 'points', 'cycle', [
        'utilities',
        'insurance',
        'education',
        'government',
      ]),
    ],
    pointValuesByUse: { 'Best use': 100, 'Statement credit': 40 },
    omissions: 'Leaves out the milestone gifts, such as airport transfers and a hotel stay.',
  },
];
