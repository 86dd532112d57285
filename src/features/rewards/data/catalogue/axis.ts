import { without } from 'es-toolkit';

import { convertRupeesToPaise } from '../../../../model/money';
import type { CatalogueEntry } from '../catalogueEntry';
import {
  defineCap,
  defineCashback,
  defineCategoryCaps,
  defineLounge,
  defineMilestone,
  definePoints,
  defineUnlock,
} from '../termBuilders';

const SITE = 'https://www.axis.bank.in/cards/credit-card';

const AXIS = {
  issuerId: 'axis',
  checkedOn: '2026-10-19',
  forexMarkupPercent: 3.5,
  supportsUpi: false,
  excludedCategories: [
    'fuel',
    'insurance',
    'wallet',
    'rent',
    'utilities',
    'education',
    'government',
    'jewellery',
    'loans',
  ],
} satisfies Partial<CatalogueEntry>;

const LOUNGE_UNLOCK = defineUnlock(50_000, 'previousThreeMonths', { newCardExemptMonths: 3 });

const MAGNUS = {
  ...AXIS,
  sourceUrl: `${SITE}/axis-bank-magnus-credit-card`,
  waiverExcludedCategories: [
    'rent',
    'wallet',
    'utilities',
    'government',
    'insurance',
    'jewellery',
    'fuel',
    'loans',
    'cash',
  ],
  forexMarkupPercent: 2,
  domesticLounge: defineLounge('unlimited', 'quarter', LOUNGE_UNLOCK),
  internationalLounge: defineLounge('unlimited', 'year'),
  rules: [definePoints(12, 200)],
  caps: defineCategoryCaps('spend', 'month', { rent: 50_000 }),
  excludedCategories: without(AXIS.excludedCategories, 'rent', 'education'),
  pointValuesByUse: { 'Rewards catalogue': 20 },
  omissions:
    'Leaves out 35 points per ₹200 past ₹1.5 lakh a month, the Travel EDGE rate, and transfers to air miles.',
} satisfies Partial<CatalogueEntry>;

const LIC = {
  ...AXIS,
  sourceUrl: 'https://www.axis.bank.in/mitnc',
  checkedOn: '2026-10-18',
  annualFee: 0,
  isLifetimeFree: true,
  rules: [
    definePoints(2, 100, { merchants: ['LIC'] }),
    definePoints(2, 100, { channel: 'abroad' }),
    definePoints(1, 100),
  ],
  excludedCategories: without(AXIS.excludedCategories, 'insurance'),
} satisfies Partial<CatalogueEntry>;

