import { useAppNavigation } from '../../../hooks/navigation';
import { formatCount } from '../../../model/money';
import { formatQuantity } from '../../../model/text';
import { Button } from '../../../ui/Button';
import { Headline } from '../../../ui/Headline';
import { ProgressView } from '../../../ui/ProgressView';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { ValueRow } from '../../../ui/ValueRow';
import type { ImportResult } from '../commitImport';
import type { ImportDraft } from '../prepareImport';
import { FailedRowList } from './FailedRowList';
import { formatPeriod } from './formatPeriod';
import { useUndoImport } from './useUndoImport';

interface ResultStepProps {
  draft: ImportDraft;
  result: ImportResult;
  onRestart: () => void;
}

export function ResultStep({ draft, result, onRestart }: ResultStepProps) {
  const navigation = useAppNavigation();
  const { confirmUndo, undoProgress } = useUndoImport(onRestart);
  const { record, duplicateCount, isStored } = result;
  const accountName = draft.plan?.input.account.name ?? '';
  const leftOutCount = record.skippedCount - duplicateCount;

  function showTransactions() {
    const filter = { accountId: record.accountId, dateRange: record.period };
    navigation.navigate('TransactionList', { title: accountName, filter });
  }

  if (undoProgress !== null) {
    return (
      <Screen title="Import a statement">
        <ProgressView title="Undoing the import" fraction={undoProgress} />
      </Screen>
    );
  }

  const header = (
    <>
      <Headline
        label={`Added to ${accountName}`}
        value={
          record.importedCount > 0 ? formatQuantity(record.importedCount, 'row') : 'Nothing new'
        }
        caption={formatPeriod(record.period)}
      />
      <ValueRow label="Imported" value={formatCount(record.importedCount)} />
      <ValueRow label="Skipped as duplicates" value={formatCount(duplicateCount)} />
      {leftOutCount > 0 ? (
        <ValueRow label="Left out by you" value={formatCount(leftOutCount)} />
      ) : null}
      <ValueRow
        label="Failed"
        value={formatCount(record.failedCount)}
        tone={record.failedCount > 0 ? 'late' : undefined}
      />
      {record.failedCount > 0 ? (
        <Section
          title="Rows that failed"
          description="Add them by hand, or correct the file and import it again."
        />
      ) : null}
    </>
  );

  return (
    <Screen
      title="Import finished"
      isScrollable={false}
      actions={
        isStored ? (
          <Button
            variant="text"
            label="Undo"

            onPress={() => confirmUndo(record)}
          />
        ) : null
      }
      footer={
        <>
          <Button label="See transactions" onPress={showTransactions} />
          <Button variant="text" label="Import another file" onPress={onRestart} />
        </>
      }
    >
      <FailedRowList draft={draft} header={header} />
    </Screen>
  );
}
