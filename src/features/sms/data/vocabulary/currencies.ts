// ISO 4217 codes. Those that are also common words or banks' names (ALL, BOB, TOP) are left out.
const CODES = `AED AMD ARS AUD AZN BDT BGN BHD BND BRL BTN CAD CHF CLP CNY COP CZK DKK EGP ETB EUR
  FJD GBP GEL GHS HKD HUF IDR ILS INR ISK JOD JPY KES KGS KHR KRW KWD KZT LAK LKR MMK MNT MOP MUR
  MVR MXN MYR NGN NOK NPR NZD OMR PHP PKR PLN QAR RON RSD RUB SAR SCR SEK SGD THB TRY TWD TZS UAH
  UGX USD UZS VND ZAR`.split(/\s+/);

/** Maps each spelling, in lower case, to its ISO 4217 code. */
export const CURRENCIES: ReadonlyMap<string, string> = new Map([
  ...CODES.map((code) => [code.toLowerCase(), code] as const),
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
  ['hk$', 'HKD'],
  ['€', 'EUR'],
  ['euro', 'EUR'],
  ['£', 'GBP'],
]);
