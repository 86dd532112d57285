import type { CatalogueEntry } from '../catalogueEntry';
import {
  defineCap,
  defineCashback,
  defineLounge,
  defineMilestone,
  definePoints,
  defineProgramCap,
  UNLIMITED_LOUNGES,
} from '../termBuilders';

const SITE = 'https://www.hsbc.bank.in';
const DOCUMENTS = `${SITE}/content/dam/hsbc/in/documents`;

const HSBC = {
  issuerId: 'hsbc',
  checkedOn: '2026-10-19',
  forexMarkupPercent: 3.5,
  supportsUpi: false,
  excludedCategories: [
    'fuel',
    'insurance',
    'wallet',
    'rent',
    'education',
    'government',
    'jewellery',
    'loans',
  ],
} satisfies Partial<CatalogueEntry>;

const PORTAL_OMISSION = 'Leaves out the extra points on HSBC’s travel portal.';

const PLATINUM = {
  ...HSBC,
  annualFee: 0,
  isLifetimeFree: true,
  rules: [definePoints(2, 150)],
  excludedCategories: [...HSBC.excludedCategories, 'utilities'],
  omissions: PORTAL_OMISSION,
} satisfies Partial<CatalogueEntry>;

const TRAVEL_ONE_CAP = defineCap(50_000, 'points', 'month', { mode: 'bonusOnly' });

export const HSBC_CARDS: CatalogueEntry[] = [
  {
    ...HSBC,
    id: 'hsbc-live-plus',
    name: 'HSBC Live+',
    sourceUrl: `${DOCUMENTS}/credit-cards/live-plus-credit-card-services-guide.pdf`,
    annualFee: 999,
    waiverSpendTarget: 2_00_000,
    forexMarkupPercent: 1.99,
    domesticLounge: defineLounge(1, 'halfYear'),
    internationalLounge: defineLounge(1, 'year'),
    rules: [
      defineCashback(10, {
        categories: ['dining', 'grocery', 'shopping', 'utilities'],
        cap: defineCap(1_200, 'cashback', 'month'),
      }),
      defineCashback(1.5),
    ],
    excludesAbroad: true,
    omissions: 'All online shopping shows 1.5%, the rate at Amazon, Flipkart and Myntra.',
  },
  {
    ...HSBC,
    id: 'hsbc-rupay-cashback',
    name: 'HSBC RuPay Cashback',
    sourceUrl: `${SITE}/credit-cards/products/rupay-cashback-credit-card/`,
    annualFee: 499,
    waiverSpendTarget: 2_00_000,
    domesticLounge: defineLounge(2, 'quarter'),
    internationalLounge: defineLounge(2, 'year'),
    supportsUpi: true,
    rules: [defineCashback(10, { categories: ['dining', 'grocery'] }), defineCashback(1)],
    caps: [defineProgramCap(400, 'cashback', 'month')],
  },
  {
    ...HSBC,
    id: 'hsbc-travelone',
    name: 'HSBC TravelOne',
    sourceUrl: `${DOCUMENTS}/most-important-terms-and-conditions.pdf`,
    annualFee: 4_999,
    waiverSpendTarget: 8_00_000,
    domesticLounge: defineLounge(6, 'year'),
    internationalLounge: defineLounge(4, 'year'),
    rules: [
      definePoints(4, 100, { categories: ['travel'], cap: TRAVEL_ONE_CAP }),
      definePoints(4, 100, { channel: 'abroad', cap: TRAVEL_ONE_CAP }),
      definePoints(2, 100),
    ],
    milestones: [defineMilestone(12_00_000, 'cardYear', 10_000, 'points')],
    excludedCategories: [...HSBC.excludedCategories, 'utilities'],
    omissions: 'All travel shows the rate for airlines and booking sites.',
  },
  {
    ...PLATINUM,
    id: 'hsbc-visa-platinum',
    name: 'HSBC Visa Platinum',
    sourceUrl: `${DOCUMENTS}/platinum_mostimp_tnc.pdf`,
  },
  {
    ...PLATINUM,
    id: 'hsbc-rupay-platinum',
    name: 'HSBC RuPay Platinum',
    sourceUrl: `${DOCUMENTS}/credit-cards/rupay-platinum/hsbc-rupay-most-important-tncs.pdf`,
    checkedOn: '2026-10-20',
    supportsUpi: true,
    pointValidityMonths: 36,
  },
  {
    ...HSBC,
    ...UNLIMITED_LOUNGES,
    id: 'hsbc-premier',
    name: 'HSBC Premier',
    sourceUrl: `${DOCUMENTS}/premier_cc_tariff_mitc.pdf`,
    checkedOn: '2026-10-20',
    annualFee: 20_000,
    forexMarkupPercent: 0.99,
    rules: [definePoints(3, 100)],
    caps: [
      defineProgramCap(1_00_000, 'spend', 'month', [
        'utilities',
        'insurance',
        'rent',
        'wallet',
        'jewellery',
        'education',
        'government',
      ]),
    ],
    excludedCategories: ['fuel', 'loans'],
    pointValuesByUse: { 'Flights and hotels': 100 },
    omissions: `${PORTAL_OMISSION} The fee is waived while you are a Premier customer.`,
  },
];
