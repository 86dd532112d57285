const TATA_BRANDS = ['bigbasket', 'croma', 'tata1mg', 'tatacliq', 'westside'];

/** The brands whose charges a bank may report under a parent's name, as merchant keys. */
export const BRANDS_BY_BILLING_PARENT: ReadonlyMap<string, readonly string[]> = new Map([
  ['amazon', ['audible', 'kindle']],
  ['amazonpay', ['amazonfresh', 'amazonprime', 'audible', 'kindle']],
  ['google', ['youtube']],
  ['googleplay', ['googleone', 'youtube']],
  ['microsoft', ['xbox']],
  ['tataneu', TATA_BRANDS],
  ['tatapayments', TATA_BRANDS],
  ['zomato', ['district']],
]);
