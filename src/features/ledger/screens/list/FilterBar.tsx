import { compact } from 'es-toolkit';
import { useState } from 'react';

import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import type { CategoryId } from '../../../../model/categories';
import { formatMonth } from '../../../../model/dateFormats';
import { getMonth, type IsoMonth } from '../../../../model/dates';
import type { Transaction } from '../../../../model/records/transaction';
import { Button } from '../../../../ui/Button';
import { Chip, ChipBar } from '../../../../ui/Chip';
import { MonthSheet } from '../../../../ui/MonthSheet';
import type { Option } from '../../../../ui/option';
import { OptionSheet } from '../../../../ui/OptionSheet';
import { getLookups } from '../../queries/getLookups';
import { STATUS_LABELS } from '../../rules/transactionText';
import { toAccountOptions, toCategoryOptions } from '../options';

export interface FilterChoices {
  accountId?: string;
  category?: CategoryId;
  month?: IsoMonth;
  status?: Transaction['status'];
}

type FilterName = keyof FilterChoices;

const STATUS_OPTIONS = (['pending', 'saved', 'discarded'] as const).map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

interface FilterBarProps {
  choices: FilterChoices;
  onChange: (choices: FilterChoices) => void;
}

export function FilterBar({ choices, onChange }: FilterBarProps) {
  const today = useToday();
  const { data: lookups } = useDatabaseQuery(getLookups);
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const optionFilters: { name: FilterName; label: string; options: Option[] }[] = [
    { name: 'accountId', label: 'Account', options: toAccountOptions(lookups?.accounts ?? []) },
    { name: 'category', label: 'Category', options: toCategoryOptions(lookups?.categories ?? []) },
    { name: 'status', label: 'Status', options: STATUS_OPTIONS },
  ];

  function setChoice(name: FilterName, value: string | undefined) {
    setOpenFilterName(null);
    onChange({ ...choices, [name]: value });
  }

  function getChipProps(name: FilterName, label: string, choiceLabel: string | undefined) {
    return {
      label: choiceLabel ?? label,
      accessibilityLabel: `${label}: ${choiceLabel ?? 'All'}`,
      isSelected: choices[name] !== undefined,
      onPress: () => setOpenFilterName(name),
    };
  }

  function getSheetProps(name: FilterName) {
    return {
      isOpen: openFilterName === name,
      onClose: () => setOpenFilterName(null),
      footer: choices[name] ? (
        <Button variant="secondary" label="Show all" onPress={() => setChoice(name, undefined)} />
      ) : null,
    };
  }

  return (
    <>
      <ChipBar>
        <Chip {...getChipProps('month', 'Month', choices.month && formatMonth(choices.month))} />
        {optionFilters.map(({ name, label, options }) => (
          <Chip
            key={name}
            {...getChipProps(
              name,
              label,
              options.find(({ value }) => value === choices[name])?.label,
            )}
          />
        ))}
      </ChipBar>
      <MonthSheet
        {...getSheetProps('month')}
        month={choices.month ?? null}
        maxMonth={getMonth(today)}
        onChange={(month) => setChoice('month', month)}
      />
      {optionFilters.map(({ name, label, options }) => (
        <OptionSheet
          key={name}
          {...getSheetProps(name)}
          title={label}
          options={options}
          selectedValues={compact([choices[name]])}
          onSelect={(value) => setChoice(name, value)}
        />
      ))}
    </>
  );
}
