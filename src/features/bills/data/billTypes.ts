import type { BuiltInCategoryId } from '../../../model/categories';
import type { BillType } from '../../../model/records/bill';

interface BillTypeTraits {
  label: string;
  icon: string;
  category: BuiltInCategoryId;
  /** A metered bill follows the season, and a fixed one changes only with its price. */
  pricing: 'metered' | 'plan' | 'fixed';
}

export const BILL_TYPES: Record<BillType, BillTypeTraits> = {
  electricity: {
    label: 'Electricity',
    icon: 'lightning-bolt-outline',
    category: 'utilities',
    pricing: 'metered',
  },
  gas: { label: 'Gas', icon: 'fire', category: 'utilities', pricing: 'metered' },
  water: { label: 'Water', icon: 'water-outline', category: 'utilities', pricing: 'metered' },
  broadband: { label: 'Broadband', icon: 'wifi', category: 'utilities', pricing: 'plan' },
  mobile: { label: 'Mobile', icon: 'cellphone', category: 'utilities', pricing: 'plan' },
  subscription: {
    label: 'Subscription',
    icon: 'autorenew',
    category: 'entertainment',
    pricing: 'fixed',
  },
  rent: { label: 'Rent or maintenance', icon: 'home-outline', category: 'rent', pricing: 'fixed' },
  other: { label: 'Other', icon: 'receipt-text-outline', category: 'other', pricing: 'plan' },
};
