import { CURRENCY_CODES } from '../../../../model/data/currencyCodes';

/** Maps each spelling, in lower case, to its ISO 4217 code. */
export const CURRENCIES: ReadonlyMap<string, string> = new Map([
  ...CURRENCY_CODES.map((code) => [code.toLowerCase(), code] as const),
  ['rs', 'INR'],
  ['re', 'INR'],
  ['rupees', 'INR'],
  ['₹', 'INR'],
  ['रु', 'INR'],
  ['रू', 'INR'],
  ['रुपये', 'INR'],
  ['$', 'USD'],
  ['us$', 'USD'],
  ['s$', 'SGD'],
  ['a$', 'AUD'],
  ['c$', 'CAD'],
  ['sg$', 'SGD'],
  ['au$', 'AUD'],
  ['ca$', 'CAD'],
  ['nz$', 'NZD'],
  ['hk$', 'HKD'],
  ['€', 'EUR'],
  ['euro', 'EUR'],
  ['£', 'GBP'],
  ['¥', 'JPY'],
  ['cn¥', 'CNY'],
  ['฿', 'THB'],
]);
