import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Block } from './layout';
import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface OptionSheetProps<Value> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Shows checkboxes, and keeps the sheet open after a press. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

/** A sheet of options, with a search box when there are many. */
export function OptionSheet<Value extends string>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function selectValue(value: Value) {
    if (!isMultiple) sheetProps.onClose();
    onSelect(value);
  }

  function renderOption({ value, ...option }: Option<Value>) {
    return (
      <OptionRow
        {...option}
        role={isMultiple ? 'checkbox' : 'radio'}
        isChecked={selectedValues.includes(value)}
        onPress={() => selectValue(value)}
      />
    );
  }

  return (
    <Sheet {...sheetProps} isScrollable={!isSearchable}>
      {isSearchable ? (
        <SearchableList options={options} renderOption={renderOption} />
      ) : (
        options.map((option) => <Fragment key={option.value}>{renderOption(option)}</Fragment>)
      )}
    </Sheet>
  );
}

interface SearchableListProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableList<Value extends string>({
  options,
  renderOption,
}: SearchableListProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );
  return (
    <>
      <Block>
        <SearchInput label="Search" value={searchText} onChange={setSearchText} />
      </Block>
      <FlashList
        // A new search starts at the top of its results.
        key={searchTerm}
        data={matches}
        keyExtractor={({ value }) => value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="magnify" message="Nothing matches. Try fewer letters." />
        }
      />
    </>
  );
}
