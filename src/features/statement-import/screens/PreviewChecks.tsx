import { useState } from 'react';

import { formatQuantity } from '../../../model/text';
import { Banner } from '../../../ui/Banner';
import { Inline } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { StatusLabel } from '../../../ui/StatusLabel';
import type { ImportDraft } from '../prepareImport';
import { listWarnings } from '../rules/listWarnings';
import type { BalanceCheck } from '../rules/rows/checkBalances';
import { hasOtherDigits } from '../rules/suggestAccount';
import { FailedRowList } from './FailedRowList';

const BALANCE_LABELS = {
  matched: { label: 'The file’s balances add up', tone: 'moneyIn', icon: 'check' },
  mismatched: {
    label: 'The file’s balances do not add up',
    tone: 'dueSoon',
    icon: 'alert-outline',
  },
  unavailable: { label: 'The file has no balances to check', tone: 'muted' },
} as const;

export function BalanceStatus({ check }: { check: BalanceCheck }) {
  return (
    <Inline>
      <StatusLabel {...BALANCE_LABELS[check.status]} />
    </Inline>
  );
}

export function PreviewWarnings({ draft }: { draft: ImportDraft }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { statement, plan } = draft;
  const warnings = listWarnings(statement);
  if (plan && hasOtherDigits(plan.input.account, statement.account)) {
    warnings.push(
      `The file is for a number ending in ${statement.account.digits ?? ''}, not for ${plan.input.account.name}.`,
    );
  }

  return (
    <>
      {warnings.map((warning) => (
        <Banner key={warning} tone="dueSoon" message={warning} />
      ))}
      {statement.failedRows.length > 0 ? (
        <Banner
          tone="dueSoon"
          message={`${formatQuantity(statement.failedRows.length, 'row')} could not be read.`}
          actions={[{ label: 'See why', onPress: () => setIsSheetOpen(true) }]}
        />
      ) : null}
      <Sheet
        title="Rows that could not be read"
        isOpen={isSheetOpen}
        isScrollable={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <FailedRowList draft={draft} />
      </Sheet>
    </>
  );
}
