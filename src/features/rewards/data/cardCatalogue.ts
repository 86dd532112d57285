// Fees, rewards and lounge terms are adapted from "Indian Credit Cards: Fees, Rewards, Lounges"
// by CreditParakh (https://github.com/creditparakh/indian-credit-cards-data), under CC BY 4.0.

import { AXIS_CARDS } from './catalogue/axis';
import { HDFC_CARDS } from './catalogue/hdfc';
import { HSBC_CARDS } from './catalogue/hsbc';
import { ICICI_CARDS } from './catalogue/icici';
import { IDFC_FIRST_CARDS } from './catalogue/idfcFirst';
import { OTHER_CARDS } from './catalogue/otherIssuers';
import { SBI_CARDS } from './catalogue/sbiCard';
import type { CatalogueEntry } from './catalogueEntry';

export const CATALOGUE_CREDIT = {
  text: 'Card terms adapted from CreditParakh, under CC BY 4.0',
  url: 'https://creditparakh.in/credit-cards/compare/',
};

export const CARD_CATALOGUE: readonly CatalogueEntry[] = [
  ...HDFC_CARDS,
  ...SBI_CARDS,
  ...ICICI_CARDS,
  ...AXIS_CARDS,
  ...IDFC_FIRST_CARDS,
  ...HSBC_CARDS,
  ...OTHER_CARDS,
];
