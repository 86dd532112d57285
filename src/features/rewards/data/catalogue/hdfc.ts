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

const SITE = 'https://www.hdfc.bank.in';
const DOCUMENTS = `${SITE}/content/dam/hdfcbankpws/in/en/personal-banking/discover-products/cards/credit-cards`;

const HDFC = {
  issuerId: 'hdfc',
  checkedOn: '2026-10-19',
  forexMarkupPercent: 3.5,
  supportsUpi: false,
  excludedCategories: ['fuel', 'wallet', 'rent', 'government', 'loans'],
} satisfies Partial<CatalogueEntry>;

const TATA_BRANDS = [
  'Croma',
  'BigBasket',
  'Tata CLiQ',
  'Westside',
  'Taj Hotels',
  'Air India',
  'Air India Express',
  'Tata 1mg',
  'Cult.fit',
  'Tata Play',
  'Titan',
  'Tanishq',
];

const TATA_NEU = {
  ...HDFC,
  checkedOn: '2026-10-18',
  supportsUpi: true,
  pointValuesByUse: { 'Tata Neu': 100 },
  omissions:
    'Leaves out the spend limit at each Tata brand and the fair-usage cap. The UPI rate is the highest one, on the RuPay card.',
};

export const HDFC_CARDS: CatalogueEntry[] = [
  {
    ...HDFC,
    id: 'hdfc-millennia',
    name: 'HDFC Millennia',
    sourceUrl: `${SITE}/credit-cards/millennia-credit-card/fees-and-charges`,
    annualFee: 1_000,
    waiverSpendTarget: 1_00_000,
    domesticLounge: defineLounge(
      1,
      'quarter',
      defineUnlock(1_00_000, 'currentQuarter', { isVoucher: true }),
    ),
    rules: [
      definePoints(5, null, {
        merchants: [
          'Amazon',
          'Flipkart',
          'Myntra',
          'Swiggy',
          'Zomato',
          'Uber',
          'BookMyShow',
          'Tata CLiQ',
          'Cult.fit',
          'Sony LIV',
        ],
        cap: defineCap(1_000, 'points', 'month', { id: 'partners' }),
      }),
      definePoints(1, null, { cap: defineCap(1_000, 'points', 'month') }),
    ],
    milestones: [defineMilestone(1_00_000, 'quarter', 1_000, 'cashback')],
    pointValuesByUse: { 'Statement credit': 100 },
    omissions: 'The quarterly bonus is a gift voucher. A lounge visit is taken instead of it.',
  },
  {
    ...HDFC,
    id: 'hdfc-regalia-gold',
    name: 'HDFC Regalia Gold',
    sourceUrl: `${SITE}/credit-cards/regalia-gold-credit-card/fees-and-charges`,
    annualFee: 2_500,
    waiverSpendTarget: 4_00_000,
    forexMarkupPercent: 2,
    domesticLounge: defineLounge(3, 'quarter', defineUnlock(60_000, 'previousQuarter')),
    internationalLounge: defineLounge(6, 'year'),
    rules: [
      definePoints(25, 200, {
        merchants: ['Myntra', 'Nykaa', 'Reliance Digital', 'Marks & Spencer'],
        cap: defineCap(5_000, 'points', 'month', { mode: 'bonusOnly' }),
      }),
      definePoints(5, 200),
    ],
    caps: [
      ...defineCategoryCaps('points', 'month', {
        grocery: 2_000,
        utilities: 2_000,
        insurance: 2_000,
      }),
      defineProgramCap(50_000, 'points', 'cycle'),
    ],
    pointValuesByUse: { 'Flights and hotels': 50, 'Statement credit': 15 },
  },
  {
    ...HDFC,
    id: 'hdfc-moneyback-plus',
    name: 'HDFC MoneyBack+',
    sourceUrl: `${SITE}/credit-cards/moneyback-plus-credit-card/fees-and-charges`,
    annualFee: 500,
    waiverSpendTarget: 50_000,
    rules: [
      definePoints(20, 200, {
        merchants: ['Amazon', 'Flipkart', 'Swiggy', 'BigBasket', 'Reliance Smart'],
        cap: defineCap(2_500, 'points', 'month'),
      }),
      definePoints(2, 200),
    ],
    caps: [
      ...defineCategoryCaps('points', 'month', {
        grocery: 1_000,
        utilities: 2_000,
        insurance: 2_000,
      }),
      defineProgramCap(15_000, 'points', 'cycle'),
    ],
    milestones: [defineMilestone(50_000, 'quarter', 500, 'cashback')],
    pointValuesByUse: { 'Statement credit': 20 },
  },
  {
    ...HDFC,
    id: 'swiggy-blck-hdfc',
    name: 'Swiggy BLCK HDFC',
    sourceUrl: `${DOCUMENTS}/swiggy-blck-hdfc-bank-credit-card/pdf/combined-tncs-ornge-and-blck.pdf`,
    annualFee: 1_000,
    waiverSpendTarget: 2_00_000,
    skipsDefaultFuelWaiver: true,
    rules: [
      defineCashback(10, {
        merchants: ['Swiggy', 'Swiggy Instamart', 'Swiggy Dineout'],
        cap: defineCap(1_500, 'cashback', 'cycle', { id: 'swiggy' }),
      }),
      defineCashback(5, {
        merchants: ['Amazon', 'Flipkart', 'Myntra', 'Nykaa', 'Cleartrip', 'BookMyShow'],
        cap: defineCap(1_500, 'cashback', 'cycle'),
      }),
      defineCashback(1, { cap: defineCap(1_000, 'cashback', 'cycle') }),
    ],
    excludedCategories: [...HDFC.excludedCategories, 'jewellery', 'education'],
    omissions:
      'HDFC pays 5% at more online merchants than the six listed here. Add yours to that rule.',
  },
  {
    ...TATA_NEU,
    id: 'tata-neu-infinity-hdfc',
    name: 'Tata Neu Infinity HDFC',
    sourceUrl: `${SITE}/credit-cards/tata-neu-infinity-hdfc-bank-credit-card`,
    annualFee: 1_499,
    waiverSpendTarget: 3_00_000,
    forexMarkupPercent: 2,
    domesticLounge: defineLounge(
      2,
      'quarter',
      defineUnlock(50_000, 'currentQuarter', { isVoucher: true }),
    ),
    internationalLounge: defineLounge(1, 'quarter'),
    rules: [
      definePoints(5, null, { merchants: TATA_BRANDS }),
      definePoints(1.5, null, { channel: 'upi', cap: defineCap(500, 'points', 'month') }),
      definePoints(1.5, null),
    ],
    caps: defineCategoryCaps('points', 'month', {
      grocery: 2_000,
      utilities: 2_000,
      insurance: 2_000,
    }),
  },
  {
    ...TATA_NEU,
    id: 'tata-neu-plus-hdfc',
    name: 'Tata Neu Plus HDFC',
    sourceUrl: `${SITE}/credit-cards/tata-neu-plus-hdfc-bank-credit-card/fees-and-charges`,
    annualFee: 499,
    waiverSpendTarget: 1_00_000,
    domesticLounge: defineLounge(
      1,
      'quarter',
      defineUnlock(50_000, 'currentQuarter', { isVoucher: true }),
    ),
    rules: [
      definePoints(2, null, { merchants: TATA_BRANDS }),
      definePoints(1, null, { channel: 'upi', cap: defineCap(500, 'points', 'month') }),
      definePoints(1, null),
    ],
    caps: defineCategoryCaps('points', 'month', {
      grocery: 1_000,
      utilities: 2_000,
      insurance: 2_000,
    }),
  },
  {
    ...HDFC,
    ...UNLIMITED_LOUNGES,
    id: 'hdfc-infinia',
    name: 'HDFC Infinia Metal',
    sourceUrl: `${SITE}/credit-cards/infinia-credit-card/fees-and-charges`,
    annualFee: 12_500,
    waiverSpendTarget: 10_00_000,
    forexMarkupPercent: 2,
    rules: [definePoints(5, 150)],
    caps: [
      ...defineCategoryCaps('points', 'month', {
        grocery: 2_000,
        utilities: 2_000,
        insurance: 10_000,
      }),
      defineProgramCap(2_00_000, 'points', 'cycle'),
    ],
    pointValuesByUse: { 'Flights and hotels': 100, 'Statement credit': 30 },
    omissions: 'Leaves out the extra points on SmartBuy and the points for paying the fee.',
  },
  {
    ...HDFC,
    ...UNLIMITED_LOUNGES,
    id: 'hdfc-diners-black-metal',
    name: 'HDFC Diners Club Black Metal',
    sourceUrl: `${SITE}/credit-cards/diners-club-black-metal-edition-credit-card/fees-and-charges`,
    annualFee: 10_000,
    waiverSpendTarget: 8_00_000,
    waiverExcludedCategories: ['cash'],
    forexMarkupPercent: 2,
    rules: [definePoints(5, 150)],
    caps: [
      ...defineCategoryCaps('points', 'month', {
        grocery: 2_000,
        utilities: 2_000,
        insurance: 5_000,
      }),
      defineProgramCap(75_000, 'points', 'cycle'),
    ],
    milestones: [defineMilestone(4_00_000, 'quarter', 10_000, 'points')],
    pointValuesByUse: { 'Flights and hotels': 100, 'Statement credit': 30 },
    omissions:
      'Leaves out double points at restaurants on weekends, and the extra points on SmartBuy.',
  },
  {
    ...HDFC,
    id: 'hdfc-diners-privilege',
    name: 'HDFC Diners Club Privilege',
    sourceUrl: `${SITE}/credit-cards/diners-privilege-credit-card/fees-and-charges`,
    checkedOn: '2026-10-20',
    annualFee: 1_000,
    waiverSpendTarget: 3_00_000,
    waiverExcludedCategories: ['cash'],
    domesticLounge: defineLounge(
      2,
      'quarter',
      defineUnlock(60_000, 'currentQuarter', { isVoucher: true }),
    ),
    internationalLounge: defineLounge(
      1,
      'quarter',
      defineUnlock(60_000, 'currentQuarter', { isVoucher: true }),
    ),
    rules: [
      definePoints(20, 200, {
        merchants: ['Swiggy', 'Zomato'],
        cap: defineCap(2_500, 'points', 'month', { mode: 'bonusOnly' }),
      }),
      definePoints(4, 200),
    ],
    caps: [
      ...defineCategoryCaps('points', 'month', {
        grocery: 2_000,
        utilities: 2_000,
        insurance: 2_000,
      }),
      defineProgramCap(50_000, 'points', 'cycle'),
    ],
    milestones: [defineMilestone(1_50_000, 'quarter', 1_500, 'cashback')],
    pointValuesByUse: { 'Flights and hotels': 50, Products: 35, 'Statement credit': 20 },
    omissions: 'The point values are not confirmed on HDFC’s own page.',
  },
  {
    ...HDFC,
    id: 'hdfc-upi-rupay',
    name: 'HDFC UPI RuPay',
    sourceUrl: `${SITE}/credit-cards/hdfc-bank-upi-rupay-credit-card/fees-and-charges`,
    annualFee: 99,
    waiverSpendTarget: 25_000,
    waiverExcludedCategories: ['loans', 'cash'],
    skipsDefaultFuelWaiver: true,
    supportsUpi: true,
    rules: [
      definePoints(3, 100, {
        categories: ['grocery', 'dining'],
        cap: defineCap(500, 'points', 'month', { id: 'food' }),
      }),
      definePoints(2, 100, {
        categories: ['utilities'],
        cap: defineCap(500, 'points', 'month', { id: 'utilities' }),
      }),
      definePoints(1, 100, { cap: defineCap(500, 'points', 'month') }),
    ],
    excludedCategories: [...HDFC.excludedCategories, 'insurance', 'education'],
    pointValuesByUse: { CashPoints: 25 },
    omissions:
      'Leaves out the higher rate through PayZapp, and a possible cap of 500 points a month on all UPI spend.',
  },
  {
    ...HDFC,
    id: 'pixel-play-hdfc',
    name: 'HDFC PIXEL Play',
    sourceUrl: `${SITE}/credit-cards/pixel-play-credit-card/fees-and-charges`,
    checkedOn: '2026-10-18',
    annualFee: 500,
    waiverSpendTarget: 1_00_000,
    supportsUpi: true,
    rules: [
      definePoints(1, null, { channel: 'upi', cap: defineCap(500, 'points', 'month') }),
      definePoints(1, null, { cap: defineCap(15_000, 'points', 'month') }),
    ],
    caps: defineCategoryCaps('points', 'month', { insurance: 2_000 }),
    pointValuesByUse: { CashPoints: 100 },
    omissions:
      'Leaves out 5% on the two packs and 3% on the shopping site that you chose, and 5% on SmartBuy. Add your choices as rules.',
  },
  {
    ...HDFC,
    id: 'marriott-bonvoy-hdfc',
    name: 'Marriott Bonvoy HDFC',
    sourceUrl: `${SITE}/credit-cards/marriott-bonvoy-credit-card/fees-and-charges`,
    checkedOn: '2026-10-20',
    annualFee: 3_000,
    skipsDefaultFuelWaiver: true,
    domesticLounge: defineLounge(12, 'year'),
    internationalLounge: defineLounge(12, 'year'),
    rules: [
      definePoints(8, 150, {
        merchants: ['Marriott'],
        cap: defineCap(10_00_000, 'spend', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(4, 150, {
        categories: ['travel', 'dining', 'entertainment'],
        cap: defineCap(5_00_000, 'spend', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(2, 150),
    ],
    caps: [
      defineProgramCap(1_50_000, 'spend', 'month', ['grocery']),
      defineProgramCap(2_000, 'points', 'month', ['utilities']),
    ],
    omissions: 'Leaves out the free nights.',
  },
];
