import { type } from 'arktype';

/** `icon` is a Material Community Icons name. */
export const categorySchema = type({ id: 'string > 0', name: 'string > 0', icon: 'string > 0' });
export type Category = typeof categorySchema.infer;

/** The id of a built-in category or of one that the user added. */
export type CategoryId = string;

export const BUILT_IN_CATEGORIES = [
  { id: 'dining', name: 'Dining', icon: 'silverware-fork-knife' },
  { id: 'grocery', name: 'Grocery', icon: 'basket-outline' },
  { id: 'online', name: 'Online shopping', icon: 'package-variant-closed' },
  { id: 'shopping', name: 'Shopping', icon: 'shopping-outline' },
  { id: 'transport', name: 'Transport', icon: 'rickshaw' },
  { id: 'fuel', name: 'Fuel', icon: 'gas-station-outline' },
  { id: 'travel', name: 'Travel', icon: 'airplane' },
  { id: 'utilities', name: 'Utilities', icon: 'lightning-bolt-outline' },
  { id: 'entertainment', name: 'Entertainment', icon: 'movie-open-outline' },
  { id: 'health', name: 'Health', icon: 'heart-pulse' },
  { id: 'rent', name: 'Rent', icon: 'home-outline' },
  { id: 'education', name: 'Education', icon: 'school-outline' },
  { id: 'insurance', name: 'Insurance', icon: 'umbrella-outline' },
  { id: 'government', name: 'Government', icon: 'town-hall' },
  { id: 'wallet', name: 'Wallet', icon: 'wallet-outline' },
  { id: 'jewellery', name: 'Jewellery', icon: 'diamond-stone' },
  { id: 'loans', name: 'Loans', icon: 'hand-coin-outline' },
  { id: 'cash', name: 'Cash', icon: 'cash' },
  { id: 'other', name: 'Other', icon: 'shape-outline' },
] as const satisfies readonly Category[];

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORIES)[number]['id'];
