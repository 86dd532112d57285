import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { Row } from '../../../ui/Row';
import type { ImportDraft } from '../prepareImport';
import type { StatementDocument } from '../rules/lines/document';
import type { FailedRow } from '../rules/rows/entry';

function formatPosition({ line, page }: FailedRow, { format }: StatementDocument): string {
  if (format === 'pdf') return `Page ${page}, line ${line}`;
  return page > 1 ? `Sheet ${page}, line ${line}` : `Line ${line}`;
}

export function FailedRowList({ draft, header }: { draft: ImportDraft; header?: ReactElement }) {
  return (
    <FlashList
      data={draft.statement.failedRows}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <Row title={formatPosition(item, draft.source.document)} subtitle={item.reason} />
      )}
    />
  );
}
