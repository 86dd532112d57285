import { useState } from 'react';

import type { ColumnMappings, ColumnRole } from '../../../model/settings/importSettings';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Block } from '../../../ui/layout';
import type { Option } from '../../../ui/option';
import { OptionSheet } from '../../../ui/OptionSheet';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { StatusLabel } from '../../../ui/StatusLabel';
import { Text } from '../../../ui/Text';
import { REFUSALS } from '../data/refusals';
import type { ImportDraft } from '../prepareImport';
import { findMappingError } from '../rules/importInputs';

const ROLE_OPTIONS: readonly Option<ColumnRole>[] = [
  { value: 'date', label: 'Date' },
  { value: 'description', label: 'Description' },
  { value: 'debit', label: 'Money out' },
  { value: 'credit', label: 'Money in' },
  { value: 'amount', label: 'Amount', description: 'Money in and out, in one column' },
  { value: 'direction', label: 'Dr or Cr', description: 'Of the amount' },
  { value: 'balance', label: 'Balance' },
  { value: 'reference', label: 'Reference' },
  { value: 'ignored', label: 'Not used' },
  { value: 'balanceDirection', label: 'Balance sign', description: 'Dr or Cr of the balance' },
  { value: 'foreign', label: 'Foreign amount' },
  { value: 'status', label: 'Status', description: 'Failed payments are left out' },
  { value: 'account', label: 'Paid from', description: 'The account of each payment' },
];
const MAX_EXAMPLE_LENGTH = 40;

interface ColumnsStepProps {
  draft: ImportDraft;
  onSubmit: (mappings: ColumnMappings) => unknown;
}

export function ColumnsStep({ draft, onSubmit }: ColumnsStepProps) {
  const { layout, rows, failedRows } = draft.statement;
  const [roles, setRoles] = useState(layout.columns.map(({ role }) => role));
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const error = findMappingError(roles);
  const titles = layout.columns.map(({ title }, index) => title || `Column ${index + 1}`);
  const [failedRow] = failedRows;

  const footer = (
    <>
      {error ? (
        <Text role="alert" variant="detail" tone="late">
          {error}
        </Text>
      ) : null}
      <Button
        label="Use these columns"
        isDisabled={error !== null}
        onPress={() => onSubmit({ [layout.id]: roles })}
      />
    </>
  );

  return (
    <Screen title="Match the columns" footer={footer}>
      {rows.length === 0 ? (
        <Banner
          tone="late"
          title="No row could be read"
          message={
            failedRow ? `Line ${failedRow.line}: ${failedRow.reason}.` : REFUSALS.noTransactions
          }
        />
      ) : null}
      <Block>
        <Text tone="muted">
          Tap a column to say what it holds. This is remembered for files with the same columns.
        </Text>
      </Block>
      {titles.map((title, index) => (
        <Row
          key={index}
          title={title}
          subtitle={layout.columns[index]?.example.slice(0, MAX_EXAMPLE_LENGTH)}
          trailing={
            <StatusLabel
              label={ROLE_OPTIONS.find(({ value }) => value === roles[index])?.label ?? ''}
              tone={roles[index] === 'ignored' ? 'muted' : 'accent'}
            />
          }
          onPress={() => setEditedIndex(index)}
        />
      ))}
      <OptionSheet
        title={titles[editedIndex ?? 0] ?? ''}
        isOpen={editedIndex !== null}
        options={ROLE_OPTIONS}
        selectedValues={roles.filter((_, index) => index === editedIndex)}
        onSelect={(selected) =>
          setRoles(roles.map((role, index) => (index === editedIndex ? selected : role)))
        }
        onClose={() => setEditedIndex(null)}
      />
    </Screen>
  );
}