export const AXIS_CARDS: CatalogueEntry[] = [
  {
    ...AXIS,
    id: 'flipkart-axis',
    name: 'Flipkart Axis',
    sourceUrl: `${SITE}/flipkart-axisbank-credit-card`,
    checkedOn: '2026-10-18',
    annualFee: 500,
    waiverSpendTarget: 3_50_000,
    waiverExcludedCategories: ['rent', 'wallet'],
    rules: [
      defineCashback(7.5, {
        merchants: ['Myntra'],
        cap: defineCap(4_000, 'cashback', 'statementQuarter', { id: 'myntra' }),
      }),
      defineCashback(5, {
        merchants: ['Flipkart'],
        cap: defineCap(4_000, 'cashback', 'statementQuarter', { id: 'flipkart' }),
      }),
      defineCashback(5, {
        merchants: ['Cleartrip'],
        cap: defineCap(4_000, 'cashback', 'statementQuarter', { id: 'cleartrip' }),
      }),
      defineCashback(1),
    ],
    omissions: 'Leaves out 4% at Axis’s preferred merchants. Add them as a rule.',
  },
  {
    ...AXIS,
    id: 'airtel-axis',
    name: 'Airtel Axis',
    sourceUrl: `${SITE}/airtel-axis-bank-credit-card`,
    annualFee: 500,
    waiverSpendTarget: 2_00_000,
    waiverExcludedCategories: ['rent', 'wallet'],
    supportsUpi: true,
    rules: [
      defineCashback(10, {
        merchants: ['Zomato'],
        channel: 'online',
        minimumAmount: convertRupeesToPaise(499),
        cap: defineCap(200, 'cashback', 'month', { id: 'zomato' }),
      }),
      defineCashback(10, {
        merchants: ['Blinkit'],
        channel: 'online',
        minimumAmount: convertRupeesToPaise(499),
        cap: defineCap(200, 'cashback', 'month', { id: 'blinkit' }),
      }),
      defineCashback(10, {
        merchants: ['District'],
        channel: 'online',
        cap: defineCap(200, 'cashback', 'month', { id: 'district' }),
      }),
      defineCashback(1),
    ],
    omissions:
      'Leaves out 25% on Airtel bills and 10% on other bills paid in the Airtel Thanks app, whose caps depend on your other spend. The 10% shown is credit in each app’s wallet.',
  },
  {
    ...AXIS,
    id: 'axis-my-zone',
    name: 'Axis MY ZONE',
    sourceUrl: `${SITE}/axis-bank-my-zone-credit-card`,
    checkedOn: '2026-10-18',
    annualFee: 500,
    domesticLounge: defineLounge(1, 'quarter', LOUNGE_UNLOCK),
    supportsUpi: true,
    rules: [definePoints(4, 200)],
    pointValuesByUse: { 'Rewards catalogue': 20 },
    omissions: 'Leaves out the movie and Swiggy discounts.',
  },
  {
    ...AXIS,
    id: 'axis-neo',
    name: 'Axis Neo',
    sourceUrl: `${SITE}/axis-bank-neo-credit-card`,
    checkedOn: '2026-10-18',
    annualFee: 250,
    skipsDefaultFuelWaiver: true,
    supportsUpi: true,
    rules: [definePoints(1, 200)],
    excludedCategories: without(AXIS.excludedCategories, 'loans'),
    omissions: 'Leaves out the discounts at Zomato, Blinkit, BookMyShow, Paytm and Cleartrip.',
  },
  {
    ...AXIS,
    id: 'indianoil-axis',
    name: 'IndianOil Axis',
    sourceUrl: `${SITE}/indianoil-axis-bank-credit-card`,
    checkedOn: '2026-10-18',
    annualFee: 500,
    waiverSpendTarget: 3_50_000,
    waiverExcludedCategories: ['rent', 'wallet', 'loans', 'cash', 'insurance'],
    supportsUpi: true,
    rules: [
      definePoints(20, 100, {
        merchants: ['IndianOil'],
        minimumAmount: convertRupeesToPaise(400),
        maximumAmount: convertRupeesToPaise(4_000),
        cap: defineCap(5_000, 'spend', 'month', { id: 'fuel' }),
      }),
      definePoints(5, 100, {
        channel: 'online',
        minimumAmount: convertRupeesToPaise(100),
        maximumAmount: convertRupeesToPaise(5_000),
        cap: defineCap(5_000, 'spend', 'month', { id: 'online' }),
      }),
      definePoints(1, 100),
    ],
    excludedCategories: without(AXIS.excludedCategories, 'fuel', 'loans'),
    pointValuesByUse: { 'Rewards catalogue': 20 },
  },
  {
    ...AXIS,
    id: 'axis-supermoney',
    name: 'Axis SUPERMONEY RuPay',
    sourceUrl: `${SITE}/supermoney-credit-card`,
    annualFee: 0,
    isLifetimeFree: true,
    supportsUpi: true,
    rules: [defineCashback(1)],
    omissions: 'Leaves out 3% on UPI through the super.money app.',
  },
  {
    ...AXIS,
    id: 'axis-select',
    name: 'Axis Select',
    sourceUrl: `${SITE}/axis-bank-select-credit-card`,
    checkedOn: '2026-10-20',
    annualFee: 3_000,
    waiverSpendTarget: 8_00_000,
    waiverExcludedCategories: [...AXIS.excludedCategories, 'cash'],
    domesticLounge: defineLounge(2, 'quarter', LOUNGE_UNLOCK),
    internationalLounge: defineLounge(6, 'cardYear'),
    rules: [
      definePoints(20, 200, {
        categories: ['grocery'],
        cap: defineCap(20_000, 'spend', 'month', { mode: 'thenBaseRate' }),
      }),
      definePoints(10, 200),
    ],
    milestones: [defineMilestone(3_00_000, 'cardYear', 5_000, 'points')],
    excludedMerchants: ['FASTag'],
    pointValuesByUse: { 'Rewards catalogue': 20 },
    omissions:
      'Leaves out double points at department and clothing stores, and 6 more lounge visits abroad past ₹3 lakh a year.',
  },
  {
    ...AXIS,
    id: 'axis-horizon',
    name: 'Axis Horizon',
    sourceUrl: `${SITE}/axis-horizon-credit-card`,
    annualFee: 3_000,
    domesticLounge: defineLounge(6, 'quarter'),
    internationalLounge: defineLounge(2, 'quarter'),
    rules: [
      definePoints(5, 100, {
        merchants: ['Air India', 'Air India Express', 'IndiGo', 'Akasa Air', 'SpiceJet'],
      }),
      definePoints(2, 100),
    ],
    excludedCategories: without(AXIS.excludedCategories, 'jewellery'),
    pointValuesByUse: { 'Travel EDGE': 100 },
    omissions:
      'Leaves out the higher rate at other airlines and on Travel EDGE, and anniversary miles. The Visa card has 8 domestic lounge visits a quarter.',
  },
  {
    ...MAGNUS,
    id: 'axis-magnus',
    name: 'Axis Magnus',
    annualFee: 12_500,
    waiverSpendTarget: 25_00_000,
  },
  {
    ...MAGNUS,
    id: 'axis-magnus-burgundy',
    name: 'Axis Magnus for Burgundy',
    annualFee: 30_000,
    waiverSpendTarget: 30_00_000,
  },
  {
    ...LIC,
    id: 'lic-axis-platinum',
    name: 'LIC Axis Platinum',
    pointValuesByUse: { 'LIC catalogue': 66 },
  },
  {
    ...LIC,
    id: 'lic-axis-signature',
    name: 'LIC Axis Signature',
    domesticLounge: defineLounge(2, 'quarter', LOUNGE_UNLOCK),
    pointValuesByUse: { 'LIC catalogue': 100 },
  },
];
