import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from './EmptyState';
import { Block } from './layout';
import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Shows checkboxes, and keeps the sheet open after a press. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  footer?: ReactNode;
}

function OptionList<Value extends string>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
}: OptionListProps<Value>) {
  return options.map(({ value, ...option }) => (
    <OptionRow
      key={value}
      {...option}
      role={isMultiple ? 'checkbox' : 'radio'}
      isChecked={selectedValues.includes(value)}
      onPress={() => onSelect(value)}
    />
  ));
}

function SearchableOptionList<Value extends string>({
  options,
  ...listProps
}: OptionListProps<Value>) {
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
      <ScrollView keyboardShouldPersistTaps="handled">
        <OptionList {...listProps} options={matches} />
        {matches.length === 0 ? (
          <EmptyState icon="magnify" message="Nothing matches. Try fewer letters." />
        ) : null}
      </ScrollView>
    </>
  );
}

/** A sheet of options, with a search box when there are many. */
export function OptionSheet<Value extends string>({
  title,
  isOpen,
  onClose,
  footer,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  const isSearchable = listProps.options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const List = isSearchable ? SearchableOptionList : OptionList;

  function selectValue(value: Value) {
    if (!listProps.isMultiple) onClose();
    onSelect(value);
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      isScrollable={!isSearchable}
      footer={footer}
    >
      <List {...listProps} onSelect={selectValue} />
    </Sheet>
  );
}
