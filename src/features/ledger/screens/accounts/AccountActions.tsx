import { useState } from 'react';

import { useAction } from '../../../../hooks/useAction';
import type { Account } from '../../../../model/records/account';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { updateAccount } from '../../actions/manageAccounts';
import { getBalanceLabel } from '../../rules/accountLabels';
import { MergeAccountRow } from './MergeAccountRow';
import { RenameAccountSheet } from './RenameAccountSheet';
import { SetBalanceSheet } from './SetBalanceSheet';

interface AccountActionsProps {
  account: Account;
  mergeTargets: readonly Account[];
}

export function AccountActions({ account, mergeTargets }: AccountActionsProps) {
  const accountId = account.id;
  const { showSnackbar } = useFeedback();
  const [openSheet, setOpenSheet] = useState<'balance' | 'name' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const restoration = useAction(updateAccount);
  const restoreAccount = () => restoration.run({ accountId, isArchived: false });
  const archival = useAction(updateAccount, {
    onSuccess: () => showSnackbar('Account archived', { onUndo: restoreAccount }),
  });

  return (
    <Section title="Manage">
      <Row
        icon="currency-inr"
        title={`Set ${getBalanceLabel(account.type).toLowerCase()}`}
        onPress={() => setOpenSheet('balance')}
      />
      <Row icon="pencil-outline" title="Rename" onPress={() => setOpenSheet('name')} />
      {mergeTargets.length > 0 ? (
        <MergeAccountRow account={account} targets={mergeTargets} />
      ) : null}
      {account.isArchived ? (
        <Row
          icon="archive-arrow-up-outline"
          title="Restore"
          trailing={null}
          onPress={restoreAccount}
        />
      ) : (
        <Row
          icon="archive-outline"
          title="Archive"
          subtitle="Hides the account and keeps its transactions"
          trailing={null}
          onPress={() => archival.run({ accountId, isArchived: true })}
        />
      )}
      {openSheet === 'balance' ? <SetBalanceSheet account={account} onClose={closeSheet} /> : null}
      {openSheet === 'name' ? <RenameAccountSheet account={account} onClose={closeSheet} /> : null}
    </Section>
  );
}
