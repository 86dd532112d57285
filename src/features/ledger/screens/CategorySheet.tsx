import { useState } from 'react';

import type { Category, CategoryId } from '../../../model/categories';
import { Button } from '../../../ui/Button';
import { OptionSheet } from '../../../ui/OptionSheet';
import { CategoryFormSheet } from './categories/CategoryFormSheet';
import { toCategoryOptions } from './options';

interface CategorySheetProps {
  categories: readonly Category[];
  selectedId?: CategoryId;
  onSelect: (category: CategoryId) => void;
  onClose: () => void;
}

/** Chooses a category or adds one. It is open for as long as it is mounted. */
export function CategorySheet({ categories, selectedId, onSelect, onClose }: CategorySheetProps) {
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) return <CategoryFormSheet onSaved={onSelect} onClose={onClose} />;
  return (
    <OptionSheet
      isOpen
      title="Category"
      options={toCategoryOptions(categories)}
      selectedValues={selectedId ? [selectedId] : []}
      onSelect={onSelect}
      onClose={onClose}
      footer={
        <Button variant="secondary" label="Add a category" onPress={() => setIsAdding(true)} />
      }
    />
  );
}
