import type { BuiltInCategoryId } from '../../../src/model/categories';
import {
  AXIS_CARD,
  HDFC_CARD,
  HOUSEHOLD_ACCOUNT,
  ICICI_CARD,
  IDFC_CARD,
  SBI_CARD,
  type SampleAccount,
} from './accounts';

/** A kind of purchase that recurs at no fixed date. */
export interface Habit {
  category: BuiltInCategoryId;
  payees: string[];
  accounts: SampleAccount[];
  countPerMonth: number;
  rupees: [min: number, max: number];
  /** Amounts are multiples of this many rupees. */
  priceStep: number;
  hours: [first: number, last: number];
  refundProbability?: number;
  oneTimeCodeProbability?: number;
}

export const TEA_HABIT: Habit = {
  category: 'dining',
  payees: ['SAI TEA STALL', 'SAI TEA STALL', 'GANESH SNACKS CORNER', 'CHAI POINT'],
  accounts: [HOUSEHOLD_ACCOUNT],
  countPerMonth: 22,
  rupees: [20, 120],
  priceStep: 10,
  hours: [8, 17],
};

export const HABITS: Habit[] = [
  {
    category: 'dining',
    payees: ['BUNDL TECHNOLOGIES', 'RAZ*Swiggy', 'ZOMATO LTD', 'DOMINOS PIZZA'],
    accounts: [HDFC_CARD, SBI_CARD],
    countPerMonth: 7,
    rupees: [240, 1_100],
    priceStep: 1,
    hours: [19, 21],
  },
  {
    category: 'dining',
    payees: ['BARBEQUE NATION', 'TATA STARBUCKS', 'THEOBROMA FOODS', 'KONKAN SWAD RESTAURANT'],
    accounts: [HDFC_CARD],
    countPerMonth: 3,
    rupees: [600, 3_600],
    priceStep: 1,
    hours: [13, 21],
  },
  {
    category: 'grocery',
    payees: ['AVENUE SUPERMARTS'],
    accounts: [AXIS_CARD, HDFC_CARD],
    countPerMonth: 4.3,
    rupees: [1_400, 4_200],
    priceStep: 0.5,
    hours: [11, 20],
  },
  {
    category: 'grocery',
    payees: ['BLINKIT', 'ZEPTO MARKETPLACE', 'BIGBASKET'],
    accounts: [SBI_CARD],
    countPerMonth: 6,
    rupees: [180, 1_200],
    priceStep: 1,
    hours: [7, 21],
  },
  {
    category: 'grocery',
    payees: ['PATIL VEGETABLES', 'SHREE KRISHNA DAIRY', 'MAHALAXMI KIRANA'],
    accounts: [HOUSEHOLD_ACCOUNT],
    countPerMonth: 6,
    rupees: [60, 480],
    priceStep: 5,
    hours: [7, 19],
  },
  {
    category: 'transport',
    payees: ['UBER INDIA', 'RAPIDO', 'Mumbai Metro'],
    accounts: [HOUSEHOLD_ACCOUNT],
    countPerMonth: 6,
    rupees: [50, 460],
    priceStep: 1,
    hours: [8, 20],
  },
  {
    category: 'fuel',
    payees: ['HPCL PALM BEACH', 'INDIAN OIL NERUL'],
    accounts: [AXIS_CARD],
    countPerMonth: 2,
    rupees: [1_800, 3_400],
    priceStep: 100,
    hours: [8, 20],
  },
  {
    category: 'online',
    payees: ['IND*Amazon.in', 'AMAZON SELLER SERV'],
    accounts: [ICICI_CARD],
    countPerMonth: 4,
    rupees: [250, 5_500],
    priceStep: 1,
    hours: [10, 21],
    refundProbability: 0.1,
    oneTimeCodeProbability: 0.7,
  },
  {
    category: 'online',
    payees: ['FLIPKART INTERNET', 'MYNTRA DESIGNS', 'NYKAA'],
    accounts: [SBI_CARD, SBI_CARD, AXIS_CARD],
    countPerMonth: 2,
    rupees: [600, 4_800],
    priceStep: 1,
    hours: [10, 21],
    refundProbability: 0.25,
    oneTimeCodeProbability: 1,
  },
  {
    category: 'shopping',
    payees: ['DECATHLON SPORTS', 'WESTSIDE', 'IKEA INDIA'],
    accounts: [HDFC_CARD, IDFC_CARD],
    countPerMonth: 1.2,
    rupees: [900, 7_000],
    priceStep: 1,
    hours: [12, 20],
  },
  {
    category: 'health',
    payees: ['APOLLO PHARMACY', 'WELLNESS FOREVER'],
    accounts: [HOUSEHOLD_ACCOUNT, IDFC_CARD],
    countPerMonth: 1.5,
    rupees: [150, 1_900],
    priceStep: 0.1,
    hours: [9, 21],
  },
  {
    category: 'entertainment',
    payees: ['BOOKMYSHOW', 'PVR INOX'],
    accounts: [IDFC_CARD],
    countPerMonth: 1.2,
    rupees: [450, 1_500],
    priceStep: 0.02,
    hours: [11, 20],
  },
  {
    category: 'travel',
    payees: ['IRCTC', 'REDBUS'],
    accounts: [HDFC_CARD],
    countPerMonth: 0.5,
    rupees: [900, 4_400],
    priceStep: 0.05,
    hours: [8, 21],
    refundProbability: 0.15,
    oneTimeCodeProbability: 1,
  },
];
