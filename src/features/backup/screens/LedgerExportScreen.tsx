import { type } from 'arktype';
import { isEqual, mapValues } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { useAppContext } from '../../../hooks/useAppContext';
import { useCancellableWork } from '../../../hooks/useCancellableWork';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import { dateInput } from '../../../model/inputs';
import { formatDateInput } from '../../../model/typedDates';
import { Button } from '../../../ui/Button';
import { ChipChoice } from '../../../ui/ChipChoice';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { DateField } from '../../../ui/fields/DateField';
import { Block, Inline } from '../../../ui/layout';
import { ProgressView } from '../../../ui/ProgressView';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import type { DeliveryResult, FileDestination } from '../deliverFile';
import { exportLedger } from '../exportLedger';
import { listExportPresets } from '../rules/exportPresets';

const rangeSchema = type({ start: dateInput, end: dateInput }).narrow(
  ({ start, end }, context) =>
    start <= end || context.reject({ path: ['end'], message: 'Enter a date after the start' }),
);

export function LedgerExportScreen() {
  const context = useAppContext();
  const { showSnackbar } = useFeedback();
  const presetOptions = listExportPresets(useToday()).map(({ label, range }) => ({
    label,
    value: label,
    range: mapValues(range, formatDateInput),
  }));
  const form = useSchemaForm(rangeSchema, presetOptions[0]?.range ?? {});
  const typedRange = useWatch({ control: form.control });
  const { startWork, cancelWork, isRunning, progress } = useCancellableWork({
    onSuccess(result: DeliveryResult) {
      if (result === 'saved') showSnackbar('Ledger saved');
    },
  });
  const submitTo = (destination: FileDestination) =>
    form.handleSubmit((range) =>
      startWork((controls) => exportLedger(context, { range, destination, ...controls })),
    );

  if (isRunning) {
    return (
      <Screen title="Export ledger">
        <ProgressView title="Writing the ledger" fraction={progress ?? 0} onCancel={cancelWork} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Export ledger"
      footer={
        <Inline>
          <Button label="Share" variant="secondary" isExpanded onPress={submitTo('shareSheet')} />
          <Button label="Save CSV" isExpanded onPress={submitTo('directory')} />
        </Inline>
      }
    >
      <Block>
        <Text tone="muted">
          One row for each transaction, for a spreadsheet or your tax return.
        </Text>
        <ChipChoice
          label="Period"
          options={presetOptions}
          value={presetOptions.find(({ range }) => isEqual(range, typedRange))?.value ?? null}
          onChange={(label) =>
            form.reset(presetOptions.find(({ value }) => value === label)?.range)
          }
        />
        <DateField control={form.control} name="start" label="From" />
        <DateField control={form.control} name="end" label="To" />
      </Block>
    </Screen>
  );
}
