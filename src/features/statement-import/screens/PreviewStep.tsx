import { FlashList } from '@shopify/flash-list';
import { omit } from 'es-toolkit';
import { useState } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { formatWholeRupees, sumPaise } from '../../../model/money';
import type { Direction } from '../../../model/records/transaction';
import { formatQuantity } from '../../../model/text';
import { Button } from '../../../ui/Button';
import { Headline } from '../../../ui/Headline';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { listCategories } from '../../ledger/queries/listCategories';
import type { RowOverrides } from '../commitImport';
import { CardSummarySection } from './CardSummarySection';
import { BalanceStatus, PreviewWarnings } from './PreviewChecks';
import { PreviewRow } from './PreviewRow';
import { PreviewSettings, type PreviewSettingsProps } from './PreviewSettings';

interface PreviewStepProps extends PreviewSettingsProps {
  onConfirm: (overrides: RowOverrides) => void;
}

export function PreviewStep({ onConfirm, ...settingsProps }: PreviewStepProps) {
  const { draft } = settingsProps;
  const { statement, plan } = draft;
  const outcomes = plan?.outcomes ?? [];
  const { data: categories } = useDatabaseQuery(listCategories);
  const [overrides, setOverrides] = useState<RowOverrides>({});

  const isNew = (index: number) => outcomes[index]?.result === 'new';
  const isIncluded = (index: number) => (index in overrides ? !isNew(index) : isNew(index));
  const includedRows = statement.rows.filter((_, index) => isIncluded(index));
  const duplicateCount = outcomes.filter(({ result }) => result === 'duplicate').length;
  const rowQuantity = formatQuantity(includedRows.length, 'row');

  function toggleRow(index: number) {
    if (index in overrides) setOverrides(omit(overrides, [index]));
    else setOverrides({ ...overrides, [index]: isNew(index) ? 'skip' : 'import' });
  }

  function formatTotal(direction: Direction) {
    const rows = includedRows.filter((row) => row.direction === direction);
    return formatWholeRupees(sumPaise(rows.map(({ amount }) => amount)));
  }

  function getCaption() {
    const totals =
      includedRows.length > 0 && `${formatTotal('debit')} out · ${formatTotal('credit')} in`;
    const duplicates =
      duplicateCount > 0 && `${formatQuantity(duplicateCount, 'row')} already saved`;
    return [totals, duplicates].filter(Boolean).join(' · ');
  }

  const header = (
    <>
      <Headline
        label={`To add from ${draft.source.fileName}`}
        value={includedRows.length > 0 ? rowQuantity : 'Nothing new'}
        caption={getCaption()}
      >
        <BalanceStatus check={statement.balanceCheck} />
      </Headline>
      <PreviewWarnings draft={draft} />
      <PreviewSettings {...settingsProps} />
      {plan?.input.account.type === 'card' ? (
        <CardSummarySection summary={statement.summary} />
      ) : null}
      <Section
        title={`${formatQuantity(outcomes.length, 'row')} read`}
        description={
          duplicateCount > 0
            ? 'Tick a duplicate to add it anyway.'
            : 'Untick a row to leave it out.'
        }
      />
    </>
  );

  return (
    <Screen
      title="Check and import"
      isScrollable={false}
      footer={
        <Button
          label={includedRows.length > 0 ? `Import ${rowQuantity}` : 'Finish import'}
          onPress={() => onConfirm(overrides)}
        />
      }
    >
      <FlashList
        data={statement.rows}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <PreviewRow
            row={item}
            outcome={outcomes[index]}
            categories={categories ?? []}
            isIncluded={isIncluded(index)}
            onToggle={() => toggleRow(index)}
          />
        )}
      />
    </Screen>
  );
}
