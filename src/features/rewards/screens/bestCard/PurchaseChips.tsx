import { sortBy } from 'es-toolkit';
import { View } from 'react-native';

import type { Category } from '../../../../model/categories';
import { Chip, ChipBar } from '../../../../ui/Chip';
import type { Option } from '../../../../ui/option';
import type { Purchase, PurchaseChannel } from '../../rules/purchase';
import type { PlannedPurchase } from '../../rules/rankCandidates';

const CHANNEL_OPTIONS: Option<PurchaseChannel>[] = [
  { value: 'inPerson', label: 'In person' },
  { value: 'online', label: 'Online' },
  { value: 'upi', label: 'UPI' },
];

interface PurchaseChipsProps {
  purchase: Purchase;
  categories: readonly Category[];
  onChange: (changes: Partial<PlannedPurchase>) => void;
}

export function PurchaseChips({ purchase, categories, onChange }: PurchaseChipsProps) {
  // A merchant sets the category, whose chip then moves into view.
  const orderedCategories = purchase.merchant
    ? sortBy(categories, [({ id }) => id !== purchase.category])
    : categories;
  return (
    <>
      <View role="radiogroup" aria-label="Category">
        <ChipBar key={purchase.merchant}>
          {orderedCategories.map(({ id, name, icon }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              icon={icon}
              isSelected={id === purchase.category}
              onPress={() => onChange({ category: id, merchant: '' })}
            />
          ))}
        </ChipBar>
      </View>
      <ChipBar>
        {CHANNEL_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === purchase.channel}
            onPress={() => onChange({ channel: value })}
          />
        ))}
        <Chip
          role="checkbox"
          label="Abroad"
          isSelected={purchase.isAbroad}
          onPress={() => onChange({ isAbroad: !purchase.isAbroad })}
        />
      </ChipBar>
    </>
  );
}
