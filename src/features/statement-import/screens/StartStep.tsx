import { FlashList } from '@shopify/flash-list';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { formatDate } from '../../../model/dateFormats';
import { toLedgerDate } from '../../../model/dates';
import { formatQuantity } from '../../../model/text';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Block } from '../../../ui/layout';
import { ProgressView } from '../../../ui/ProgressView';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { listImports, type ListedImport } from '../listImports';
import { formatPeriod } from './formatPeriod';
import { useUndoImport } from './useUndoImport';

const INTRODUCTION =
  'Add the payments and fees that your alerts missed, from a PDF, Excel or CSV statement that never leaves this phone.';

function PastImports({ imports }: { imports: ListedImport[] }) {
  const { confirmUndo, undoProgress } = useUndoImport();
  if (undoProgress !== null)
    return <ProgressView title="Undoing the import" fraction={undoProgress} />;
  return (
    <FlashList
      data={imports}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          <Block>
            <Text tone="muted">{INTRODUCTION}</Text>
          </Block>
          <Section title="Past imports" />
        </>
      }
      renderItem={({ item }) => (
        <Row
          title={item.accountName}
          subtitle={`${formatPeriod(item.period)}\n${formatQuantity(item.importedCount, 'row')} added on ${formatDate(toLedgerDate(item.importedAt))}`}
          action={
            <Button
              variant="text"
              label="Undo"
              accessibilityLabel={`Undo the import of ${item.fileName}`}
              onPress={() => confirmUndo(item)}
            />
          }
        />
      )}
    />
  );
}

export function StartStep({ error, onPickFile }: { error?: string; onPickFile: () => void }) {
  const importsQuery = useDatabaseQuery(listImports);
  return (
    <Screen
      title="Import a statement"
      isScrollable={importsQuery.data?.length === 0}
      footer={<Button label="Choose a file" icon="file-outline" onPress={onPickFile} />}
    >
      {error ? <Banner tone="late" title="Nothing was imported" message={error} /> : null}
      <QueryResult query={importsQuery}>
        {(imports) =>
          imports.length > 0 ? (
            <PastImports imports={imports} />
          ) : (
            <EmptyState icon="file-import-outline" message={INTRODUCTION} />
          )
        }
      </QueryResult>
    </Screen>
  );
}
