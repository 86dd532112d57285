import { useState } from 'react';

import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getIssuer } from '../../../model/issuers';
import { formatQuantity } from '../../../model/text';
import { ChipChoice } from '../../../ui/ChipChoice';
import { Icon } from '../../../ui/Icon';
import { Block } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { ACCOUNT_ICONS } from '../../ledger/rules/accountLabels';
import { listAccounts } from '../../ledger/queries/listAccounts';
import type { ImportChoices, ImportDraft } from '../prepareImport';
import { listWarnings } from '../rules/listWarnings';

export interface PreviewSettingsProps {
  draft: ImportDraft;
  onChange: (changes: ImportChoices) => void;
  onEdit: (step: 'account' | 'columns') => void;
}

function PayingAccountChoice({ draft, onChange }: PreviewSettingsProps) {
  if (draft.payingAccounts.length < 2) return null;
  const options = draft.payingAccounts.map(({ digits, rowCount }) => ({
    value: digits,
    label: `${digits ? `Ending ${digits}` : 'Other'} · ${formatQuantity(rowCount, 'row')}`,
  }));
  return (
    <Block gap="xs">
      <Text variant="detail">This file covers several accounts. Import it once for each.</Text>
      <ChipChoice
        label="Paid from"
        options={options}
        value={draft.statement.rows[0]?.accountDigits ?? ''}
        onChange={(payingDigits) => onChange({ payingDigits, account: undefined })}
      />
    </Block>
  );
}

function AccountRow({ draft, onEdit }: PreviewSettingsProps) {
  const { data: storedAccounts } = useDatabaseQuery(listAccounts);
  const account = draft.plan?.input.account;
  if (!account) return null;
  const isNew = storedAccounts?.every(({ id }) => id !== account.id);
  const details = [
    getIssuer(account.issuerId ?? '')?.name ?? 'Bank not set',
    isNew && `new ${account.type === 'card' ? 'card' : 'account'}`,
  ];
  return (
    <Row
      title={`Into ${account.name}`}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={ACCOUNT_ICONS[account.type]}
      onPress={() => onEdit('account')}
    />
  );
}

/** What was detected, and the controls that change it. They start open when there is a doubt. */
export function PreviewSettings(props: PreviewSettingsProps) {
  const { draft, onChange, onEdit } = props;
  const { statement, choices } = draft;
  const isChanged = 'dateOrder' in choices || 'isDirectionReversed' in choices;
  const [isOpen, setIsOpen] = useState(isChanged || listWarnings(statement).length > 0);
  const isMonthFirst = statement.dateOrder.order === 'monthFirst';
  const hasDateOrder = statement.dateOrder.basis !== 'irrelevant';
  const readingDetails = [
    statement.layout.source === 'user' ? 'Your columns' : 'Automatic',
    hasDateOrder && `dates are ${isMonthFirst ? 'month' : 'day'} first`,
  ];

  return (
    <>
      <PayingAccountChoice {...props} />
      <AccountRow {...props} />
      <Row
        title="How the file is read"
        subtitle={readingDetails.filter(Boolean).join(' · ')}
        icon="table-cog"
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={20} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && hasDateOrder ? (
        <SwitchRow
          label="Dates are month first"
          description={`03/04 is ${isMonthFirst ? '4 March' : '3 April'}`}
          value={isMonthFirst}
          onChange={(isOn) => onChange({ dateOrder: isOn ? 'monthFirst' : 'dayFirst' })}
        />
      ) : null}
      {isOpen ? (
        <>
          <SwitchRow
            label="Swap money in and out"
            value={choices.isDirectionReversed ?? false}
            onChange={(isDirectionReversed) => onChange({ isDirectionReversed })}
          />
          <Row title="Match the columns by hand" onPress={() => onEdit('columns')} />
        </>
      ) : null}
    </>
  );
}
