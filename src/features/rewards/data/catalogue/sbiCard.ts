import type { CatalogueEntry } from '../catalogueEntry';
import {
  CINEMA_MERCHANTS,
  defineCap,
  defineCashback,
  defineLounge,
  definePoints,
  defineProgramCap,
} from '../termBuilders';

const SITE = 'https://www.sbicard.com/en/personal/credit-cards';

const SBI_CARD = {
  issuerId: 'sbi-card',
  checkedOn: '2026-10-18',
  forexMarkupPercent: 3.5,
  supportsUpi: false,
  excludedCategories: ['fuel', 'wallet', 'rent', 'government', 'loans'],
} satisfies Partial<CatalogueEntry>;

const PHONEPE = {
  ...SBI_CARD,
  checkedOn: '2026-10-19',
  supportsUpi: true,
  excludedCategories: [...SBI_CARD.excludedCategories, 'education', 'jewellery'],
  pointValuesByUse: { 'Statement credit': 100 },
} satisfies Partial<CatalogueEntry>;

export const SBI_CARDS: CatalogueEntry[] = [
  {
    ...SBI_CARD,
    id: 'cashback-sbi',
    name: 'CASHBACK SBI Card',
    sourceUrl: `${SITE}/cashback-sbi-card.html`,
    annualFee: 999,
    waiverSpendTarget: 2_00_000,
    rules: [
      defineCashback(5, {
        channel: 'online',
        cap: defineCap(2_000, 'cashback', 'cycle', { id: 'online' }),
      }),
      defineCashback(1, { cap: defineCap(2_000, 'cashback', 'cycle') }),
    ],
    excludedCategories: [
      ...SBI_CARD.excludedCategories,
      'insurance',
      'utilities',
      'education',
      'jewellery',
    ],
    excludedMerchants: ['IRCTC'],
  },
  {
    ...SBI_CARD,
    id: 'simplyclick-sbi',
    name: 'SimplyCLICK SBI Card',
    sourceUrl: `${SITE}/simplyclick-sbi-card.html`,
    annualFee: 499,
    waiverSpendTarget: 1_00_000,
    rules: [
      definePoints(5, 100, {
        channel: 'online',
        cap: defineCap(10_000, 'points', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(1, 100),
    ],
    omissions: 'Leaves out 10 points per ₹100 at partner sites, and the vouchers for online spend.',
  },
  {
    ...SBI_CARD,
    id: 'simplysave-sbi',
    name: 'SimplySAVE SBI Card',
    sourceUrl: `${SITE}/simplysave-sbi-card.html`,
    annualFee: 499,
    waiverSpendTarget: 1_00_000,
    rules: [
      definePoints(10, 150, {
        categories: ['dining', 'grocery'],
        merchants: CINEMA_MERCHANTS,
        cap: defineCap(5_000, 'points', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(1, 150),
    ],
    pointValuesByUse: { Rewards: 25 },
    omissions: 'Leaves out the higher rate at department stores.',
  },
  {
    ...SBI_CARD,
    id: 'sbi-prime',
    name: 'SBI Card PRIME',
    sourceUrl: `${SITE}/sbi-card-prime.html`,
    annualFee: 2_999,
    waiverSpendTarget: 3_00_000,
    domesticLounge: defineLounge(2, 'quarter'),
    internationalLounge: defineLounge(4, 'year'),
    rules: [
      definePoints(10, 100, {
        categories: ['dining', 'grocery'],
        merchants: CINEMA_MERCHANTS,
        cap: defineCap(7_500, 'points', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(2, 100),
    ],
    pointValuesByUse: { Rewards: 25 },
    omissions:
      'Leaves out the higher rate at department stores, birthday points and milestone vouchers. At most 2 lounge visits abroad a quarter.',
  },
  {
    ...SBI_CARD,
    id: 'sbi-elite',
    name: 'SBI Card ELITE',
    sourceUrl: `${SITE}/sbi-card-elite.html`,
    annualFee: 4_999,
    waiverSpendTarget: 10_00_000,
    forexMarkupPercent: 1.99,
    domesticLounge: defineLounge(2, 'quarter'),
    internationalLounge: defineLounge(6, 'year'),
    rules: [
      definePoints(10, 100, {
        categories: ['dining', 'grocery'],
        cap: defineCap(10_000, 'points', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(2, 100),
    ],
    pointValuesByUse: { Rewards: 25 },
    omissions:
      'Leaves out the higher rate at department stores, and free movie tickets. At most 2 lounge visits abroad a quarter.',
  },
  {
    ...SBI_CARD,
    id: 'bpcl-sbi',
    name: 'BPCL SBI Card',
    sourceUrl: `${SITE}/bpcl-sbi-card.html`,
    checkedOn: '2026-11-02',
    annualFee: 499,
    waiverSpendTarget: 1_00_000,
    rules: [
      definePoints(13, 100, { merchants: ['BPCL'], cap: defineCap(1_300, 'points', 'cycle') }),
      definePoints(5, 100, {
        categories: ['dining', 'grocery'],
        merchants: CINEMA_MERCHANTS,
        cap: defineCap(5_000, 'points', 'month'),
      }),
      definePoints(1, 100),
    ],
    excludedCategories: ['wallet'],
    pointValuesByUse: { 'BPCL fuel': 25 },
    omissions: 'Leaves out the higher rate at department stores.',
  },
  {
    ...SBI_CARD,
    id: 'bpcl-sbi-octane',
    name: 'BPCL SBI Card OCTANE',
    sourceUrl: `${SITE}/bpcl-sbi-card-octane.html`,
    checkedOn: '2026-10-19',
    annualFee: 1_499,
    waiverSpendTarget: 2_00_000,
    domesticLounge: defineLounge(1, 'quarter'),
    supportsUpi: true,
    rules: [
      definePoints(25, 100, { merchants: ['BPCL'], cap: defineCap(2_500, 'points', 'cycle') }),
      definePoints(25, 100, {
        merchants: ['Bharat Gas'],
        channel: 'online',
        cap: defineCap(500, 'points', 'cycle'),
      }),
      definePoints(10, 100, {
        categories: ['dining', 'grocery'],
        merchants: CINEMA_MERCHANTS,
        cap: defineCap(7_500, 'points', 'month'),
      }),
      definePoints(1, 100),
    ],
    excludedCategories: ['wallet', 'rent', 'loans'],
    pointValuesByUse: { 'BPCL fuel': 25 },
    omissions: 'Leaves out the higher rate at department stores.',
  },
  {
    ...SBI_CARD,
    id: 'flipkart-sbi',
    name: 'Flipkart SBI Card',
    sourceUrl: `${SITE}/flipkart-sbi-card.html`,
    checkedOn: '2026-11-02',
    annualFee: 500,
    waiverSpendTarget: 3_50_000,
    rules: [
      defineCashback(7.5, {
        merchants: ['Myntra'],
        cap: defineCap(4_000, 'cashback', 'statementQuarter', { id: 'myntra' }),
      }),
      defineCashback(5, {
        merchants: ['Flipkart', 'Shopsy'],
        cap: defineCap(4_000, 'cashback', 'statementQuarter', { id: 'flipkart' }),
      }),
      defineCashback(5, {
        merchants: ['Cleartrip'],
        cap: defineCap(4_000, 'cashback', 'statementQuarter', { id: 'cleartrip' }),
      }),
      defineCashback(4, {
        merchants: ['Zomato', 'Uber', 'PVR', 'Netmeds'],
        cap: defineCap(4_000, 'cashback', 'statementQuarter'),
      }),
      defineCashback(1),
    ],
    excludedCategories: [...SBI_CARD.excludedCategories, 'insurance', 'education', 'jewellery'],
    omissions:
      'SBI Card counts each cap’s quarter from your first purchase, so its dates may differ.',
  },
  {
    ...SBI_CARD,
    id: 'sbi-pulse',
    name: 'SBI Card PULSE',
    sourceUrl: `${SITE}/sbi-card-pulse.html`,
    annualFee: 1_499,
    waiverSpendTarget: 2_00_000,
    domesticLounge: defineLounge(1, 'quarter'),
    rules: [
      definePoints(10, 100, {
        categories: ['dining'],
        merchants: [
          ...CINEMA_MERCHANTS,
          'Apollo Pharmacy',
          'MedPlus',
          'Netmeds',
          'PharmEasy',
          'Tata 1mg',
        ],
        cap: defineCap(7_500, 'points', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(2, 100),
    ],
    pointValuesByUse: { Rewards: 25 },
    omissions: 'Leaves out the higher rate on sports and at chemists that are not listed.',
  },
  {
    ...SBI_CARD,
    id: 'sbi-miles-elite',
    name: 'SBI Card MILES ELITE',
    sourceUrl: `${SITE}/sbi-card-miles-elite.html`,
    annualFee: 4_999,
    waiverSpendTarget: 15_00_000,
    forexMarkupPercent: 1.99,
    domesticLounge: defineLounge(2, 'quarter'),
    internationalLounge: defineLounge(6, 'year'),
    supportsUpi: true,
    rules: [definePoints(6, 200, { categories: ['travel'] }), definePoints(2, 200)],
    caps: [defineProgramCap(15_000, 'points', 'month')],
    excludedCategories: [...SBI_CARD.excludedCategories, 'education', 'utilities', 'insurance'],
    pointValuesByUse: { 'Travel bookings': 50, 'Air miles': 100 },
    omissions:
      'Leaves out the extra lounge visit for each ₹1 lakh spent. At most 2 lounge visits abroad a quarter.',
  },
  {
    ...PHONEPE,
    id: 'phonepe-sbi-purple',
    name: 'PhonePe SBI Card PURPLE',
    sourceUrl: `${SITE}/phonepe-sbi-card-purple.html`,
    annualFee: 499,
    waiverSpendTarget: 1_00_000,
    rules: [
      definePoints(2, null, { channel: 'online', cap: defineCap(750, 'points', 'month') }),
      definePoints(1, null, { cap: defineCap(1_000, 'points', 'month') }),
    ],
    omissions: 'Leaves out 3% in the PhonePe app. UPI earns only through PhonePe.',
  },
  {
    ...PHONEPE,
    id: 'phonepe-sbi-select-black',
    name: 'PhonePe SBI Card SELECT BLACK',
    sourceUrl: `${SITE}/phonepe-sbi-card-select-black.html`,
    annualFee: 1_499,
    waiverSpendTarget: 3_00_000,
    domesticLounge: defineLounge(1, 'quarter'),
    rules: [
      definePoints(5, null, { channel: 'online', cap: defineCap(1_000, 'points', 'month') }),
      definePoints(1, null, { cap: defineCap(2_000, 'points', 'month') }),
    ],
    omissions: 'Leaves out 10% in the PhonePe app. UPI earns only through PhonePe.',
  },
];
