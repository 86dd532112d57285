import { useState } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getIssuer } from '../../../model/issuers';
import type { Account } from '../../../model/records/account';
import { Icon } from '../../../ui/Icon';
import { Block } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { ACCOUNT_ICONS } from '../../ledger/rules/accountLabels';
import { listAccounts } from '../../ledger/queries/listAccounts';
import type { ImportDraft } from '../prepareImport';
import { NewAccountSheet } from './NewAccountSheet';

interface AccountStepProps {
  draft: ImportDraft;
  onSelect: (account: Account) => unknown;
}

export function AccountStep({ draft, onSelect }: AccountStepProps) {
  const accountsQuery = useDatabaseQuery(listAccounts);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const selectedId = draft.plan?.input.account.id;

  return (
    <Screen title="Choose the account">
      <Block>
        <Text tone="muted">Which account or card is {draft.source.fileName} from?</Text>
      </Block>
      <QueryResult query={accountsQuery}>
        {(accounts) =>
          accounts
            .filter(({ type, isArchived }) => type !== 'cash' && !isArchived)
            .map((account) => (
              <Row
                key={account.id}
                title={account.name}
                subtitle={getIssuer(account.issuerId ?? '')?.name}
                icon={ACCOUNT_ICONS[account.type]}
                isSelected={account.id === selectedId}
                trailing={account.id === selectedId ? <Icon name="check" tone="accent" /> : null}
                onPress={() => onSelect(account)}
              />
            ))
        }
      </QueryResult>
      <Row
        title="A new account or card"
        icon="plus"
        iconTone="accent"
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen ? (
        <NewAccountSheet
          detected={draft.statement.account}
          onSubmit={onSelect}
          onClose={() => setIsFormOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
